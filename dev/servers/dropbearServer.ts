import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir, userInfo } from "node:os";
import path from "node:path";

import type { SshServer } from "dev/servers/opensshServer";
import { LOOPBACK_HOST, findFreePort, startServerProcess } from "dev/servers/processes";
import { type SshKeyPair, runProgram } from "dev/servers/sshKeys";

const DROPBEAR_PATH = process.env.DROPBEAR_PATH ?? "/usr/sbin/dropbear";
const USER = "keyloft";

export interface DropbearServerOptions {
  authorizedKeys: readonly SshKeyPair[];
  hostKeyType?: "ed25519" | "ecdsa" | "rsa";
  /** Extra command-line arguments, such as `["-j"]`. */
  serverArguments?: readonly string[];
}

/**
 * Dropbear reads authorized keys only from an account's home. nss_wrapper shows it an account
 * whose home is `directory`, so no system account or real home is involved.
 */
const createAccountEnvironment = async (directory: string): Promise<string[]> => {
  const { uid, gid } = userInfo();
  const passwdPath = path.join(directory, "passwd");
  const groupPath = path.join(directory, "group");
  await writeFile(passwdPath, `${USER}:x:${uid}:${gid}::${directory}:/bin/sh\n`);
  await writeFile(groupPath, `${USER}:x:${gid}:\n`);
  return [
    "LD_PRELOAD=libnss_wrapper.so",
    `NSS_WRAPPER_PASSWD=${passwdPath}`,
    `NSS_WRAPPER_GROUP=${groupPath}`,
  ];
};

/** Starts Dropbear on the loopback interface, with key authentication only. */
export const startDropbearServer = async (options: DropbearServerOptions): Promise<SshServer> => {
  const { authorizedKeys, hostKeyType = "ed25519", serverArguments = [] } = options;
  const port = await findFreePort();
  const directory = await mkdtemp(path.join(tmpdir(), "keyloft-dropbear-"));
  const hostKeyPath = path.join(directory, "host_key");
  const keyReport = runProgram("dropbearkey", ["-t", hostKeyType, "-f", hostKeyPath]);
  await mkdir(path.join(directory, ".ssh"), { mode: 0o700 });
  await writeFile(
    path.join(directory, ".ssh", "authorized_keys"),
    authorizedKeys.map(({ publicKey }) => publicKey).join(""),
    { mode: 0o600 },
  );

  const serverProcess = await startServerProcess(
    "env",
    [
      ...(await createAccountEnvironment(directory)),
      ...[DROPBEAR_PATH, "-F", "-E", "-s", "-k", "-c", "/bin/false", "-r", hostKeyPath],
      ...["-p", `${LOOPBACK_HOST}:${port}`, "-P", path.join(directory, "pid"), ...serverArguments],
    ],
    /Not backgrounding/,
  );
  const stop = async (): Promise<void> => {
    await serverProcess.stop();
    await rm(directory, { recursive: true, force: true });
  };
  if (serverProcess.getOutput().includes("libnss_wrapper.so")) {
    await stop();
    throw new Error("Cannot preload libnss_wrapper.so. Is the package libnss-wrapper installed?");
  }

  return {
    host: LOOPBACK_HOST,
    port,
    user: USER,
    fingerprint: /SHA256:\S+/.exec(keyReport)?.[0] ?? "",
    getOutput: serverProcess.getOutput,
    stop,
  };
};
