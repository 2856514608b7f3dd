import type { AppDriver } from "__tests__/support/AppDriver";
import { expect, test } from "__tests__/support/e2e";
import { runCommands, swipeHistoryRow } from "__tests__/support/terminalPage";
import { SAMPLE_COMMANDS } from "dev/sampleData";
import { SETTINGS_RECORD } from "services/storage/settingsRecord";

const openHistory = async (app: AppDriver) => {
  await app.openTab("Terminal");
  await app.getButton("History").click();
};

test("entries", async ({ app, redis, server, capture }) => {
  await redis.pipeline(SAMPLE_COMMANDS);
  await app.connect(server);
  await openHistory(app);
  await capture("history-empty");
  await app.getButton("Open the terminal").click();
  await runCommands(
    app,
    "INFO memory",
    "ZRANGE leaderboard:2027:w02 +inf -inf BYSCORE REV LIMIT 0 10 WITHSCORES",
    "LPOP cart:8841",
    "AUTH typed",
    "HGETALL cart:8841",
    "TTL cart:8841",
  );
  await app.getButton("History").click();
  await capture("history-list");

  await swipeHistoryRow(app, "LPOP cart:8841");
  await capture("history-swipe");

  await app.getButton("Clear all").click();
  await capture("history-clear");
  await app.pressInSheet("Cancel");

  await app.getField("Search history").fill("flush");
  await capture("history-no-match");
});

test("loading, damaged and off", async ({ app, page, server, capture }) => {
  const settings = { ...SETTINGS_RECORD.defaultValue, historyLimit: 0 };
  await app.launch([{ ...server, name: "Checkout cache", color: "red" }], {
    [`${SETTINGS_RECORD.name}.v${SETTINGS_RECORD.version}`]: JSON.stringify(settings),
  });
  // Storage withholds the history until `finishRead` is called, and then returns invalid JSON.
  const finishRead = await page.evaluateHandle(() => {
    const { storage } = window.previewDevice;
    const { get } = storage;
    let resolveRead: (json: string) => void;
    storage.get = (key) =>
      key.includes(".history.") ? new Promise((resolve) => (resolveRead = resolve)) : get(key);
    return () => {
      storage.get = get;
      resolveRead("{");
    };
  });
  await app.openConnection("Checkout cache");
  await openHistory(app);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capture("history-loading");

  await finishRead.evaluate((finish) => finish());
  await expect(app.getHeading("This history is damaged")).toBeVisible();
  await capture("history-damaged");

  await app.getButton("Clear all").click();
  await app.pressInSheet("Clear all");
  await expect(app.getHeading("History is off")).toBeVisible();
  await capture("history-off");
});
