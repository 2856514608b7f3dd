import { MEGABYTE } from "config/limits";
import { estimateByteCount } from "dev/fakeRedis/keyCommands";
import type { ServerState } from "dev/fakeRedis/serverState";

type InfoSection = Record<string, string | number>;

/** The simulated load of other clients, so that the Monitor tab has something to chart. */
const INITIAL_UPTIME_SECONDS = 12 * 86_400 + 4 * 3600;
const MEAN_OPERATIONS_PER_SECOND = 1240;
const MEAN_MEMORY_BYTE_COUNT = 182 * MEGABYTE;
const MEAN_CLIENT_COUNT = 38;
const MAX_MEMORY_BYTE_COUNT = 512 * MEGABYTE;

/** Returns `mean` varied by up to `ratio`, smoothly and without a visible period. */
const varyOverTime = (mean: number, ratio: number, timeSeconds: number): number => {
  const wave =
    0.6 * Math.sin(timeSeconds / 23) +
    0.3 * Math.sin(timeSeconds / 5.3) +
    0.1 * Math.sin(timeSeconds / 1.3);
  return Math.round(mean * (1 + ratio * wave));
};

const formatMegabytes = (byteCount: number): string => `${(byteCount / MEGABYTE).toFixed(2)}M`;

const buildKeyspaceSection = ({ databases }: ServerState): InfoSection =>
  Object.fromEntries(
    databases.flatMap((database, databaseIndex) => {
      const entries = database.getLiveEntries();
      const expiringCount = entries.filter(([, entry]) => entry.expiryTime !== undefined).length;
      const summary = `keys=${entries.length},expires=${expiringCount},avg_ttl=0`;
      return entries.length > 0 ? [[`db${databaseIndex}`, summary]] : [];
    }),
  );

const buildMemorySection = ({ databases }: ServerState, uptimeSeconds: number): InfoSection => {
  const dataByteCount = databases
    .flatMap((database) => database.getLiveEntries())
    .reduce((byteCount, [key, entry]) => byteCount + estimateByteCount(key, entry), 0);
  const usedMemory = dataByteCount + varyOverTime(MEAN_MEMORY_BYTE_COUNT, 0.04, uptimeSeconds / 3);
  const peakMemory = dataByteCount + Math.round(MEAN_MEMORY_BYTE_COUNT * 1.2);
  return {
    used_memory: usedMemory,
    used_memory_human: formatMegabytes(usedMemory),
    used_memory_rss: Math.round(usedMemory * 1.12),
    used_memory_peak: peakMemory,
    used_memory_peak_human: formatMegabytes(peakMemory),
    maxmemory: MAX_MEMORY_BYTE_COUNT,
    maxmemory_human: formatMegabytes(MAX_MEMORY_BYTE_COUNT),
    maxmemory_policy: "noeviction",
    mem_fragmentation_ratio: 1.12,
  };
};

const buildSections = (server: ServerState): Record<string, InfoSection> => {
  const uptimeSeconds = INITIAL_UPTIME_SECONDS + (Date.now() - server.startTime) / 1000;
  const operationCount = Math.floor(uptimeSeconds * MEAN_OPERATIONS_PER_SECOND);
  return {
    Server: {
      redis_version: "7.2.0",
      redis_mode: "standalone",
      os: "Keyloft in-memory fake",
      uptime_in_seconds: Math.floor(uptimeSeconds),
      uptime_in_days: Math.floor(uptimeSeconds / 86_400),
    },
    Clients: {
      connected_clients: server.clients.size + varyOverTime(MEAN_CLIENT_COUNT, 0.1, uptimeSeconds),
      blocked_clients: 0,
      maxclients: 10_000,
    },
    Memory: buildMemorySection(server, uptimeSeconds),
    Stats: {
      total_commands_processed: operationCount + server.commandCount,
      instantaneous_ops_per_sec: varyOverTime(MEAN_OPERATIONS_PER_SECOND, 0.35, uptimeSeconds),
      rejected_connections: 0,
      expired_keys: Math.floor(operationCount / 900),
      evicted_keys: 0,
      keyspace_hits: Math.floor(operationCount * 0.66),
      keyspace_misses: Math.floor(operationCount * 0.03),
    },
    Replication: { role: "master", connected_slaves: 0 },
    Cluster: { cluster_enabled: 0 },
    Keyspace: buildKeyspaceSection(server),
  };
};

/** Returns the text of INFO for `sectionNames`, in any letter case. */
export const formatInfo = (server: ServerState, sectionNames: string[]): string => {
  const isRequested = (name: string): boolean =>
    sectionNames.some((requestedName) =>
      ["default", "all", "everything", name.toLowerCase()].includes(requestedName.toLowerCase()),
    );
  return Object.entries(buildSections(server))
    .filter(([name]) => isRequested(name))
    .map(([name, fields]) => {
      const lines = Object.entries(fields).map((field) => `${field.join(":")}\r\n`);
      return `# ${name}\r\n${lines.join("")}`;
    })
    .join("\r\n");
};
