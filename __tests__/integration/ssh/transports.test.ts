import { installFakeClock } from "__tests__/support/fakeClock";
import { setUpRedisServer } from "__tests__/support/redisServer";
import { getSshSettings, getStatus, setUpSshApp } from "__tests__/support/sshSessions";
import { waitUntil } from "__tests__/support/waitUntil";
import { CONNECT_TIMEOUT_MS } from "config/limits";
import {
  TLS_SERVER_NAME,
  type TestCertificates,
  generateCertificates,
} from "dev/servers/certificates";
import { type FaultProxy, startFaultProxy } from "dev/servers/faultProxy";
import { type SshServer, startOpensshServer } from "dev/servers/opensshServer";
import { findFreePort } from "dev/servers/processes";
import {
  SSH_PASSWORD,
  requirePassword,
  startScriptedSshServer,
} from "dev/servers/scriptedSshServer";
import { type TlsRedisServerOptions, startTlsRedisServer } from "dev/servers/tlsRedisServer";
import type { SecretChanges } from "services/connections/ConnectionRepository";
import type { ConnectionSettings } from "services/connections/connection";

const redis = setUpRedisServer();
const context = setUpSshApp();
const { stopAfterTest, trustServer } = context;
let certificates: TestCertificates;
let sshServer: SshServer;
let sshProxy: FaultProxy;

beforeAll(async () => {
  certificates = await generateCertificates();
  sshServer = await startOpensshServer({ authorizedKeys: [context.key] });
});
beforeEach(async () => {
  sshProxy = stopAfterTest(await startFaultProxy(sshServer));
  await trustServer({ ...sshServer, port: sshProxy.port });
});
afterAll(() => Promise.all([certificates.remove(), sshServer.stop()]));

const startTlsServer = async (options?: TlsRedisServerOptions) => {
  const { host, port } = stopAfterTest(await startTlsRedisServer(certificates, options));
  return { host, port, tlsEnabled: true, tlsCaBundle: certificates.authority.certificate };
};

const openTunnelSession = (settings: Partial<ConnectionSettings>, secrets: SecretChanges = {}) =>
  context.app.openSession(
    { ...getSshSettings({ ...sshServer, port: sshProxy.port }), ...settings },
    { ...context.keySecrets, ...secrets },
  );

const getRedisClientCount = async () =>
  Number(/connected_clients:(\d+)/.exec(String(await redis.client.send(["INFO", "clients"])))?.[1]);

it.each([
  ["TCP", () => context.app.openSession(redis.server)],
  ["TLS", async () => context.app.openSession(await startTlsServer())],
  ["SSH", () => openTunnelSession(redis.server)],
  ["TLS inside SSH", async () => openTunnelSession(await startTlsServer())],
])("writes and reads a key on two connections over %s", async (_, openSession) => {
  const { session } = await openSession();
  await session.getSender(0).send(["SET", "greeting", "hello"]);
  const secondClient = await session.openClient();
  expect(await secondClient.getSender(0).send(["GET", "greeting"])).toBe("hello");
});

describe("TLS inside SSH", () => {
  it("accepts a certificate that names the Redis server and not 127.0.0.1", async () => {
    const settings = await startTlsServer({ certificateName: "nameOnly" });
    const stores = await openTunnelSession({ ...settings, tlsServerName: TLS_SERVER_NAME });
    expect(getStatus(stores).state).toBe("connected");
  });

  it("matches the certificate against the Redis host, not the SSH host", async () => {
    const settings = await startTlsServer({ certificateName: "nameOnly" });
    expect(
      getStatus(await openTunnelSession({ ...settings, host: "localhost" })).error,
    ).toMatchObject({
      code: "certificateNameMismatch",
      details: { host: "localhost" },
    });
  });

  it("refuses a certificate that is valid for 127.0.0.1 but not for the Redis server", async () => {
    const stores = await openTunnelSession({
      ...(await startTlsServer()),
      tlsServerName: "other.keyloft.test",
    });
    expect(getStatus(stores).error).toMatchObject({ code: "certificateNameMismatch" });
  });

  it("presents the client certificate", async () => {
    const settings = await startTlsServer({ requiresClientCertificate: true });
    const { certificate, privateKey } = certificates.client;
    const stores = await openTunnelSession(
      { ...settings, tlsClientCertificate: certificate },
      { tls: privateKey },
    );
    expect(getStatus(stores).state).toBe("connected");
  });
});

