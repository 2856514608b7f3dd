import { installFakeClock } from "__tests__/support/fakeClock";
import { setUpRedisServer } from "__tests__/support/redisServer";
import { getSshSettings, setUpSshApp } from "__tests__/support/sshSessions";
import { waitUntil } from "__tests__/support/waitUntil";
import { KILOBYTE } from "config/limits";
import { startFaultProxy } from "dev/servers/faultProxy";
import { startOpensshServer } from "dev/servers/opensshServer";
import { startRedisServer } from "dev/servers/redisServer";
import { seedKeys } from "dev/servers/seedKeys";
import { encodeUtf8 } from "helpers/bytes";
import { pushListItem } from "redis/commands/lists";
import { openKey } from "redis/commands/openKey";
import { DELETE_BATCH_SIZE } from "services/keys/keyLimits";

const KEY = encodeUtf8("queue");
const LARGE_VALUE = encodeUtf8("x".repeat(256 * KILOBYTE));
const FAULT_KINDS = ["cut", "stall"];

const redis = setUpRedisServer();
const context = setUpSshApp();
let sshServer;

beforeAll(async () => {
  sshServer = await startOpensshServer({ authorizedKeys: [context.key] });
});
afterAll(() => sshServer.stop());

const getClientCount = async () =>
  Number(/connected_clients:(\d+)/.exec(await redis.client.send(["INFO", "clients"]))[1]);

/** Each route returns the settings of a connection whose first hop passes through `proxy`. */
const ROUTES = {
  TCP: async (server) => {
    const proxy = context.stopAfterTest(await startFaultProxy(server));
    return { proxy, settings: { host: proxy.host, port: proxy.port } };
  },
  SSH: async (server) => {
    const proxy = context.stopAfterTest(await startFaultProxy(sshServer));
    const proxiedSshServer = { ...sshServer, port: proxy.port };
    await context.trustServer(proxiedSshServer);
    return { proxy, settings: { ...server, ...getSshSettings(proxiedSshServer) } };
  },
};

