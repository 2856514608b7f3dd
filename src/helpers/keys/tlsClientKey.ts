import { decodeBase64Url, fromArrayBuffer } from "helpers/cryptoBytes";
import { CredentialError } from "helpers/keys/CredentialError";
import { findCertificateBlocks, parseCertificate } from "helpers/keys/certificates";
import { encodePem } from "helpers/keys/pem";
import { OPENSSH_LABEL, findPrivateKeyBlock, parsePemPrivateKey } from "helpers/keys/pemPrivateKey";
import { PKCS8_LABEL } from "helpers/keys/pkcs8";
import type { WebCrypto } from "helpers/webCrypto";

export interface TlsClientKeyOptions {
  passphrase?: string | undefined;
  /** A PEM chain whose first certificate must belong to the key. */
  certificate?: string | undefined;
}

/** `publicNumber` is the RSA modulus or the x coordinate, either of which identifies a key. */
const hasPublicNumber = (certificate: string, publicNumber: string): boolean => {
  const [leafBlock] = findCertificateBlocks(certificate);
  const { subjectPublicKey } = parseCertificate(leafBlock).tbsCertificate.subjectPublicKeyInfo;
  return fromArrayBuffer(subjectPublicKey).includes(decodeBase64Url(publicNumber));
};

/** Returns the key in `text` as unencrypted PKCS#8 PEM. Phones cannot use Ed25519 for TLS. */
export const normalizeTlsClientKey = async (
  crypto: WebCrypto,
  text: string,
  { passphrase, certificate }: TlsClientKeyOptions = {},
): Promise<string> => {
  const block = findPrivateKeyBlock(text);
  if (block.label === OPENSSH_LABEL) {
    throw new CredentialError("sshKeyAsTlsKey", "text is an OpenSSH key");
  }
  const { pkcs8, jwk } = await parsePemPrivateKey(crypto, block, passphrase);
  if (jwk.kty === "OKP") {
    throw new CredentialError("ed25519TlsKey", "key is neither RSA nor ECDSA");
  }
  if (certificate && !hasPublicNumber(certificate, jwk.n ?? jwk.x ?? "")) {
    throw new CredentialError("keyCertificateMismatch", "certificate has another public key");
  }
  return encodePem(PKCS8_LABEL, pkcs8);
};
