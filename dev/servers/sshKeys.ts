import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const KEY_PASSPHRASE = "correct horse, bättery";

export const SSH_KEY_TYPES = {
  Ed25519: ["-t", "ed25519"],
  "ECDSA P-256": ["-t", "ecdsa", "-b", "256"],
  "ECDSA P-384": ["-t", "ecdsa", "-b", "384"],
  "ECDSA P-521": ["-t", "ecdsa", "-b", "521"],
  "RSA 1024": ["-t", "rsa", "-b", "1024"],
  "RSA 2048": ["-t", "rsa", "-b", "2048"],
} as const;

export type SshKeyType = keyof typeof SSH_KEY_TYPES;

export interface SshKeyPair {
  privateKey: string;
  /** A line for authorized_keys. */
  publicKey: string;
  /** As `ssh-keygen -l` prints it. */
  fingerprint: string;
}

export interface SshKeyOptions {
  passphrase?: string;
  /** Extra arguments of ssh-keygen, such as `["-m", "PEM"]`. */
  keygenArguments?: readonly string[];
}

/** Runs `program` to completion, and returns its standard output. */
export const runProgram = (
  program: string,
  programArguments: readonly string[],
  input = "",
): string => execFileSync(program, programArguments, { input, encoding: "utf8", stdio: "pipe" });

const runWithKeyPath = <Result>(action: (keyPath: string) => Result): Result => {
  const directory = mkdtempSync(path.join(tmpdir(), "keyloft-key-"));
  try {
    return action(path.join(directory, "key"));
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
};

const getFingerprint = (publicKey: string): string =>
  runProgram("ssh-keygen", ["-l", "-f", "-"], publicKey).split(" ")[1] ?? "";

export const generateSshKey = (
  keyType: SshKeyType = "Ed25519",
  { passphrase = "", keygenArguments = [] }: SshKeyOptions = {},
): SshKeyPair =>
  runWithKeyPath((keyPath) => {
    const commonArguments = ["-q", "-C", "keyloft-dev", "-N", passphrase, "-f", keyPath];
    runProgram("ssh-keygen", [...commonArguments, ...SSH_KEY_TYPES[keyType], ...keygenArguments]);
    const publicKey = readFileSync(`${keyPath}.pub`, "utf8");
    const privateKey = readFileSync(keyPath, "utf8");
    return { privateKey, publicKey, fingerprint: getFingerprint(publicKey) };
  });

/** Returns `privateKey` after `openssl <opensslArguments>`, such as `["pkey", "-traditional"]`. */
export const convertKeyWithOpenssl = (
  privateKey: string,
  opensslArguments: readonly string[],
): string =>
  runWithKeyPath((keyPath) => {
    writeFileSync(keyPath, privateKey, { mode: 0o600 });
    const fileArguments = ["-in", keyPath, "-passout", `pass:${KEY_PASSPHRASE}`];
    return runProgram("openssl", [...opensslArguments, ...fileArguments]);
  });

/** Generates an Ed25519 key in PKCS#8 form, which ssh-keygen before 9.6 cannot read or write. */
export const generateOpensslEd25519Key = (): SshKeyPair => {
  const privateKey = runProgram("openssl", ["genpkey", "-algorithm", "ed25519"]);
  const spkiPem = convertKeyWithOpenssl(privateKey, ["pkey", "-pubout"]);
  const point = Buffer.from(spkiPem.split("\n")[1] ?? "", "base64").subarray(-32);
  const blob = Buffer.concat([Buffer.from("\0\0\0\x0bssh-ed25519\0\0\0\x20", "latin1"), point]);
  const publicKey = `ssh-ed25519 ${blob.toString("base64")} keyloft-dev\n`;
  return { privateKey, publicKey, fingerprint: getFingerprint(publicKey) };
};

const generateConvertedKey = (key: SshKeyPair, opensslArguments: string[]): SshKeyPair => ({
  ...key,
  privateKey: convertKeyWithOpenssl(key.privateKey, opensslArguments),
});

export interface SshKeyFormat {
  formatName: string;
  keyType: SshKeyType;
  generateKey: () => SshKeyPair;
}

const defineKeygenFormat = (
  formatName: string,
  keyType: SshKeyType,
  options: SshKeyOptions = {},
): SshKeyFormat => ({ formatName, keyType, generateKey: () => generateSshKey(keyType, options) });

const defineOpensslFormat = (
  formatName: string,
  keyType: SshKeyType,
  opensslArguments: string[],
): SshKeyFormat => ({
  formatName,
  keyType,
  generateKey: () =>
    generateConvertedKey(
      keyType === "Ed25519"
        ? generateOpensslEd25519Key()
        : generateSshKey(keyType, { keygenArguments: ["-m", "PKCS8"] }),
      opensslArguments,
    ),
});

const encryptWith = (...keygenArguments: string[]): SshKeyOptions => ({
  passphrase: KEY_PASSPHRASE,
  keygenArguments: ["-a", "2", ...keygenArguments],
});

/** Every supported combination of key type and file format. Encrypted ones use KEY_PASSPHRASE. */
export const SSH_KEY_FORMATS: readonly SshKeyFormat[] = [
  defineKeygenFormat("OpenSSH", "Ed25519"),
  defineKeygenFormat("OpenSSH", "ECDSA P-256"),
  defineKeygenFormat("OpenSSH", "ECDSA P-384"),
  defineKeygenFormat("OpenSSH", "ECDSA P-521"),
  defineKeygenFormat("OpenSSH", "RSA 2048"),
  defineKeygenFormat("encrypted OpenSSH (CTR)", "Ed25519", encryptWith()),
  defineKeygenFormat("encrypted OpenSSH (CTR)", "RSA 2048", encryptWith()),
  defineKeygenFormat("encrypted OpenSSH (CBC)", "ECDSA P-256", encryptWith("-Z", "aes256-cbc")),
  defineKeygenFormat(
    "encrypted OpenSSH (GCM)",
    "Ed25519",
    encryptWith("-Z", "aes128-gcm@openssh.com"),
  ),
  defineKeygenFormat("PKCS#1", "RSA 2048", { keygenArguments: ["-m", "PEM"] }),
  defineKeygenFormat("encrypted PKCS#1", "RSA 2048", encryptWith("-m", "PEM")),
  defineKeygenFormat("SEC1", "ECDSA P-256", { keygenArguments: ["-m", "PEM"] }),
  defineOpensslFormat("encrypted SEC1", "ECDSA P-384", ["pkey", "-traditional", "-aes256"]),
  defineOpensslFormat("PKCS#8", "Ed25519", ["pkey"]),
  defineOpensslFormat("PKCS#8", "ECDSA P-521", ["pkey"]),
  defineOpensslFormat("PKCS#8", "RSA 2048", ["pkey"]),
  defineOpensslFormat("encrypted PKCS#8", "Ed25519", ["pkey", "-aes256"]),
  defineKeygenFormat("encrypted PKCS#8", "RSA 2048", encryptWith("-m", "PKCS8")),
  defineOpensslFormat("encrypted PKCS#8 (HMAC-SHA1)", "ECDSA P-256", [
    ...["pkcs8", "-topk8", "-v2", "aes128", "-v2prf", "hmacWithSHA1"],
  ]),
];

/** Returns a self-signed certificate for `privateKey`. */
export const createSelfSignedCertificate = (privateKey: string): string =>
  runWithKeyPath((keyPath) => {
    writeFileSync(keyPath, privateKey, { mode: 0o600 });
    return runProgram("openssl", ["req", "-x509", "-subj", "/CN=keyloft-dev", "-key", keyPath]);
  });
