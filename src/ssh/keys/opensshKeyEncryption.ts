/** Encryption of an OpenSSH private key file (OpenSSH's PROTOCOL.key sections 2 and 3). */
import { type ByteString, encodeUtf8, toUint8Array } from "helpers/bytes";
import {
  AES_BLOCK_LENGTH,
  GCM_IV_LENGTH,
  decryptBytes,
  fromArrayBuffer,
  importRawKey,
} from "helpers/cryptoBytes";
import { CredentialError, requirePassphrase, runWithErrorCode } from "helpers/keys/CredentialError";
import type { WebCrypto } from "helpers/webCrypto";
import { type DerivationControls, deriveBcryptKey } from "ssh/keys/bcryptPbkdf";
import { WireReader, concatBytes, sliceBytes } from "ssh/wire";

const AES_CIPHER_NAME = /^aes(128|192|256)-(ctr|cbc|gcm)(?:@openssh\.com)?$/;
const MAX_ROUND_COUNT = 1000;

export interface KeyDecryptionOptions extends DerivationControls {
  passphrase?: string | undefined;
}

export interface EncryptedKey {
  cipherName: string;
  kdfName: string;
  kdfOptions: ByteString;
  /** Followed by the authentication tag, if the cipher has one. */
  ciphertext: ByteString;
}

/** WebCrypto requires PKCS#7 padding, which this format lacks, so a block of it is appended. */
const appendCbcPadding = async (
  crypto: WebCrypto,
  key: ByteString,
  ciphertext: ByteString,
): Promise<ByteString> => {
  const iv = toUint8Array(sliceBytes(ciphertext, -AES_BLOCK_LENGTH));
  const cryptoKey = await importRawKey(crypto, key, { name: "AES-CBC" }, ["encrypt"]);
  const padding = await crypto.subtle.encrypt({ name: "AES-CBC", iv }, cryptoKey, new Uint8Array());
  return concatBytes(ciphertext, fromArrayBuffer(padding));
};

export const decryptOpensshKey = async (
  crypto: WebCrypto,
  { cipherName, kdfName, kdfOptions, ciphertext }: EncryptedKey,
  options: KeyDecryptionOptions,
): Promise<ByteString> => {
  const [, keyBitCount, mode] = AES_CIPHER_NAME.exec(cipherName) ?? [];
  if (!mode || kdfName !== "bcrypt") {
    throw new CredentialError("unsupportedEncryption", "cipherName or kdfName is not supported");
  }
  const kdfReader = new WireReader(kdfOptions);
  const salt = kdfReader.readString();
  const roundCount = kdfReader.readUint32();
  if (roundCount > MAX_ROUND_COUNT) {
    throw new CredentialError(
      "tooManyRounds",
      `roundCount ${roundCount} exceeds MAX_ROUND_COUNT ${MAX_ROUND_COUNT}`,
    );
  }

  const passphrase = encodeUtf8(requirePassphrase(options.passphrase));
  const aesKeyLength = Number(keyBitCount) / 8;
  const keyLength = aesKeyLength + (mode === "gcm" ? GCM_IV_LENGTH : AES_BLOCK_LENGTH);
  const derived = await deriveBcryptKey(
    crypto,
    { passphrase, salt, roundCount, keyLength },
    options,
  );
  const key = sliceBytes(derived, 0, aesKeyLength);
  const iv = toUint8Array(sliceBytes(derived, aesKeyLength));

  if (mode === "ctr") {
    return decryptBytes(crypto, { name: "AES-CTR", counter: iv, length: 128 }, key, ciphertext);
  }
  if (mode === "cbc") {
    const paddedCiphertext = await appendCbcPadding(crypto, key, ciphertext);
    return decryptBytes(crypto, { name: "AES-CBC", iv }, key, paddedCiphertext);
  }
  return runWithErrorCode("wrongPassphrase", () =>
    decryptBytes(crypto, { name: "AES-GCM", iv }, key, ciphertext),
  );
};
