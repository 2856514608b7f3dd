import { createFakeServer } from "__tests__/support/headlessApp";
import { startHeadlessApp } from "dev/headlessApp";
import { TransportError } from "helpers/TransportError";
import { asBytes } from "helpers/bytes";

const KEY = asBytes("k");
const REMOTE_SERVER = { host: "cache.example.com" };

let app;
let fakeRedis;
let sockets;

const openSession = async (settings = {}) => {
  const { session } = await app.openSession({ ...REMOTE_SERVER, ...settings });
  await jest.advanceTimersByTimeAsync(0);
  return { session, getStatus: session.status.getState };
};

beforeEach(() => {
  jest.useFakeTimers();
  ({ fakeRedis, sockets } = createFakeServer());
  app = startHeadlessApp(sockets);
});

afterEach(() => {
  app.stop();
  jest.useRealTimers();
});

describe("session states", () => {
  it("goes from connecting to connected", async () => {
    const { id } = await app.addConnection(REMOTE_SERVER);
    const connecting = app.connect(id);
    expect(app.stores.sessions.getState().statuses[id].state).toBe("connecting");
    await connecting;
    expect(app.stores.sessions.getState().statuses[id].state).toBe("connected");
  });

  it("goes to error when the socket closes", async () => {
    const { getStatus } = await openSession();
    fakeRedis.closeConnections();
    await jest.advanceTimersByTimeAsync(0);
    expect(getStatus()).toMatchObject({ state: "error", error: { code: "connectionClosed" } });
  });

  it("goes to error when a command has no reply for 15 s", async () => {
    const { session, getStatus } = await openSession();
    fakeRedis.stopResponding();
    const result = session
      .getSender(0)
      .send(["GET", KEY])
      .catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(15_000);
    expect([await result, getStatus().state]).toEqual(["commandTimeout", "error"]);
  });

  it("times out after 10 s when the socket never opens", async () => {
    sockets.connect = (_address, _tls, signal) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener("abort", () => reject(new TransportError("aborted", "aborted"))),
      );
    const { id } = await app.addConnection(REMOTE_SERVER);
    const getStatus = () => app.stores.sessions.getState().statuses[id];
    app.stores.sessions.getState().connect(id);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(getStatus().state).toBe("connecting");
    await jest.advanceTimersByTimeAsync(1);
    expect(getStatus().error.code).toBe("connectTimeout");
  });

  it("stays disconnected, with no timer, when the user disconnects while it connects", async () => {
    const { id } = await app.addConnection(REMOTE_SERVER);
    app.stores.sessions.getState().connect(id);
    app.stores.sessions.getState().disconnect(id);
    await jest.advanceTimersByTimeAsync(0);
    expect(app.stores.sessions.getState().statuses[id].state).toBe("disconnected");
    expect(jest.getTimerCount()).toBe(0);
  });

  it("notices a silent link without a user action", async () => {
    const { getStatus } = await openSession();
    fakeRedis.stopResponding();
    await jest.advanceTimersByTimeAsync(45_000);
    expect(getStatus().state).toBe("error");
  });

  it("says at once that there is no network", async () => {
    app.device.isOffline = true;
    expect((await openSession()).getStatus().error.code).toBe("noNetwork");
  });

  it("connects to the loopback interface without a network", async () => {
    app.device.isOffline = true;
    expect((await openSession({ host: "127.0.0.1" })).getStatus().state).toBe("connected");
  });
});

describe("session limit", () => {
  const openSessions = async (count) => {
    const sessions = [];
    for (let index = 0; index < count; index += 1) {
      sessions.push(await openSession());
    }
    return sessions;
  };

  it("opens five sessions and asks before a sixth", async () => {
    const sessions = await openSessions(6);
    expect(sessions.map(({ getStatus }) => getStatus().state)).toEqual([
      ...Array(5).fill("connected"),
      "disconnected",
    ]);
    expect(app.stores.sessions.getState().pendingConnectionId).toBe(
      sessions[5].session.connection.id,
    );
  });

  it("asks before a Retry that would be the sixth", async () => {
    const { session, getStatus } = await openSession();
    fakeRedis.closeConnections();
    await openSessions(5);
    expect(app.stores.sessions.getState().connect(session.connection.id)).toBe(false);
    expect(getStatus().state).toBe("error");
  });

  it("opens a sixth after one has closed", async () => {
    const [first] = await openSessions(5);
    first.session.disconnect();
    expect((await openSession()).getStatus().state).toBe("connected");
  });
});

