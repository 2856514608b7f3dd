import { rm } from "node:fs/promises";
import http from "node:http";
import net from "node:net";

import { setUpCleanup } from "__tests__/support/cleanup";
import { startClusterNode } from "__tests__/support/clusterNode";
import { setUpHeadlessApp } from "__tests__/support/headlessApp";
import { setUpRedisServer } from "__tests__/support/redisServer";
import { waitUntil } from "__tests__/support/waitUntil";
import { MEGABYTE } from "config/limits";
import { generateCertificates } from "dev/servers/certificates";
import { LOOPBACK_HOST, findFreePort, listenOnLoopback } from "dev/servers/processes";
import { startRedisServer } from "dev/servers/redisServer";
import { startTlsRedisServer } from "dev/servers/tlsRedisServer";
import { OTHER_REDIS_PASSWORD, REDIS_PASSWORD } from "dev/testLogins";
import { isLoginError } from "services/sessions/Session";

const redis = setUpRedisServer();
const app = setUpHeadlessApp();
const stopAfterTest = setUpCleanup();

const startServer = async (...serverArguments) =>
  stopAfterTest(await startRedisServer({ serverArguments }));

const getStatusAfterConnect = async (settings, secrets?) =>
  (await app.openSession(settings, secrets)).session.status.getState();

const openWithDetails = async (settings, secrets?) => {
  const { session } = await app.openSession(settings, secrets);
  await waitUntil(() => session.status.getState().serverDetails);
  return session;
};

const addUser = async (...rules) => {
  await redis.client.send([
    "ACL",
    "SETUSER",
    "app",
    "reset",
    "on",
    `>${REDIS_PASSWORD}`,
    "~*",
    ...rules,
  ]);
  return [{ ...redis.server, username: "app" }, { password: REDIS_PASSWORD }];
};

describe("logging in", () => {
  it("connects with the password", async () => {
    const server = await startServer("--requirepass", REDIS_PASSWORD);
    expect((await getStatusAfterConnect(server, { password: REDIS_PASSWORD })).state).toBe(
      "connected",
    );
  });

  it.each([
    ["no password", {}, "authenticationRequired"],
    ["a wrong password", { password: OTHER_REDIS_PASSWORD }, "wrongPassword"],
  ])("reports %s as a login error", async (_description, secrets, code) => {
    const server = await startServer("--requirepass", REDIS_PASSWORD);
    const { error } = await getStatusAfterConnect({ ...server, dbIndex: 3 }, secrets);
    expect([error.code, isLoginError(error)]).toEqual([code, true]);
  });

  it("reports a password for a server that has none as a login error", async () => {
    const { error } = await getStatusAfterConnect(redis.server, { password: REDIS_PASSWORD });
    expect([error.code, isLoginError(error)]).toEqual(["passwordNotConfigured", true]);
  });

  it("does not fall back to the default user after a wrong login", async () => {
    const [settings] = await addUser("+@all");
    const { error } = await getStatusAfterConnect(settings, { password: OTHER_REDIS_PASSWORD });
    expect(error.code).toBe("wrongPassword");
  });

  it("connects a user without PING or SELECT to DB 0", async () => {
    expect((await getStatusAfterConnect(...(await addUser("+get")))).state).toBe("connected");
  });

  it("does not connect a user without SELECT to another DB", async () => {
    const [settings, secrets] = await addUser("+get");
    expect((await getStatusAfterConnect({ ...settings, dbIndex: 1 }, secrets)).error.code).toBe(
      "noPermission",
    );
  });
});

