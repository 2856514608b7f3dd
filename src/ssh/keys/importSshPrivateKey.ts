import type { ByteString } from "helpers/bytes";
import { runWithErrorCode } from "helpers/keys/CredentialError";
import { encodePem } from "helpers/keys/pem";
import { OPENSSH_LABEL, findPrivateKeyBlock, parsePemPrivateKey } from "helpers/keys/pemPrivateKey";
import { PKCS8_LABEL } from "helpers/keys/pkcs8";
import type { WebCrypto } from "helpers/webCrypto";
import type { KeyDecryptionOptions } from "ssh/keys/opensshKeyEncryption";
import { parseOpensshPrivateKey } from "ssh/keys/opensshPrivateKey";
import {
  type KeyDescription,
  type PublicKey,
  createPublicKey,
  describeKey,
} from "ssh/keys/publicKey";

export interface SshPrivateKey {
  pkcs8: ByteString;
  publicKey: PublicKey;
}

export interface ImportedSshKey extends KeyDescription {
  /** Unencrypted PKCS#8 PEM, for the secret store. */
  serializedKey: string;
}

/** Reads a pasted key or a `serializedKey`. Rejects only with a `CredentialError`. */
export const parseSshPrivateKey = (
  crypto: WebCrypto,
  text: string,
  options: KeyDecryptionOptions = {},
): Promise<SshPrivateKey> =>
  runWithErrorCode("malformedKey", async () => {
    const block = findPrivateKeyBlock(text);
    const { pkcs8, jwk } =
      block.label === OPENSSH_LABEL
        ? await parseOpensshPrivateKey(crypto, block.content, options)
        : await parsePemPrivateKey(crypto, block, options.passphrase);
    return { pkcs8, publicKey: createPublicKey(jwk) };
  });

/** Decrypts a pasted key once, so that connecting needs neither the passphrase nor its delay. */
export const importSshPrivateKey = async (
  crypto: WebCrypto,
  text: string,
  options: KeyDecryptionOptions = {},
): Promise<ImportedSshKey> => {
  const { pkcs8, publicKey } = await parseSshPrivateKey(crypto, text, options);
  return {
    serializedKey: encodePem(PKCS8_LABEL, pkcs8),
    ...(await describeKey(crypto, publicKey)),
  };
};
