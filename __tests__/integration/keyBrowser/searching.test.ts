import { createNames } from "__tests__/support/commandLayer/context";
import { setUpKeyBrowser } from "__tests__/support/keyBrowser";
import { MAX_VALUE_LENGTH } from "config/limits";
import { asBytes, encodeUtf8 } from "helpers/bytes";
import { KEY_PAGE_SIZE } from "services/keys/keyLimits";
import { selectWiderPattern } from "stores/keyBrowserStore";

const { app, runCommand, addNumberedKeys, setKeys, openBrowser, getCallCount } = setUpKeyBrowser();

describe("listing keys", () => {
  it("shows each key with its type and expiry, sorted by name", async () => {
    const startTime = Date.now();
    await runCommand("SET b 1 EX 600");
    await runCommand("HSET a field 1");
    const { getState, getSummary } = await openBrowser();

    expect(getState().rows).toMatchObject([
      { name: "a", summary: { type: "hash", expiresAt: null } },
      { name: "b", summary: { type: "string" } },
    ]);
    const { expiresAt } = getSummary("b") as { expiresAt: number };
    expect(expiresAt).toBeGreaterThanOrEqual(startTime + 599_000);
    expect(expiresAt).toBeLessThanOrEqual(Date.now() + 600_000);
  });

  it("loads one page with one SCAN, and never sends KEYS", async () => {
    await addNumberedKeys("key:", 1000);
    const { getState } = await openBrowser();

    expect(getState()).toMatchObject({ totalKeyCount: 1000, progress: { isComplete: false } });
    expect(await getCallCount("scan")).toBe(1);
    expect(await getCallCount("keys")).toBe(0);
  });

  it("uses the SCAN COUNT setting", async () => {
    await addNumberedKeys("key:", 1000);
    await app.stores.settings.getState().update((value) => ({ ...value, scanCount: 600 }));
    const { getState } = await openBrowser();

    expect(getState().keyCount).toBeGreaterThanOrEqual(600);
    expect(await getCallCount("scan")).toBe(1);
  });

  it("reaches every key once with Load more", async () => {
    await addNumberedKeys("key:", 1000);
    const { getState, loadAllPages } = await openBrowser();
    await loadAllPages();

    expect([...getState().getLoadedKeyNames()].sort()).toEqual(createNames("key:", 1000).sort());
  });

  it("adds the next page below the loaded rows", async () => {
    await addNumberedKeys("key:", 1000);
    const { getState } = await openBrowser();
    const firstNames = getState().getLoadedKeyNames();
    await getState().loadMore();

    expect(getState().getLoadedKeyNames().slice(0, firstNames.length)).toEqual(firstNames);
  });

  it("returns to the first page on refresh", async () => {
    await addNumberedKeys("key:", 1000);
    const { getState, loadAllPages } = await openBrowser();
    const firstNames = getState().getLoadedKeyNames();
    await loadAllPages();
    await getState().refresh();

    expect(getState().getLoadedKeyNames()).toEqual(firstNames);
  });

  it("lists binary, empty, multi-line, Cyrillic and very long names", async () => {
    const names = ["u:\x92\x00\xff", "", "a\nb", encodeUtf8("заказ:1"), "x".repeat(10_000)];
    await setKeys(...names);
    const { getNames } = await openBrowser();

    expect(getNames()).toEqual(names.sort());
  });

  it("counts a name that exceeds the reply limit instead of listing its prefix", async () => {
    await setKeys("x".repeat(MAX_VALUE_LENGTH + 1), "short");
    const { getState, getNames } = await openBrowser();

    expect(getNames()).toEqual(["short"]);
    expect(getState().progress.omittedNameCount).toBe(1);
  });
});