describe("a session behind SSH", () => {
  const openThreeConnections = async () => {
    const { session } = await openTunnelSession(redis.server);
    await Promise.all([session.openClient(), session.openClient()]);
    return session;
  };

  it("carries its Redis connections on one SSH connection", async () => {
    await openThreeConnections();
    expect(sshProxy.getOpenSocketCount()).toBe(1);
  });

  it("frees every socket, channel and timer when it closes", async () => {
    installFakeClock();
    (await openThreeConnections()).disconnect();
    expect(jest.getTimerCount()).toBe(0);
    await waitUntil(() => sshProxy.getOpenSocketCount() === 0);
    await waitUntil(async () => (await getRedisClientCount()) === 1);
  });

  it("frees the channel of a connection that closes alone", async () => {
    await waitUntil(async () => (await getRedisClientCount()) === 1);
    const { session } = await openTunnelSession(redis.server);
    (await session.openClient()).close();
    await waitUntil(async () => (await getRedisClientCount()) === 2);
    expect(await session.getSender(0).send(["ECHO", "open"])).toBe("open");
  });

  it("reports a lost SSH connection, and connects again on Retry", async () => {
    const stores = await openTunnelSession(redis.server);
    sshProxy.cutConnections();
    await waitUntil(() => getStatus(stores).state === "error");
    expect(getStatus(stores).error).toMatchObject({ domain: "ssh", code: "connectionLost" });
    await stores.session.connect();
    expect(getStatus(stores).state).toBe("connected");
  });

  it("frees the SSH connection when Redis is unreachable", async () => {
    const stores = await openTunnelSession({ host: redis.server.host, port: await findFreePort() });
    expect(getStatus(stores).error).toMatchObject({ code: "targetUnreachable" });
    await waitUntil(() => sshProxy.getOpenSocketCount() === 0);
  });

  it("names the SSH port when nothing listens on it", async () => {
    const sshPort = await findFreePort();
    expect(getStatus(await openTunnelSession({ ...redis.server, sshPort })).error).toMatchObject({
      code: "connectionRefused",
      details: { port: sshPort },
    });
  });

  it("names the SSH server when its handshake times out", async () => {
    installFakeClock();
    sshProxy.injectFault({ kind: "stall", direction: "reply", afterByteCount: 0 });
    const opening = openTunnelSession(redis.server);
    await waitUntil(() => sshProxy.getOpenSocketCount() === 1);
    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);
    expect(getStatus(await opening).error).toMatchObject({
      code: "connectTimeout",
      details: { port: sshProxy.port },
    });
  });

  it("names the Redis server when the forwarding request times out", async () => {
    const server = stopAfterTest(
      await startScriptedSshServer(requirePassword, { answersForwarding: false }),
    );
    await trustServer(server);
    installFakeClock();
    const opening = openTunnelSession(
      { ...redis.server, ...getSshSettings(server, "password") },
      { ssh: SSH_PASSWORD },
    );
    await waitUntil(() => server.getOutput().includes("forwarding requested"));
    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);
    expect(getStatus(await opening).error).toMatchObject({ code: "targetUnreachable" });
  });

  it("asks for the SSH login of a duplicate, which has no secrets", async () => {
    expect(getStatus(await openTunnelSession(redis.server, { ssh: "" })).error).toMatchObject({
      code: "incompleteLogin",
    });
  });
});
