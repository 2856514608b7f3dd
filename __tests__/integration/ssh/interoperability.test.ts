import { webcrypto } from "node:crypto";

import { installFakeClock } from "__tests__/support/fakeClock";
import { setUpRedisServer } from "__tests__/support/redisServer";
import { createRandomValue, setUpSshClient } from "__tests__/support/ssh";
import { waitUntil } from "__tests__/support/waitUntil";
import { KILOBYTE, MEGABYTE } from "config/limits";
import { startDropbearServer } from "dev/servers/dropbearServer";
import { type SshServer, startOpensshServer } from "dev/servers/opensshServer";
import { findFreePort } from "dev/servers/processes";
import { SSH_KEY_FORMATS, type SshKeyType, generateSshKey } from "dev/servers/sshKeys";
import { PASSWORD_CHALLENGE } from "ssh/auth/ChallengeResponder";
import type { Challenge } from "ssh/auth/keyboardInteractive";
import type { SshConnection } from "ssh/connection/SshConnection";
import { type PublicKey, describeKey } from "ssh/keys/publicKey";
import { CIPHER_ALGORITHMS, KEX_ALGORITHMS, MAC_ALGORITHMS } from "ssh/transport/algorithms";

const redis = setUpRedisServer();
const { logIn, openRedisClient, stopAfterTest } = setUpSshClient();
const key = generateSshKey();
const formattedKeys = SSH_KEY_FORMATS.map((format) => ({ ...format, ...format.generateKey() }));

const startOpenssh = async (configLines: string[], hostKeyTypes: SshKeyType[] = ["Ed25519"]) => {
  const hostKeys = hostKeyTypes.map((keyType) => generateSshKey(keyType));
  return stopAfterTest(await startOpensshServer({ authorizedKeys: [key], hostKeys, configLines }));
};

/** Sends `count` random values of `length` bytes to Redis on a new channel, and compares the echoes. */
const expectEchoes = async (connection: SshConnection, length = 100 * KILOBYTE, count = 1) => {
  const client = await openRedisClient(connection, redis.server);
  const values = Array.from({ length: count }, () => createRandomValue(length));
  const replies = await client.pipeline(values.map((value) => ["ECHO", value]));
  expect(replies.map((reply, index) => reply === values[index])).toEqual(values.map(() => true));
};

const getPresentedKey = async (server: SshServer, preferredHostKeyFormat?: string) => {
  let hostKey!: PublicKey;
  const verifyHostKey = async (presentedKey: PublicKey) => void (hostKey = presentedKey);
  await logIn(server, key, { verifyHostKey, preferredHostKeyFormat });
  return describeKey(webcrypto, hostKey);
};

const countExchanges = (server: SshServer) =>
  server.getOutput().split("NEWKEYS received").length - 1;

describe.each([
  ["OpenSSH", startOpensshServer],
  ["Dropbear", startDropbearServer],
])("%s", (_, startServer) => {
  let server: SshServer;
  beforeAll(async () => {
    server = await startServer({ authorizedKeys: [key, ...formattedKeys] });
  });
  afterAll(() => server.stop());

  it.each(formattedKeys)("logs in with $keyType in $formatName form", async (formattedKey) => {
    await expectEchoes(await logIn(server, formattedKey), 10);
  });

  it("transfers more than a channel window in each direction", async () => {
    await expectEchoes(await logIn(server, key), MEGABYTE, 5);
  });

  it("keeps the data of concurrent channels apart", async () => {
    const connection = await logIn(server, key);
    await Promise.all([1, 2, 3].map(() => expectEchoes(connection, 300 * KILOBYTE)));
  });

  it("keeps the connection usable after Redis closes one channel", async () => {
    const connection = await logIn(server, key);
    const client = await openRedisClient(connection, redis.server);
    await client.send(["QUIT"]);
    await waitUntil(() => client.isClosed);
    await expectEchoes(connection);
  });

  it("continues a transfer while the client rekeys", async () => {
    const rekeyLimits = { byteCount: 100 * KILOBYTE };
    await expectEchoes(await logIn(server, key, { rekeyLimits }), MEGABYTE, 3);
  });

  it("reports a key that is not authorized", async () => {
    await expect(logIn(server, generateSshKey())).rejects.toMatchObject({ code: "keyRejected" });
  });

  it("names the accepted methods when passwords are disabled", async () => {
    await expect(logIn(server, key, { credential: { password: "unused" } })).rejects.toMatchObject({
      code: "unsupportedLoginMethod",
      details: { methods: "publickey" },
    });
  });

  it("reports a target that the server cannot reach", async () => {
    const target = { host: redis.server.host, port: await findFreePort() };
    await expect(openRedisClient(await logIn(server, key), target)).rejects.toMatchObject({
      code: "targetUnreachable",
      details: target,
    });
  });
});

