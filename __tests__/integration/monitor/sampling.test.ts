import { execFileSync } from "node:child_process";

import { installFakeClock } from "__tests__/support/fakeClock";
import { setUpProxiedApp } from "__tests__/support/pubSub";
import { waitUntil } from "__tests__/support/waitUntil";
import { REDIS_SERVER_PATH, startRedisServer } from "dev/servers/redisServer";
import type { ConnectionSettings } from "services/connections/connection";
import { SAMPLE_INTERVAL_MS, getHitRatio, summarizeServer } from "services/monitor/metrics";

const context = setUpProxiedApp();
const { runCommand } = context;

beforeEach(() => void installFakeClock());

/** Opens Monitor, and waits for the reply to its first request. */
const openMonitor = async (settings?: Partial<ConnectionSettings>) => {
  const { monitor, session } = await context.openSession(settings);
  const { getState } = monitor;

  /** The reply to PING follows the reply to any INFO that the timers have sent. */
  const advanceIntervals = async (intervalCount: number, intervalMs = SAMPLE_INTERVAL_MS) => {
    for (let index = 0; index < intervalCount; index += 1) {
      jest.advanceTimersByTime(intervalMs);
      await session.getSender("any").send(["PING"]);
      await new Promise(setImmediate);
    }
  };

  const stopSampling = getState().startSampling();
  await advanceIntervals(1, 0);
  const startTime = Date.now();
  const getSampleSeconds = () =>
    getState().samples.map(({ takenAt }) => (takenAt - startTime) / 1000);
  const getSummary = () => summarizeServer(getState().info ?? new Map());
  return { session, getState, stopSampling, advanceIntervals, getSampleSeconds, getSummary };
};

const getInfoStatistic = async (name: string) => {
  const pattern = new RegExp(`cmdstat_info:.*?\\b${name}=(\\d+)`);
  return Number(pattern.exec(String(await runCommand("INFO ALL")))?.[1] ?? 0);
};

describe("sampling", () => {
  it("starts at once and repeats every 2 s", async () => {
    const monitor = await openMonitor();
    await monitor.advanceIntervals(3);
    expect(monitor.getSampleSeconds()).toEqual([0, 2, 4, 6]);
  });

  type Monitor = Awaited<ReturnType<typeof openMonitor>>;
  const setForeground = (isForeground: boolean) => context.app.device.setForeground(isForeground);

  it.each<[string, (monitor: Monitor) => unknown, (monitor: Monitor) => unknown]>([
    [
      "it is paused",
      ({ getState }) => getState().setPaused(true),
      ({ getState }) => getState().setPaused(false),
    ],
    [
      "the tab is hidden",
      ({ stopSampling }) => stopSampling(),
      ({ getState }) => getState().startSampling(),
    ],
    ["the app is in the background", () => setForeground(false), () => setForeground(true)],
  ])("leaves a gap while %s", async (_, stop, resume) => {
    const monitor = await openMonitor();
    stop(monitor);
    await monitor.advanceIntervals(5);
    resume(monitor);
    await monitor.advanceIntervals(1, 0);
    expect(monitor.getSampleSeconds()).toEqual([0, 10]);
  });

  it("does not resume on a hidden tab when the app returns to the foreground", async () => {
    const monitor = await openMonitor();
    monitor.stopSampling();
    setForeground(true);
    await monitor.advanceIntervals(2);
    expect(monitor.getSampleSeconds()).toEqual([0]);
  });

  it("keeps its interval when the tab is left and reopened quickly", async () => {
    const monitor = await openMonitor();
    monitor.stopSampling();
    monitor.getState().startSampling();
    await monitor.advanceIntervals(2, 1000);
    expect(monitor.getSampleSeconds()).toEqual([0, 2]);
  });

  it("sends no request while one is unanswered", async () => {
    const monitor = await openMonitor();
    await runCommand("CONFIG RESETSTAT");
    // The reply cannot arrive between these synchronous calls.
    jest.advanceTimersByTime(3 * SAMPLE_INTERVAL_MS);
    monitor.getState().setPaused(false);
    jest.advanceTimersByTime(3 * SAMPLE_INTERVAL_MS);
    await monitor.session.getSender("any").send(["PING"]);
    expect(await getInfoStatistic("calls")).toBe(1);
  });

  it("keeps its samples through a lost connection, and resumes after Retry", async () => {
    const monitor = await openMonitor();
    context.proxy.cutConnections();
    await waitUntil(() => !monitor.session.isOpen);
    jest.advanceTimersByTime(10_000);
    await monitor.session.connect();
    await monitor.advanceIntervals(1, 0);
    expect(monitor.getSampleSeconds()).toEqual([0, 10]);
  });

  it("works on a read-only connection", async () => {
    expect((await openMonitor({ isReadOnly: true })).getSampleSeconds()).toEqual([0]);
  });
});

describe("the figures", () => {
  it("name the product and version that the server's program reports", async () => {
    const versionText = execFileSync(REDIS_SERVER_PATH, ["--version"], { encoding: "utf8" });
    const [, product, version] = /^(\w+) server v=(\S+)/.exec(versionText) ?? [];
    expect((await openMonitor()).getSummary().version).toBe(`${product} ${version}`);
  });

  it("include memory, clients and operations", async () => {
    expect((await openMonitor()).getState().samples[0]).toMatchObject({
      usedMemory: expect.any(Number),
      opsPerSec: expect.any(Number),
      clients: expect.any(Number),
    });
  });

  it("include the role, the memory limit and the keys of each DB", async () => {
    for (const line of ["CONFIG SET maxmemory 512mb", "MSET a 1 b 2 c 3", "MOVE c 2"]) {
      await runCommand(line);
    }
    expect((await openMonitor()).getSummary()).toMatchObject({
      role: "primary",
      memoryLimit: 512 * 1024 * 1024,
      evictedKeyCount: 0,
      keyCounts: new Map([
        [0, 2],
        [2, 1],
      ]),
    });
  });

  it("give the hit ratio of the server's reads", async () => {
    for (const line of ["CONFIG RESETSTAT", "SET a 1", "MGET a a a missing"]) {
      await runCommand(line);
    }
    expect((await openMonitor()).getState().samples.map(getHitRatio)).toEqual([0.75]);
  });
});

describe("a refused INFO", () => {
  const openDenied = async () => {
    await runCommand("ACL SETUSER reader reset on nopass ~* +@all -@dangerous");
    return openMonitor({ username: "reader" });
  };

  it("is reported while the session stays connected", async () => {
    const monitor = await openDenied();
    expect(monitor.getState().error).toMatchObject({ code: "noPermission" });
    expect(monitor.session.status.getState().state).toBe("connected");
  });

  it("is not repeated", async () => {
    const monitor = await openDenied();
    await runCommand("ACL LOG RESET");
    await monitor.advanceIntervals(3);
    expect(await runCommand("ACL LOG")).toEqual([]);
  });

  it("is requested again after Retry", async () => {
    const monitor = await openDenied();
    await runCommand("ACL SETUSER reader +info");
    monitor.getState().retry();
    await monitor.advanceIntervals(1);
    expect(monitor.getState()).toMatchObject({ error: undefined, samples: [expect.anything()] });
  });

  it("is reported when the command has been renamed", async () => {
    jest.useRealTimers();
    const server = await startRedisServer({ serverArguments: ["--rename-command", "INFO", "X"] });
    context.stopAfterTest(server);
    installFakeClock();
    expect((await openMonitor(server)).getState().error).toMatchObject({ code: "unknownCommand" });
  });
});
