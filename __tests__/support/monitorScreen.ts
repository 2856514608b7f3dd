import type { AppDriver } from "__tests__/support/AppDriver";
import { waitUntil } from "__tests__/support/waitUntil";
import { SAMPLE_INTERVAL_MS } from "services/monitor/metrics";

export const getChart = (app: AppDriver, title = "Operations per second") =>
  app.page.getByRole("img", { name: `${title}:` });

/** Returns the number of plotted samples, from the chart's summary for screen readers. */
export const getSampleCount = async (app: AppDriver, title?: string) => {
  const summary = (await getChart(app, title).getAttribute("aria-label")) ?? "";
  return Number(/(\d+) sample/.exec(summary)?.[1] ?? 0);
};

/** Stops the page's installed clock, so that only `clock.fastForward` causes a sample. */
export const pauseClock = async ({ page }: AppDriver) => {
  const pageTime = await page.evaluate(() => Date.now());
  // With a fixed time, `pageTime` cannot be in the past when `pauseAt` runs.
  await page.clock.setFixedTime(pageTime);
  await page.clock.pauseAt(pageTime);
  await page.clock.setSystemTime(pageTime);
};

/** Advances the paused clock by one interval, and waits until a chart shows the new sample. */
export const takeSample = async (app: AppDriver) => {
  const getSummary = () => getChart(app, "Used memory").getAttribute("aria-label");
  const summary = await getSummary();
  await app.page.clock.fastForward(SAMPLE_INTERVAL_MS);
  await waitUntil(async () => (await getSummary()) !== summary);
};
