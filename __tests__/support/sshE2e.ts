import { webcrypto } from "node:crypto";

import type { AppDriver } from "__tests__/support/AppDriver";
import { test as appTest, expect } from "__tests__/support/e2e";
import type { SshServer } from "dev/servers/opensshServer";
import type { SshKeyPair } from "dev/servers/sshKeys";
import type { ConnectionSettings } from "services/connections/connection";
import type { TrustedHost } from "services/transport/trustedHosts";
import { importSshPrivateKey } from "ssh/keys/importSshPrivateKey";

type Stoppable = { stop: () => Promise<void> };

export const test = appTest.extend<{
  /** Registers a server to be stopped after the test. */
  stopAfterTest: <Server extends Stoppable>(server: Server) => Server;
}>({
  // Playwright requires a destructuring pattern even without dependencies.
  // eslint-disable-next-line no-empty-pattern
  stopAfterTest: async ({}, provide) => {
    const servers: Stoppable[] = [];
    await provide((server) => {
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },
});

/** Returns a saved connection, named "Checkout cache", that reaches `redis` through `bastion`. */
export const buildTunnelConnection = async (
  redis: Pick<ConnectionSettings, "host" | "port">,
  bastion: SshServer,
  key: SshKeyPair,
) => {
  const { serializedKey, ...sshKey } = await importSshPrivateKey(webcrypto, key.privateKey);
  return {
    ...redis,
    name: "Checkout cache",
    color: "red" as const,
    sshEnabled: true,
    sshHost: bastion.host,
    sshPort: bastion.port,
    sshUser: bastion.user,
    sshAuth: "key" as const,
    sshKey,
    secrets: { ssh: serializedKey },
  };
};

/** Returns the storage record in which each of `hosts` is trusted, by default with an Ed25519 key. */
export const buildTrustedHostsRecord = (
  ...hosts: (Pick<TrustedHost, "host" | "port" | "fingerprint"> & Partial<TrustedHost>)[]
) => {
  const defaults = {
    keyFormat: "ssh-ed25519",
    keyType: "Ed25519",
    trustedAt: "2026-11-03T12:00:00Z",
  };
  return { "trustedHosts.v1": JSON.stringify(hosts.map((host) => ({ ...defaults, ...host }))) };
};

/** Returns a pattern for `fingerprint` as the app shows it, broken across lines. */
export const toFingerprintPattern = (fingerprint: string) =>
  new RegExp(Array.from(fingerprint, (character) => `[${character}]`).join("\\s*"));

export const openTrustedHosts = async (app: AppDriver) => {
  await app.getButton("Settings").click();
  await app.getButton(/^Trusted/).click();
  await expect(app.getHeading("Trusted SSH hosts")).toBeVisible();
};