describe("server details", () => {
  it("connects a user who may not run CONFIG or INFO", async () => {
    const session = await openWithDetails(...(await addUser("+@all", "-@dangerous")));
    expect(session.status.getState()).toMatchObject({
      state: "connected",
      serverDetails: { databaseCount: undefined },
    });
  });

  it("connects when CONFIG has been renamed away", async () => {
    const session = await openWithDetails(await startServer("--rename-command", "CONFIG", ""));
    expect(session.status.getState().state).toBe("connected");
  });

  it("saves the server's DB count with the connection", async () => {
    const session = await openWithDetails(await startServer("--databases", "32"));
    await waitUntil(() => session.connection.databaseCount);
    expect(session.connection.databaseCount).toBe(32);
  });

  it("recognises a cluster node", async () => {
    const server = stopAfterTest((await startClusterNode()).server);
    expect((await openWithDetails(server)).status.getState().serverDetails.isCluster).toBe(true);
  });
});

describe("a degraded server", () => {
  it("opens one that cannot save to disk", async () => {
    const server = await startServer();
    const client = await server.connectClient();
    const [, dataDirectory] = await client.send(["CONFIG", "GET", "dir"]);
    await rm(dataDirectory, { recursive: true });
    await client.pipeline([["CONFIG", "SET", "save", "3600 1"], ["BGSAVE"]]);
    await waitUntil(
      async () => (await client.pipeline([["PING"]]))[0].code === "persistenceFailed",
    );
    expect((await getStatusAfterConnect(server)).state).toBe("connected");
  });

  it("opens a replica that has lost its primary", async () => {
    const server = await startServer(
      ...["--replicaof", LOOPBACK_HOST, String(await findFreePort())],
      ...["--replica-serve-stale-data", "no"],
    );
    const { session } = await app.openSession(server);
    await expect(session.getSender(0).send(["GET", "KEY"])).rejects.toMatchObject({
      code: "primaryDown",
    });
  });
});

describe("a server that refuses", () => {
  const getErrorCode = async (settings) => (await getStatusAfterConnect(settings)).error?.code;

  it("names an unused port", async () => {
    expect(await getErrorCode({ host: LOOPBACK_HOST, port: await findFreePort() })).toBe(
      "connectionRefused",
    );
  });

  it("names an HTTP server", async () => {
    const server = http.createServer();
    const port = await listenOnLoopback(server);
    stopAfterTest({ stop: () => server.close() });
    expect(await getErrorCode({ host: LOOPBACK_HOST, port })).toBe("httpServer");
  });

  it("suggests TLS for plaintext on a TLS port", async () => {
    const certificates = await generateCertificates();
    stopAfterTest({ stop: certificates.remove });
    const { host, port } = stopAfterTest(await startTlsRedisServer(certificates));
    expect(await getErrorCode({ host, port })).toBe("tlsRequired");
  });

  it("names the client limit", async () => {
    const server = await startServer("--maxclients", "1");
    await server.connectClient();
    expect(await getErrorCode(server)).toBe("maxClients");
  });

  it("names a DB that does not exist", async () => {
    expect(await getErrorCode({ ...redis.server, dbIndex: 16 })).toBe("invalidDatabase");
  });

  it("says that the server is loading", async () => {
    // A loading server answers clients once for every 2 MB of its file.
    const server = await startServer("--rdbcompression", "no");
    const client = await server.connectClient();
    const writes = Array.from({ length: 60 }, (_, index) => ["SETRANGE", index, MEGABYTE / 2, "x"]);
    await client.pipeline([...writes, ["SAVE"]]);
    const [, dataDirectory] = await client.send(["CONFIG", "GET", "dir"]);
    const serverArguments = ["--dir", dataDirectory, "--key-load-delay", "200000"];
    const loadingServer = await startRedisServer({ serverArguments, readyPattern: /Loading RDB/ });
    expect(await getErrorCode(stopAfterTest(loadingServer))).toBe("loading");
  });

  it("names protected mode", async () => {
    // A real server sends this refusal only to a client on another host.
    const refusal =
      "-DENIED Redis is running in protected mode because protected mode is enabled\r\n";
    const server = net.createServer((socket) => socket.resume().end(refusal));
    const port = await listenOnLoopback(server);
    stopAfterTest({ stop: () => server.close() });
    expect(await getErrorCode({ host: LOOPBACK_HOST, port })).toBe("protectedMode");
  });
});
