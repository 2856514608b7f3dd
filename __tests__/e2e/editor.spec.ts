import { readFile } from "node:fs/promises";

import { expect, test } from "__tests__/support/e2e";
import {
  fillFields,
  getPassedReport,
  getSwitch,
  openNewConnection,
} from "__tests__/support/editorScreen";
import { KEY_PASSPHRASE, generateSshKey } from "dev/servers/sshKeys";
import { REDIS_PASSWORD } from "dev/testLogins";

test.describe("with a password", () => {
  test.use({ serverArguments: ["--requirepass", REDIS_PASSWORD] });

  test("acceptance 1: a tested connection is saved, and exported without its password", async ({
    app,
    server: { host, port },
  }) => {
    await openNewConnection(app);
    await fillFields(app, { Name: "Local", Host: host, Port: port, Password: REDIS_PASSWORD });
    await app.getButton("Test connection").click();
    await expect(getPassedReport(app)).toContainText(/PING<?[\d.]+ m?s/);
    await app.getButton("Save").click();
    await expect(app.getCard("Local")).toBeVisible();

    const download = app.page.waitForEvent("download");
    await app.getButton("Export connections").click();
    const exportText = await readFile(await (await download).path(), "utf8");
    expect(JSON.parse(exportText)).toMatchObject({ connections: [{ name: "Local", host, port }] });
    expect(exportText).not.toContain(REDIS_PASSWORD);
    expect(Object.values(await app.readStore("storage")).join()).not.toContain(REDIS_PASSWORD);
    expect(Object.values(await app.readStore("secrets"))).toEqual([REDIS_PASSWORD]);
  });
});

test("acceptance 2: port 70000 shows an inline error, and nothing is saved", async ({ app }) => {
  await openNewConnection(app);
  await fillFields(app, { Name: "Local", Host: "127.0.0.1", Port: 70000 });
  await app.getButton("Save").click();
  await expect(app.getText("Use 1 to 65535.")).toBeVisible();
  expect(await app.readStore("storage")).toEqual({});
});

test("the paste button fills every field from a URL", async ({ app }) => {
  await openNewConnection(app);
  await app.writeClipboard("rediss://app:p%40ss@[::1]:6380/2\n");
  await app.getButton("Paste URL").click();

  const expected = {
    Host: "::1",
    Port: "6380",
    Username: "app",
    Password: "p@ss",
    "DB index": "2",
  };
  for (const [label, value] of Object.entries(expected)) {
    await expect(app.getField(label)).toHaveValue(value);
  }
  await expect(getSwitch(app, "TLS")).toBeChecked();
});

test("a typed URL is split only when typing ends", async ({ app }) => {
  await openNewConnection(app);
  await app.getField("Host").pressSequentially("redis://cache:6380");
  await expect(app.getField("Port")).toHaveValue("6379");
  await app.getField("Host").blur();
  await expect(app.getField("Host")).toHaveValue("cache");
  await expect(app.getField("Port")).toHaveValue("6380");
});

test("the test result clears when a field changes", async ({ app, server }) => {
  await openNewConnection(app);
  await fillFields(app, { Host: `redis://${server.host}:${server.port}` });
  await app.getButton("Test connection").click();
  await expect(getPassedReport(app)).toBeVisible();
  await getSwitch(app, "TLS").click();
  await expect(getPassedReport(app)).toBeHidden();
});

test("leaving during a test closes its socket", async ({ app, faultProxy }) => {
  faultProxy.injectFault({ kind: "stall", direction: "reply", afterByteCount: 0 });
  await app.launch([{ ...faultProxy, name: "Cache" }]);
  await app.selectCardAction("Cache", "Edit");
  await app.getButton("Test connection").click();
  await expect.poll(faultProxy.getOpenSocketCount).toBe(1);
  await app.getButton("Back").click();
  // Shorter than the connect timeout, which would also close the socket.
  await expect.poll(faultProxy.getOpenSocketCount, { timeout: 5000 }).toBe(0);
});

