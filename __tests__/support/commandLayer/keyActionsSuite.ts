import {
  type CommandLayerContext,
  KEY,
  createTestHelpers,
} from "__tests__/support/commandLayer/context";
import { NEW_KEY_CONTENTS, READ_LINES, SEED_LINES } from "__tests__/support/commandLayer/fixtures";
import { asBytes, encodeUtf8 } from "helpers/bytes";
import { createKey } from "redis/commands/createKey";
import {
  MAX_TTL_SECONDS,
  deleteKey,
  deleteKeys,
  persistKey,
  renameKey,
  setKeyTtl,
} from "redis/commands/keyActions";
import { openKey } from "redis/commands/openKey";

const NEW_KEY = asBytes("newKey");

export const describeKeyActions = (context: CommandLayerContext) => {
  const { runCommand, raceWrite } = createTestHelpers(context);

  describe.each(NEW_KEY_CONTENTS)("createKey of a $type", (content) => {
    it("stores the content under that name only", async () => {
      await runCommand(SEED_LINES[content.type]);
      const expectedValue = await runCommand(READ_LINES[content.type]);
      await runCommand("DEL key");
      await createKey(context.sender, KEY, content);
      expect(await runCommand(READ_LINES[content.type])).toEqual(expectedValue);
      expect(await runCommand("KEYS *")).toEqual(["key"]);
    });

    it("sets no TTL by default", async () => {
      await createKey(context.sender, KEY, content);
      expect(await runCommand("TTL key")).toBe(-1);
    });

    it("sets the TTL", async () => {
      await createKey(context.sender, KEY, content, 1000);
      expect(await runCommand("TTL key")).toBeGreaterThan(900);
    });

    it("refuses an existing key of the same type and leaves its TTL", async () => {
      await runCommand(SEED_LINES[content.type]);
      const creation = createKey(context.sender, KEY, content, 1000);
      await expect(creation).rejects.toMatchObject({ code: "keyExists" });
      expect(await runCommand("TTL key")).toBe(-1);
    });
  });

  describe("createKey", () => {
    it("refuses a name that appears just before the write", async () => {
      const sender = raceWrite("HSET", "HSET key a theirs");
      const creation = createKey(sender, KEY, NEW_KEY_CONTENTS[1]);
      await expect(creation).rejects.toMatchObject({ code: "keyExists" });
      expect(await runCommand("HGETALL key")).toEqual(["a", "theirs"]);
      expect(await runCommand("KEYS *")).toEqual(["key"]);
    });

    it("creates nothing when the stream ID is rejected", async () => {
      const content = { type: "stream", id: asBytes("0-0"), fields: [[KEY, KEY]] } as const;
      const creation = createKey(context.sender, KEY, content, 1000);
      await expect(creation).rejects.toMatchObject({ code: "streamIdTooSmall" });
      expect(await runCommand("KEYS *")).toEqual([]);
    });
  });

  describe("key actions", () => {
    it.each([
      ["binary", asBytes("u:\x92\x00\xff")],
      ["empty", asBytes("")],
      ["multi-line", asBytes("a\nb")],
      ["Cyrillic", encodeUtf8("заказ:1")],
      ["10,000-byte", asBytes("k".repeat(10_000))],
    ])("opens, renames and deletes a key with a %s name", async (_, key) => {
      await runCommand("SET", key, "value");
      expect((await openKey(context.sender, key, "string")).content).toMatchObject({
        value: "value",
      });
      await renameKey(context.sender, key, asBytes(`${key}2`));
      expect(await runCommand("KEYS *")).toEqual([`${key}2`]);
      await deleteKey(context.sender, asBytes(`${key}2`));
      expect(await runCommand("KEYS *")).toEqual([]);
    });

    it("keeps the TTL of a renamed key", async () => {
      await runCommand("SET key value EX 1000");
      await renameKey(context.sender, KEY, NEW_KEY);
      expect(await runCommand("TTL newKey")).toBeGreaterThan(900);
    });

    it("refuses to rename onto an existing key", async () => {
      await runCommand("MSET key mine newKey theirs");
      const rename = renameKey(context.sender, KEY, NEW_KEY);
      await expect(rename).rejects.toMatchObject({ code: "keyExists" });
      expect(await runCommand("MGET key newKey")).toEqual(["mine", "theirs"]);
    });

    it("accepts a rename to the same name", async () => {
      await runCommand("SET key value");
      await renameKey(context.sender, KEY, KEY);
      expect(await runCommand("GET key")).toBe("value");
    });

    it("sets the largest TTL", async () => {
      await runCommand("SET key value");
      await setKeyTtl(context.sender, KEY, MAX_TTL_SECONDS);
      expect(await runCommand("TTL key")).toBeGreaterThan(MAX_TTL_SECONDS - 100);
    });

    it.each([0, -1, 1.5, MAX_TTL_SECONDS + 1])("refuses the TTL %p", async (ttlSeconds) => {
      await runCommand("SET key value");
      await expect(setKeyTtl(context.sender, KEY, ttlSeconds)).rejects.toThrow(RangeError);
      expect(await runCommand("TTL key")).toBe(-1);
    });

    it.each(["SET key value EX 1000", "SET key value"])("persists after %s", async (line) => {
      await runCommand(line);
      await persistKey(context.sender, KEY);
      expect(await runCommand("TTL key")).toBe(-1);
    });

    it.each([
      ["renameKey", () => renameKey(context.sender, KEY, NEW_KEY)],
      ["setKeyTtl", () => setKeyTtl(context.sender, KEY, 60)],
      ["persistKey", () => persistKey(context.sender, KEY)],
    ])("reports a missing key from %s", async (_, runAction) => {
      await expect(runAction()).rejects.toMatchObject({ code: "keyGone" });
    });

    it("reports the outcome of each deletion", async () => {
      await runCommand("SET key value");
      expect(await deleteKeys(context.sender, [KEY, NEW_KEY])).toEqual(["deleted", "missing"]);
    });
  });
};
