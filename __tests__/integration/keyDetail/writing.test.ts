import { NEW_KEY_CONTENTS, READ_LINES, SEED_LINES } from "__tests__/support/commandLayer/fixtures";
import { SCRIPTING_MODES } from "__tests__/support/commandLayer/realServer";
import { setUpKeyDetail, showKey } from "__tests__/support/keyDetail";
import { waitUntil } from "__tests__/support/waitUntil";
import { type FaultProxy, startFaultProxy } from "dev/servers/faultProxy";
import { asBytes, encodeUtf8 } from "helpers/bytes";
import type { NewKeyContent } from "redis/commands/createKey";
import { createDraft, parseDraft } from "services/keyEditing/valueDraft";

const [KEY, NEW] = ["key", "new"].map(asBytes);

const EDITS = [
  { type: "string", expectedData: "2" },
  { type: "hash", expectedData: ["a", "2"] },
  { type: "list", expectedData: ["2"] },
  { type: "zset", expectedData: ["a", "2"] },
] as const;

const ADDITIONS: NewKeyContent[] = [
  { type: "hash", fields: [[NEW, NEW]] },
  { type: "list", items: [NEW] },
  { type: "set", members: [NEW] },
  { type: "zset", members: [{ member: NEW, score: 2 }] },
  { type: "stream", fields: [[NEW, NEW]] },
];

