import moment from "moment";

import { KILOBYTE } from "config/limits";

const countFormat = new Intl.NumberFormat("en-US");

/** Returns `count` with thousands separators, as in "141,196". */
export const formatCount = (count: number): string => countFormat.format(count);

const BYTE_UNITS = ["B", "KB", "MB", "GB", "TB"];

/** Returns `byteCount` in binary units, as in "312 B", "1.5 KB" or "226 MB". */
export const formatByteSize = (byteCount: number): string => {
  let size = byteCount;
  let unitIndex = 0;
  while (Math.round(size) >= KILOBYTE && unitIndex < BYTE_UNITS.length - 1) {
    size /= KILOBYTE;
    unitIndex += 1;
  }
  return `${Number(size.toFixed(size < 100 ? 1 : 0))} ${BYTE_UNITS[unitIndex] ?? ""}`;
};

/** Returns the two largest units of `durationMs`, rounded up to a second, as in "42m 10s". */
export const formatDuration = (durationMs: number): string => {
  const duration = moment.duration(Math.max(0, Math.ceil(durationMs / 1000)), "seconds");
  const parts = [
    { amount: Math.floor(duration.asDays()), unit: "d" },
    { amount: duration.hours(), unit: "h" },
    { amount: duration.minutes(), unit: "m" },
    { amount: duration.seconds(), unit: "s" },
  ];
  const firstIndex = parts.findIndex(({ amount, unit }) => amount > 0 || unit === "s");
  return parts
    .slice(firstIndex, firstIndex + 2)
    .map(({ amount, unit }) => `${formatCount(amount)}${unit}`)
    .join(" ");
};

/** Returns a round-trip time, as in "38 ms", "<1 ms" or "2.4 s". */
export const formatLatency = (latencyMs: number): string => {
  if (latencyMs < 1) {
    return "<1 ms";
  }
  return latencyMs < 1000 ? `${Math.round(latencyMs)} ms` : `${(latencyMs / 1000).toFixed(1)} s`;
};

/** Returns `host:port`, with brackets around an IPv6 address. */
export const formatAddress = (host: string, port: number): string =>
  host.includes(":") ? `[${host}]:${port}` : `${host}:${port}`;