test("the first invalid field scrolls into view", async ({ app }) => {
  await openNewConnection(app);
  await getSwitch(app, "SSH tunnel").click();
  await app.page.getByRole("radio", { name: "Red" }).click();
  await expect(app.getField("Name")).not.toBeInViewport();
  await app.getButton("Save").click();
  await expect(app.getText("Enter a name.")).toBeInViewport();
});

test("leaving with unsaved changes asks first", async ({ app }) => {
  await openNewConnection(app);
  await fillFields(app, { Name: "Local" });
  await app.getButton("Back").click();
  await app.pressInSheet("Keep editing");
  await expect(app.getField("Name")).toHaveValue("Local");
  await app.getButton("Back").click();
  await app.pressInSheet("Discard");
  await expect(app.getHeading("Connections")).toBeVisible();
});

test("a pasted private key does not stay on screen", async ({ app }) => {
  await openNewConnection(app);
  await getSwitch(app, "SSH tunnel").click();
  await app.writeClipboard(generateSshKey().privateKey);
  await app.getButton("Paste Private key").click();
  await expect(app.getField("Private key")).toHaveAttribute("placeholder", "Key added");
  await expect(app.getField("Private key")).toHaveValue("");
});

test("a keystroke does not replace a pasted private key", async ({ app }) => {
  await openNewConnection(app);
  await getSwitch(app, "SSH tunnel").click();
  await fillFields(app, { "Private key": generateSshKey().privateKey });
  await app.getField("Private key").press("Enter");
  await expect(app.getField("Private key")).toHaveAttribute("placeholder", "Key added");
});

test("a saved SSH key is shown by type and fingerprint, never as text", async ({ app }) => {
  const key = generateSshKey("Ed25519", { passphrase: KEY_PASSPHRASE });
  await openNewConnection(app);
  await getSwitch(app, "SSH tunnel").click();
  await fillFields(app, {
    Host: "redis://cache",
    "SSH host": "deploy@bastion:2222",
    "Private key": key.privateKey,
    Passphrase: KEY_PASSPHRASE,
  });
  await app.getButton("Save").click();
  await app.selectCardAction("cache", "Edit");
  await expect(app.getText("Ed25519")).toBeVisible();
  await expect(app.getText(key.fingerprint)).toBeVisible();
  expect(await app.page.content()).not.toContain("PRIVATE KEY");
});

test("a password for a server without one opens the editor, where it can be removed", async ({
  app,
  server,
}) => {
  await app.launch([{ ...server, name: "Cache", secrets: { password: REDIS_PASSWORD } }]);
  await app.getCard("Cache").click();
  await expect(app.getHeading("Edit connection")).toBeVisible();
  await expect(app.getText("This server has no password")).toBeInViewport();
  await expect(app.getField("Password")).toHaveValue("");

  await app.getButton("Remove saved Password").click();
  await app.getButton("Save").click();
  await app.openConnection("Cache");
  expect(await app.readStore("secrets")).toEqual({});
});

test("a failing secret store changes neither the form nor the connection", async ({ app }) => {
  await app.launch([{ name: "Cache", host: "cache" }]);
  const storageBefore = await app.readStore("storage");
  await app.selectCardAction("Cache", "Edit");
  await fillFields(app, { Name: "Renamed", Password: REDIS_PASSWORD });
  await app.page.evaluate(() => (window.previewDevice.secrets.isFailing = true));
  await app.getButton("Save").click();

  await expect(app.getText("Secure storage isn’t available")).toBeInViewport();
  await expect(app.getField("Name")).toHaveValue("Renamed");
  await expect(app.getField("Password")).toHaveValue(REDIS_PASSWORD);
  expect(await app.readStore("storage")).toEqual(storageBefore);
});

test.describe("with 32 databases", () => {
  test.use({ serverArguments: ["--databases", "32"] });

  test("DB 20 is accepted after one connection", async ({ app, server }) => {
    await app.connect({ ...server, name: "Cache" });
    await expect
      .poll(async () => (await app.readStore("storage"))["connections.v1"])
      .toContain('"databaseCount":32');
    await app.getButton("Back").click();
    await app.selectCardAction("Cache", "Edit");
    await fillFields(app, { "DB index": 20 });
    await app.getButton("Save").click();
    await expect(app.getCard("Cache")).toContainText("DB 20");
  });
});
