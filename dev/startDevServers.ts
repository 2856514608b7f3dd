import { randomBytes } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { SAMPLE_COMMANDS } from "dev/sampleData";
import { generateCertificates } from "dev/servers/certificates";
import { startOpensshServer } from "dev/servers/opensshServer";
import { type RedisServer, startRedisServer } from "dev/servers/redisServer";
import { generateSshKey } from "dev/servers/sshKeys";
import { startTlsRedisServer } from "dev/servers/tlsRedisServer";

/** Fixed, so that saved connections stay valid, and clear of a Redis or sshd that already runs. */
const REDIS_PORT = Number(process.env.REDIS_PORT ?? 6390);
const TLS_REDIS_PORT = Number(process.env.TLS_REDIS_PORT ?? 6391);
const SSH_PORT = Number(process.env.SSH_PORT ?? 2290);

const cleanupActions: (() => Promise<void>)[] = [];

const stopServers = async (): Promise<void> => {
  for (const runCleanup of cleanupActions.splice(0).reverse()) {
    await runCleanup();
  }
};

const generatePassword = (): string => randomBytes(12).toString("hex");

const printSection = (title: string, fields: Record<string, string>): void => {
  const lines = Object.entries(fields).map(([name, value]) => `  ${name.padEnd(16)}${value}`);
  console.log([title, ...lines, ""].join("\n"));
};

const loadSampleData = async (server: RedisServer, password?: string): Promise<void> => {
  const client = await server.connectClient({ password });
  const errorReply = (await client.pipeline(SAMPLE_COMMANDS)).find(
    (reply) => reply instanceof Error,
  );
  client.close();
  if (errorReply) {
    throw errorReply;
  }
};

const startPlainRedis = async (): Promise<void> => {
  const server = await startRedisServer({ port: REDIS_PORT });
  cleanupActions.push(server.stop);
  await loadSampleData(server);
  printSection("Redis", { Address: `${server.host}:${server.port}` });
};

const startTlsRedis = async (): Promise<void> => {
  const certificates = await generateCertificates();
  cleanupActions.push(certificates.remove);
  const password = generatePassword();
  const serverArguments = ["--requirepass", password];
  const server = await startTlsRedisServer(certificates, { port: TLS_REDIS_PORT, serverArguments });
  cleanupActions.push(server.stop);
  await loadSampleData(server, password);
  printSection("Redis with TLS", {
    Address: `${server.host}:${server.port}`,
    Password: password,
    "CA certificate": certificates.authority.certificatePath,
  });
};

const startBastion = async (): Promise<void> => {
  const keyDirectory = await mkdtemp(path.join(tmpdir(), "keyloft-dev-key-"));
  cleanupActions.push(() => rm(keyDirectory, { recursive: true, force: true }));
  const passphrase = generatePassword();
  const key = generateSshKey("Ed25519", { passphrase });
  const keyPath = path.join(keyDirectory, "id_ed25519");
  await writeFile(keyPath, key.privateKey, { mode: 0o600 });

  const server = await startOpensshServer({ port: SSH_PORT, authorizedKeys: [key] });
  cleanupActions.push(server.stop);
  printSection("SSH, which forwards to both", {
    Address: `${server.host}:${server.port}`,
    User: server.user,
    "Private key": keyPath,
    Passphrase: passphrase,
    "Host key": server.fingerprint,
  });
};

const runDevServers = async (): Promise<void> => {
  const stopRequested = new Promise((resolve) => {
    ["SIGINT", "SIGTERM", "SIGHUP"].forEach((signal) => process.on(signal, resolve));
  });
  try {
    await startPlainRedis();
    await startTlsRedis();
    await startBastion();
    console.log("The credentials are new on each run. Press Ctrl+C to stop.");
    await stopRequested;
  } finally {
    await stopServers();
  }
};

runDevServers().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
