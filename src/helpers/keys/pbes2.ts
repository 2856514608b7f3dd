/** Encrypted PKCS#8 (RFC 5208 section 6) with PBES2 (RFC 8018 section 6.2 and appendix A). */
import { EncryptedPrivateKeyInfo } from "@peculiar/asn1-pkcs8";
import { AsnConvert, AsnParser, OctetString } from "@peculiar/asn1-schema";
import { AlgorithmIdentifier } from "@peculiar/asn1-x509";
import * as asn1 from "asn1js";

import { type ByteString, encodeUtf8, toUint8Array } from "helpers/bytes";
import { decryptBytes, fromArrayBuffer, importRawKey } from "helpers/cryptoBytes";
import { CredentialError, runWithErrorCode } from "helpers/keys/CredentialError";
import type { CryptoAlgorithm, HashName, WebCrypto } from "helpers/webCrypto";

const PBES2_OID = "1.2.840.113549.1.5.13";
const PBKDF2_OID = "1.2.840.113549.1.5.12";
const DEFAULT_HMAC_OID = "1.2.840.113549.2.7";
const HMAC_HASHES = new Map<string, HashName>([
  [DEFAULT_HMAC_OID, "SHA-1"],
  ["1.2.840.113549.2.9", "SHA-256"],
  ["1.2.840.113549.2.10", "SHA-384"],
  ["1.2.840.113549.2.11", "SHA-512"],
]);
const AES_CBC_KEY_BIT_COUNTS = new Map([
  ["2.16.840.1.101.3.4.1.2", 128],
  ["2.16.840.1.101.3.4.1.22", 192],
  ["2.16.840.1.101.3.4.1.42", 256],
]);
const MAX_ITERATION_COUNT = 5_000_000;

const createUnsupportedError = (oid: string): CredentialError =>
  new CredentialError("unsupportedEncryption", `encryption algorithm ${oid} is not supported`);

/** Returns the elements of the SEQUENCE that parameterises the algorithm `expectedOid`. */
const parseParameters = (
  { algorithm, parameters }: AlgorithmIdentifier,
  expectedOid: string,
): asn1.AsnType[] => {
  if (algorithm !== expectedOid) {
    throw createUnsupportedError(algorithm);
  }
  const sequence = parameters && asn1.fromBER(parameters).result;
  if (!(sequence instanceof asn1.Sequence)) {
    throw new CredentialError("malformedKey", `parameters of ${algorithm} are not a SEQUENCE`);
  }
  return sequence.valueBlock.value;
};

const parsePbkdf2 = (identifier: AlgorithmIdentifier): CryptoAlgorithm => {
  const [salt, iterationCount, ...optionalElements] = parseParameters(identifier, PBKDF2_OID);
  if (!(salt instanceof asn1.OctetString && iterationCount instanceof asn1.Integer)) {
    throw new CredentialError("malformedKey", "PBKDF2 parameters lack salt or iterationCount");
  }
  const iterations = Number(iterationCount.toBigInt());
  if (iterations > MAX_ITERATION_COUNT) {
    throw new CredentialError(
      "tooManyRounds",
      `iterationCount ${iterations} exceeds MAX_ITERATION_COUNT ${MAX_ITERATION_COUNT}`,
    );
  }
  const hmac = optionalElements.find((element) => element instanceof asn1.Sequence);
  const hmacOid = hmac ? AsnParser.fromASN(hmac, AlgorithmIdentifier).algorithm : DEFAULT_HMAC_OID;
  const hash = HMAC_HASHES.get(hmacOid);
  if (!hash) {
    throw createUnsupportedError(hmacOid);
  }
  return { name: "PBKDF2", hash, iterations, salt: new Uint8Array(salt.getValue()) };
};

/** Returns the plain PKCS#8 inside `encryptedPkcs8`. */
export const decryptPkcs8 = async (
  crypto: WebCrypto,
  encryptedPkcs8: ByteString,
  passphrase: string,
): Promise<ByteString> => {
  const keyInfo = AsnConvert.parse(toUint8Array(encryptedPkcs8), EncryptedPrivateKeyInfo);
  const [derivation, cipher] = parseParameters(keyInfo.encryptionAlgorithm, PBES2_OID).map(
    (element) => AsnParser.fromASN(element, AlgorithmIdentifier),
  );
  if (!derivation || !cipher?.parameters) {
    throw new CredentialError("malformedKey", "PBES2 parameters lack an algorithm");
  }
  const keyBitCount = AES_CBC_KEY_BIT_COUNTS.get(cipher.algorithm);
  if (!keyBitCount) {
    throw createUnsupportedError(cipher.algorithm);
  }

  const iv = new Uint8Array(AsnConvert.parse(cipher.parameters, OctetString).buffer);
  const baseKey = await importRawKey(crypto, encodeUtf8(passphrase), { name: "PBKDF2" }, [
    "deriveBits",
  ]);
  const key = await crypto.subtle.deriveBits(parsePbkdf2(derivation), baseKey, keyBitCount);
  const ciphertext = fromArrayBuffer(keyInfo.encryptedData.buffer);
  return runWithErrorCode("wrongPassphrase", () =>
    decryptBytes(crypto, { name: "AES-CBC", iv }, fromArrayBuffer(key), ciphertext),
  );
};
