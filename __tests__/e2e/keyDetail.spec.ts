import { expect, startBlockingScript, test } from "__tests__/support/keyDetailPage";
import { MAX_VALUE_LENGTH } from "config/limits";

test("acceptance 5: a TTL of 60 s counts down, and Persist removes it", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await runCommand("SET tmp value");
  await app.connect(server);
  await detail.open("tmp");
  await expect(detail.getFigure("TTL: no expiry")).toBeVisible();

  await app.getButton("TTL").click();
  await app.getField("TTL").fill("0");
  await app.getButton("Save").click();
  await expect(detail.getAlert("Enter a whole number from 1")).toBeVisible();
  expect(await runCommand("TTL tmp")).toBe(-1);

  await app.getField("TTL").fill("60");
  await app.pressInSheet("Save");
  const countdown = detail.getFigure(/^TTL: (1m 0|[45]\d)s$/);
  await expect(countdown).not.toHaveText(await countdown.textContent());
  expect(await runCommand("TTL tmp")).toBeGreaterThan(30);

  await app.getButton("TTL").click();
  await app.pressInSheet("Persist");
  await expect(detail.getFigure("TTL: no expiry")).toBeVisible();
  expect(await runCommand("TTL tmp")).toBe(-1);
});

test("shows that the open key is gone when its TTL ends", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await runCommand("SET lock worker");
  await app.connect(server);
  await detail.open("lock");
  await app.getButton("TTL").click();
  await app.getField("TTL").fill("1");
  await app.pressInSheet("Save");
  await expect(app.getHeading("Key no longer exists")).toBeVisible();
  await expect(app.getButton("Refresh")).toBeEnabled();
});

test("resolves a conflict with Reload or Overwrite", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await runCommand("SET mode loaded");
  await app.connect(server);
  await detail.open("mode");
  await app.getButton("Edit").click();

  const saveAfterChange = async (serverValue: string) => {
    await runCommand("SET mode", serverValue);
    await detail.fillFields({ Value: "mine" });
    await app.getButton("Save").click();
    await expect(detail.getFigure("On the server now")).toContainText(serverValue);
    await expect(detail.getFigure("Your version")).toContainText("mine");
    expect(await runCommand("GET mode")).toBe(serverValue);
  };

  await saveAfterChange("first");
  await app.getButton("Reload").click();
  await expect(app.getField("Value")).toHaveValue("first");

  await saveAfterChange("second");
  await detail.submitEditor("Overwrite");
  expect(await runCommand("GET mode")).toBe("mine");
});

test("keeps the draft through a refusal, a lost reply and the deletion of the key", async ({
  app,
  faultProxy,
  detail,
  runCommand,
}) => {
  await runCommand("SET note loaded");
  await app.connect(faultProxy);
  await detail.open("note");
  await app.getButton("Edit").click();
  await detail.fillFields({ Value: "draft" });

  await runCommand("CONFIG SET maxmemory 1");
  await app.getButton("Save").click();
  await expect(detail.getAlert("out of memory")).toBeVisible();
  await runCommand("CONFIG SET maxmemory 0");

  faultProxy.injectFault({ kind: "cut", direction: "reply", afterByteCount: 0 });
  await app.getButton("Save").click();
  await expect(detail.getAlert("may or may not have been saved")).toBeVisible();
  await app.getButton("Retry").click();

  await runCommand("DEL note");
  await app.getButton("Save").click();
  await app.getButton("Copy", detail.getAlert("Key no longer exists")).click();
  expect([await app.readClipboard(), await runCommand("EXISTS note")]).toEqual(["draft", 0]);
});

test("edits a binary name and value as escaped text", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await runCommand("SET", "u:\x92\x00\xff", "\x89PNG\r\n\\");
  await app.connect(server);
  await app.getButton(/^u:\\x92\\x00\\xff,/).click();

  await app.getButton("Edit").click();
  await app.getField("Value").fill(`${await app.getField("Value").inputValue()}\\x00`);
  await detail.submitEditor("Save");
  await app.getButton("Rename").click();
  await app.getField("New name").fill(`${await app.getField("New name").inputValue()}:2`);
  await app.pressInSheet("Rename");
  expect(await runCommand("GET", "u:\x92\x00\xff:2")).toBe("\x89PNG\r\n\\\x00");
});

