import { setUpKeyBrowser } from "__tests__/support/keyBrowser";
import { createTerminalDriver } from "__tests__/support/terminal";
import { waitUntil } from "__tests__/support/waitUntil";
import { asBytes } from "helpers/bytes";

const { app, link, runCommand, addNumberedKeys, setKeys, openBrowser, getCallCount } =
  setUpKeyBrowser();

const toChangedEvent = (name: string, expiresAt: number | null = null) =>
  ({ kind: "changed", name: asBytes(name), type: "string", expiresAt }) as const;

describe("a change made in Key detail", () => {
  beforeEach(() => setKeys("user:1", "user:2", "user:3"));

  it("puts a created key at the top", async () => {
    const { keyEvents, getNames } = await openBrowser();
    keyEvents.emit(toChangedEvent("user:4"));
    expect(getNames()).toEqual(["user:4", "user:1", "user:2", "user:3"]);
  });

  it("leaves out a created key that does not match the pattern", async () => {
    const { keyEvents, getNames, searchPattern } = await openBrowser();
    await searchPattern("user:*");
    keyEvents.emit(toChangedEvent("order:1"));
    expect(getNames()).toEqual(["user:1", "user:2", "user:3"]);
  });

  it("counts a created key that does not match the pattern in the total", async () => {
    const { keyEvents, getState, searchPattern } = await openBrowser();
    await searchPattern("user:*");
    await setKeys("order:1");
    keyEvents.emit(toChangedEvent("order:1"));
    await waitUntil(() => getState().totalKeyCount !== 3);
    expect(getState().totalKeyCount).toBe(4);
  });

  it("updates the expiry in the key's row", async () => {
    const { keyEvents, getState } = await openBrowser();
    keyEvents.emit(toChangedEvent("user:2", 1234));
    expect(getState().rows[1]).toMatchObject({ name: "user:2", summary: { expiresAt: 1234 } });
  });

  it("keeps a renamed key at its index", async () => {
    const { keyEvents, getNames } = await openBrowser();
    keyEvents.emit({ kind: "renamed", name: asBytes("user:2"), newName: asBytes("zebra") });
    expect(getNames()).toEqual(["user:1", "zebra", "user:3"]);
  });

  it("removes a key that was renamed out of the pattern", async () => {
    const { keyEvents, getNames, searchPattern } = await openBrowser();
    await searchPattern("user:*");
    keyEvents.emit({ kind: "renamed", name: asBytes("user:2"), newName: asBytes("zebra") });
    expect(getNames()).toEqual(["user:1", "user:3"]);
  });

  it("removes a deleted key from the rows and from the total", async () => {
    const { keyEvents, getState, getNames } = await openBrowser();
    await runCommand("DEL user:2");
    keyEvents.emit({ kind: "removed", name: asBytes("user:2") });
    await waitUntil(() => getState().totalKeyCount === 2);
    expect(getNames()).toEqual(["user:1", "user:3"]);
  });
});

describe("a write in the terminal", () => {
  it("shows when the list is visible again", async () => {
    await setKeys("kept", "deleted");
    const browser = await openBrowser();
    const terminal = createTerminalDriver(browser);
    await browser.getState().setVisible(false);
    await terminal.runCommand("DEL deleted");
    await terminal.runCommand("SADD created member");
    await browser.getState().setVisible(true);

    expect(browser.getNames()).toEqual(["created", "kept"]);
  });

  it("starts no scan while the list is hidden", async () => {
    const browser = await openBrowser();
    await browser.getState().setVisible(false);
    await createTerminalDriver(browser).runCommand("SET key 1");

    expect(await getCallCount("scan")).toBe(1);
  });

  it("keeps the loaded pages and their order", async () => {
    await addNumberedKeys("key:", 1000);
    const browser = await openBrowser();
    await browser.getState().loadMore();
    const loadedNames = browser.getState().getLoadedKeyNames();
    await browser.getState().setVisible(false);
    await createTerminalDriver(browser).runCommand("SET key:1 changed");
    await browser.getState().setVisible(true);

    expect(browser.getState().getLoadedKeyNames()).toEqual(loadedNames);
  });
});

describe("checking a key whose TTL has run out", () => {
  it("removes the row of an expired key", async () => {
    await setKeys("lock", "other");
    const { getState, getNames } = await openBrowser();
    await runCommand("PEXPIREAT lock 1");
    getState().recheckKey(asBytes("lock"));

    await waitUntil(() => getState().keyCount === 1);
    expect(getNames()).toEqual(["other"]);
  });

  it("keeps the row of a renewed key", async () => {
    await runCommand("SET lock 1 EX 600");
    const { getState, getSummary } = await openBrowser();
    const initialSummary = getSummary("lock");
    await runCommand("PERSIST lock");
    getState().recheckKey(asBytes("lock"));

    await waitUntil(() => getSummary("lock") !== initialSummary);
    expect(getSummary("lock")).toMatchObject({ kind: "found", expiresAt: null });
  });
});

describe("a change of the session", () => {
  it("ends a running search and lists only the new DB after a DB switch", async () => {
    await runCommand("SET other 1");
    await runCommand("MOVE other 1");
    await addNumberedKeys("key:", 20_000);
    const { session, getState, getNames, waitUntilLoaded } = await openBrowser();
    await Promise.all([getState().searchAll(), session.selectDatabase(1)]);
    await waitUntilLoaded();

    expect(getNames()).toEqual(["other"]);
    expect(getState().error).toBeUndefined();
  });

  it("keeps the rows and the pattern when the connection is lost", async () => {
    await setKeys("user:1", "order:1");
    const { session, getState, getNames, searchPattern } = await openBrowser();
    await searchPattern("user:*");
    link.proxy.injectFault({ kind: "cut", direction: "reply", afterByteCount: 0 });
    await getState().refresh();

    expect(session.status.getState().state).toBe("error");
    expect(getState()).toMatchObject({ pattern: "user:*", activity: "idle" });
    expect(getNames()).toEqual(["user:1"]);
  });

  it("catches up after a reconnect", async () => {
    await setKeys("old");
    const { session, getNames, waitUntilLoaded } = await openBrowser();
    session.disconnect();
    await runCommand("RENAME old new");
    await app.connect(session.connection.id);
    await waitUntilLoaded();

    expect(getNames()).toEqual(["new"]);
  });
});
