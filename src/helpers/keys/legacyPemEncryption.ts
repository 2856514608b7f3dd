/** OpenSSL's traditional PEM encryption: the DEK-Info header of RFC 1421, and EVP_BytesToKey. */
import { md5 } from "@noble/hashes/legacy.js";
import { hexToBytes } from "@noble/hashes/utils.js";

import { type ByteString, asBytes, encodeUtf8, fromUint8Array, toUint8Array } from "helpers/bytes";
import { decryptBytes } from "helpers/cryptoBytes";
import { CredentialError, runWithErrorCode } from "helpers/keys/CredentialError";
import type { PemEncryption } from "helpers/keys/pem";
import type { WebCrypto } from "helpers/webCrypto";

const KEY_LENGTHS = new Map([
  ["AES-128-CBC", 16],
  ["AES-192-CBC", 24],
  ["AES-256-CBC", 32],
]);
/** The salt is the start of the IV. */
const SALT_LENGTH = 8;

const deriveKey = (passphrase: ByteString, salt: ByteString, keyLength: number): ByteString => {
  let key = "";
  let digest = "";
  while (key.length < keyLength) {
    digest = fromUint8Array(md5(toUint8Array(asBytes(digest + passphrase + salt))));
    key += digest;
  }
  return asBytes(key.slice(0, keyLength));
};

export const decryptLegacyPem = (
  crypto: WebCrypto,
  ciphertext: ByteString,
  { cipherName, ivHex }: PemEncryption,
  passphrase: string,
): Promise<ByteString> => {
  const keyLength = KEY_LENGTHS.get(cipherName);
  if (!keyLength) {
    throw new CredentialError("unsupportedEncryption", `cipher ${cipherName} is not supported`);
  }
  const iv = new Uint8Array(hexToBytes(ivHex));
  const salt = fromUint8Array(iv.subarray(0, SALT_LENGTH));
  const key = deriveKey(encodeUtf8(passphrase), salt, keyLength);
  return runWithErrorCode("wrongPassphrase", () =>
    decryptBytes(crypto, { name: "AES-CBC", iv }, key, ciphertext),
  );
};
