import { createNames } from "__tests__/support/commandLayer/context";
import { SEED_LINES } from "__tests__/support/commandLayer/fixtures";
import { setUpKeyDetail, showKey } from "__tests__/support/keyDetail";
import { createTerminalDriver } from "__tests__/support/terminal";
import { waitUntil } from "__tests__/support/waitUntil";
import { MAX_VALUE_LENGTH } from "config/limits";
import { startFaultProxy } from "dev/servers/faultProxy";
import { asBytes } from "helpers/bytes";
import { KEY_TYPES } from "redis/commands/keyTypes";
import { toFilterPattern } from "services/keyEditing/inputRules";
import { canRemoveElement, findEditableValue } from "services/keyEditing/keyElements";

const { app, context, connectSession, runCommand, openKeyDetail } = setUpKeyDetail();

describe("opening a key", () => {
  it.each(KEY_TYPES)("takes one round trip for a %s whose type is known", async (type) => {
    await runCommand(SEED_LINES[type]);
    const proxy = await startFaultProxy(context.fixture.server);
    try {
      const stores = await connectSession(proxy);
      await waitUntil(() => stores.session.status.getState().serverDetails);
      await stores.keyBrowser.getState().setVisible(true);
      proxy.resetRoundTripCount();
      const { getContent } = await showKey(stores, "key", type);
      expect([getContent().type, proxy.getRoundTripCount()]).toEqual([type, 1]);
    } finally {
      await proxy.stop();
    }
  });

  it("shows the current type of a key that was listed as another", async () => {
    await runCommand(SEED_LINES.list);
    const { getState } = await openKeyDetail("key", "hash");
    expect(getState()).toMatchObject({ typeName: "list", key: { content: { type: "list" } } });
  });

  it("reports a denied key, and loads it on Refresh once it is allowed", async () => {
    await runCommand("SET key a");
    await context.setUserRules("resetkeys", "~other:*");
    const { openKey, getState } = await openKeyDetail();
    expect(getState()).toMatchObject({ key: undefined, loadError: { code: "noPermission" } });
    await context.setUserRules("allkeys");
    await openKey.refresh();
    expect(getState()).toMatchObject({ key: { content: { value: "a" } }, loadError: undefined });
  });

  it("allows deleting, but not editing, a hash field whose value is truncated", async () => {
    await runCommand("HSET key a", "x".repeat(MAX_VALUE_LENGTH + 1));
    const element = (await openKeyDetail()).getElement(0);
    expect([canRemoveElement(element), findEditableValue(element)]).toEqual([true, undefined]);
  });

  it("allows neither deleting nor editing a truncated list item", async () => {
    await runCommand("RPUSH key", "x".repeat(MAX_VALUE_LENGTH + 1));
    const element = (await openKeyDetail()).getElement(0);
    expect([canRemoveElement(element), findEditableValue(element)]).toEqual([false, undefined]);
  });
});

describe("keeping the open key current", () => {
  it("shows the server's items after a push onto a list that another client has popped", async () => {
    await runCommand("RPUSH key a b c");
    const { openKey, getRows, waitForLoad } = await openKeyDetail();
    await runCommand("LPOP key 2");
    await openKey.addElement({ type: "list", items: [asBytes("d")] }, "right");
    await waitForLoad();
    expect(getRows()).toMatchObject([
      { index: 0, value: "c" },
      { index: 1, value: "d" },
    ]);
  });

  it("reports a deleted key on Refresh, also to the browser", async () => {
    await runCommand("SET key a");
    const { openKey, getState, events } = await openKeyDetail();
    await runCommand("DEL key");
    await openKey.refresh();
    expect([getState().key, events]).toEqual([null, [{ kind: "removed", name: "key" }]]);
  });

  it("finds a missing key again once it has been recreated", async () => {
    const { openKey, getContent } = await openKeyDetail();
    await runCommand("SET key again");
    await openKey.refresh();
    expect(getContent()).toMatchObject({ value: "again" });
  });

  it("reloads after a write in the terminal, when the user returns", async () => {
    await runCommand("SET key a");
    const { stores, openKey, getContent, waitForLoad } = await openKeyDetail();
    openKey.setVisible(false);
    await createTerminalDriver(stores).runCommand("SET key b");
    await waitForLoad();
    expect(getContent()).toMatchObject({ value: "a" });
    openKey.setVisible(true);
    await waitForLoad();
    expect(getContent()).toMatchObject({ value: "b" });
  });

  it("does not reload on return when nothing was written", async () => {
    await runCommand("SET key a");
    const { openKey, getState } = await openKeyDetail();
    openKey.setVisible(false);
    openKey.setVisible(true);
    expect(getState().runningLoad).toBeUndefined();
  });

  it("keeps the loaded value when Refresh fails", async () => {
    await runCommand("SET key a");
    const { stores, openKey, getState } = await openKeyDetail();
    stores.session.disconnect();
    await openKey.refresh();
    expect(getState()).toMatchObject({
      key: { content: { value: "a" } },
      loadError: { code: "notConnected" },
    });
  });

  it("reloads after a reconnect", async () => {
    await runCommand("SET key a");
    const { stores, getContent, waitForLoad } = await openKeyDetail();
    stores.session.disconnect();
    await runCommand("SET key b");
    await app.connect(stores.session.connection.id);
    await waitForLoad();
    expect(getContent()).toMatchObject({ value: "b" });
  });
});

