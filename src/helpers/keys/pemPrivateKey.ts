import type { ByteString } from "helpers/bytes";
import { CredentialError, requirePassphrase, runWithErrorCode } from "helpers/keys/CredentialError";
import { decryptLegacyPem } from "helpers/keys/legacyPemEncryption";
import { decryptPkcs8 } from "helpers/keys/pbes2";
import { type PemBlock, extractPemBlocks } from "helpers/keys/pem";
import {
  PKCS8_LABEL,
  type ParsedPrivateKey,
  convertPkcs1ToPkcs8,
  convertSec1ToPkcs8,
  parsePkcs8,
} from "helpers/keys/pkcs8";
import type { WebCrypto } from "helpers/webCrypto";

export const OPENSSH_LABEL = "OPENSSH PRIVATE KEY";
const ENCRYPTED_PKCS8_LABEL = "ENCRYPTED PRIVATE KEY";

const PUTTY_KEY = /PuTTY-User-Key-File-\d/;
/** An authorized_keys line, or the boundary of a PEM or RFC 4716 public key. */
const PUBLIC_KEY = /(?:ssh|ecdsa)-[\w@.-]{1,60}\s+AAAA|BEGIN (?:\w+ )?PUBLIC KEY/;

export const isPrivateKeyBlock = (block: PemBlock): boolean => block.label.endsWith(PKCS8_LABEL);

/** Returns the first private key in `text`, or throws an error that names what `text` holds. */
export const findPrivateKeyBlock = (text: string): PemBlock => {
  const blocks = extractPemBlocks(text);
  const keyBlock = blocks.find(isPrivateKeyBlock);
  if (keyBlock) {
    return keyBlock;
  }
  if (PUTTY_KEY.test(text)) {
    throw new CredentialError("puttyKey", "text is a PuTTY key file");
  }
  if (PUBLIC_KEY.test(text)) {
    throw new CredentialError("publicKey", "text is a public key");
  }
  if (blocks.some((block) => block.label === "CERTIFICATE")) {
    throw new CredentialError("certificateAsKey", "text is a certificate");
  }
  throw new CredentialError("noPrivateKey", "text has no PEM private key");
};

const convertToPkcs8 = (label: string, der: ByteString): ByteString => {
  switch (label) {
    case "RSA PRIVATE KEY":
      return convertPkcs1ToPkcs8(der);
    case "EC PRIVATE KEY":
      return convertSec1ToPkcs8(der);
    case PKCS8_LABEL:
    case ENCRYPTED_PKCS8_LABEL:
      return der;
    default:
      throw new CredentialError("unsupportedKeyType", `PEM label ${label} is not supported`);
  }
};

/** Reads a PKCS#1, SEC1 or PKCS#8 block, encrypted or not. */
export const parsePemPrivateKey = (
  crypto: WebCrypto,
  { label, content, encryption }: PemBlock,
  passphrase: string | undefined,
): Promise<ParsedPrivateKey> =>
  runWithErrorCode("malformedKey", async () => {
    const parseDer = (der: ByteString) => parsePkcs8(crypto, convertToPkcs8(label, der));
    if (!encryption && label !== ENCRYPTED_PKCS8_LABEL) {
      return parseDer(content);
    }
    const plaintext = encryption
      ? await decryptLegacyPem(crypto, content, encryption, requirePassphrase(passphrase))
      : await decryptPkcs8(crypto, content, requirePassphrase(passphrase));
    // CBC is unauthenticated: about 1 wrong passphrase in 256 yields valid padding.
    return runWithErrorCode("wrongPassphrase", () => parseDer(plaintext));
  });
