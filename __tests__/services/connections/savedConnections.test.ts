import { createFakeServer } from "__tests__/support/headlessApp";
import { waitUntil } from "__tests__/support/waitUntil";
import { startHeadlessApp } from "dev/headlessApp";
import { OTHER_REDIS_PASSWORD, REDIS_PASSWORD } from "dev/testLogins";
import { CONNECTIONS_RECORD } from "services/connections/connection";
import { getCopyName } from "services/connections/getCopyName";

const { fakeRedis, sockets } = createFakeServer({ password: REDIS_PASSWORD });

let app;
let connection;

const getSecrets = () => Object.fromEntries(app.device.secrets.entries);
const getConnections = () => app.stores.connections.getState().value;
const saveChanges = (settings, secretChanges = {}) =>
  app.stores.saveConnection({ ...connection, ...settings }, secretChanges, connection);

beforeEach(async () => {
  app = startHeadlessApp(sockets);
  connection = await app.addConnection(
    { name: "Cache", host: "cache.example.com" },
    { password: REDIS_PASSWORD },
  );
});

afterEach(() => {
  app.stop();
  fakeRedis.clearFaults();
});

describe("saving a connection", () => {
  it("stores the password in the secret store", () => {
    expect(getSecrets()).toEqual({ [`conn.${connection.id}.password`]: REDIS_PASSWORD });
  });

  it("keeps the password out of plain storage", () => {
    expect([...app.device.storage.entries.values()].join()).not.toContain(REDIS_PASSWORD);
  });

  it("keeps the password when the changes omit it", async () => {
    await saveChanges({ name: "Renamed" });
    expect(await app.stores.repository.readSecrets(getConnections()[0])).toEqual({
      password: REDIS_PASSWORD,
    });
  });

  it("removes the password when it is changed to an empty string", async () => {
    await saveChanges({}, { password: "" });
    expect([getSecrets(), getConnections()[0].hasPassword]).toEqual([{}, false]);
  });

  it("changes nothing when the secret store fails", async () => {
    app.device.secrets.isFailing = true;
    await expect(
      saveChanges({ name: "Renamed" }, { password: OTHER_REDIS_PASSWORD }),
    ).rejects.toMatchObject({
      code: "secretStoreUnavailable",
    });
    expect(getConnections()).toEqual([connection]);
  });

  it("restores the password when plain storage fails", async () => {
    app.device.storage.isFailing = true;
    await expect(saveChanges({}, { password: OTHER_REDIS_PASSWORD })).rejects.toMatchObject({
      code: "storageUnavailable",
    });
    expect(Object.values(getSecrets())).toEqual([REDIS_PASSWORD]);
  });

  it("restores the password when the secret store drops it and then fails", async () => {
    const { secrets } = app.device;
    // The iOS Keychain replaces an item by a delete and an insert.
    jest.spyOn(secrets, "set").mockImplementationOnce(async (key) => {
      await secrets.remove(key);
      throw new Error("insert failed");
    });
    await expect(saveChanges({}, { password: OTHER_REDIS_PASSWORD })).rejects.toMatchObject({
      code: "secretStoreUnavailable",
    });
    expect(Object.values(getSecrets())).toEqual([REDIS_PASSWORD]);
  });

  it("reports the first failure when a secret cannot be restored", async () => {
    app.device.storage.isFailing = true;
    jest.spyOn(app.device.secrets, "remove").mockRejectedValue(new Error("remove failed"));
    await expect(saveChanges({}, { ssh: OTHER_REDIS_PASSWORD })).rejects.toMatchObject({
      code: "storageUnavailable",
    });
  });

  it("closes its session", async () => {
    const { session } = await app.connect(connection.id);
    await saveChanges({ name: "Renamed" });
    expect(session.status.getState().state).toBe("disconnected");
  });

  it("keeps the session's data when the server is the same", async () => {
    const sessionStores = await app.connect(connection.id);
    await saveChanges({ name: "Renamed" });
    expect(await app.connect(connection.id)).toBe(sessionStores);
  });

  it.each([{ port: 6380 }, { dbIndex: 1 }, { tlsServerName: "other.example.com" }])(
    "drops the session's data after a change to %j",
    async (settings) => {
      const sessionStores = await app.connect(connection.id);
      await saveChanges(settings);
      expect(await app.connect(connection.id)).not.toBe(sessionStores);
    },
  );
});

