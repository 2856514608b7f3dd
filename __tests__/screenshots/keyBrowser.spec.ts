import { startClusterNode, startRedirectingNode } from "__tests__/support/clusterNode";
import { expect, test } from "__tests__/support/e2e";
import { getKeyRow, getKeyRows, searchKeys } from "__tests__/support/keyBrowserPage";
import { runLine } from "__tests__/support/runLine";
import { SAMPLE_COMMANDS } from "dev/sampleData";
import { seedKeys } from "dev/servers/seedKeys";
import { asBytes, encodeUtf8 } from "helpers/bytes";

test("browsing", async ({ app, server, redis, capture }) => {
  await redis.pipeline(SAMPLE_COMMANDS);
  await app.connect(server);
  await expect(getKeyRows(app).first()).toBeVisible();
  await capture("keys-list");

  await app.getButton("Group by prefix").click();
  await capture("keys-grouped");
  await getKeyRow(app, "cart:").click();
  await capture("keys-group-expanded");
  await app.getButton("Show as a list").click();

  await getKeyRows(app).first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000);
    await expect(app.getButton("Load more")).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await capture("keys-load-more");

  await app.getButton("All types, filter by type").click();
  await capture("keys-type-filter");
  await app.getSheet().getByRole("radio", { name: "Hash" }).click();
  await expect(app.getSheet()).toBeHidden();
  await searchKeys(app, "profile");
  await expect(app.getHeading("No keys match")).toBeVisible();
  await capture("keys-no-match");
  await app.getButton("Search *profile*").click();
  await expect(getKeyRows(app).first()).toBeVisible();
  await capture("keys-filtered");
});

test("unusual names and limited users", async ({ app, server, redis, capture }) => {
  await app.connect(server);
  await expect(app.getHeading("No keys match")).toBeVisible();
  await capture("keys-empty");

  const names = ["", "a\nb", "заказ:1", `app:report:${"2027-01-10:".repeat(900)}final.pdf`];
  await redis.pipeline(
    [...names.map(encodeUtf8), asBytes("u:\x92\x00\xff")].map((name) => ["SET", name, 1]),
  );
  await runLine(redis, "SET app:lock:invoice:5521:payment-provider 1 EX 55");
  await runLine(redis, "XADD app:events * kind paid");
  await runLine(redis, "ZADD app:leaderboard 1 ada");
  await app.getButton("Refresh keys").click();
  await expect(getKeyRow(app, "(empty name)")).toBeVisible();
  await capture("keys-unusual-names");

  await runLine(redis, "ACL SETUSER default resetkeys ~app:*");
  await app.getButton("Refresh keys").click();
  await expect(getKeyRow(app, "(empty name)")).toContainText("No access");
  await capture("keys-no-access");

  await runLine(redis, "ACL SETUSER default -scan");
  await searchKeys(app, "app:*");
  await expect(app.getHeading("No permission to list keys")).toBeVisible();
  await capture("keys-denied");
});

test("long search", async ({ app, faultProxy, redis, capture }) => {
  await seedKeys(redis, "session:", 141_196);
  await app.connect(faultProxy);
  await expect(getKeyRows(app).first()).toBeVisible();
  faultProxy.setRoundTripTime(400);
  await searchKeys(app, "invoice:*");
  await expect(app.getHeading("No matches yet")).toBeVisible();
  await capture("keys-unfinished");

  await searchKeys(app, "session:*777*");
  await app.getButton("Search all keys").click();
  await expect(getKeyRows(app).nth(5)).toBeVisible();
  await capture("keys-searching-all");

  faultProxy.cutConnections();
  await expect(app.getButton("Retry")).toBeVisible();
  await capture("keys-connection-lost");
  await searchKeys(app, "cart:*");
  await capture("keys-offline");

  await app.getButton("Retry").click();
  await expect(app.getButton("Refresh keys")).toBeEnabled();
  faultProxy.injectFault({ kind: "stall", direction: "reply", afterByteCount: 0 });
  await searchKeys(app, "user:*");
  await capture("keys-loading");
});

test("connection lost before the types arrived", async ({ app, faultProxy, redis, capture }) => {
  await seedKeys(redis, "u:", 100);
  await app.connect(faultProxy);
  await expect(app.getButton(/^u:1, String/)).toBeVisible();
  // The names take about 1,100 bytes, and their types and TTLs 1,400 more.
  faultProxy.injectFault({ kind: "cut", direction: "reply", afterByteCount: 1800 });
  await searchKeys(app, "u:*");
  await expect(app.getButton("u:1, Not loaded")).toBeVisible();
  await capture("keys-types-not-loaded");
});

test("bulk delete", async ({ app, faultProxy, redis, capture }) => {
  await seedKeys(redis, "session:", 24_000);
  await app.connect(faultProxy);
  await searchKeys(app, "session:*");
  await app.getButton("Select").click();
  await app.page.getByRole("checkbox").nth(0).click();
  await app.page.getByRole("checkbox").nth(2).click();
  await capture("keys-selection");
  await app.getButton("Delete selected").click();
  await capture("keys-delete-selected");
  await app.pressInSheet("Cancel");
  await app.getButton("Select all").click();
  await app.getButton("Select none").click();

  faultProxy.setRoundTripTime(400);
  await app.getButton("Delete all matching").click();
  await capture("keys-delete-counting");
  await app.getField("Type DELETE to confirm").fill("DELETE");
  await capture("keys-delete-matching");
  await app.pressInSheet("Delete");
  await expect(app.getText(/^[\d,]{5,} of 24,000$/)).toBeVisible();
  await capture("keys-deleting");

  faultProxy.injectFault({ kind: "cut", direction: "reply", afterByteCount: 0 });
  await expect(app.getButton("Done")).toBeVisible();
  await capture("keys-delete-result");
});

test.describe(() => {
  test.use({ serverArguments: ["--lua-time-limit", "10"] });

  test("busy server", async ({ app, server, redis, capture }) => {
    await redis.pipeline(SAMPLE_COMMANDS);
    await app.connect({ ...server, isReadOnly: true });
    await expect(getKeyRows(app).first()).toBeVisible();
    await capture("keys-read-only");

    const scriptClient = await server.connectClient();
    void runLine(scriptClient, "EVAL", "while true do end", 0).catch(() => undefined);
    await expect(() => expect(redis.send(["PING"])).rejects.toThrow("BUSY")).toPass();
    await app.getButton("Refresh keys").click();
    await expect(app.getButton("Terminal")).toBeVisible();
    await capture("keys-busy-banner");
    await searchKeys(app, "cart:*");
    await expect(app.getButton("Open terminal")).toBeVisible();
    await capture("keys-busy");
    await redis.send(["SCRIPT", "KILL"]);
  });
});

test("cluster node", async ({ app, capture }) => {
  const { server, client } = await startClusterNode();
  try {
    await client.pipeline(SAMPLE_COMMANDS.slice(0, 20));
    await app.connect(server);
    await expect(app.getText("Only this node’s keys are shown.")).toBeVisible();
    await capture("keys-cluster");
  } finally {
    await server.stop();
  }
});

test("key of another cluster node", async ({ app, capture }) => {
  const owner = await startClusterNode();
  const { server } = await startRedirectingNode(owner);
  try {
    await app.connect(server);
    await searchKeys(app, "cart:8841");
    const ownerAddress = `${owner.server.host}:${owner.server.port}`;
    await expect(app.page.getByText(ownerAddress)).toBeVisible();
    await capture("keys-other-node");
  } finally {
    await Promise.all([server.stop(), owner.server.stop()]);
  }
});