describe("filtering keys", () => {
  it("lists only keys of the selected type", async () => {
    await setKeys("string");
    await runCommand("SADD set member");
    const { getState, getNames } = await openBrowser();
    await getState().setTypeFilter("set");

    expect(getNames()).toEqual(["set"]);
  });

  it("continues a type filter from its cursor with Load more", async () => {
    await addNumberedKeys("key:", 1000);
    await runCommand("SADD set member");
    const { getState } = await openBrowser();
    await getState().setTypeFilter("string");
    const firstPageKeyCount = getState().keyCount;
    await runCommand("CONFIG RESETSTAT");
    await getState().loadMore();

    expect(getState().keyCount).toBeGreaterThanOrEqual(firstPageKeyCount + 200);
    expect(await getCallCount("scan")).toBeLessThanOrEqual(2);
  });

  it("continues through empty pages, and is never complete without the one match", async () => {
    await addNumberedKeys("key:", 40_000);
    await setKeys("invoice:1");
    const { keyBrowser, getNames, searchPattern, loadAllPages } = await openBrowser();
    const completeKeyCounts = new Set<number>();
    keyBrowser.subscribe(({ progress, keyCount }) => {
      if (progress.isComplete) {
        completeKeyCounts.add(keyCount);
      }
    });
    await searchPattern("invoice:*");
    await loadAllPages();

    expect(getNames()).toEqual(["invoice:1"]);
    expect([...completeKeyCounts]).toEqual([1]);
  });

  it("shows no row of a superseded search", async () => {
    await setKeys("order:1", "user:1");
    const { keyBrowser, getState, searchPattern } = await openBrowser();
    const supersededSearch = getState().setPattern("order:*");
    const shownNames = new Set<string>();
    keyBrowser.subscribe(({ rows }) => rows.forEach(({ name }) => shownNames.add(name)));
    await Promise.all([searchPattern("user:*"), supersededSearch]);

    expect([...shownNames]).toEqual(["user:1"]);
  });

  it("lists the key named like the pattern before the pattern's matches", async () => {
    await setKeys("a1", "a[1]", "a2");
    const { getNames, searchPattern } = await openBrowser();
    await searchPattern("a[1]");

    expect(getNames()).toEqual(["a[1]", "a1"]);
  });

  it("finds a full name among 40,000 keys in the first round trip", async () => {
    await addNumberedKeys("key:", 40_000);
    const { getState, getNames, searchPattern } = await openBrowser();
    await runCommand("CONFIG RESETSTAT");
    await searchPattern("key:31337");

    expect(getNames()).toEqual(["key:31337"]);
    expect(getState().progress.isComplete).toBe(true);
    expect(await getCallCount("scan")).toBe(1);
  });

  it("leaves out an exact name of another type", async () => {
    await setKeys("name");
    const { getState, getNames, searchPattern } = await openBrowser();
    await getState().setTypeFilter("hash");
    await searchPattern("name");

    expect(getNames()).toEqual([]);
  });

  it.each([
    ["cart", "*cart*"],
    ["cart:*", undefined],
  ])("widens %s to %s", (pattern, expectedPattern) => {
    expect(selectWiderPattern({ pattern, typeFilter: undefined })).toBe(expectedPattern);
  });
});

describe("searching all keys", () => {
  it("scans to the end", async () => {
    await addNumberedKeys("key:", 20_000);
    const { getState } = await openBrowser();
    await getState().searchAll();

    expect(getState()).toMatchObject({ keyCount: 20_000, progress: { isComplete: true } });
  });

  it("reads types only for the revealed pages", async () => {
    await addNumberedKeys("key:", 20_000);
    const { getState, waitUntilLoaded } = await openBrowser();
    await getState().searchAll();
    await runCommand("CONFIG RESETSTAT");
    getState().showMoreRows();
    await waitUntilLoaded();

    expect(getState().rows).toHaveLength(2 * KEY_PAGE_SIZE);
    expect(await getCallCount("type")).toBe(KEY_PAGE_SIZE);
  });

  it("loses no key when it is stopped with a reply in flight and resumed", async () => {
    await addNumberedKeys("key:", 5000);
    const { getState } = await openBrowser();
    const stoppedSearch = getState().searchAll();
    getState().stopScan();
    await stoppedSearch;
    expect(getState()).toMatchObject({ activity: "idle", progress: { isComplete: false } });

    await getState().searchAll();
    expect(getState().keyCount).toBe(5000);
  });
});

describe("grouping", () => {
  it("stays on for the next search", async () => {
    await setKeys("user:1", "user:2", "order:1", "order:2");
    const { getState, searchPattern } = await openBrowser();
    getState().setGrouped(true);
    await searchPattern("user:*");

    expect(getState().rows).toMatchObject([{ kind: "group", name: "user:", keyCount: 2 }]);
  });

  it("loads the types of the keys in an expanded group", async () => {
    await setKeys("user:1", "user:2");
    const { getState, getSummary, searchPattern, waitUntilLoaded } = await openBrowser();
    getState().setGrouped(true);
    await searchPattern("user:*");
    getState().toggleGroup(asBytes("user:"));
    await waitUntilLoaded();

    expect(getSummary("user:2")).toMatchObject({ type: "string" });
  });
});
