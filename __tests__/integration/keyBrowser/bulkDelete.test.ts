import { installFakeClock } from "__tests__/support/fakeClock";
import { type BrowserDriver, setUpKeyBrowser } from "__tests__/support/keyBrowser";
import { waitUntil } from "__tests__/support/waitUntil";
import { COMMAND_TIMEOUT_MS } from "config/limits";
import { asBytes, encodeUtf8 } from "helpers/bytes";
import { DELETE_BATCH_SIZE } from "services/keys/keyLimits";

const {
  app,
  link,
  runCommand,
  addNumberedKeys,
  setKeys,
  openBrowser,
  openBrowserAs,
  getCallCount,
} = setUpKeyBrowser();

const KEY_COUNT = 4 * DELETE_BATCH_SIZE;

const getDeleteState = (browser: BrowserDriver) => browser.getState().bulkDelete.getState();

const prepareMatching = async (browser: BrowserDriver, pattern: string) => {
  await browser.searchPattern(pattern);
  await browser.getState().prepareDeleteMatching();
};

/** Confirms the plan, and returns the finished operation's result. */
const confirmDelete = async (browser: BrowserDriver) => {
  await getDeleteState(browser).confirm();
  const { operation } = getDeleteState(browser);
  return operation?.phase === "finished" ? operation.result : undefined;
};

/** Calls `action` between the reply to the first batch and the request of the second. */
const runAfterFirstBatch = (browser: BrowserDriver, action: () => void) => {
  const unsubscribe = browser.getState().bulkDelete.subscribe(({ operation }) => {
    if (operation?.phase === "deleting" && operation.result.deletedCount > 0) {
      unsubscribe();
      action();
    }
  });
};

describe("deleting selected keys", () => {
  it("deletes exactly the selected bytes, and removes their rows", async () => {
    const names = ["u:\x92\x00\xff", "", "a\nb", encodeUtf8("заказ:1"), "x".repeat(10_000), "*"];
    await setKeys(...names, "kept");
    const browser = await openBrowser();
    getDeleteState(browser).prepareSelected(names.map(asBytes));

    expect(await confirmDelete(browser)).toMatchObject({ deletedCount: names.length });
    expect(await runCommand("KEYS *")).toEqual(["kept"]);
    expect(browser.getNames()).toEqual(["kept"]);
  });

  it.each([
    [10, false],
    [11, true],
  ])("with %d keys has needsTypedConfirmation %s", async (keyCount, needsTypedConfirmation) => {
    await addNumberedKeys("key:", keyCount);
    const browser = await openBrowser();
    getDeleteState(browser).prepareSelected(browser.getNames());

    expect(getDeleteState(browser).operation).toMatchObject({ plan: { needsTypedConfirmation } });
  });

  it("sends nothing on a read-only connection", async () => {
    await setKeys("key");
    const browser = await openBrowser({ isReadOnly: true });
    getDeleteState(browser).prepareSelected(browser.getNames());

    expect(await confirmDelete(browser)).toMatchObject({ error: { code: "readOnly" } });
    expect(await runCommand("DBSIZE")).toBe(1);
  });
});

