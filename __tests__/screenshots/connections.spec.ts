import { expect, test } from "__tests__/support/e2e";
import { findFreePort } from "dev/servers/processes";
import { encodeUtf8 } from "helpers/bytes";

const STAGING = { name: "Staging", host: "redis.staging.example.com", tlsEnabled: true };

test("empty list", async ({ app, capture }) => {
  await app.launch();
  await capture("connections-empty");
});

test("damaged list", async ({ app, capture }) => {
  await app.launch([], { "connections.v1": "{" });
  await capture("connections-damaged");
});

test("list and sessions", async ({ app, server, faultProxy, redis, capture }) => {
  await redis.send(["MSET", encodeUtf8("a"), 1, encodeUtf8("b"), 2]);
  await app.launch([
    { ...faultProxy, name: "Checkout cache", color: "red" },
    { ...server, name: "Job queue", color: "amber", dbIndex: 2, isReadOnly: true },
    { ...STAGING, sshEnabled: true, sshHost: "bastion.example.com" },
  ]);
  await app.openConnection("Job queue");
  await app.getButton("Back").click();
  await app.openConnection("Checkout cache");

  await app.getButton(/switch DB/).click();
  await expect(app.getText("2 keys").last()).toBeVisible();
  await capture("home-databases");
  await app.getSheet().getByRole("radio", { name: "DB 0" }).click();
  await expect(app.getSheet()).toBeHidden();

  await app.getButton(/switch session/).click();
  await capture("home-sessions");
  await app.getSheet().getByRole("radio", { name: "Checkout cache" }).click();
  await expect(app.getSheet()).toBeHidden();

  faultProxy.cutConnections();
  await expect(app.getButton("Retry").first()).toBeVisible();
  await capture("home-connection-lost");
  await app.getButton("Retry").first().click();

  await app.getButton("Back").click();
  await capture("connections-list");
  await app.selectCardAction("Job queue", "Delete");
  await capture("connections-delete");
});

test("session limit", async ({ app, server, capture }) => {
  const names = ["Checkout", "Jobs", "Sessions", "Rate limits", "Search", "Staging"];
  await app.launch(names.map((name) => ({ ...server, name })));
  for (const name of names.slice(0, 5)) {
    await app.openConnection(name);
    await app.getButton("Back").click();
  }
  await app.page.mouse.wheel(0, 1000);
  await app.getCard("Staging").click();
  await capture("connections-session-limit");
});

test("connecting", async ({ app, faultProxy, capture }) => {
  faultProxy.injectFault({ kind: "stall", direction: "reply", afterByteCount: 0 });
  await app.launch([{ ...faultProxy, name: "Checkout cache", color: "red" }]);
  await app.getCard("Checkout cache").click();
  await capture("home-connecting");
});

test("connection refused", async ({ app, capture }) => {
  await app.launch([{ name: "Checkout cache", host: "127.0.0.1", port: await findFreePort() }]);
  await app.getCard("Checkout cache").click();
  await expect(app.getButton("Retry")).toBeVisible();
  await capture("home-error");
});

test("render error", async ({ app, page, server, capture }) => {
  await app.launch([{ ...server, name: "Checkout cache" }]);
  await page.evaluate(() => {
    window.previewDevice.adapters.ContextMenu = () => {
      throw new Error("ContextMenu failed to render");
    };
  });
  await app.selectCardAction("Checkout cache", "Duplicate");
  await expect(app.getButton("Restart")).toBeVisible();
  await capture("crash");
});
