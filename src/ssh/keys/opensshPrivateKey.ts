/** The OpenSSH private key file (OpenSSH's PROTOCOL.key sections 1 and 3). */
import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";

import { type ByteString, fromUint8Array, toUint8Array } from "helpers/bytes";
import { encodeBase64Url, fromArrayBuffer } from "helpers/cryptoBytes";
import { CredentialError } from "helpers/keys/CredentialError";
import { type ParsedPrivateKey, parsePkcs8 } from "helpers/keys/pkcs8";
import type { JsonWebKey, WebCrypto } from "helpers/webCrypto";
import { type KeyDecryptionOptions, decryptOpensshKey } from "ssh/keys/opensshKeyEncryption";
import { RSA_KEY_FORMAT, findCurve, readEcdsaPoint, readEd25519Point } from "ssh/keys/publicKey";
import { SIGNATURE_ALGORITHMS, type SignatureAlgorithm } from "ssh/keys/signatures";
import { WireReader, concatBytes, padWithZeros, sliceBytes } from "ssh/wire";

const MAGIC = "openssh-key-v1\0";
const ED25519_SEED_LENGTH = 32;
/** FIDO keys, whose secret stays on the token (OpenSSH's PROTOCOL.u2f). */
const HARDWARE_KEY_PREFIX = "sk-";

const toBigInt = (bytes: ByteString): bigint => BigInt(`0x${bytesToHex(toUint8Array(bytes))}`);

/** Returns `d mod (prime - 1)`, which WebCrypto requires and the file omits. */
const computeCrtExponent = (d: ByteString, prime: ByteString): ByteString => {
  const hex = (toBigInt(d) % (toBigInt(prime) - 1n)).toString(16);
  return fromUint8Array(hexToBytes(hex.length % 2 === 0 ? hex : `0${hex}`));
};

const readRsaKey = (reader: WireReader): JsonWebKey => {
  const n = reader.readMpint();
  const e = reader.readMpint();
  const d = reader.readMpint();
  const qi = reader.readMpint();
  const p = reader.readMpint();
  const q = reader.readMpint();
  const numbers = { n, e, d, qi, p, q, dp: computeCrtExponent(d, p), dq: computeCrtExponent(d, q) };
  const members = Object.entries(numbers).map(
    ([name, number]) => [name, encodeBase64Url(number)] as const,
  );
  return { kty: "RSA", ...Object.fromEntries(members) };
};

const readPrivateJwk = (reader: WireReader): JsonWebKey => {
  const format = reader.readName();
  if (format === RSA_KEY_FORMAT) {
    return readRsaKey(reader);
  }
  const curve = findCurve(format);
  if (curve) {
    const point = readEcdsaPoint(reader, curve);
    return { ...point, d: encodeBase64Url(padWithZeros(reader.readMpint(), curve.fieldLength)) };
  }
  const point = readEd25519Point(reader);
  return { ...point, d: encodeBase64Url(sliceBytes(reader.readString(), 0, ED25519_SEED_LENGTH)) };
};

/** The public key is not encrypted, so an unusable type is reported before any derivation. */
const findSignatureAlgorithm = (publicKeyBlob: ByteString): SignatureAlgorithm => {
  const format = new WireReader(publicKeyBlob).readName();
  if (format.startsWith(HARDWARE_KEY_PREFIX)) {
    throw new CredentialError("hardwareKey", "the key is a handle to a FIDO token");
  }
  const algorithm = SIGNATURE_ALGORITHMS.find(({ keyFormat }) => keyFormat === format);
  if (!algorithm) {
    throw new CredentialError("unsupportedKeyType", "the key format is not supported");
  }
  return algorithm;
};

export const parseOpensshPrivateKey = async (
  crypto: WebCrypto,
  file: ByteString,
  options: KeyDecryptionOptions,
): Promise<ParsedPrivateKey> => {
  const reader = new WireReader(file);
  if (reader.readBytes(MAGIC.length) !== MAGIC) {
    throw new CredentialError("malformedKey", "file does not start with the OpenSSH magic");
  }
  const cipherName = reader.readName();
  const kdfName = reader.readName();
  const kdfOptions = reader.readString();
  const keyCount = reader.readUint32();
  if (keyCount !== 1) {
    throw new CredentialError("malformedKey", `keyCount ${keyCount} is not 1`);
  }
  const { parameters } = findSignatureAlgorithm(reader.readString());
  const ciphertext = concatBytes(reader.readString(), reader.readRemainingBytes());

  const isEncrypted = cipherName !== "none";
  const keyReader = new WireReader(
    isEncrypted
      ? await decryptOpensshKey(crypto, { cipherName, kdfName, kdfOptions, ciphertext }, options)
      : ciphertext,
  );
  if (keyReader.readUint32() !== keyReader.readUint32()) {
    throw new CredentialError(isEncrypted ? "wrongPassphrase" : "malformedKey", "checkints differ");
  }
  const jwk = readPrivateJwk(keyReader);
  const key = await crypto.subtle.importKey("jwk", jwk, parameters, true, ["sign"]);
  return parsePkcs8(crypto, fromArrayBuffer(await crypto.subtle.exportKey("pkcs8", key)));
};
