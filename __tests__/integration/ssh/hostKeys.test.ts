import { installFakeClock } from "__tests__/support/fakeClock";
import { setUpRedisServer } from "__tests__/support/redisServer";
import { getSshSettings, getStatus, setUpSshApp } from "__tests__/support/sshSessions";
import { waitUntil } from "__tests__/support/waitUntil";
import { CONNECT_TIMEOUT_MS } from "config/limits";
import { startHeadlessApp } from "dev/headlessApp";
import { startFaultProxy } from "dev/servers/faultProxy";
import { startOpensshServer } from "dev/servers/opensshServer";
import {
  SSH_PASSWORD,
  requirePassword,
  startScriptedSshServer,
} from "dev/servers/scriptedSshServer";
import { type SshKeyType, generateSshKey } from "dev/servers/sshKeys";

const redis = setUpRedisServer();
const context = setUpSshApp();
const { stopAfterTest, getPrompts, waitForPrompt, trustServer } = context;

const startServer = async (keyType: SshKeyType = "Ed25519") =>
  stopAfterTest(
    await startScriptedSshServer(requirePassword, { hostKey: generateSshKey(keyType) }),
  );

const openSession = (sshServer: Parameters<typeof getSshSettings>[0]) =>
  context.app.openSession(
    { ...redis.server, ...getSshSettings(sshServer, "password") },
    { ssh: SSH_PASSWORD },
  );

const getTrustedFingerprints = () =>
  context.app.stores.hostKeys.getState().value.map(({ fingerprint }) => fingerprint);

describe("an unknown host key", () => {
  it("is shown with ssh-keygen's fingerprint", async () => {
    const server = await startServer();
    void openSession(server);
    expect((await waitForPrompt("hostKey")).question).toEqual({
      host: server.host,
      port: server.port,
      presentedKey: { keyType: "Ed25519", fingerprint: server.fingerprint },
      trustedHost: undefined,
    });
  });

  it("gets no credential when the user declines it", async () => {
    const server = await startServer();
    const opening = openSession(server);
    (await waitForPrompt("hostKey")).decline();
    expect(getStatus(await opening).error).toMatchObject({ code: "hostKeyRejected" });
    expect(server.requestedMethods).toEqual([]);
    expect(getTrustedFingerprints()).toEqual([]);
  });

  it("is not asked about again once accepted", async () => {
    const server = await startServer();
    const opening = openSession(server);
    (await waitForPrompt("hostKey")).accept();
    expect(getStatus(await opening).state).toBe("connected");
    expect(getStatus(await openSession(server)).state).toBe("connected");
  });

  it("is asked about again after it is removed", async () => {
    const server = await startServer();
    await trustServer(server);
    await context.app.stores.hostKeys.removeHost(server);
    void openSession(server);
    expect((await waitForPrompt("hostKey")).question.trustedHost).toBeUndefined();
  });

  it("is not covered by the same key on another port", async () => {
    const server = await startServer();
    await trustServer({ ...server, port: 1 });
    void openSession(server);
    expect((await waitForPrompt("hostKey")).question.trustedHost).toBeUndefined();
  });

  it("is accepted once for two sessions that wait for it", async () => {
    const server = await startServer();
    const firstOpening = openSession(server);
    const prompt = await waitForPrompt("hostKey");
    const secondOpening = openSession(server);
    await waitUntil(() => getPrompts().length === 2);
    prompt.accept();
    expect(getStatus(await firstOpening).state).toBe("connected");
    expect(getStatus(await secondOpening).state).toBe("connected");
  });
});