describe("background", () => {
  /** Moves the clock without running timers, as a suspended app experiences it. */
  const suspendFor = (durationMs) => {
    app.device.setForeground(false);
    jest.setSystemTime(Date.now() + durationMs);
    app.device.setForeground(true);
  };

  it("closes sessions after 5 minutes", async () => {
    const { getStatus } = await openSession();
    suspendFor(5 * 60_000);
    expect(getStatus().state).toBe("disconnected");
  });

  it("keeps sessions after a shorter absence", async () => {
    const { getStatus } = await openSession();
    suspendFor(5 * 60_000 - 1);
    expect(getStatus().state).toBe("connected");
  });

  it("checks the link at once after a shorter absence", async () => {
    const { getStatus } = await openSession();
    fakeRedis.stopResponding();
    suspendFor(60_000);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(getStatus().state).toBe("error");
  });

  it("runs no keepalive in the background", async () => {
    await openSession();
    app.device.setForeground(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  it("runs no keepalive for a session that opens in the background", async () => {
    app.device.setForeground(false);
    await openSession();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("read-only connection", () => {
  it("sends no command of a pipeline that contains a write", async () => {
    const { session } = await openSession({ isReadOnly: true });
    const result = session.getSender(0).pipeline([
      ["GET", KEY],
      ["SET", KEY, 1],
    ]);
    await expect(result).rejects.toMatchObject({ code: "readOnly" });
    expect(fakeRedis.execute(["EXISTS", KEY])).toBe(0);
  });

  it("refuses a write on a dedicated connection", async () => {
    const { session } = await openSession({ isReadOnly: true });
    const sender = (await session.openClient()).getSender(0);
    await expect(sender.send(["SET", KEY, 1])).rejects.toMatchObject({ code: "readOnly" });
  });
});

describe("current DB", () => {
  it("rejects a command for the previous DB that is issued during the switch", async () => {
    const { session } = await openSession();
    const switching = session.selectDatabase(1);
    const result = session.getSender(0).send(["SET", KEY, 1]);
    await expect(result).rejects.toMatchObject({ code: "databaseChanged" });
    await switching;
    expect(await session.getSender(1).send(["EXISTS", KEY])).toBe(0);
  });

  it("runs a command that waited for a switch that the server rejected", async () => {
    const { session } = await openSession();
    const switching = session.selectDatabase(99).catch((error) => error.code);
    await session.getSender(0).send(["SET", KEY, 1]);
    expect([await switching, fakeRedis.execute(["EXISTS", KEY])]).toEqual(["invalidDatabase", 1]);
  });

  it.each([
    ["no longer exists", "ERR DB index is out of range"],
    ["is no longer permitted", "NOPERM this user has no permissions to run the 'select' command"],
  ])("returns to the saved DB on Retry when the open DB %s", async (_description, errorText) => {
    const { session, getStatus } = await openSession();
    await session.selectDatabase(9);
    session.disconnect();
    fakeRedis.failCommand("SELECT", errorText);
    await session.connect();
    await session.connect();
    expect(getStatus()).toMatchObject({ state: "connected", currentDb: 0 });
  });

  it("goes to error when SELECT is only queued, which leaves the DB unknown", async () => {
    const { session, getStatus } = await openSession();
    await session.getSender(0).send(["MULTI"]);
    await expect(session.selectDatabase(1)).rejects.toMatchObject({ code: "unexpectedReply" });
    expect(getStatus().state).toBe("error");
  });

  it("moves a dedicated connection to the current DB before its next command", async () => {
    const { session } = await openSession();
    const client = await session.openClient();
    await session.selectDatabase(2);
    await client.getSender(2).send(["SET", KEY, 1]);
    expect(await session.getSender(2).send(["EXISTS", KEY])).toBe(1);
  });
});
