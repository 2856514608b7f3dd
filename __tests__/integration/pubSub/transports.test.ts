import { createPubSubDriver } from "__tests__/support/pubSub";
import { getSshSettings, setUpSshApp } from "__tests__/support/sshSessions";
import { type TestCertificates, generateCertificates } from "dev/servers/certificates";
import { type SshServer, startOpensshServer } from "dev/servers/opensshServer";
import { type TlsRedisServer, startTlsRedisServer } from "dev/servers/tlsRedisServer";

const context = setUpSshApp();
let certificates: TestCertificates;
let server: TlsRedisServer;
let sshServer: SshServer;

beforeAll(async () => {
  certificates = await generateCertificates();
  server = await startTlsRedisServer(certificates);
  sshServer = await startOpensshServer({ authorizedKeys: [context.key] });
});
beforeEach(() => context.trustServer(sshServer));
afterAll(() => Promise.all([server.stop(), sshServer.stop(), certificates.remove()]));

const getTlsSettings = () => ({
  ...server,
  tlsEnabled: true,
  tlsCaBundle: certificates.authority.certificate,
});

it.each([
  ["TLS", getTlsSettings],
  ["SSH", () => ({ ...server, port: server.plaintextPort, ...getSshSettings(sshServer) })],
  ["TLS inside SSH", () => ({ ...getTlsSettings(), ...getSshSettings(sshServer) })],
])("receives its own message over %s", async (_, getSettings) => {
  const pubSub = createPubSubDriver(
    await context.app.openSession(getSettings(), context.keySecrets),
  );
  await pubSub.subscribe("news");
  await pubSub.publish("news", "hello");
  expect(await pubSub.waitForMessages(1)).toMatchObject([{ channel: "news", payload: "hello" }]);
});
