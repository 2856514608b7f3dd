import { AppError, toError } from "helpers/AppError";

export type CredentialErrorCode =
  | "incompletePem"
  | "noPrivateKey"
  | "publicKey"
  | "puttyKey"
  | "hardwareKey"
  | "certificateAsKey"
  | "malformedKey"
  | "unsupportedKeyType"
  | "unsupportedEncryption"
  | "tooManyRounds"
  | "passphraseRequired"
  | "wrongPassphrase"
  | "cancelled"
  | "noCertificate"
  | "keyAsCertificate"
  | "malformedCertificate"
  | "sshKeyAsTlsKey"
  | "ed25519TlsKey"
  | "keyCertificateMismatch";

/** A pasted key or certificate that cannot be used. */
export class CredentialError extends AppError<CredentialErrorCode> {
  readonly domain = "credential";
}

/**
 * Runs `action`, and converts any error other than a `CredentialError` to one with `code`. Only the
 * error's name is kept, because a parser's message can quote key material.
 */
export const runWithErrorCode = async <Result>(
  code: CredentialErrorCode,
  action: () => Promise<Result>,
): Promise<Result> => {
  try {
    return await action();
  } catch (error) {
    throw error instanceof CredentialError
      ? error
      : new CredentialError(code, `key parsing failed with ${toError(error).name}`);
  }
};

export const requirePassphrase = (passphrase: string | undefined): string => {
  if (!passphrase) {
    throw new CredentialError("passphraseRequired", "the key is encrypted and passphrase is empty");
  }
  return passphrase;
};