describe.each(SCRIPTING_MODES)("editing the open key with $mode", ({ hasScripting }) => {
  const { app, context, connectSession, runCommand, openKeyDetail } = setUpKeyDetail(hasScripting);

  describe.each(EDITS)("saving a value of a $type", ({ type, expectedData }) => {
    const openAndEdit = async () => {
      await runCommand(SEED_LINES[type]);
      await runCommand("EXPIRE key 1000");
      const detail = await openKeyDetail();
      const edit = { ...detail.createEdit("2"), isRiskConfirmed: true };
      return { ...detail, save: () => detail.openKey.saveValue(edit) };
    };

    it("changes the server and the view", async () => {
      const { save, createEdit } = await openAndEdit();
      await save();
      expect([await runCommand(READ_LINES[type]), createEdit("").expectedValue]).toEqual([
        expectedData,
        "2",
      ]);
    });

    it("keeps the TTL", async () => {
      await (await openAndEdit()).save();
      expect(await runCommand("TTL key")).toBeGreaterThan(900);
    });

    it("does not recreate a deleted key, and shows it as missing", async () => {
      const { save, getState } = await openAndEdit();
      await runCommand("DEL key");
      await expect(save()).rejects.toMatchObject({ code: "keyGone" });
      expect([await runCommand("EXISTS key"), getState().key]).toEqual([0, null]);
    });

    it("keeps the previous value in the view after an error reply", async () => {
      const { save, getContent } = await openAndEdit();
      const loadedContent = getContent();
      await context.setUserRules("-@write");
      await expect(save()).rejects.toMatchObject({ code: "noPermission" });
      expect(getContent()).toBe(loadedContent);
    });
  });

  describe.each(ADDITIONS)("an element of a $type", (addition) => {
    const { type } = addition;

    it("appears in the view once it is added", async () => {
      await runCommand(SEED_LINES[type]);
      const { openKey, getRows } = await openKeyDetail();
      await openKey.addElement(addition);
      expect(JSON.stringify(await runCommand(READ_LINES[type]))).toContain("new");
      expect(getRows()).toHaveLength(2);
    });

    it("is not added to a key that has been deleted", async () => {
      await runCommand(SEED_LINES[type]);
      const { openKey } = await openKeyDetail();
      await runCommand("DEL key");
      await expect(openKey.addElement(addition)).rejects.toMatchObject({ code: "keyGone" });
      expect(await runCommand("EXISTS key")).toBe(0);
    });

    it("is added under the new name after a rename", async () => {
      await runCommand(SEED_LINES[type]);
      const { openKey } = await openKeyDetail();
      await openKey.rename(asBytes("renamed"));
      await openKey.addElement(addition);
      expect(
        JSON.stringify(await runCommand(READ_LINES[type].replace("key", "renamed"))),
      ).toContain("new");
    });

    it("closes the key with its removal only when the server drops the key", async () => {
      await runCommand(SEED_LINES[type]);
      const { openKey, getElement, getState, events } = await openKeyDetail();
      await openKey.removeElement(getElement(0));
      const isGone = (await runCommand("EXISTS key")) === 0;
      expect([getState().isDeleted, events[0].kind]).toEqual(
        isGone ? [true, "removed"] : [false, "changed"],
      );
    });
  });

  describe.each(EDITS.filter(({ type }) => type !== "list"))(
    "a conflict in a $type",
    ({ type, expectedData }) => {
      const CHANGE_LINES = { string: "SET key 7", hash: "HSET key a 7", zset: "ZADD key 7 a" };

      const causeConflict = async () => {
        await runCommand(SEED_LINES[type]);
        const detail = await openKeyDetail();
        const edit = detail.createEdit("2");
        detail.openKey.setVisible(false);
        await runCommand(CHANGE_LINES[type]);
        const error = await detail.openKey.saveValue(edit).catch((thrown) => thrown);
        return { ...detail, edit, error };
      };

      it("reports the server's value and writes nothing", async () => {
        const { error } = await causeConflict();
        expect(error).toMatchObject({ code: "conflict", currentValue: "7" });
        expect(await runCommand(READ_LINES[type])).toContain("7");
      });

      it("is overwritten once the user has seen the server's value", async () => {
        const { openKey, edit, error } = await causeConflict();
        await openKey.saveValue({ ...edit, expectedValue: error.currentValue });
        expect(await runCommand(READ_LINES[type])).toEqual(expectedData);
      });

      it("shows the server's value when the user leaves the editor", async () => {
        const { openKey, createEdit, waitForLoad } = await causeConflict();
        openKey.setVisible(true);
        await waitForLoad();
        expect(createEdit("").expectedValue).toBe("7");
      });
    },
  );

  it("leaves a shifted list untouched, also when the session reconnected under the editor", async () => {
    await runCommand("RPUSH key a b b c");
    const { stores, openKey, createEdit } = await openKeyDetail();
    const edit = { ...createEdit("edited", 1), isRiskConfirmed: true };
    openKey.setVisible(false);
    await runCommand("LPOP key");
    stores.session.disconnect();
    await app.connect(stores.session.connection.id);
    await expect(openKey.saveValue(edit)).rejects.toMatchObject({ code: "listChanged" });
    expect(await runCommand(READ_LINES.list)).toEqual(["b", "b", "c"]);
  });

  it("changes only the edited one of two equal list items", async () => {
    await runCommand("RPUSH key a b a");
    const { openKey, createEdit } = await openKeyDetail();
    await openKey.saveValue({ ...createEdit("edited", 2), isRiskConfirmed: true });
    expect(await runCommand(READ_LINES.list)).toEqual(["a", "b", "edited"]);
  });

  it("changes only the edited bytes of JSON", async () => {
    const json = '{"id":9007199254740993,"2":1.0,"1":"\\u00e9","on":true}';
    await runCommand("SET key", json);
    const { openKey, createEdit } = await openKeyDetail();
    const draft = createDraft(asBytes(json), "json");
    await openKey.saveValue(
      createEdit(parseDraft({ ...draft, text: draft.text.replace("true", "false") }).value),
    );
    expect(await runCommand("GET key")).toBe(json.replace("true", "false"));
  });

  describe.each(NEW_KEY_CONTENTS)("creating a $type", (content) => {
    it("sets its TTL and tells the browser", async () => {
      const { stores, events } = await openKeyDetail("other");
      await stores.keyDetail.getState().createKey({ name: KEY, content, ttlSeconds: 1000 }, 0);
      expect(await runCommand("TTL key")).toBeGreaterThan(900);
      expect(events).toEqual([
        { kind: "changed", name: "key", type: content.type, expiresAt: expect.any(Number) },
      ]);
    });

    it("is refused for an existing name", async () => {
      await runCommand("SET key theirs");
      const creation = (await connectSession()).keyDetail
        .getState()
        .createKey({ name: KEY, content, ttlSeconds: undefined }, 0);
      await expect(creation).rejects.toMatchObject({ code: "keyExists" });
      expect(await runCommand("GET key")).toBe("theirs");
    });
  });
});