describe("paging and filtering", () => {
  it("loads one page for two simultaneous requests", async () => {
    await runCommand("RPUSH key", ...createNames("item", 350));
    const { openKey, getRows } = await openKeyDetail();
    await Promise.all([openKey.loadMore(), openKey.loadMore()]);
    expect(getRows()).toHaveLength(200);
  });

  it("shows no item twice after the list shifted between pages", async () => {
    await runCommand("RPUSH key", ...createNames("item", 150));
    const { openKey, getRows } = await openKeyDetail();
    await runCommand("LPUSH key first");
    await openKey.loadMore();
    expect(getRows().map((row) => row["value"])).toEqual(["first", ...createNames("item", 150)]);
  });

  it("reports a key that was deleted between pages as missing", async () => {
    await runCommand("RPUSH key", ...createNames("item", 150));
    const { openKey, getState } = await openKeyDetail();
    await runCommand("DEL key");
    await openKey.loadMore();
    expect(getState()).toMatchObject({ key: null, loadError: undefined });
  });

  it("shows the new type of a key that was replaced between pages", async () => {
    await runCommand("RPUSH key", ...createNames("item", 150));
    const { openKey, getContent, waitForLoad } = await openKeyDetail();
    await runCommand("SET key a");
    await openKey.loadMore();
    await waitForLoad();
    expect(getContent()).toEqual({ type: "string", value: "a" });
  });

  it("finds a member beyond the first page by part of its name", async () => {
    await runCommand("SADD key", ...createNames("member", 2000));
    const { openKey, getRows } = await openKeyDetail();
    await openKey.changeQuery({ pattern: toFilterPattern("er1999") });
    expect(getRows().map(({ id }) => id)).toEqual(["member1999"]);
  });

  it("never shows the rows of a superseded filter", async () => {
    await runCommand("SADD key apple banana");
    const { openKey, getRows } = await openKeyDetail();
    const shownIds = new Set<string>();
    openKey.state.subscribe(() =>
      shownIds.add(
        getRows()
          .map(({ id }) => id)
          .sort()
          .join(),
      ),
    );
    const firstQuery = openKey.changeQuery({ pattern: asBytes("a*") });
    await Promise.resolve();
    await Promise.all([firstQuery, openKey.changeQuery({ pattern: asBytes("b*") })]);
    expect([...shownIds]).toEqual(["apple,banana", "banana"]);
  });

  it("keeps the filter and the order on Refresh", async () => {
    await runCommand("ZADD key 1 a1 2 a2 3 b3");
    const { openKey, getRows } = await openKeyDetail();
    await openKey.changeQuery({ pattern: asBytes("a*") });
    await openKey.changeQuery({ isReversed: true });
    await runCommand("ZADD key 4 a4");
    await openKey.refresh();
    expect(getRows().map(({ id }) => id)).toEqual(["a4", "a2", "a1"]);
  });

  it("drops the filter when the key has changed type", async () => {
    await runCommand("SADD key apple");
    const { openKey, getState, getRows } = await openKeyDetail();
    await openKey.changeQuery({ pattern: asBytes("a*") });
    await runCommand("DEL key");
    await runCommand("HSET key field value");
    await openKey.refresh();
    expect([getState().query, getRows().length]).toEqual([{}, 1]);
  });
});