describe("deleting all matching keys", () => {
  beforeEach(() => addNumberedKeys("old:", KEY_COUNT));

  it("deletes the matches beyond the loaded page, and no other key", async () => {
    await setKeys("kept");
    const browser = await openBrowser();
    await prepareMatching(browser, "old:*");

    expect(await confirmDelete(browser)).toMatchObject({ deletedCount: KEY_COUNT });
    expect(await runCommand("KEYS *")).toEqual(["kept"]);
  });

  it("ends on a complete, empty list", async () => {
    const browser = await openBrowser();
    await prepareMatching(browser, "old:*");
    await confirmDelete(browser);
    await browser.waitUntilLoaded();

    expect(browser.getState()).toMatchObject({ keyCount: 0, progress: { isComplete: true } });
  });

  it("applies the type filter", async () => {
    await runCommand("SADD old:set member");
    const browser = await openBrowser();
    await browser.getState().setTypeFilter("set");
    await prepareMatching(browser, "old:*");

    expect(getDeleteState(browser).operation).toMatchObject({ plan: { names: ["old:set"] } });
  });

  it("needs a typed confirmation even when the setting is off", async () => {
    await app.stores.settings.getState().update((value) => ({ ...value, confirmDangerous: false }));
    const browser = await openBrowser();
    await prepareMatching(browser, "old:1");

    expect(getDeleteState(browser).operation).toMatchObject({
      plan: { needsTypedConfirmation: true },
    });
  });

  it("spares a key that was created after the count", async () => {
    const browser = await openBrowser();
    await prepareMatching(browser, "old:*");
    await setKeys("old:late");
    await confirmDelete(browser);

    expect(await runCommand("KEYS *")).toEqual(["old:late"]);
  });

  it("reports keys that were already gone apart from deleted ones", async () => {
    const browser = await openBrowser();
    await prepareMatching(browser, "old:*");
    await runCommand("DEL old:1 old:2");

    expect(await confirmDelete(browser)).toMatchObject({
      deletedCount: KEY_COUNT - 2,
      missingCount: 2,
    });
  });

  it("reports refused keys, keeps their rows, and deletes the rest", async () => {
    await setKeys("secret:1", "secret:2");
    const browser = await openBrowserAs("~old:* +@all");
    await browser.getState().searchAll();
    await browser.getState().prepareDeleteMatching();

    expect(await confirmDelete(browser)).toMatchObject({
      deletedCount: KEY_COUNT,
      failedCount: 2,
      refusal: { code: "noPermission" },
    });
    expect(browser.getNames().sort()).toEqual(["secret:1", "secret:2"]);
  });

  it("deletes once on a double confirmation", async () => {
    const browser = await openBrowser();
    await prepareMatching(browser, "old:*");
    await Promise.all([confirmDelete(browser), confirmDelete(browser)]);

    expect(await getCallCount("unlink")).toBe(KEY_COUNT);
  });

  it("counts the batch in flight when it is stopped", async () => {
    const browser = await openBrowser();
    await prepareMatching(browser, "old:*");
    const pendingResult = confirmDelete(browser);
    getDeleteState(browser).stop();

    const remainingCount = KEY_COUNT - DELETE_BATCH_SIZE;
    expect(await pendingResult).toMatchObject({ deletedCount: DELETE_BATCH_SIZE, remainingCount });
    expect(await runCommand("DBSIZE")).toBe(remainingCount);
  });

  it.each<[string, (browser: BrowserDriver) => Promise<void>]>([
    ["the pattern changes", (browser) => browser.searchPattern("other:*")],
    ["the DB is switched", (browser) => browser.session.selectDatabase(1)],
    ["the list is hidden", (browser) => browser.getState().setVisible(false)],
  ])("drops an unconfirmed plan when %s", async (_change, applyChange) => {
    const browser = await openBrowser();
    await prepareMatching(browser, "old:*");
    await applyChange(browser);

    expect(await confirmDelete(browser)).toBeUndefined();
    expect(await runCommand("DBSIZE")).toBe(KEY_COUNT);
  });

  it("touches no key of the new DB when the DB is switched midway", async () => {
    await runCommand("SWAPDB 0 1");
    await addNumberedKeys("old:", KEY_COUNT);
    const browser = await openBrowser();
    await prepareMatching(browser, "old:*");
    runAfterFirstBatch(browser, () => void browser.session.selectDatabase(1));

    const remainingCount = KEY_COUNT - DELETE_BATCH_SIZE;
    expect(await confirmDelete(browser)).toMatchObject({
      deletedCount: DELETE_BATCH_SIZE,
      remainingCount,
    });
    expect(await runCommand("DBSIZE")).toBe(remainingCount);
    expect(await browser.session.getSender(1).send(["DBSIZE"])).toBe(KEY_COUNT);
  });

  describe("when the reply to the second batch is lost", () => {
    const EXPECTED_RESULT = {
      deletedCount: DELETE_BATCH_SIZE,
      unknownCount: DELETE_BATCH_SIZE,
      remainingCount: 2 * DELETE_BATCH_SIZE,
      error: { code: "writeOutcomeUnknown" },
    };

    const prepareFault = async (kind: "cut" | "stall") => {
      const browser = await openBrowser();
      await prepareMatching(browser, "old:*");
      runAfterFirstBatch(browser, () =>
        link.proxy.injectFault({ kind, direction: "reply", afterByteCount: 0 }),
      );
      return browser;
    };

    it("reports that batch as unknown after a cut", async () => {
      expect(await confirmDelete(await prepareFault("cut"))).toMatchObject(EXPECTED_RESULT);
    });

    it("reports that batch as unknown after a stall", async () => {
      const browser = await prepareFault("stall");
      installFakeClock();
      const pendingResult = confirmDelete(browser);
      await waitUntil(async () => (await runCommand("DBSIZE")) === 2 * DELETE_BATCH_SIZE);
      jest.advanceTimersByTime(COMMAND_TIMEOUT_MS);

      expect(await pendingResult).toMatchObject(EXPECTED_RESULT);
    });

    it("sends no batch again after a reconnect", async () => {
      const browser = await prepareFault("cut");
      await confirmDelete(browser);
      await app.connect(browser.session.connection.id);
      await browser.waitUntilLoaded();

      expect(await getCallCount("unlink")).toBeLessThanOrEqual(2 * DELETE_BATCH_SIZE);
      expect(await runCommand("DBSIZE")).toBeGreaterThanOrEqual(2 * DELETE_BATCH_SIZE);
    });
  });
});
