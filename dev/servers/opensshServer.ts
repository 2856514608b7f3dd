import { spawnSync } from "node:child_process";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir, userInfo } from "node:os";
import path from "node:path";

import { LOOPBACK_HOST, findFreePort, startServerProcess } from "dev/servers/processes";
import { type SshKeyPair, generateSshKey } from "dev/servers/sshKeys";

/** sshd must be started by its absolute path. */
const SSHD_PATH = process.env.SSHD_PATH ?? "/usr/sbin/sshd";
/** Debian's sshd needs this empty directory when root starts it. */
const PRIVILEGE_SEPARATION_DIRECTORY = "/run/sshd";

export interface SshServer {
  host: string;
  port: number;
  user: string;
  /** The fingerprint of the first host key. */
  fingerprint: string;
  getOutput: () => string;
  stop: () => Promise<void>;
}

export interface OpensshServerOptions {
  authorizedKeys: readonly SshKeyPair[];
  /** Defaults to one new Ed25519 key. */
  hostKeys?: readonly SshKeyPair[];
  /** Defaults to a free port. */
  port?: number;
  /** sshd_config lines, which take precedence over the defaults. */
  configLines?: readonly string[];
}

/** OpenSSH 9.8 and later block an address after failed logins, which tests cause on purpose. */
const getPenaltyConfigLines = (baseArguments: readonly string[]): string[] => {
  const line = "PerSourcePenalties no";
  return spawnSync(SSHD_PATH, ["-t", ...baseArguments, "-o", line]).status === 0 ? [line] : [];
};

/**
 * Starts OpenSSH on the loopback interface for the current user. It reads only its own temporary
 * directory, and permits forwarding to loopback addresses but no shell.
 */
export const startOpensshServer = async (options: OpensshServerOptions): Promise<SshServer> => {
  const { authorizedKeys, hostKeys = [generateSshKey()], configLines = [] } = options;
  const port = options.port ?? (await findFreePort());
  const directory = await mkdtemp(path.join(tmpdir(), "keyloft-sshd-"));
  const writePrivateFile = async (name: string, content: string): Promise<string> => {
    await writeFile(path.join(directory, name), content, { mode: 0o600 });
    return path.join(directory, name);
  };
  const { username, uid } = userInfo();
  if (uid === 0) {
    await mkdir(PRIVILEGE_SEPARATION_DIRECTORY, { recursive: true });
  }

  const hostKeyPaths = await Promise.all(
    hostKeys.map(({ privateKey }, index) => writePrivateFile(`host_key_${index}`, privateKey)),
  );
  const baseArguments = ["-f", "/dev/null", ...hostKeyPaths.flatMap((keyPath) => ["-h", keyPath])];
  const publicKeys = authorizedKeys.map(({ publicKey }) => publicKey).join("");
  const allConfigLines = [
    ...configLines,
    ...getPenaltyConfigLines(baseArguments),
    `ListenAddress ${LOOPBACK_HOST}:${port}`,
    `AuthorizedKeysFile ${await writePrivateFile("authorized_keys", publicKeys)}`,
    `PermitOpen ${LOOPBACK_HOST}:* localhost:*`,
    "AllowTcpForwarding local",
    "MaxSessions 0",
    "PasswordAuthentication no",
    "KbdInteractiveAuthentication no",
    "PermitRootLogin prohibit-password",
    "StrictModes no",
    "PidFile none",
  ];
  const serverProcess = await startServerProcess(
    SSHD_PATH,
    ["-D", "-e", ...baseArguments, ...allConfigLines.flatMap((line) => ["-o", line])],
    /Server listening on/,
  );

  return {
    host: LOOPBACK_HOST,
    port,
    user: username,
    fingerprint: hostKeys[0]?.fingerprint ?? "",
    getOutput: serverProcess.getOutput,
    stop: async () => {
      await serverProcess.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
};
