import type { AppDriver } from "__tests__/support/AppDriver";
import { expect, test } from "__tests__/support/e2e";
import { getKeyRow, searchKeys } from "__tests__/support/keyBrowserPage";
import { parseCommand } from "__tests__/support/terminal";
import { runCommands, submitCommand, typeConfirmation } from "__tests__/support/terminalPage";
import { SAMPLE_COMMANDS } from "dev/sampleData";

/** Shortens the viewport to what a keyboard leaves, plus the tab bar, which a real one hides. */
const showKeyboard = (app: AppDriver) => {
  const { width, height } = app.page.viewportSize()!;
  return app.page.setViewportSize({ width, height: Math.round(height * 0.56) + 64 });
};

test.beforeEach(async ({ app, faultProxy, redis }) => {
  await redis.pipeline(SAMPLE_COMMANDS);
  faultProxy.setRoundTripTime(36);
  await app.connect(faultProxy);
  await app.openTab("Terminal");
});

test("replies", async ({ app, redis, capture }) => {
  await capture("terminal-empty");
  await app.openTab("Keys");
  await searchKeys(app, "leaderboard:*");
  await expect(getKeyRow(app, "leaderboard:2027:w02")).toBeVisible();
  await app.openTab("Terminal");
  await runCommands(
    app,
    "HGET cart:8841 total",
    "XREVRANGE events:orders + - COUNT 1",
    "TTL cart:8841",
    "GET session:old",
    "LPOP cart:8841",
  );
  await app.getField("Command").fill("ZRANGE lead");
  await capture("terminal-replies");

  await app.getText("LPOP cart:8841").click();
  await capture("terminal-actions");
  await app.pressInSheet("Copy command");

  await redis.send(
    parseCommand(`EVAL "for i=1,100000 do redis.call('RPUSH','ids','order:'..i) end" 0`),
  );
  await runCommands(app, "INFO", "LRANGE ids 0 -1");
  await capture("terminal-collapsed");
  await app.getButton("Show all 100,000 items").click();
  await app.page.mouse.wheel(0, 4000);
  await capture("terminal-expanded");
});

test("notices", async ({ app, faultProxy, capture }) => {
  await runCommands(app, "SUBSCRIBE news");
  await submitCommand(app, "BLPOP jobs 0");
  await expect(app.getButton("Stop")).toBeVisible();
  await capture("terminal-busy");
  await app.getButton("Stop").click();

  await runCommands(app, "WATCH stock", "MULTI", "DECR stock");
  await app.getField("Command").fill("SET stock 5 EX ");
  await capture("terminal-transaction");

  await submitCommand(app, "SET greeting “good morning”");
  await capture("terminal-quotes");
  await submitCommand(app, "127.0.0.1:6379> GET stock");
  await capture("terminal-prompt");
  await submitCommand(app, "redis-cli -n 3 DBSIZE");
  await capture("terminal-cli-options");

  await app.getField("Command").fill("GET stock");
  faultProxy.cutConnections();
  await expect(app.getText("Transaction discarded")).toBeVisible();
  await capture("terminal-disconnected");
});

test("sheets", async ({ app, capture }) => {
  await submitCommand(
    app,
    "SET feature:beta on\nEXPIRE feature:beta 3600\nKEYS feature:*\nMONITOR",
  );
  await capture("terminal-preview");
  await app.pressInSheet("Cancel");

  await submitCommand(
    app,
    Array.from({ length: 40 }, (_, index) => `DEL cart:${index}`).join("\n"),
  );
  await capture("terminal-preview-long");
  await app.pressInSheet("Cancel");

  await submitCommand(app, "FLUSHDB");
  await capture("terminal-confirmation");
  await app.pressInSheet("Cancel");

  await runCommands(app, "HGET cart:8841 total", "SELECT 3", "DBSIZE");
  await capture("terminal-other-database");
});

test("keyboard", async ({ app, capture }) => {
  await showKeyboard(app);
  await app.getField("Command").fill("h");
  await capture("terminal-keyboard-empty");
  await runCommands(app, "HGET cart:8841 total", "LPOP cart:8841");
  await app.getField("Command").fill("HGET cart");
  await capture("terminal-keyboard");
  await submitCommand(app, "CONFIG SET maxmemory 1gb");
  await capture("terminal-keyboard-confirmation");
  await typeConfirmation(app, "CONFIG SET");
  await capture("terminal-keyboard-confirmation-typed");
});