describe.each(Object.keys(ROUTES))("over %s", (routeName) => {
  const addConnection = async (server = redis.server) => {
    const { proxy, settings } = await ROUTES[routeName](server);
    const { id } = await context.app.addConnection(settings, context.keySecrets);
    const connectSession = () => context.app.connect(id);
    const getStatus = () => context.app.stores.sessions.getState().statuses[id];

    /** Waits for the error state. A stall shows only when a timeout has passed. */
    const waitForError = async (kind) => {
      await waitUntil(() => !proxy.isFaultArmed());
      if (kind === "stall") {
        jest.advanceTimersByTime(15_000);
      }
      await waitUntil(() => getStatus().state === "error");
    };
    return { proxy, connectSession, getStatus, waitForError };
  };

  const openSession = async (server?) => {
    const route = await addConnection(server);
    const { session, keyBrowser } = await route.connectSession();
    await waitUntil(() => route.getStatus().serverDetails);
    return { ...route, session, keyBrowser };
  };

  /** Opens a session whose plan deletes every key, in two batches. */
  const prepareBulkDelete = async () => {
    await seedKeys(redis.client, "old:", 2 * DELETE_BATCH_SIZE);
    const route = await openSession();
    const { bulkDelete } = route.keyBrowser.getState();
    await bulkDelete.getState().prepareMatching({ pattern: encodeUtf8("*") });
    return { ...route, bulkDelete };
  };

  beforeEach(installFakeClock);

  it.each(FAULT_KINDS)("recovers on Retry from a %s during the handshake", async (kind) => {
    const { proxy, connectSession, getStatus, waitForError } = await addConnection();
    proxy.injectFault({ kind, direction: "reply", afterByteCount: 3 });
    void connectSession();
    await waitForError(kind);
    await connectSession();
    expect(getStatus().state).toBe("connected");
  });

  it.each(FAULT_KINDS)("never returns part of a reply after a %s", async (kind) => {
    await redis.client.send(["SET", KEY, LARGE_VALUE]);
    const { proxy, session, connectSession, waitForError } = await openSession();
    const readValue = () => session.getSender(0).send(["GET", KEY]);
    proxy.injectFault({ kind, direction: "reply", afterByteCount: 100 * KILOBYTE });
    const result = readValue().catch((error) => error);

    await waitForError(kind);
    expect(await result).toBeInstanceOf(Error);
    await connectSession();
    expect((await readValue()) === LARGE_VALUE).toBe(true);
  });

  it.each([
    ["cut", "reply", 2],
    ["stall", "reply", 2],
    ["cut", "request", 1],
    ["stall", "request", 1],
  ])("reports and never repeats a write after a %s of its %s", async (kind, direction, length) => {
    await redis.client.send(["RPUSH", KEY, 1]);
    const { proxy, session, connectSession, waitForError } = await openSession();
    const sender = session.getSender(0);
    const { content: list } = await openKey(sender, KEY, "list");
    proxy.injectFault({ kind, direction, afterByteCount: 1 });
    const result = pushListItem(sender, list, "right", KEY).catch((error) => error.code);

    await waitForError(kind);
    await connectSession();
    expect([await result, await redis.client.send(["LLEN", KEY])]).toEqual([
      "writeOutcomeUnknown",
      length,
    ]);
  });

  it.each(FAULT_KINDS)("sends no further batch of a bulk delete after a %s", async (kind) => {
    const { proxy, connectSession, waitForError, bulkDelete } = await prepareBulkDelete();
    proxy.injectFault({ kind, direction: "reply", afterByteCount: 1 });
    const deleting = bulkDelete.getState().confirm();

    await waitForError(kind);
    await deleting;
    await connectSession();
    expect(bulkDelete.getState().operation.result).toMatchObject({
      unknownCount: DELETE_BATCH_SIZE,
      remainingCount: DELETE_BATCH_SIZE,
    });
    expect(await redis.client.send(["DBSIZE"])).toBe(DELETE_BATCH_SIZE);
  });

  it("completes a bulk delete on a slow link", async () => {
    jest.useRealTimers();
    const { proxy, bulkDelete } = await prepareBulkDelete();
    proxy.setRoundTripTime(200);
    await bulkDelete.getState().confirm();
    expect(bulkDelete.getState().operation.result.deletedCount).toBe(2 * DELETE_BATCH_SIZE);
  });

  it("reads a whole large value on a slow link", async () => {
    jest.useRealTimers();
    await redis.client.send(["SET", KEY, LARGE_VALUE]);
    const { proxy, session } = await openSession();
    proxy.setRoundTripTime(200);
    expect((await session.getSender(0).send(["GET", KEY])) === LARGE_VALUE).toBe(true);
  });

  it("connects and writes once on a slow link", async () => {
    jest.useRealTimers();
    await redis.client.send(["RPUSH", KEY, 1]);
    const { proxy, connectSession } = await addConnection();
    proxy.setRoundTripTime(200);
    const sender = (await connectSession()).session.getSender(0);
    await pushListItem(sender, (await openKey(sender, KEY, "list")).content, "right", LARGE_VALUE);
    expect(await redis.client.send(["LLEN", KEY])).toBe(2);
  });

  it("returns to the open DB after the server restarts", async () => {
    const server = await startRedisServer();
    const { session, connectSession, getStatus } = await openSession(server);
    await session.selectDatabase(9);
    await server.stop();
    await waitUntil(() => getStatus().state === "error");

    const restartedServer = context.stopAfterTest(await startRedisServer({ port: server.port }));
    await connectSession();
    await session.getSender(9).send(["SET", KEY, 1]);
    const keyspace = await (await restartedServer.connectClient()).send(["INFO", "keyspace"]);
    expect(keyspace.match(/^db\d+/gm)).toEqual(["db9"]);
  });
});

it("leaves no socket or timer after 200 connect and disconnect cycles over 5 sessions", async () => {
  installFakeClock();
  const proxies = [];
  const connectionIds = [];
  for (const routeName of ["TCP", "TCP", "TCP", "TCP", "SSH"]) {
    const { proxy, settings } = await ROUTES[routeName](redis.server);
    proxies.push(proxy);
    connectionIds.push((await context.app.addConnection(settings, context.keySecrets)).id);
  }

  const runCycle = async (connectionId) => {
    const { session } = await context.app.connect(connectionId);
    await session.openClient();
    session.disconnect();
  };
  for (let roundIndex = 0; roundIndex < 200 / connectionIds.length; roundIndex += 1) {
    await Promise.all(connectionIds.map(runCycle));
  }

  await waitUntil(() => proxies.every((proxy) => proxy.getOpenSocketCount() === 0));
  await waitUntil(async () => (await getClientCount()) === 1);
  expect(jest.getTimerCount()).toBe(0);
}, 120_000);
