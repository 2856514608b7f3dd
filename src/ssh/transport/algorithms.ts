/** The algorithms that the client offers, each list in order of preference (RFC 4253 section 7.1). */
import type { CryptoAlgorithm, HashName } from "helpers/webCrypto";

export interface KexAlgorithm {
  name: string;
  parameters: CryptoAlgorithm;
}

export interface CipherAlgorithm {
  name: string;
  mode: "gcm" | "ctr";
  keyLength: number;
}

export interface MacAlgorithm {
  name: string;
  hash: HashName;
  /** The length of both the key and the tag. */
  digestLength: number;
  isEncryptThenMac: boolean;
}

/** The hash of every key exchange method in `KEX_ALGORITHMS`. */
export const KEX_HASH: HashName = "SHA-256";

export const KEX_ALGORITHMS: readonly KexAlgorithm[] = [
  { name: "curve25519-sha256", parameters: { name: "X25519" } },
  { name: "curve25519-sha256@libssh.org", parameters: { name: "X25519" } },
  { name: "ecdh-sha2-nistp256", parameters: { name: "ECDH", namedCurve: "P-256" } },
];

export const CIPHER_ALGORITHMS: readonly CipherAlgorithm[] = [
  { name: "aes256-gcm@openssh.com", mode: "gcm", keyLength: 32 },
  { name: "aes128-gcm@openssh.com", mode: "gcm", keyLength: 16 },
  { name: "aes256-ctr", mode: "ctr", keyLength: 32 },
  { name: "aes128-ctr", mode: "ctr", keyLength: 16 },
];

export const MAC_ALGORITHMS: readonly MacAlgorithm[] = [
  {
    name: "hmac-sha2-256-etm@openssh.com",
    hash: "SHA-256",
    digestLength: 32,
    isEncryptThenMac: true,
  },
  {
    name: "hmac-sha2-512-etm@openssh.com",
    hash: "SHA-512",
    digestLength: 64,
    isEncryptThenMac: true,
  },
  { name: "hmac-sha2-256", hash: "SHA-256", digestLength: 32, isEncryptThenMac: false },
  { name: "hmac-sha2-512", hash: "SHA-512", digestLength: 64, isEncryptThenMac: false },
];
