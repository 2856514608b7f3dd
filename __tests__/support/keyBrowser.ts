import { setUpHeadlessApp } from "__tests__/support/headlessApp";
import { setUpRedisServer } from "__tests__/support/redisServer";
import { runLine } from "__tests__/support/runLine";
import { waitUntil } from "__tests__/support/waitUntil";
import { type FaultProxy, startFaultProxy } from "dev/servers/faultProxy";
import type { RedisServerOptions } from "dev/servers/redisServer";
import { seedKeys } from "dev/servers/seedKeys";
import { asBytes } from "helpers/bytes";
import { fetchInfo } from "redis/serverInfo";
import type { ConnectionSettings } from "services/connections/connection";
import type { SessionStores } from "stores/createSessionStores";

/** Drives the Key browser of `stores` as its screen does. */
export const createBrowserDriver = (stores: SessionStores) => {
  const { getState } = stores.keyBrowser;
  const getNames = () => getState().rows.map(({ name }) => name);
  const getSummary = (name: string) => getState().rows.find((row) => row.name === name)?.summary;

  /** Resolves when the scan has paused and each revealed key has its type and TTL. */
  const waitUntilLoaded = () =>
    waitUntil(() => {
      const { activity, rows } = getState();
      return activity === "idle" && rows.every((row) => row.kind === "group" || row.summary);
    });

  const searchPattern = async (pattern: string) => {
    await getState().setPattern(pattern);
    await waitUntilLoaded();
  };

  const loadAllPages = async () => {
    while (!getState().progress.isComplete) {
      await getState().loadMore();
      expect(getState().error).toBeUndefined();
    }
    await waitUntilLoaded();
  };

  return {
    ...stores,
    getState,
    getNames,
    getSummary,
    waitUntilLoaded,
    searchPattern,
    loadAllPages,
  };
};

export type BrowserDriver = ReturnType<typeof createBrowserDriver>;

/** Runs a real server for the enclosing block, with a new app and fault proxy for each test. */
export const setUpKeyBrowser = (options?: RedisServerOptions) => {
  const redis = setUpRedisServer(options);
  const app = setUpHeadlessApp();
  const link = {} as { proxy: FaultProxy };
  const runCommand = (line: string, ...moreWords: (string | number)[]) =>
    runLine(redis.client, line, ...moreWords);

  beforeEach(async () => {
    link.proxy = await startFaultProxy(redis.server);
    await runCommand("CONFIG RESETSTAT");
  });
  afterEach(() => link.proxy.stop());

  const openBrowser = async (settings: Partial<ConnectionSettings> = {}) => {
    const browser = createBrowserDriver(await app.openSession({ ...link.proxy, ...settings }));
    await browser.getState().setVisible(true);
    await browser.waitUntilLoaded();
    return browser;
  };

  return {
    redis,
    app,
    link,
    runCommand,
    openBrowser,
    addNumberedKeys: (prefix: string, keyCount: number) => seedKeys(redis.client, prefix, keyCount),
    setKeys: (...names: string[]) =>
      redis.client.pipeline(names.map((name) => ["SET", asBytes(name), 1])),

    /** Opens the browser as a user with the ACL `rules`. */
    openBrowserAs: async (rules: string) => {
      await runCommand(`ACL SETUSER app reset on nopass ${rules}`);
      return openBrowser({ username: "app" });
    },

    /** Returns how often the server has run `commandName` during this test. */
    getCallCount: async (commandName: string) => {
      const field = (await fetchInfo(redis.client, "COMMANDSTATS")).get(`cmdstat_${commandName}`);
      return Number(/calls=(\d+)/.exec(field?.value ?? "calls=0")?.[1]);
    },
  };
};
