import {
  type ByteString,
  decodeBase64,
  encodeBase64,
  fromUint8Array,
  toUint8Array,
} from "helpers/bytes";
import type { CryptoAlgorithm, CryptoKey, HashName, KeyUsage, WebCrypto } from "helpers/webCrypto";

export const AES_BLOCK_LENGTH = 16;
export const GCM_IV_LENGTH = 12;

export const fromArrayBuffer = (buffer: ArrayBuffer): ByteString =>
  fromUint8Array(new Uint8Array(buffer));

export const encodeBase64Url = (bytes: ByteString): string =>
  encodeBase64(bytes).replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");

export const decodeBase64Url = (base64Url: string): ByteString => {
  const base64 = base64Url.replaceAll("-", "+").replaceAll("_", "/");
  return decodeBase64(base64.padEnd(Math.ceil(base64.length / 4) * 4, "="));
};

export const createRandomBytes = (crypto: WebCrypto, byteCount: number): ByteString => {
  const array = new Uint8Array(byteCount);
  crypto.getRandomValues(array);
  return fromUint8Array(array);
};

export const digestBytes = async (
  crypto: WebCrypto,
  hash: HashName,
  bytes: ByteString,
): Promise<ByteString> => fromArrayBuffer(await crypto.subtle.digest(hash, toUint8Array(bytes)));

export const importRawKey = (
  crypto: WebCrypto,
  key: ByteString,
  algorithm: CryptoAlgorithm,
  usages: KeyUsage[],
): Promise<CryptoKey> =>
  crypto.subtle.importKey("raw", toUint8Array(key), algorithm, false, usages);

/** Decrypts `ciphertext` with a symmetric `key` that is used once. */
export const decryptBytes = async (
  crypto: WebCrypto,
  algorithm: CryptoAlgorithm,
  key: ByteString,
  ciphertext: ByteString,
): Promise<ByteString> => {
  const cryptoKey = await importRawKey(crypto, key, { name: algorithm.name }, ["decrypt"]);
  return fromArrayBuffer(
    await crypto.subtle.decrypt(algorithm, cryptoKey, toUint8Array(ciphertext)),
  );
};
