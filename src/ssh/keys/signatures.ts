/** Signatures: RSA with SHA-2 (RFC 8332), ECDSA (RFC 5656 section 3.1.2), Ed25519 (RFC 8709). */
import { type ByteString, toUint8Array } from "helpers/bytes";
import { fromArrayBuffer } from "helpers/cryptoBytes";
import type { CryptoAlgorithm, WebCrypto } from "helpers/webCrypto";
import {
  ECDSA_CURVES,
  ED25519_KEY_FORMAT,
  type PublicKey,
  RSA_KEY_FORMAT,
  findCurve,
  getRsaBitCount,
} from "ssh/keys/publicKey";
import {
  WireReader,
  concatBytes,
  encodeMpint,
  encodeString,
  encodeText,
  padWithZeros,
  sliceBytes,
} from "ssh/wire";

export interface SignatureAlgorithm {
  name: string;
  keyFormat: string;
  /** Serves both the import of the key and the signature. */
  parameters: CryptoAlgorithm;
}

/** In order of preference. */
export const SIGNATURE_ALGORITHMS: readonly SignatureAlgorithm[] = [
  { name: ED25519_KEY_FORMAT, keyFormat: ED25519_KEY_FORMAT, parameters: { name: "Ed25519" } },
  ...ECDSA_CURVES.map(({ keyFormat, namedCurve, hash }) => ({
    name: keyFormat,
    keyFormat,
    parameters: { name: "ECDSA", namedCurve, hash },
  })),
  {
    name: "rsa-sha2-256",
    keyFormat: RSA_KEY_FORMAT,
    parameters: { name: "RSASSA-PKCS1-v1_5", hash: "SHA-256" },
  },
  {
    name: "rsa-sha2-512",
    keyFormat: RSA_KEY_FORMAT,
    parameters: { name: "RSASSA-PKCS1-v1_5", hash: "SHA-512" },
  },
];

/** WebCrypto's ECDSA signature is r and s at fixed width; SSH's is two mpints. */
const toSshSignature = (keyFormat: string, signature: ByteString): ByteString => {
  const curve = findCurve(keyFormat);
  return curve
    ? concatBytes(
        encodeMpint(sliceBytes(signature, 0, curve.fieldLength)),
        encodeMpint(sliceBytes(signature, curve.fieldLength)),
      )
    : signature;
};

const toWebCryptoSignature = (key: PublicKey, signature: ByteString): ByteString => {
  const curve = findCurve(key.format);
  if (curve) {
    const reader = new WireReader(signature);
    const r = padWithZeros(reader.readMpint(), curve.fieldLength);
    return concatBytes(r, padWithZeros(reader.readMpint(), curve.fieldLength));
  }
  // RFC 8332 section 3: some servers omit the leading zeros of an RSA signature.
  return key.format === RSA_KEY_FORMAT
    ? padWithZeros(signature, Math.ceil(getRsaBitCount(key) / 8))
    : signature;
};

/** Returns the signature blob for `data`. */
export const signData = async (
  { subtle }: WebCrypto,
  { name, keyFormat, parameters }: SignatureAlgorithm,
  pkcs8: ByteString,
  data: ByteString,
): Promise<ByteString> => {
  const key = await subtle.importKey("pkcs8", toUint8Array(pkcs8), parameters, false, ["sign"]);
  const signature = fromArrayBuffer(await subtle.sign(parameters, key, toUint8Array(data)));
  return concatBytes(encodeText(name), encodeString(toSshSignature(keyFormat, signature)));
};

/** Resolves false for any signature that is malformed, of another algorithm, or wrong. */
export const verifySignature = async (
  { subtle }: WebCrypto,
  { name, keyFormat, parameters }: SignatureAlgorithm,
  key: PublicKey,
  signatureBlob: ByteString,
  data: ByteString,
): Promise<boolean> => {
  try {
    const reader = new WireReader(signatureBlob);
    if (reader.readName() !== name || key.format !== keyFormat) {
      return false;
    }
    const signature = toUint8Array(toWebCryptoSignature(key, reader.readString()));
    const cryptoKey = await subtle.importKey("jwk", key.jwk, parameters, false, ["verify"]);
    return await subtle.verify(parameters, cryptoKey, signature, toUint8Array(data));
  } catch {
    return false;
  }
};
