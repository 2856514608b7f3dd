/** X.509 certificates (RFC 5280 section 4.1) in PEM. */
import { AsnConvert } from "@peculiar/asn1-schema";
import { Certificate } from "@peculiar/asn1-x509";

import { toUint8Array } from "helpers/bytes";
import { CredentialError } from "helpers/keys/CredentialError";
import { type PemBlock, encodePem, extractPemBlocks } from "helpers/keys/pem";
import { isPrivateKeyBlock } from "helpers/keys/pemPrivateKey";
import { yieldToEventLoop } from "helpers/yieldToEventLoop";

const CERTIFICATE_LABEL = "CERTIFICATE";

export const parseCertificate = (block: PemBlock): Certificate => {
  try {
    return AsnConvert.parse(toUint8Array(block.content), Certificate);
  } catch {
    throw new CredentialError("malformedCertificate", "PEM block is not an X.509 certificate");
  }
};

export const findCertificateBlocks = (text: string): [PemBlock, ...PemBlock[]] => {
  const blocks = extractPemBlocks(text);
  const [firstBlock, ...otherBlocks] = blocks.filter((block) => block.label === CERTIFICATE_LABEL);
  if (firstBlock) {
    return [firstBlock, ...otherBlocks];
  }
  throw blocks.some(isPrivateKeyBlock)
    ? new CredentialError("keyAsCertificate", "text is a private key")
    : new CredentialError("noCertificate", "text has no PEM certificate");
};

/**
 * Returns the certificates in `text` as canonical PEM. Everything else is dropped, so a private key
 * in the same file never reaches unencrypted storage. A certificate takes about 10 ms to parse
 * without a JIT, and a bundle can have hundreds, so the event loop runs between them.
 */
export const normalizeCertificateBundle = async (text: string): Promise<string> => {
  const certificates: string[] = [];
  for (const block of findCertificateBlocks(text)) {
    if (certificates.length > 0) {
      await yieldToEventLoop();
    }
    parseCertificate(block);
    certificates.push(encodePem(CERTIFICATE_LABEL, block.content));
  }
  return certificates.join("");
};