describe("key actions", () => {
  const { app, context, connectSession, runCommand, openKeyDetail } = setUpKeyDetail();

  it.each([
    ["binary", "u:\x92\x00\xff"],
    ["empty", ""],
    ["multi-line", "a\nb"],
    ["Cyrillic", encodeUtf8("заказ:1")],
    ["10,000-byte", "k".repeat(10_000)],
  ])("renames and deletes a key with a %s name, and tells the browser", async (_, name) => {
    await runCommand("SET", name, "a");
    const { openKey, events } = await openKeyDetail(name);
    const newName = asBytes(`${name}2`);
    await openKey.rename(newName);
    await openKey.delete();
    expect(await runCommand("DBSIZE")).toBe(0);
    expect(events).toEqual([
      { kind: "renamed", name, newName },
      { kind: "removed", name: newName },
    ]);
  });

  it("keeps the name when the new one is taken", async () => {
    await runCommand("MSET key mine new theirs");
    const { openKey, getState } = await openKeyDetail();
    await expect(openKey.rename(NEW)).rejects.toMatchObject({ code: "keyExists" });
    expect([getState().name, await runCommand("GET new")]).toEqual(["key", "theirs"]);
  });

  it("tells the browser of a removed TTL", async () => {
    await runCommand("SET key a EX 1000");
    const { openKey, events } = await openKeyDetail();
    await openKey.setTtl(null);
    expect(await runCommand("TTL key")).toBe(-1);
    expect(events).toEqual([{ kind: "changed", name: "key", type: "string", expiresAt: null }]);
  });

  it("updates the memory usage after a write", async () => {
    await runCommand("SET key a");
    const { openKey, createEdit, getState } = await openKeyDetail();
    await openKey.saveValue(createEdit("x".repeat(5000)));
    await waitUntil(() => getState().key.memoryByteCount > 5000);
    expect(getState().key.memoryByteCount).toBe(await runCommand("MEMORY USAGE key"));
  });

  it("writes nothing after the DB was switched", async () => {
    await runCommand("SET key a");
    await context.setUserRules("+select");
    const { stores, openKey } = await openKeyDetail();
    await stores.session.selectDatabase(1);
    await expect(openKey.delete()).rejects.toMatchObject({ code: "databaseChanged" });
    expect(await runCommand("GET key")).toBe("a");
  });

  it("writes nothing on a read-only connection", async () => {
    await runCommand("SET key a");
    const { openKey, createEdit } = await showKey(await connectSession({ isReadOnly: true }));
    await expect(openKey.saveValue(createEdit("b"))).rejects.toMatchObject({ code: "readOnly" });
    expect(await runCommand("GET key")).toBe("a");
  });

  describe("when the reply to a save is lost", () => {
    let proxy: FaultProxy;
    afterEach(() => proxy.stop());

    const loseReply = async () => {
      await runCommand("SET key a");
      proxy = await startFaultProxy(context.fixture.server);
      const detail = await showKey(await connectSession(proxy));
      const edit = detail.createEdit("b");
      detail.openKey.setVisible(false);
      proxy.injectFault({ kind: "cut", direction: "reply", afterByteCount: 0 });
      const error = await detail.openKey.saveValue(edit).catch((thrown) => thrown);
      return { ...detail, edit, error };
    };

    it("reports that the outcome is unknown", async () => {
      expect((await loseReply()).error).toMatchObject({ code: "writeOutcomeUnknown" });
    });

    it("accepts the same save again without a conflict", async () => {
      const { stores, openKey, edit, getContent } = await loseReply();
      await app.connect(stores.session.connection.id);
      await openKey.saveValue(edit);
      expect([getContent(), await runCommand("GET key")]).toEqual([
        { type: "string", value: "b" },
        "b",
      ]);
    });
  });
});
