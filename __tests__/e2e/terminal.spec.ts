import { readFile } from "node:fs/promises";

import { expect, test } from "__tests__/support/e2e";
import { getKeyRow, getKeyRows, openKeyRow } from "__tests__/support/keyBrowserPage";
import { parseCommand } from "__tests__/support/terminal";
import {
  runCommands,
  submitCommand,
  swipeHistoryRow,
  typeConfirmation,
} from "__tests__/support/terminalPage";
import { waitUntil } from "__tests__/support/waitUntil";
import { ReplyError } from "redis/errors";

test.use({ serverArguments: ["--lua-time-limit", "20"] });

test("acceptance 4: HGET in the terminal reads a hash created in New key", async ({
  app,
  server,
}) => {
  await app.connect(server);
  await app.getButton("New key").click();
  await app.page.getByRole("radio", { name: "Hash" }).click();
  await app.getField("Name").fill("cart:9");
  await app.getField("Field").fill("qty");
  await app.getField("Value").fill("2");
  await app.getButton("Create").click();
  await expect(app.getHeading("cart:9")).toBeVisible();

  await app.openTab("Terminal");
  await runCommands(app, "HGET cart:9 qty");

  await expect(app.getText('"2"')).toBeVisible();
});

test("acceptance 6: an open key that the terminal deletes no longer exists", async ({
  app,
  server,
  redis,
}) => {
  await redis.send(parseCommand("SET tmp value"));
  await app.connect(server);
  await openKeyRow(app, "tmp");

  await app.openTab("Terminal");
  await runCommands(app, "DEL tmp");
  await app.openTab("Keys");
  await app.getButton("Refresh").click();

  await expect(app.getHeading("Key no longer exists")).toBeVisible();
});

test("acceptance 7: History masks AUTH, and an entry fills the input", async ({ app, server }) => {
  await app.connect(server);
  await app.openTab("Terminal");
  await runCommands(app, "SET a 1", "AUTH secret");

  await app.getButton("History").click();

  await expect(app.getButton(/Today/)).toHaveText([/^AUTH \*{4}Error/, /^SET a 1OK/]);
  await app.getText("SET a 1").click();
  await expect(app.getField("Command")).toHaveValue("SET a 1");
});

test("acceptance 8: FLUSHDB needs a typed confirmation, and Cancel keeps the keys", async ({
  app,
  server,
  redis,
}) => {
  await redis.send(parseCommand("MSET a 1 b 2"));
  await app.connect(server);
  await app.openTab("Terminal");

  await submitCommand(app, "FLUSHDB");

  await expect(app.getSheet()).toContainText("FLUSHDB removes 2 keys from Checkout cache");
  await expect(app.getButton("Run", app.getSheet())).toBeDisabled();
  await app.pressInSheet("Cancel");
  await expect(app.getField("Command")).toHaveValue("FLUSHDB");
  expect(await redis.send(["DBSIZE"])).toBe(2);
});

test("acceptance 10: two sessions keep their own key list and terminal", async ({
  app,
  server,
  redis,
}) => {
  await redis.pipeline(["SET cart 1", "SELECT 1", "SET job 1"].map(parseCommand));
  await app.launch([
    { ...server, name: "Carts" },
    { ...server, name: "Jobs", dbIndex: 1 },
  ]);
  const switchSession = async (name: string) => {
    await app.getButton(/switch session/).click();
    await app.getSheet().getByRole("radio", { name }).click();
    await expect(app.getButton(new RegExp(`^${name}.*switch session`))).toBeVisible();
  };
  for (const name of ["Carts", "Jobs"]) {
    await app.openConnection(name);
    await app.openTab("Terminal");
    await runCommands(app, `ECHO ${name}`);
    await app.getField("Command").fill(`draft of ${name}`);
    await app.getButton("Back").click();
  }
  await app.openConnection("Jobs");

  for (const { name, key } of [
    { name: "Carts", key: "cart" },
    { name: "Jobs", key: "job" },
  ]) {
    await switchSession(name);
    await app.openTab("Keys");
    await expect(getKeyRows(app)).toHaveText([new RegExp(`^${key}`)]);
    await app.openTab("Terminal");
    await expect(app.getText(/^".+"$/)).toHaveText([`"${name}"`]);
    await expect(app.getField("Command")).toHaveValue(`draft of ${name}`);
  }
});

test("pasted lines select DB 3 for the header, the confirmation and the browser", async ({
  app,
  server,
  redis,
}) => {
  await redis.pipeline(["SET kept 1", "SELECT 3", "SET flushed 1"].map(parseCommand));
  await app.connect(server);
  await app.openTab("Terminal");

  await submitCommand(app, "SELECT 3\nFLUSHDB\nSET added 1");
  await app.pressInSheet("Run all");
  await expect(app.getHeading("Delete every key in DB 3?")).toBeVisible();
  await typeConfirmation(app, "FLUSHDB");
  await app.pressInSheet("Run");
  await app.openTab("Keys");

  await expect(app.getButton(/DB 3.*switch DB/)).toBeVisible();
  await expect(getKeyRows(app)).toHaveText([/^added/]);
});