describe("OpenSSH with a restricted configuration", () => {
  it.each(
    [
      ...KEX_ALGORITHMS.map(({ name }) => [`KexAlgorithms ${name}`]),
      ...CIPHER_ALGORITHMS.map(({ name }) => [`Ciphers ${name}`]),
      ...MAC_ALGORITHMS.map(({ name }) => [`MACs ${name}`, "Ciphers aes128-ctr"]),
    ].map((configLines) => ({ configLines })),
  )("transfers data with $configLines", async ({ configLines }) => {
    await expectEchoes(await logIn(await startOpenssh(configLines), key));
  });

  it.each<[string, SshKeyType]>([
    ["ssh-ed25519", "Ed25519"],
    ["ecdsa-sha2-nistp256", "ECDSA P-256"],
    ["ecdsa-sha2-nistp384", "ECDSA P-384"],
    ["ecdsa-sha2-nistp521", "ECDSA P-521"],
    ["rsa-sha2-256", "RSA 2048"],
    ["rsa-sha2-512", "RSA 2048"],
  ])("verifies a %s host key and shows ssh-keygen's fingerprint", async (algorithm, keyType) => {
    const server = await startOpenssh([`HostKeyAlgorithms ${algorithm}`], [keyType]);
    expect(await getPresentedKey(server)).toEqual({ keyType, fingerprint: server.fingerprint });
  });

  it("asks for the type of host key that is already trusted", async () => {
    const server = await startOpenssh([], ["RSA 2048", "Ed25519"]);
    expect((await getPresentedKey(server, "ssh-rsa")).fingerprint).toBe(server.fingerprint);
  });

  it("signs with rsa-sha2-512 when the server refuses rsa-sha2-256", async () => {
    const rsaKey = generateSshKey("RSA 2048");
    const configLines = ["PubkeyAcceptedAlgorithms rsa-sha2-512"];
    const server = stopAfterTest(
      await startOpensshServer({ authorizedKeys: [rsaKey], configLines }),
    );
    await expectEchoes(await logIn(server, rsaKey), 10);
  });

  it.each(
    [
      ["KexAlgorithms diffie-hellman-group14-sha1"],
      ["HostKeyAlgorithms ssh-rsa"],
      ["Ciphers aes256-cbc"],
      ["MACs hmac-sha1", "Ciphers aes128-ctr"],
    ].map((configLines) => ({ configLines })),
  )("finds no common algorithm with $configLines", async ({ configLines }) => {
    const server = await startOpenssh(configLines, ["RSA 2048"]);
    await expect(logIn(server, key)).rejects.toMatchObject({ code: "noCommonAlgorithm" });
  });

  it("refuses a 1024-bit RSA host key", async () => {
    await expect(logIn(await startOpenssh([], ["RSA 1024"]), key)).rejects.toMatchObject({
      code: "weakHostKey",
      details: { bitCount: 1024 },
    });
  });

  it("asks for the password that the server requires before the key", async () => {
    const server = await startOpenssh([
      "PasswordAuthentication yes",
      "AuthenticationMethods password,publickey",
    ]);
    const answerChallenge = (challenge: Challenge) =>
      Promise.reject(Object.assign(new Error("declined"), { challenge }));
    await expect(logIn(server, key, { answerChallenge })).rejects.toMatchObject({
      challenge: PASSWORD_CHALLENGE,
    });
  });

  it("reports that forwarding is prohibited", async () => {
    const connection = await logIn(await startOpenssh(["AllowTcpForwarding no"]), key);
    await expect(openRedisClient(connection, redis.server)).rejects.toMatchObject({
      code: "forwardingProhibited",
    });
  });

  it("closes a channel that the server confirms after its open was aborted", async () => {
    const server = await startOpenssh(["LogLevel DEBUG1"]);
    const controller = new AbortController();
    const opening = (await logIn(server, key)).openChannel(redis.server, controller.signal);
    controller.abort();
    await expect(opening).rejects.toMatchObject({ code: "aborted" });
    await waitUntil(() => server.getOutput().includes("free: direct-tcpip"));
  });

  it("uses strict key exchange", async () => {
    const server = await startOpenssh(["LogLevel DEBUG3"]);
    await logIn(server, key);
    await waitUntil(() => server.getOutput().includes("Accepted publickey"));
    expect(server.getOutput()).toContain("will use strict KEX ordering");
  });

  it("logs in past a banner", async () => {
    await expectEchoes(
      await logIn(await startOpenssh([`Banner ${require.resolve("../../../app.json")}`]), key),
    );
  });

  it.each(["aes256-gcm@openssh.com", "aes256-ctr"])(
    "continues a %s transfer while the server rekeys",
    async (cipher) => {
      const server = await startOpenssh([
        "RekeyLimit 256K",
        `Ciphers ${cipher}`,
        "LogLevel DEBUG1",
      ]);
      await expectEchoes(await logIn(server, key), MEGABYTE, 3);
      expect(countExchanges(server)).toBeGreaterThan(2);
    },
  );

  it("rekeys when its own byte limit is reached", async () => {
    const server = await startOpenssh(["LogLevel DEBUG1"]);
    await expectEchoes(await logIn(server, key, { rekeyLimits: { byteCount: 50 * KILOBYTE } }));
    await waitUntil(() => countExchanges(server) > 1);
  });

  it("rekeys after an hour", async () => {
    const server = await startOpenssh(["LogLevel DEBUG1"]);
    const connection = await logIn(server, key);
    installFakeClock().setSystemTime(Date.now() + 60 * 60_000);
    await expectEchoes(connection);
    await waitUntil(() => countExchanges(server) === 2);
  });

  it("answers the server's keepalive requests", async () => {
    const server = await startOpenssh(["ClientAliveInterval 1", "LogLevel DEBUG1"]);
    const connection = await logIn(server, key);
    await waitUntil(() => /Got 82\/\d+ for keepalive/.test(server.getOutput()));
    await expectEchoes(connection);
    await waitUntil(() => /Got 100\/\d+ for keepalive/.test(server.getOutput()));
  });
});

describe("Dropbear with another configuration", () => {
  it.each(["ed25519", "ecdsa", "rsa"] as const)("verifies its %s host key", async (hostKeyType) => {
    const server = stopAfterTest(await startDropbearServer({ authorizedKeys: [key], hostKeyType }));
    expect((await getPresentedKey(server)).fingerprint).toBe(server.fingerprint);
  });

  it("reports that forwarding is prohibited", async () => {
    const server = stopAfterTest(
      await startDropbearServer({ authorizedKeys: [key], serverArguments: ["-j"] }),
    );
    await expect(openRedisClient(await logIn(server, key), redis.server)).rejects.toMatchObject({
      code: "forwardingProhibited",
    });
  });
});
