import { type ServerInfo, getKeyCounts } from "redis/serverInfo";

export const SAMPLE_INTERVAL_MS = 2000;
export const MAX_SAMPLE_COUNT = 150;
export const SAMPLE_WINDOW_MS = MAX_SAMPLE_COUNT * SAMPLE_INTERVAL_MS;

/** A figure is undefined when INFO lacks it, as on some hosted and compatible servers. */
export interface MetricSample {
  /** Epoch milliseconds. */
  takenAt: number;
  usedMemory: number | undefined;
  opsPerSec: number | undefined;
  clients: number | undefined;
  hits: number | undefined;
  misses: number | undefined;
}

export type ReplicationRole = "primary" | "replica" | "disconnectedReplica";

/** What Monitor shows of the latest INFO reply, besides its sample. */
export interface ServerSummary {
  /** The product and its version, as in "Valkey 9.1.0". */
  version: string | undefined;
  role: ReplicationRole | undefined;
  uptimeSeconds: number | undefined;
  peakMemory: number | undefined;
  /** 0 when the server has no limit. */
  memoryLimit: number | undefined;
  evictedKeyCount: number | undefined;
  keyCounts: ReadonlyMap<number, number>;
}

const getNumber = (info: ServerInfo, name: string): number | undefined => {
  const value = info.get(name)?.value ?? "";
  return /^\d+(\.\d+)?$/.test(value) ? Number(value) : undefined;
};

/** Valkey also reports a fixed `redis_version`, for clients that check it. */
const getVersion = (info: ServerInfo): string | undefined => {
  const valkeyVersion = info.get("valkey_version")?.value;
  const redisVersion = info.get("redis_version")?.value;
  if (valkeyVersion) {
    return `Valkey ${valkeyVersion}`;
  }
  return redisVersion ? `Redis ${redisVersion}` : undefined;
};

const getRole = (info: ServerInfo): ReplicationRole | undefined => {
  switch (info.get("role")?.value) {
    case "master":
      return "primary";
    case "slave":
      return info.get("master_link_status")?.value === "down" ? "disconnectedReplica" : "replica";
    default:
      return undefined;
  }
};

export const summarizeServer = (info: ServerInfo): ServerSummary => ({
  version: getVersion(info),
  role: getRole(info),
  uptimeSeconds: getNumber(info, "uptime_in_seconds"),
  peakMemory: getNumber(info, "used_memory_peak"),
  memoryLimit: getNumber(info, "maxmemory"),
  evictedKeyCount: getNumber(info, "evicted_keys"),
  keyCounts: getKeyCounts(info),
});

export const createSample = (info: ServerInfo, takenAt: number): MetricSample => ({
  takenAt,
  usedMemory: getNumber(info, "used_memory"),
  opsPerSec: getNumber(info, "instantaneous_ops_per_sec"),
  clients: getNumber(info, "connected_clients"),
  hits: getNumber(info, "keyspace_hits"),
  misses: getNumber(info, "keyspace_misses"),
});

/**
 * Appends `sample`, and drops what exceeds `MAX_SAMPLE_COUNT` or `SAMPLE_WINDOW_MS`. The result
 * stays in time order when the device's clock moves back.
 */
export const appendSample = (
  samples: readonly MetricSample[],
  sample: MetricSample,
): MetricSample[] => {
  const earlierSamples = samples.filter(
    ({ takenAt }) => takenAt < sample.takenAt && takenAt >= sample.takenAt - SAMPLE_WINDOW_MS,
  );
  return [...earlierSamples, sample].slice(-MAX_SAMPLE_COUNT);
};

/** Returns hits / (hits + misses), or undefined when that total is 0 or unknown. */
export const getHitRatio = ({ hits, misses }: MetricSample): number | undefined =>
  hits === undefined || misses === undefined || hits + misses === 0
    ? undefined
    : hits / (hits + misses);
