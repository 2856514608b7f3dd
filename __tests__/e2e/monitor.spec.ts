import type { AppDriver } from "__tests__/support/AppDriver";
import { expect, test } from "__tests__/support/e2e";
import { getChart, getSampleCount, pauseClock, takeSample } from "__tests__/support/monitorScreen";
import { parseCommand } from "__tests__/support/terminal";
import { SAMPLE_INTERVAL_MS } from "services/monitor/metrics";

const getCard = (app: AppDriver, name: RegExp) => app.page.getByRole("group", { name });

/** Opens Monitor on a paused clock, with exactly one sample. */
const openMonitor = async (app: AppDriver, ...parameters: Parameters<AppDriver["connect"]>) => {
  await app.page.clock.install();
  await app.connect(...parameters);
  await pauseClock(app);
  await app.openTab("Monitor");
  await app.page.clock.runFor(100);
  await expect.poll(() => getSampleCount(app)).toBe(1);
};

/** Returns the lines of the chart, of which a gap starts a new one. */
const getLines = (app: AppDriver) => getChart(app).locator("path[fill=none]");

test("acceptance 11: ten seconds of Monitor plot five more samples and fill the cards", async ({
  app,
  server,
  redis,
}) => {
  await redis.pipeline(["SET a 1", "MGET a a a missing"].map(parseCommand));
  await openMonitor(app, server);
  for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += SAMPLE_INTERVAL_MS) {
    await takeSample(app);
  }

  await expect(getChart(app)).toHaveAccessibleName(/6 samples\. Latest \d/);
  await expect(getChart(app, "Used memory")).toHaveAccessibleName(/6 samples\. Latest [\d.]+ .B/);
  await expect(getLines(app)).toHaveCount(1);
  await expect(getCard(app, /^Connected clients: 2$/)).toBeVisible();
  await expect(getCard(app, /^Hit ratio: [\d.]+%$/)).toBeVisible();
  await expect(getCard(app, /^Peak memory: [\d.]+ .B$/)).toBeVisible();
  await expect(getCard(app, /^Evicted keys: 0$/)).toBeVisible();
  await expect(getCard(app, /^DB 0: 1 key$/)).toBeVisible();
  await expect(app.getText(/^(Redis|Valkey) \d/).first()).toBeVisible();
  await expect(app.getText(/^Up \d/)).toBeVisible();
});

test("the hit ratio is a dash before the first read", async ({ app, server, redis }) => {
  await openMonitor(app, server);
  // The Keys tab has already looked up a key.
  await redis.send(["CONFIG", "RESETSTAT"]);
  await takeSample(app);
  await expect(getCard(app, /^Hit ratio: —$/)).toBeVisible();
});

test("a hidden tab takes no samples and leaves a gap in the chart", async ({
  app,
  page,
  server,
}) => {
  await openMonitor(app, server);
  await takeSample(app);
  await app.openTab("Pub/Sub");
  await page.clock.runFor(10_000);
  await app.openTab("Monitor");
  await page.clock.runFor(100);
  await expect.poll(() => getSampleCount(app)).toBe(3);
  await takeSample(app);
  await expect(getLines(app)).toHaveCount(2);
});

test("dragging over a chart shows an earlier sample", async ({ app, page, server, redis }) => {
  await openMonitor(app, server);
  await redis.send(parseCommand("SETRANGE blob 30000000 x"));
  await takeSample(app);
  const chart = getChart(app, "Used memory");
  const summary = (await chart.getAttribute("aria-label")) ?? "";
  const firstValue = /lowest (.+),/.exec(summary)?.[1] ?? summary;
  await page.clock.resume();
  await expect(app.getText(firstValue)).toBeHidden();

  await chart.dragTo(chart, {
    sourcePosition: { x: 200, y: 40 },
    targetPosition: { x: 20, y: 40 },
    steps: 5,
  });
  await expect(app.getText(firstValue)).toBeVisible();
});

test("the full INFO reply is searchable", async ({ app, server }) => {
  await app.connect(server);
  await app.openTab("Monitor");
  await app.getButton("Full INFO").click();
  await app.getField("Search fields").fill("tcp_port");
  await expect(app.getSheet().getByRole("button")).toHaveText([`tcp_port${server.port}`]);
});

test("a user without INFO is told which permission is missing", async ({ app, server, redis }) => {
  await redis.send(parseCommand("ACL SETUSER default -@dangerous"));
  await app.connect(server);
  await app.openTab("Monitor");
  await expect(app.getText(/add \+info to its ACL/)).toBeVisible();
});
