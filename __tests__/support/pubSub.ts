import { setUpCleanup } from "__tests__/support/cleanup";
import { setUpRedisServer } from "__tests__/support/redisServer";
import { parseCommand } from "__tests__/support/terminal";
import { waitUntil } from "__tests__/support/waitUntil";
import { type HeadlessApp, startHeadlessApp } from "dev/headlessApp";
import { type FaultProxy, startFaultProxy } from "dev/servers/faultProxy";
import type { ConnectionSettings } from "services/connections/connection";
import type { SessionStores } from "stores/createSessionStores";

/** Drives the Pub/Sub store of `stores` as its screen does. */
export const createPubSubDriver = (stores: SessionStores) => {
  const { getState } = stores.pubSub;
  return {
    session: stores.session,
    getState,
    subscribe: (name: string, isPattern = false) => {
      getState().editSubscribeDraft({ name, isPattern });
      return getState().subscribe();
    },
    publish: async (channel: string, payload: string) => {
      getState().editPublishDraft({ channel, payload });
      await getState().publish();
      return getState().publishStatus;
    },
    getNames: () => getState().subscriptions.map(({ name }) => name),
    waitForMessages: async (count: number) => {
      await waitUntil(() => getState().feed.receivedCount >= count);
      return getState().feed.messages;
    },
  };
};

/** Runs one server, and for each test a fresh app that reaches it through a fault proxy. */
export const setUpProxiedApp = () => {
  const redis = setUpRedisServer();
  const stopAfterTest = setUpCleanup();
  const runCommand = (line: string) => redis.client.send(parseCommand(line));
  const context = {
    redis,
    runCommand,
    stopAfterTest,
    app: undefined as unknown as HeadlessApp,
    proxy: undefined as unknown as FaultProxy,
    openSession: (settings: Partial<ConnectionSettings> = {}) =>
      context.app.openSession({ ...context.proxy, ...settings }),
    openPubSub: async (settings?: Partial<ConnectionSettings>) =>
      createPubSubDriver(await context.openSession(settings)),
  };
  beforeEach(async () => {
    await runCommand("ACL SETUSER default +@all allchannels");
    await runCommand("CLIENT KILL TYPE pubsub");
    context.proxy = stopAfterTest(await startFaultProxy(redis.server));
    context.app = stopAfterTest(startHeadlessApp());
  });
  return context;
};
