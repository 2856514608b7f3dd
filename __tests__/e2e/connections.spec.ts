import { expect, test } from "__tests__/support/keyDetailPage";
import { findFreePort } from "dev/servers/processes";
import { startRedisServer } from "dev/servers/redisServer";
import { REDIS_PASSWORD } from "dev/testLogins";
import { encodeUtf8 } from "helpers/bytes";

const STAGING = { name: "Staging", host: "127.0.0.1", secrets: { password: REDIS_PASSWORD } };

test("acceptance 12: an unreachable host shows an error with Retry", async ({ app }) => {
  const port = await findFreePort();
  await app.launch([{ name: "Unused", host: "127.0.0.1", port }]);
  await app.getCard("Unused").click();
  await expect(app.getHeading("Connection refused")).toBeVisible({ timeout: 10_000 });

  const server = await startRedisServer({ port });
  try {
    await app.getButton("Retry").click();
    await expect(app.getText(/^Connected/)).toBeVisible();
  } finally {
    await server.stop();
  }
});

test("opens the sample connection on the first start", async ({ app, page }) => {
  await page.goto("/");
  await app.openConnection("Sample shop");
  await expect(app.getText(/of [\d,]+ keys/)).toBeVisible();
});

test("starts as a fresh install with ?empty", async ({ app, page }) => {
  await page.goto("/?empty");
  await expect(app.getHeading("No connections yet")).toBeVisible();
});

test("leads from a damaged list to Delete all app data", async ({ app }) => {
  await app.launch([], { "connections.v1": "{" });
  await app.getButton("Open Settings").click();
  await expect(app.getButton("Delete all app data")).toBeVisible();
});

test("duplicates a connection without its password", async ({ app }) => {
  await app.launch([STAGING]);
  await app.selectCardAction("Staging", "Duplicate");
  await expect(app.getCard("Staging copy")).toBeVisible();
  expect(Object.keys(await app.readStore("secrets"))).toHaveLength(1);
});

test("deletes a connection and its password only after confirmation", async ({ app }) => {
  await app.launch([STAGING]);
  await app.selectCardAction("Staging", "Delete");
  await app.pressInSheet("Cancel");
  await app.selectCardAction("Staging", "Delete");
  await app.pressInSheet("Delete");
  await expect(app.getHeading("No connections yet")).toBeVisible();
  expect(await app.readStore("secrets")).toEqual({});
});

test("asks which session to close when a sixth is opened", async ({ app, server }) => {
  const names = ["A", "B", "C", "D", "E", "F"];
  await app.launch(names.map((name) => ({ ...server, name })));
  for (const name of names.slice(0, 5)) {
    await app.openConnection(name);
    await app.getButton("Back").click();
  }
  await app.getCard("F").click();
  await app.pressInSheet("B");
  await expect(app.getButton(/^F, Connected/)).toBeVisible();

  await app.getButton("Back").click();
  await expect(app.getButton(/^Switch to/)).toHaveText(["A", "C", "D", "E", "F"]);
});

test("switches session from the header and stays on the same tab", async ({ app, server }) => {
  await app.launch(["Cache", "Queue"].map((name) => ({ ...server, name })));
  await app.openConnection("Cache");
  await app.openTab("Terminal");
  await app.getButton(/switch session/).click();
  await app.getSheet().getByRole("radio", { name: "Queue" }).click();
  await expect(app.getButton(/^Queue, Connected/)).toBeVisible();
  await expect(app.page.getByRole("tab", { selected: true })).toHaveText("Terminal");
});

test("returns to the list on Disconnect", async ({ app, server }) => {
  await app.connect(server);
  await app.getButton("Disconnect").click();
  await expect(app.getCard("Checkout cache")).toContainText("Disconnected");
});

test("keeps the loaded keys under a banner when the link is lost", async ({
  app,
  faultProxy,
  redis,
}) => {
  await redis.send(["SET", encodeUtf8("greeting"), 1]);
  await app.connect(faultProxy);
  await expect(app.getText("greeting")).toBeVisible();
  faultProxy.cutConnections();
  await expect(app.getText("Connection lost")).toBeVisible();
  await expect(app.getText("greeting")).toBeVisible();
  await app.getButton("Retry").click();
  await expect(app.getText(/^Connected/)).toBeVisible();
});

test.describe("when Retry needs a new password while a draft is open", () => {
  test.beforeEach(async ({ app, faultProxy, runCommand }) => {
    await app.connect(faultProxy);
    await app.getButton("New key").first().click();
    await app.getField("Value").fill("draft");
    await runCommand("CONFIG SET requirepass", REDIS_PASSWORD);
    faultProxy.cutConnections();
    await app.getButton("Retry").click();
    await app.getField("Password").fill(REDIS_PASSWORD);
  });

  test("returns to the draft after the password is saved", async ({ app, runCommand }) => {
    await app.getButton("Save").click();
    await expect(app.getHeading("New key")).toBeVisible();
    await app.getField("Name").fill("note");
    await app.getButton("Create").click();
    await expect.poll(() => runCommand("GET note")).toBe("draft");
  });

  test("returns to the list after another server is saved", async ({ app, server }) => {
    await app.getField("Port").fill(String(server.port));
    await app.getButton("Save").click();
    await expect(app.getCard("Checkout cache")).toContainText(String(server.port));
  });
});

test.describe("on a server with 32 DBs", () => {
  test.use({ serverArguments: ["--databases", "32"] });

  test("lists DB 20 with its key count and switches to it", async ({ app, server, redis }) => {
    await redis.pipeline([
      ["SELECT", 20],
      ["SET", encodeUtf8("greeting"), 1],
    ]);
    await app.connect(server);
    await app.getButton(/switch DB/).click();
    await app.getSheet().getByRole("radio", { name: "DB 20 1 key" }).click();
    await expect(app.getText("greeting")).toBeVisible();
  });
});

test.describe("on a server without CONFIG", () => {
  test.use({ serverArguments: ["--databases", "32", "--rename-command", "CONFIG", ""] });

  test("takes a typed DB index", async ({ app, server }) => {
    await app.connect(server);
    await app.getButton(/switch DB/).click();
    await app.getField("Other DB index").fill("40");
    await app.getButton("Switch").click();
    await expect(app.getText("No such DB")).toBeVisible();
    await app.getField("Other DB index").fill("20");
    await app.pressInSheet("Switch");
    await expect(app.getButton("DB 20, switch DB")).toBeVisible();
  });
});