describe("the saved DB count", () => {
  beforeEach(async () => {
    await app.connect(connection.id);
    await waitUntil(() => getConnections()[0].databaseCount);
    [connection] = getConnections();
  });

  it("stays when the DB index changes", async () => {
    await saveChanges({ dbIndex: 1 });
    expect(getConnections()[0].databaseCount).toBe(16);
  });

  it("is forgotten, with the last connect time, when the server changes", async () => {
    await saveChanges({ host: "other.example.com" });
    const [{ databaseCount, lastConnectedAt }] = getConnections();
    expect([databaseCount, lastConnectedAt]).toEqual([undefined, undefined]);
  });

  it("stays when a busy server cannot report it", async () => {
    app.stores.sessions.getState().discard(connection.id);
    fakeRedis.failCommand("CONFIG", "BUSY Redis is busy running a script.");
    const { session } = await app.connect(connection.id);
    await waitUntil(() => session.status.getState().serverDetails);
    expect((await app.stores.records.load(CONNECTIONS_RECORD))[0].databaseCount).toBe(16);
  });
});

describe("duplicating a connection", () => {
  it("copies the settings and no secret", async () => {
    await app.stores.duplicateConnection(connection);
    expect(getConnections()[1]).toMatchObject({
      name: "Cache copy",
      host: connection.host,
      hasPassword: false,
    });
    expect(Object.keys(getSecrets())).toHaveLength(1);
  });

  it("numbers further copies", () => {
    expect(getCopyName("Cache", ["Cache", "cache copy"])).toBe("Cache copy 2");
  });

  it("keeps the name within 60 characters", () => {
    expect(getCopyName("x".repeat(60), [])).toBe(`${"x".repeat(55)} copy`);
  });
});

describe("deleting a connection", () => {
  it("removes its secrets and its history", async () => {
    await app.stores.history.addEntry({
      connectionId: connection.id,
      command: "PING",
      ok: true,
      durationMs: 1,
    });
    await app.stores.deleteConnection(connection.id);
    expect([getSecrets(), [...app.device.storage.entries]]).toEqual([
      {},
      [["connections.v1", "[]"]],
    ]);
  });

  it("closes its session", async () => {
    const { session } = await app.connect(connection.id);
    await app.stores.deleteConnection(connection.id);
    expect(session.isOpen).toBe(false);
  });

  it("closes a session that opens while the stores are being updated", async () => {
    const deleting = app.stores.deleteConnection(connection.id);
    app.stores.sessions.getState().connect(connection.id);
    const { session } = app.stores.sessions.getState().sessionStores[connection.id];
    await deleting;
    expect(session.isOpen).toBe(false);
  });

  it.each([
    ["storage", "storageUnavailable"],
    ["secrets", "secretStoreUnavailable"],
  ])("keeps it and its password when the %s adapter fails", async (storeName, code) => {
    app.device[storeName].isFailing = true;
    await expect(app.stores.deleteConnection(connection.id)).rejects.toMatchObject({ code });
    expect([getConnections(), Object.values(getSecrets())]).toEqual([
      [connection],
      [REDIS_PASSWORD],
    ]);
  });
});

describe("starting the app", () => {
  const restartApp = () => {
    app.stop();
    app = startHeadlessApp(sockets, app.device);
  };

  it("removes a secret that outlived its connection", async () => {
    app.device.secrets.entries.set("conn.uninstalled.password", OTHER_REDIS_PASSWORD);
    restartApp();
    await waitUntil(() => app.device.secrets.entries.size === 1);
    expect(Object.values(getSecrets())).toEqual([REDIS_PASSWORD]);
  });

  it("removes no secret while the connection list is unreadable", async () => {
    app.device.storage.entries.set("connections.v1", "{");
    restartApp();
    await expect(app.stores.repository.removeOrphans()).rejects.toMatchObject({
      code: "corruptRecord",
    });
    expect(Object.values(getSecrets())).toEqual([REDIS_PASSWORD]);
  });

  it("asks for a password that the secret store has lost", async () => {
    app.device.secrets.entries.clear();
    const { session } = await app.connect(connection.id);
    expect(session.status.getState().error.code).toBe("secretMissing");
  });
});
