import { scaleLinear } from "d3-scale";
import { area, curveMonotoneX, line } from "d3-shape";

import { KILOBYTE } from "config/limits";
import { SAMPLE_INTERVAL_MS, SAMPLE_WINDOW_MS } from "services/monitor/metrics";

export const MINUTE_MS = 60_000;
/** Two points that are further apart are not joined, because a sample is missing between them. */
export const MAX_JOINED_INTERVAL_MS = 2 * SAMPLE_INTERVAL_MS;
/** The value axis reaches at least this, so that an idle server has whole-number ticks. */
const MIN_AXIS_VALUE = 10;
const TICK_COUNT_HINT = 2.5;
/** Keeps a line off the top tick, where a flat one would hide. */
const HEADROOM_FACTOR = 1.05;

/** From this fraction of a byte unit on, ticks use that unit: "1 MB" instead of "1000 KB". */
const MIN_UNIT_FRACTION = 0.8;

export type ChartUnit = "count" | "bytes";

export interface ChartPoint {
  /** Epoch milliseconds. */
  time: number;
  value: number;
}

export interface PlottedPoint extends ChartPoint {
  x: number;
  y: number;
}

export interface PlotBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Consecutive points without a gap. One with a single point has nothing to join. */
export interface ChartSegment {
  points: PlottedPoint[];
  linePath: string;
  areaPath: string;
}

export interface ChartLayout {
  points: PlottedPoint[];
  segments: ChartSegment[];
  valueTicks: { value: number; y: number }[];
  /** The length of the time axis, which ends at the newest point. */
  durationMs: number;
}

/** Returns round values from 0 to above `maxValue`. Those of "bytes" are round in KB, MB or GB. */
const getTickValues = (maxValue: number, unit: ChartUnit): number[] => {
  const axisValue = Math.max(maxValue * HEADROOM_FACTOR, MIN_AXIS_VALUE);
  const exponent =
    unit === "bytes" ? Math.floor(Math.log(axisValue / MIN_UNIT_FRACTION) / Math.log(KILOBYTE)) : 0;
  const unitSize = KILOBYTE ** exponent;
  return scaleLinear([0, axisValue / unitSize], [0, 1])
    .nice(TICK_COUNT_HINT)
    .ticks(TICK_COUNT_HINT)
    .map((tick) => tick * unitSize);
};

const splitAtGaps = (points: readonly PlottedPoint[]): PlottedPoint[][] => {
  const groups: PlottedPoint[][] = [];
  for (const point of points) {
    const group = groups.at(-1);
    const previousTime = group?.at(-1)?.time ?? -Infinity;
    if (group && point.time - previousTime <= MAX_JOINED_INTERVAL_MS) {
      group.push(point);
    } else {
      groups.push([point]);
    }
  }
  return groups;
};

const createSegment = (points: PlottedPoint[], baselineY: number): ChartSegment => {
  const getX = ({ x }: PlottedPoint): number => x;
  const getY = ({ y }: PlottedPoint): number => y;
  return {
    points,
    linePath: line(getX, getY).curve(curveMonotoneX)(points) ?? "",
    areaPath: area(getX, baselineY, getY).curve(curveMonotoneX)(points) ?? "",
  };
};

/**
 * Positions `chartPoints`, which are oldest first, inside `bounds`. The time axis grows in whole
 * minutes up to `SAMPLE_WINDOW_MS`, so that the first samples are wide enough to read.
 */
export const layOutChart = (
  chartPoints: readonly ChartPoint[],
  unit: ChartUnit,
  bounds: PlotBounds,
): ChartLayout => {
  const endTime = chartPoints.at(-1)?.time ?? 0;
  const spanMs = endTime - (chartPoints[0]?.time ?? 0);
  const durationMs = Math.min((Math.floor(spanMs / MINUTE_MS) + 1) * MINUTE_MS, SAMPLE_WINDOW_MS);
  const tickValues = getTickValues(Math.max(0, ...chartPoints.map(({ value }) => value)), unit);

  const scaleTime = scaleLinear([endTime - durationMs, endTime], [bounds.left, bounds.right]);
  const scaleValue = scaleLinear([0, Math.max(...tickValues)], [bounds.bottom, bounds.top]);
  const points = chartPoints.map((point) => ({
    ...point,
    x: scaleTime(point.time),
    y: scaleValue(point.value),
  }));

  return {
    points,
    segments: splitAtGaps(points).map((group) => createSegment(group, bounds.bottom)),
    valueTicks: tickValues.map((value) => ({ value, y: scaleValue(value) })),
    durationMs,
  };
};

export const findNearestPoint = (
  points: readonly PlottedPoint[],
  x: number,
): PlottedPoint | undefined =>
  points.reduce<PlottedPoint | undefined>(
    (nearest, point) =>
      nearest && Math.abs(nearest.x - x) <= Math.abs(point.x - x) ? nearest : point,
    undefined,
  );
