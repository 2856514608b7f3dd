/** Public key blobs: RSA (RFC 4253 section 6.6), ECDSA (RFC 5656 section 3.1), Ed25519 (RFC 8709). */
import { type ByteString, encodeBase64 } from "helpers/bytes";
import { decodeBase64Url, digestBytes, encodeBase64Url } from "helpers/cryptoBytes";
import type { HashName, JsonWebKey, WebCrypto } from "helpers/webCrypto";
import { createProtocolError } from "ssh/SshError";
import {
  WireReader,
  concatBytes,
  encodeByte,
  encodeMpint,
  encodeString,
  encodeText,
} from "ssh/wire";

export const ED25519_KEY_FORMAT = "ssh-ed25519";
export const RSA_KEY_FORMAT = "ssh-rsa";
const UNCOMPRESSED_POINT_PREFIX = 4;

export interface EcdsaCurve {
  keyFormat: string;
  sshName: string;
  namedCurve: string;
  /** Bytes in a coordinate or a scalar. */
  fieldLength: number;
  hash: HashName;
}

const defineCurve = (bitCount: number, hash: HashName): EcdsaCurve => ({
  keyFormat: `ecdsa-sha2-nistp${bitCount}`,
  sshName: `nistp${bitCount}`,
  namedCurve: `P-${bitCount}`,
  fieldLength: Math.ceil(bitCount / 8),
  hash,
});

export const ECDSA_CURVES = [
  defineCurve(256, "SHA-256"),
  defineCurve(384, "SHA-384"),
  defineCurve(521, "SHA-512"),
];

export interface PublicKey {
  /** The name at the start of `blob`, such as "ssh-ed25519". */
  format: string;
  blob: ByteString;
  jwk: JsonWebKey;
}

export interface KeyDescription {
  /** For display, such as "Ed25519", "ECDSA P-256" or "RSA 4096". */
  keyType: string;
  /** As `ssh-keygen -l` prints it. */
  fingerprint: string;
}

export const findCurve = (keyFormat: string): EcdsaCurve | undefined =>
  ECDSA_CURVES.find((curve) => curve.keyFormat === keyFormat);

/** Reads the curve name and the point that follow an ECDSA key's format name. */
export const readEcdsaPoint = (reader: WireReader, curve: EcdsaCurve): JsonWebKey => {
  const curveName = reader.readName();
  const point = new WireReader(reader.readString());
  if (curveName !== curve.sshName || point.readByte() !== UNCOMPRESSED_POINT_PREFIX) {
    throw createProtocolError(`${curve.keyFormat} key has another curve or a compressed point`);
  }
  const x = encodeBase64Url(point.readBytes(curve.fieldLength));
  const y = encodeBase64Url(point.readBytes(curve.fieldLength));
  return { kty: "EC", crv: curve.namedCurve, x, y };
};

export const readEd25519Point = (reader: WireReader): JsonWebKey => ({
  kty: "OKP",
  crv: "Ed25519",
  x: encodeBase64Url(reader.readString()),
});

const readJwk = (reader: WireReader, format: string): JsonWebKey => {
  const curve = findCurve(format);
  if (curve) {
    return readEcdsaPoint(reader, curve);
  }
  if (format === ED25519_KEY_FORMAT) {
    return readEd25519Point(reader);
  }
  if (format === RSA_KEY_FORMAT) {
    const e = encodeBase64Url(reader.readMpint());
    return { kty: "RSA", e, n: encodeBase64Url(reader.readMpint()) };
  }
  throw createProtocolError("public key format is not supported");
};

export const parsePublicKey = (blob: ByteString): PublicKey => {
  const reader = new WireReader(blob);
  const format = reader.readName();
  return { format, blob, jwk: readJwk(reader, format) };
};

/** Returns the public half of an RSA, ECDSA or Ed25519 `jwk`. */
export const createPublicKey = ({
  kty,
  crv,
  x = "",
  y = "",
  e = "",
  n = "",
}: JsonWebKey): PublicKey => {
  const createKey = (format: string, ...fields: ByteString[]): PublicKey =>
    parsePublicKey(concatBytes(encodeText(format), ...fields));

  if (kty === "RSA") {
    return createKey(RSA_KEY_FORMAT, ...[e, n].map(decodeBase64Url).map(encodeMpint));
  }
  const curve = ECDSA_CURVES.find(({ namedCurve }) => namedCurve === crv);
  if (curve) {
    const point = concatBytes(
      encodeByte(UNCOMPRESSED_POINT_PREFIX),
      ...[x, y].map(decodeBase64Url),
    );
    return createKey(curve.keyFormat, encodeText(curve.sshName), encodeString(point));
  }
  return createKey(ED25519_KEY_FORMAT, encodeString(decodeBase64Url(x)));
};

export const getRsaBitCount = ({ jwk }: PublicKey): number => {
  const modulus = decodeBase64Url(jwk.n ?? "");
  return (modulus.length - 1) * 8 + modulus.charCodeAt(0).toString(2).length;
};

const getKeyType = (key: PublicKey): string => {
  if (key.format === RSA_KEY_FORMAT) {
    return `RSA ${getRsaBitCount(key)}`;
  }
  const curve = findCurve(key.format);
  return curve ? `ECDSA ${curve.namedCurve}` : "Ed25519";
};

export const describeKey = async (crypto: WebCrypto, key: PublicKey): Promise<KeyDescription> => {
  const digest = await digestBytes(crypto, "SHA-256", key.blob);
  return {
    keyType: getKeyType(key),
    fingerprint: `SHA256:${encodeBase64(digest).replaceAll("=", "")}`,
  };
};
