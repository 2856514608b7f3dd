import { encodeUtf8 } from "helpers/bytes";
import { parseInfo } from "redis/serverInfo";
import {
  MAX_SAMPLE_COUNT,
  type MetricSample,
  SAMPLE_WINDOW_MS,
  appendSample,
  createSample,
  getHitRatio,
  summarizeServer,
} from "services/monitor/metrics";
import { searchInfo } from "services/monitor/searchInfo";

const createInfo = (...lines: string[]) => parseInfo(encodeUtf8(lines.join("\r\n")));

describe("summarizeServer", () => {
  it("prefers Valkey's own version to the Redis version that it also reports", () => {
    const info = createInfo("redis_version:7.2.4", "valkey_version:9.1.0");
    expect(summarizeServer(info).version).toBe("Valkey 9.1.0");
  });

  it.each([
    ["up", "replica"],
    ["down", "disconnectedReplica"],
  ])("reads a replica whose link is %s as %s", (linkStatus, role) => {
    const info = createInfo("role:slave", `master_link_status:${linkStatus}`);
    expect(summarizeServer(info).role).toBe(role);
  });

  it("leaves missing, empty and non-numeric fields undefined", () => {
    const info = createInfo("maxmemory:", "evicted_keys:n/a");
    expect(summarizeServer(info)).toEqual({ keyCounts: new Map() });
  });
});

describe("getHitRatio", () => {
  it.each([
    [["keyspace_hits:0", "keyspace_misses:4"], 0],
    [["keyspace_hits:0", "keyspace_misses:0"], undefined],
    [["keyspace_hits:4"], undefined],
  ])("of %j is %s", (lines, ratio) => {
    expect(getHitRatio(createSample(createInfo(...lines), 0))).toBe(ratio);
  });
});

describe("appendSample", () => {
  const getKeptTimes = (times: number[]) =>
    times
      .map((time) => createSample(createInfo(), time))
      .reduce<MetricSample[]>(appendSample, [])
      .map(({ takenAt }) => takenAt);

  it.each([
    [MAX_SAMPLE_COUNT, 0],
    [MAX_SAMPLE_COUNT + 1, 1],
  ])("of %i samples, keeps those from index %i on", (length, firstIndex) => {
    const times = Array.from({ length }, (_, index) => index);
    expect(getKeptTimes(times)).toEqual(times.slice(firstIndex));
  });

  it("drops a sample that is older than five minutes", () => {
    expect(getKeptTimes([0, 1, SAMPLE_WINDOW_MS + 1])).toEqual([1, SAMPLE_WINDOW_MS + 1]);
  });

  it("stays in time order when the clock moves back", () => {
    expect(getKeptTimes([1000, 3000, 2000])).toEqual([1000, 2000]);
  });
});

describe("searchInfo", () => {
  const info = createInfo("# Memory", "used_memory_peak:9", "policy:LRU", "# Stats", "hits:1");

  it.each([
    ["", ["used_memory_peak", "policy", "hits"]],
    ["stats", ["hits"]],
    ["lru", ["policy"]],
    [" Peak used ", ["used_memory_peak"]],
  ])("for %j finds %j", (query, names) => {
    expect(searchInfo(info, query).map(({ name }) => name)).toEqual(names);
  });
});
