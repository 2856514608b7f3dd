import { formatByteSize, formatCount, formatDuration } from "helpers/format";
import { i18n } from "i18n/i18n";

import type { ChartPoint, ChartUnit } from "./chartLayout";

/** Returns `format(value)`, or a dash for a value that the server did not report. */
export const formatOptional = <Value>(
  value: Value | undefined,
  format: (value: Value) => string,
): string => (value === undefined ? i18n.t("monitor.missingValue") : format(value));

/** Shows "0%" and "100%" only when `ratio` is exactly 0 or 1. */
export const formatPercent = (ratio: number): string => {
  const percent = Number((ratio * 100).toFixed(1));
  if (percent === 0 && ratio > 0) {
    return "<0.1%";
  }
  return percent === 100 && ratio < 1 ? ">99.9%" : `${percent}%`;
};

export const formatUptime = (seconds: number): string => formatDuration(seconds * 1000);

/** Returns `count` as in "500", "1.5k" or "2M". Hermes on iOS has no compact number notation. */
const formatCompactCount = (count: number): string => {
  if (count >= 1_000_000) {
    return `${count / 1_000_000}M`;
  }
  return count >= 1000 ? `${count / 1000}k` : String(count);
};

export const formatValue = (value: number, unit: ChartUnit): string =>
  unit === "bytes" ? formatByteSize(value) : formatCount(value);

export const formatTick = (value: number, unit: ChartUnit): string =>
  unit === "bytes" && value > 0 ? formatByteSize(value) : formatCompactCount(value);

/** Returns what a screen reader says in place of the chart. */
export const summarizeChart = (
  title: string,
  points: readonly ChartPoint[],
  unit: ChartUnit,
): string => {
  const values = points.map(({ value }) => value);
  const latestValue = values.at(-1);
  if (latestValue === undefined) {
    return i18n.t("monitor.chart.emptySummary", { title });
  }
  return i18n.t("monitor.chart.summary", {
    title,
    count: values.length,
    latest: formatValue(latestValue, unit),
    lowest: formatValue(Math.min(...values), unit),
    highest: formatValue(Math.max(...values), unit),
  });
};
