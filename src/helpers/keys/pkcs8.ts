/** PKCS#8 (RFC 5208 section 5), the form to which every private key is converted. */
import {
  ECParameters,
  ECPrivateKey,
  id_ecPublicKey,
  id_secp256r1,
  id_secp384r1,
  id_secp521r1,
} from "@peculiar/asn1-ecc";
import { PrivateKey, PrivateKeyInfo } from "@peculiar/asn1-pkcs8";
import { id_rsaEncryption } from "@peculiar/asn1-rsa";
import { AsnConvert } from "@peculiar/asn1-schema";
import { AlgorithmIdentifier } from "@peculiar/asn1-x509";

import { type ByteString, toUint8Array } from "helpers/bytes";
import { fromArrayBuffer } from "helpers/cryptoBytes";
import { CredentialError } from "helpers/keys/CredentialError";
import type { CryptoAlgorithm, JsonWebKey, WebCrypto } from "helpers/webCrypto";

export const PKCS8_LABEL = "PRIVATE KEY";

/** RFC 8410 section 3. */
const ED25519_OID = "1.3.101.112";
const CURVE_NAMES = new Map([
  [id_secp256r1, "P-256"],
  [id_secp384r1, "P-384"],
  [id_secp521r1, "P-521"],
]);

export interface ParsedPrivateKey {
  pkcs8: ByteString;
  jwk: JsonWebKey;
}

const wrapPrivateKey = (algorithm: AlgorithmIdentifier, key: ByteString): ByteString =>
  fromArrayBuffer(
    AsnConvert.serialize(
      new PrivateKeyInfo({
        privateKeyAlgorithm: algorithm,
        privateKey: new PrivateKey(toUint8Array(key)),
      }),
    ),
  );

/** Converts an RSAPrivateKey (RFC 8017 appendix A.1.2). */
export const convertPkcs1ToPkcs8 = (pkcs1: ByteString): ByteString =>
  wrapPrivateKey(new AlgorithmIdentifier({ algorithm: id_rsaEncryption, parameters: null }), pkcs1);

/** Converts an ECPrivateKey (RFC 5915 section 3). */
export const convertSec1ToPkcs8 = (sec1: ByteString): ByteString => {
  const parameters = AsnConvert.serialize(
    AsnConvert.parse(toUint8Array(sec1), ECPrivateKey).parameters,
  );
  return wrapPrivateKey(new AlgorithmIdentifier({ algorithm: id_ecPublicKey, parameters }), sec1);
};

const getImportAlgorithm = ({ algorithm, parameters }: AlgorithmIdentifier): CryptoAlgorithm => {
  if (algorithm === id_rsaEncryption) {
    return { name: "RSASSA-PKCS1-v1_5", hash: "SHA-256" };
  }
  if (algorithm === ED25519_OID) {
    return { name: "Ed25519" };
  }
  if (algorithm === id_ecPublicKey && parameters) {
    const namedCurve = CURVE_NAMES.get(AsnConvert.parse(parameters, ECParameters).namedCurve ?? "");
    if (namedCurve) {
      return { name: "ECDSA", namedCurve };
    }
  }
  throw new CredentialError("unsupportedKeyType", `algorithm ${algorithm} or its curve is unknown`);
};

/** Validates `pkcs8` by importing it, and returns it with its numbers. */
export const parsePkcs8 = async (
  { subtle }: WebCrypto,
  pkcs8: ByteString,
): Promise<ParsedPrivateKey> => {
  const der = toUint8Array(pkcs8);
  const algorithm = getImportAlgorithm(AsnConvert.parse(der, PrivateKeyInfo).privateKeyAlgorithm);
  const key = await subtle.importKey("pkcs8", der, algorithm, true, ["sign"]);
  return { pkcs8, jwk: await subtle.exportKey("jwk", key) };
};