test("pushes once for a double tap", async ({ app, faultProxy, detail, runCommand }) => {
  await runCommand("RPUSH queue first");
  await app.connect(faultProxy);
  await detail.open("queue");
  await app.getButton("Push item").click();
  await detail.fillFields({ Item: "second" });
  await app.getButton("Push right").evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await app.getButton("Refresh").click();
  await expect(app.getButton("Refresh")).toBeEnabled();
  expect(await runCommand("LRANGE queue 0 -1")).toEqual(["first", "second"]);
});

test("asks before it sets a list item without a script, and refuses a shifted one", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await runCommand("RPUSH queue a b c");
  await runCommand("ACL SETUSER app on nopass ~* +@read +@write");
  await app.connect({ ...server, username: "app" });
  await detail.open("queue");
  await detail.selectRowAction("b", "Edit");
  await detail.fillFields({ Value: "edited" });
  await app.getButton("Save").click();
  await expect(app.getHeading("Save without a safety check?")).toBeVisible();

  await runCommand("LPOP queue");
  await app.pressInSheet("Save anyway");
  await app.getButton("Reload", detail.getAlert("The list has changed")).click();
  await app.pressInSheet("Discard");
  await expect(detail.getFigure("Items: 2")).toBeVisible();
  expect(await runCommand("LRANGE queue 0 -1")).toEqual(["b", "c"]);
});

test("offers no write on a read-only connection", async ({ app, server, detail, runCommand }) => {
  await runCommand("HSET cart qty 2");
  await app.connect({ ...server, isReadOnly: true });
  await detail.open("cart");
  await app.getText("qty").click();
  await app.getButton("Copy").click();
  expect(await app.readClipboard()).toBe("2");
  await expect(app.getButton(/^(Rename|TTL|Delete|Edit|Add field)$/)).toHaveCount(0);
});

test("disables Copy and Edit for a string over 1 MB", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await runCommand("SETRANGE blob", MAX_VALUE_LENGTH, "x");
  await app.connect(server);
  await detail.open("blob");
  await expect(app.getButton("Edit")).toBeDisabled();
  await expect(app.getButton("Copy")).toBeDisabled();
});

test("offers the terminal for a type without a viewer", async ({
  app,
  vectorSetProxy,
  detail,
  runCommand,
}) => {
  await runCommand("SADD embeddings a");
  await app.connect(vectorSetProxy);
  await detail.open("embeddings");
  await expect(app.getText("vectorset")).toBeVisible();
  await app.getButton("Open terminal").click();
  await expect(app.page.getByRole("tab", { name: "Terminal", selected: true })).toBeVisible();
});

test("offers the terminal while a script blocks the server", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await runCommand("SET note value");
  await app.connect(server);
  await detail.open("note");

  const { completion } = await startBlockingScript(server);
  await app.getButton("Refresh").click();
  const terminalButton = app.getButton("Terminal", detail.getAlert("busy with a script"));
  await expect(terminalButton).toBeVisible();
  await runCommand("SCRIPT KILL");
  await completion;

  await terminalButton.click();
  await expect(app.page.getByRole("tab", { name: "Terminal", selected: true })).toBeVisible();
});

test("keeps the draft while it stops a script that blocks the server", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await runCommand("SET note old");
  await app.connect(server);
  await detail.open("note");
  await app.getButton("Edit").click();
  await detail.fillFields({ Value: "draft" });
  const { completion } = await startBlockingScript(server);

  await app.getButton("Save").click();
  await app.getButton("Stop script").click();
  await app.pressInSheet("Stop script");
  await completion;
  await detail.submitEditor("Save");
  expect(await runCommand("GET note")).toBe("draft");
});

test("reports a rename that fails after its sheet was closed", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await runCommand("MSET note a taken b");
  await app.connect(server);
  await detail.open("note");
  await app.getButton("Rename").click();
  await detail.fillFields({ "New name": "taken" });
  await runCommand("CLIENT PAUSE 10000 WRITE");

  await app.getButton("Rename", app.getSheet()).click();
  await app.pressInSheet("Cancel");
  await expect(app.getSheet()).toBeHidden();
  await runCommand("CLIENT UNPAUSE");
  await expect(app.page.getByText(/already/).first()).toBeVisible();
});

test("shows a slow delete, and reports its failure after the user has left", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await runCommand("SET note a");
  await app.connect(server);
  await detail.open("note");
  await runCommand("CLIENT PAUSE 10000 WRITE");
  await app.getButton("Delete").click();
  await app.pressInSheet("Delete");
  await expect(app.getButton("Delete")).toHaveAttribute("aria-busy", "true");

  await detail.goBack();
  await runCommand("CLIENT KILL TYPE normal");
  await expect(app.page.getByText(/may or may not/).first()).toBeVisible();
});
