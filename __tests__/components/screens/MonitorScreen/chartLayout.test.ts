import fc from "fast-check";

import {
  type ChartUnit,
  MAX_JOINED_INTERVAL_MS,
  findNearestPoint,
  layOutChart,
} from "components/screens/MonitorScreen/chartLayout";
import { formatTick } from "components/screens/MonitorScreen/metricText";
import { MEGABYTE } from "config/limits";

const BOUNDS = { left: 0, right: 300, top: 0, bottom: 100 };

const layOutTimes = (...times: number[]) =>
  layOutChart(
    times.map((time) => ({ time, value: 5 })),
    "count",
    BOUNDS,
  );

const layOutValue = (value: number, unit: ChartUnit) =>
  layOutChart([{ time: 0, value }], unit, BOUNDS);

it("has no segment without points", () => {
  expect(layOutTimes().segments).toEqual([]);
});

it("puts a single point at the right edge", () => {
  expect(layOutTimes(5000).points).toMatchObject([{ x: 300, y: 50 }]);
});

it("spaces points by their time, not by their index", () => {
  expect(layOutTimes(0, 2000, 299_000).points.map(({ x }) => Math.round(x))).toEqual([1, 3, 300]);
});

it.each([
  [10_000, 1],
  [61_000, 2],
  [298_000, 5],
  [300_000, 5],
])("gives points that span %i ms an axis of %i min", (spanMs, minuteCount) => {
  expect(layOutTimes(0, spanMs).durationMs).toBe(minuteCount * 60_000);
});

it.each([
  [MAX_JOINED_INTERVAL_MS, [2]],
  [MAX_JOINED_INTERVAL_MS + 1, [1, 1]],
])("draws points %i ms apart as segments of %j points", (intervalMs, pointCounts) => {
  const { segments } = layOutTimes(0, intervalMs);
  expect(segments.map(({ points }) => points.length)).toEqual(pointCounts);
});

it.each<[number, ChartUnit, string[]]>([
  [0, "count", ["0", "5", "10"]],
  [18_400, "count", ["0", "10k", "20k"]],
  [1_200_000, "count", ["0", "500k", "1M", "1.5M"]],
  [956 * 1024, "bytes", ["0", "512 KB", "1 MB"]],
  [226 * MEGABYTE, "bytes", ["0", "100 MB", "200 MB", "300 MB"]],
])("labels the axis of %i (%s) with %j", (value, unit, labels) => {
  const { valueTicks } = layOutValue(value, unit);
  expect(valueTicks.map((tick) => formatTick(tick.value, unit))).toEqual(labels);
});

it("keeps any value inside the plot, with 3 to 5 ticks", () => {
  const units = fc.constantFrom<ChartUnit>("count", "bytes");
  const values = fc
    .double({ min: 0, max: 13, noNaN: true })
    .map((power) => Math.floor(10 ** power));
  const property = fc.property(values, units, (value, unit) => {
    const { points, valueTicks } = layOutValue(value, unit);
    expect(points[0]?.y).toBeGreaterThan(BOUNDS.top);
    expect([3, 4, 5]).toContain(valueTicks.length);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it("finds the point nearest to a touch in a gap", () => {
  expect(findNearestPoint(layOutTimes(0, 2000, 58_000).points, 100)?.time).toBe(2000);
});
