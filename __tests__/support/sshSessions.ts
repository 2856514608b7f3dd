import { webcrypto } from "node:crypto";

import { setUpCleanup } from "__tests__/support/cleanup";
import { waitUntil } from "__tests__/support/waitUntil";
import type { SocketAddress } from "adapters/DeviceAdapters";
import { type HeadlessApp, startHeadlessApp } from "dev/headlessApp";
import type { SshServer } from "dev/servers/opensshServer";
import { type SshKeyPair, generateSshKey } from "dev/servers/sshKeys";
import type { ConnectionSettings } from "services/connections/connection";
import { importSshPrivateKey } from "ssh/keys/importSshPrivateKey";
import type { SessionStores } from "stores/createSessionStores";
import type { SshPrompt } from "stores/sshPromptStore";

export const getSshSettings = (
  sshServer: SocketAddress & Pick<SshServer, "user">,
  sshAuth: "key" | "password" = "key",
): Partial<ConnectionSettings> => ({
  sshEnabled: true,
  sshHost: sshServer.host,
  sshPort: sshServer.port,
  sshUser: sshServer.user,
  sshAuth,
});

export const getStatus = ({ session }: SessionStores) => session.status.getState();

/** Runs a fresh headless app for each test, and provides a user's key and answers to prompts. */
export const setUpSshApp = () => {
  const stopAfterTest = setUpCleanup();
  const key: SshKeyPair = generateSshKey();
  const context = { key, stopAfterTest } as {
    key: SshKeyPair;
    stopAfterTest: typeof stopAfterTest;
    app: HeadlessApp;
    keySecrets: { ssh: string };
  };
  beforeEach(async () => {
    context.app = stopAfterTest(startHeadlessApp());
    context.keySecrets = {
      ssh: (await importSshPrivateKey(webcrypto, key.privateKey)).serializedKey,
    };
  });

  const getPrompts = () => context.app.stores.sshPrompts.getState().prompts;

  const waitForPrompt = async <Kind extends SshPrompt["kind"]>(kind: Kind) => {
    await waitUntil(() => getPrompts()[0]?.kind === kind);
    return getPrompts()[0] as Extract<SshPrompt, { kind: Kind }>;
  };

  /** Stores the server's Ed25519 host key as if the user had accepted it earlier. */
  const trustServer = ({ host, port, fingerprint }: SocketAddress & { fingerprint: string }) =>
    context.app.stores.hostKeys.trustHost({
      host,
      port,
      fingerprint,
      keyFormat: "ssh-ed25519",
      keyType: "Ed25519",
      trustedAt: new Date().toISOString(),
    });

  return Object.assign(context, { getPrompts, waitForPrompt, trustServer });
};