test("the Keys tab works during MULTI, and is current after EXEC", async ({
  app,
  server,
  redis,
}) => {
  await redis.send(parseCommand("SET old 1"));
  await app.connect(server);
  await app.openTab("Terminal");
  await runCommands(app, "MULTI", "RENAME old new");
  await expect(app.getText("MULTI · 1 queued")).toBeVisible();

  await app.openTab("Keys");
  await app.getButton("Refresh keys").click();
  await expect(getKeyRow(app, "old")).toBeVisible();
  await app.openTab("Terminal");
  await runCommands(app, "EXEC");
  await app.openTab("Keys");

  await expect(getKeyRows(app)).toHaveText([/^new/]);
});

test("Stop ends a blocking command", async ({ app, server }) => {
  await app.connect(server);
  await app.openTab("Terminal");
  await submitCommand(app, "BLPOP q 0");

  await app.getButton("Stop").click();

  await expect(app.getText("Stopped")).toBeVisible();
});

test("chips, symbols and Return build and run a command", async ({ app, server, redis }) => {
  await redis.send(parseCommand('HSET "cart 9" a:b 2'));
  await app.connect(server);
  await expect(getKeyRow(app, "cart 9")).toBeVisible();
  await app.openTab("Terminal");
  const input = app.getField("Command");

  await input.pressSequentially("hg");
  await app.getButton("Insert HGET").click();
  await app.getButton('Insert "cart 9"').click();
  await app.page.keyboard.type("b");
  await app.page.keyboard.press("ArrowLeft");
  await app.getButton("Insert :").click();
  await app.page.keyboard.press("ArrowLeft");
  await app.page.keyboard.type("a");
  await expect(input).toHaveValue('HGET "cart 9" a:b');
  await app.page.keyboard.press("Enter");

  await expect(app.getText('"2"')).toBeVisible();
});

test("typographic quotes are replaced on request", async ({ app, server, redis }) => {
  await app.connect(server);
  await app.openTab("Terminal");

  await submitCommand(app, "SET k “a b”");
  await app.getButton("Use straight quotes").click();

  await expect(app.getField("Command")).toHaveValue('SET k "a b"');
  expect(await redis.send(["DBSIZE"])).toBe(0);
});

test("an entry from another DB offers to run in the current DB by name", async ({
  app,
  server,
}) => {
  await app.connect(server);
  await app.openTab("Terminal");
  await runCommands(app, "DEL a", "SELECT 3");

  await app.getText("DEL a").click();

  await expect(app.getButton("Run in DB 3")).toBeVisible();
});

test("a reply of 100,000 items expands without rendering all of it", async ({
  app,
  server,
  redis,
}) => {
  await redis.send(parseCommand(`EVAL "for i=1,100000 do redis.call('RPUSH','l',i) end" 0`));
  await app.connect(server);
  await app.openTab("Terminal");
  await runCommands(app, "LRANGE l 0 -1");

  await app.getButton("Show all 100,000 items").click();
  await expect(app.getText('"11"')).toBeInViewport();
  await app.getButton("Go to the latest output").click();

  await expect(app.getText('"100000"')).toBeInViewport();
  expect(await app.getText(/^"\d+"$/).count()).toBeLessThan(500);
  await app.getButton("Show less").click();
  await expect(app.getText('"1"')).toBeInViewport();
});

test("an entry can be run again, copied, exported and cleared", async ({ app, server }) => {
  await app.connect(server);
  await app.openTab("Terminal");
  await runCommands(app, "INCR n");

  await app.getText("INCR n").click();
  await app.pressInSheet("Run again");
  await app.getText("2").click();
  await app.pressInSheet("Copy reply");
  await expect.poll(() => app.readClipboard()).toBe("(integer) 2");

  const download = app.page.waitForEvent("download");
  await app.getButton("Export output").click();
  expect(await readFile(await (await download).path(), "utf8")).toBe(
    "> INCR n\n(integer) 1\n> INCR n\n(integer) 2\n",
  );

  await app.getButton("Clear output").click();
  await expect(app.getHeading("Run a command")).toBeVisible();
});

test("History entries can be searched, swiped away and cleared", async ({ app, server }) => {
  await app.connect(server);
  await app.openTab("Terminal");
  await runCommands(app, "ECHO one", "ECHO two", "PING");
  await app.getButton("History").click();
  const rows = app.getButton(/Today/);

  await app.getField("Search history").fill("echo");
  await expect(rows).toHaveCount(2);
  await swipeHistoryRow(app, "ECHO two");
  await app.getButton("Delete").click();
  await expect(rows).toHaveText([/^ECHO one/]);

  await app.getButton("Clear all").click();
  await app.pressInSheet("Clear all");
  await expect(app.getHeading("No commands yet")).toBeVisible();
});

test("a busy server offers the terminal, where SCRIPT KILL works", async ({
  app,
  server,
  redis,
}) => {
  await redis.send(parseCommand("SET a 1"));
  const scriptClient = await server.connectClient();
  // The client's own timeout may end this request first. The script keeps running either way.
  scriptClient.send(parseCommand("EVAL 'while true do end' 0")).catch(() => undefined);
  await waitUntil(async () => (await redis.pipeline([["DBSIZE"]]))[0] instanceof ReplyError);
  await app.connect(server);
  await expect(app.getText("The server is busy with a script")).toBeVisible();

  await app.getButton("Open terminal").click();
  await runCommands(app, "SCRIPT KILL");
  await app.openTab("Keys");

  await expect(getKeyRow(app, "a")).toBeVisible();
});
