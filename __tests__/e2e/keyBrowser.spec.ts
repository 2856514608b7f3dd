import { expect, test } from "__tests__/support/e2e";
import { getKeyRow, getKeyRows, openKeyRow, searchKeys } from "__tests__/support/keyBrowserPage";
import { runLine } from "__tests__/support/runLine";
import { seedKeys } from "dev/servers/seedKeys";
import { asBytes, encodeUtf8 } from "helpers/bytes";

test("acceptance 3: a pattern search shows exactly the matching keys", async ({
  app,
  server,
  redis,
}) => {
  await redis.pipeline(["user:1", "user:2", "order:1"].map((name) => ["SET", encodeUtf8(name), 1]));
  await app.connect(server);
  await expect(getKeyRows(app)).toHaveCount(3);

  await searchKeys(app, "user:*");

  await expect(getKeyRows(app)).toHaveCount(2);
  await expect(getKeyRow(app, "user:1")).toContainText("String");
  await expect(getKeyRow(app, "user:2")).toContainText("String");
});

test("text that finds nothing offers a search with wildcards", async ({ app, server, redis }) => {
  await runLine(redis, "SET user:1:cart 1");
  await app.connect(server);

  await app.getField("Key pattern").fill("cart");
  await expect(app.getHeading("No keys match")).toBeVisible();
  await app.getButton("Search *cart*").click();

  await expect(getKeyRow(app, "user:1:cart")).toBeVisible();
  await expect(app.getField("Key pattern")).toHaveValue("*cart*");
});

test("an unfinished search offers Search all keys, which finds the match", async ({
  app,
  faultProxy,
  redis,
}) => {
  await seedKeys(redis, "session:", 40_000);
  await runLine(redis, "SET invoice:1 1");
  await app.connect(faultProxy);
  faultProxy.setRoundTripTime(100);

  await searchKeys(app, "invoice:*");
  await expect(app.getText("More keys may match")).toBeVisible();
  await expect(app.getHeading("No keys match")).toBeHidden();
  await app.getButton("Search all keys").click();

  await expect(getKeyRow(app, "invoice:1")).toBeVisible();
  await expect(app.getText("1 of 40,001 keys")).toBeVisible();
});

test("a row leaves when its TTL runs out, unless the key was renewed", async ({
  app,
  server,
  redis,
}) => {
  await runLine(redis, "SET expiring 1 EX 600");
  await runLine(redis, "SET renewed 1 EX 600");
  await app.connect(server);
  await expect(getKeyRows(app)).toHaveCount(2);

  await runLine(redis, "PEXPIREAT expiring 1");
  await runLine(redis, "PERSIST renewed");
  await app.page.clock.setSystemTime(Date.now() + 601_000);

  await expect(getKeyRow(app, "expiring")).toBeHidden();
  await expect(getKeyRow(app, "renewed")).toContainText("no expiry");
});

test("keys with unusual names open, rename and delete", async ({ app, server, redis }) => {
  const keys = [
    { name: asBytes("u:\x92\x00\xff"), rowName: "u:\\x92\\x00\\xff" },
    { name: asBytes(""), rowName: "(empty name)" },
    { name: asBytes("a\nb"), rowName: "a\\x0ab" },
    { name: encodeUtf8("заказ:1"), rowName: "заказ:1" },
    { name: asBytes("x".repeat(10_000)), rowName: `${"x".repeat(120)}…${"x".repeat(24)}` },
  ];
  await redis.pipeline(keys.map(({ name }) => ["SET", name, 1]));
  await app.connect(server);

  for (const { name, rowName } of keys) {
    await openKeyRow(app, rowName);
    await app.getButton("Rename").click();
    await app.getField("New name").fill("renamed");
    await app.pressInSheet("Rename");
    expect(await redis.send(["EXISTS", name])).toBe(0);

    await app.getButton("Delete").click();
    await app.pressInSheet("Delete");
    await expect(app.getField("Key pattern")).toBeVisible();
  }

  await expect(app.getHeading("No keys match")).toBeVisible();
  expect(await redis.send(["DBSIZE"])).toBe(0);
});

test("a rename in Key detail keeps the list's scroll position", async ({ app, server, redis }) => {
  await seedKeys(redis, "key:", 100);
  await app.connect(server);
  await getKeyRows(app).first().hover();
  await app.page.mouse.wheel(0, 20_000);
  await openKeyRow(app, "key:95");

  await app.getButton("Rename").click();
  await app.getField("New name").fill("archived");
  await app.pressInSheet("Rename");
  await app.openTab("Keys");

  await expect(getKeyRow(app, "archived")).toBeInViewport();
  await expect(getKeyRow(app, "key:96")).toBeInViewport();
});

test("selected keys are deleted after a confirmation", async ({ app, server, redis }) => {
  await seedKeys(redis, "key:", 3);
  await app.connect(server);

  await getKeyRow(app, "key:0").click({ delay: 700 });
  await getKeyRow(app, "key:2", "checkbox").click();
  await app.getButton("Delete selected").click();
  await expect(app.getSheet()).toContainText("DB 0 of Checkout cache");
  await app.pressInSheet("Delete");

  await expect(app.getText("Deleted 2 keys")).toBeVisible();
  await expect(getKeyRows(app)).toHaveCount(1);
  expect(await runLine(redis, "KEYS *")).toEqual(["key:1"]);
});

test("Delete all matching shows the count and needs the typed word", async ({
  app,
  server,
  redis,
}) => {
  await seedKeys(redis, "old:", 1200);
  await runLine(redis, "SET kept 1");
  await app.connect(server);
  await searchKeys(app, "old:*");

  await app.getButton("Select").click();
  await app.getButton("Delete all matching").click();
  await expect(app.getHeading("Delete 1,200 keys?")).toBeVisible();
  await expect(app.getButton("Delete", app.getSheet())).toBeDisabled();
  await app.getField("Type DELETE to confirm").fill("DELETE");
  await app.pressInSheet("Delete");

  await expect(app.getText("Deleted 1,200 keys")).toBeVisible();
  expect(await runLine(redis, "KEYS *")).toEqual(["kept"]);
});

test("a read-only connection offers no write", async ({ app, server, redis }) => {
  await runLine(redis, "SET key 1");
  await app.connect({ ...server, isReadOnly: true });
  await expect(getKeyRow(app, "key")).toBeVisible();

  await expect(app.getButton("New key")).toBeHidden();
  await expect(app.getButton("Select")).toBeHidden();
});

test.describe(() => {
  test.use({ serverArguments: ["--lua-time-limit", "10"] });

  test("a busy server leads to the terminal, and the list loads afterwards", async ({
    app,
    server,
    redis,
  }) => {
    await runLine(redis, "SET key 1");
    const scriptClient = await server.connectClient();
    const script = runLine(scriptClient, "EVAL", "while true do end", 0).catch(() => undefined);
    await expect(() => expect(redis.send(["PING"])).rejects.toThrow("BUSY")).toPass();
    await app.connect(server);

    await app.getButton("Open terminal").click();
    await expect(app.page.getByRole("tab", { name: "Terminal", selected: true })).toBeVisible();
    await redis.send(["SCRIPT", "KILL"]);
    await script;
    await app.openTab("Keys");

    await expect(getKeyRow(app, "key")).toBeVisible();
  });
});