describe.each<SshKeyType>(["Ed25519", "ECDSA P-256"])(
  "a host key that changed from Ed25519 to %s",
  (keyType) => {
    const { fingerprint: previousFingerprint } = generateSshKey();
    const openChangedServer = async () => {
      const server = await startServer(keyType);
      await trustServer({ ...server, fingerprint: previousFingerprint });
      const opening = openSession(server);
      return { server, opening, prompt: await waitForPrompt("hostKey") };
    };

    it("is shown with both fingerprints", async () => {
      const { server, prompt } = await openChangedServer();
      expect(prompt.question).toMatchObject({
        presentedKey: { keyType, fingerprint: server.fingerprint },
        trustedHost: { fingerprint: previousFingerprint },
      });
    });

    it("gets no credential and replaces nothing when the user declines it", async () => {
      const { server, opening, prompt } = await openChangedServer();
      prompt.decline();
      expect(getStatus(await opening).error).toMatchObject({ code: "hostKeyChanged" });
      expect(server.requestedMethods).toEqual([]);
      expect(getTrustedFingerprints()).toEqual([previousFingerprint]);
    });

    it("replaces the trusted key when the user accepts it", async () => {
      const { server, opening, prompt } = await openChangedServer();
      prompt.accept();
      expect(getStatus(await opening).state).toBe("connected");
      expect(getTrustedFingerprints()).toEqual([server.fingerprint]);
    });
  },
);

describe("while the user decides", () => {
  it("does not run the connect timeout", async () => {
    const server = await startServer();
    installFakeClock();
    const opening = openSession(server);
    const prompt = await waitForPrompt("hostKey");
    await jest.advanceTimersByTimeAsync(10 * CONNECT_TIMEOUT_MS);
    prompt.accept();
    expect(getStatus(await opening).state).toBe("connected");
  });

  it("connects again when the server has dropped the waiting login", async () => {
    const server = await startServer();
    const proxy = stopAfterTest(await startFaultProxy(server));
    const opening = openSession({ ...server, port: proxy.port });
    const prompt = await waitForPrompt("hostKey");
    proxy.cutConnections();
    prompt.accept();
    expect(getStatus(await opening).state).toBe("connected");
  });

  it("warns before replacing a key that another session has just trusted", async () => {
    const server = await startServer();
    void openSession(server);
    const prompt = await waitForPrompt("hostKey");
    const { fingerprint } = generateSshKey();
    await trustServer({ ...server, fingerprint });
    prompt.accept();
    expect((await waitForPrompt("hostKey")).question.trustedHost).toMatchObject({ fingerprint });
  });

  it("withdraws the question and frees the socket when the session closes", async () => {
    const server = await startServer();
    const proxy = stopAfterTest(await startFaultProxy(server));
    const opening = openSession({ ...server, port: proxy.port });
    await waitForPrompt("hostKey");
    context.app.stop();
    expect(getStatus(await opening).state).toBe("disconnected");
    expect(getPrompts()).toEqual([]);
    await waitUntil(() => proxy.getOpenSocketCount() === 0);
  });
});

it("keeps a trusted RSA key when the server gains an Ed25519 key", async () => {
  const hostKeys = [generateSshKey("RSA 2048"), generateSshKey()];
  const server = stopAfterTest(
    await startOpensshServer({ authorizedKeys: [context.key], hostKeys }),
  );
  const { host, port, fingerprint } = server;
  const trustedAt = new Date().toISOString();
  await context.app.stores.hostKeys.trustHost({
    host,
    port,
    fingerprint,
    trustedAt,
    keyFormat: "ssh-rsa",
    keyType: "RSA 2048",
  });
  const stores = await context.app.openSession(
    { ...redis.server, ...getSshSettings(server) },
    context.keySecrets,
  );
  expect(getStatus(stores).state).toBe("connected");
});

it("refuses to connect while the trusted keys cannot be read", async () => {
  const server = await startServer();
  await context.app.device.storage.set("trustedHosts.v1", "{");
  context.app = stopAfterTest(startHeadlessApp(undefined, context.app.device));
  expect(getStatus(await openSession(server)).error).toMatchObject({ code: "corruptRecord" });
  expect(server.requestedMethods).toEqual([]);
});
