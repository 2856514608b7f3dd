import { expect, test } from "__tests__/support/e2e";
import { getChart, getSampleCount, pauseClock, takeSample } from "__tests__/support/monitorScreen";
import { parseCommand } from "__tests__/support/terminal";
import { SAMPLE_COMMANDS } from "dev/sampleData";
import { encodeUtf8 } from "helpers/bytes";
import type { Command } from "redis/command";
import { MAX_SAMPLE_COUNT } from "services/monitor/metrics";

/** Returns reads, some of them misses, whose number rises and falls with `step`, and a write. */
const createLoad = (step: number): Command[] => [
  ...Array.from({ length: Math.round(300 + 200 * Math.sin(step / 12)) }, (_, index) => [
    "STRLEN" as const,
    encodeUtf8(index % 30 === 0 ? "missing" : "blob:0"),
  ]),
  ["SETRANGE", encodeUtf8(`blob:${step}`), 200_000, 0],
];

test("first samples and errors", async ({ app, page, faultProxy, redis, capture }) => {
  await page.clock.install();
  await app.connect(faultProxy);
  faultProxy.setRoundTripTime(3000);
  await app.openTab("Monitor");
  await capture("monitor-0-samples");
  await expect.poll(() => getSampleCount(app), { intervals: [50] }).toBeGreaterThan(0);
  await capture("monitor-1-sample");
  faultProxy.setRoundTripTime(0);
  await expect.poll(() => getSampleCount(app)).toBeGreaterThan(2);

  await pauseClock(app);
  for (let step = 0; step < 25; step += 1) {
    await takeSample(app);
  }
  await page.clock.resume();
  await capture("monitor-flat");

  await redis.send(parseCommand("ACL SETUSER default -info"));
  await expect(app.getText("Monitor needs the INFO command")).toBeVisible();
  await capture("monitor-denied-later");
  faultProxy.cutConnections();
  await expect(app.getText("Connection lost")).toBeVisible();
  await capture("monitor-connection-lost");
});

test("denied", async ({ app, server, redis, capture }) => {
  await redis.send(parseCommand("ACL SETUSER default -@dangerous"));
  await app.connect(server);
  await app.openTab("Monitor");
  await expect(app.getText("Monitor needs the INFO command")).toBeVisible();
  await capture("monitor-denied");
});

test("five minutes", async ({ app, page, server, redis, capture }) => {
  test.slow();
  await redis.pipeline([...SAMPLE_COMMANDS, parseCommand("SELECT 0")]);
  await redis.send(parseCommand("CONFIG SET maxmemory 512mb"));
  await page.clock.install();
  await app.connect(server);
  await app.openTab("Monitor");
  await expect.poll(() => getSampleCount(app)).toBeGreaterThan(0);
  await pauseClock(app);

  const takeSamples = async (firstStep: number, sampleCount: number) => {
    for (let step = firstStep; step < firstStep + sampleCount; step += 1) {
      await redis.pipeline(createLoad(step));
      await takeSample(app);
    }
  };

  await takeSamples(0, MAX_SAMPLE_COUNT);
  await page.clock.resume();
  await capture("monitor-150-samples");

  await app.getButton("Pause").click();
  await capture("monitor-paused");
  await page.clock.fastForward(40_000);
  await app.getButton("Resume").click();
  await expect.poll(() => getSampleCount(app)).toBeLessThan(135);
  await pauseClock(app);
  await takeSamples(MAX_SAMPLE_COUNT, 25);
  await page.clock.resume();
  await getChart(app).click({ position: { x: 90, y: 40 } });
  await capture("monitor-gap");

  await app.getButton("Full INFO").scrollIntoViewIfNeeded();
  await capture("monitor-cards");
  await app.getButton("Full INFO").click();
  await capture("monitor-info");
  await app.getField("Search fields").fill("peak");
  await capture("monitor-info-search");
  await app.getField("Search fields").fill("no such field");
  await capture("monitor-info-no-matches");
});
