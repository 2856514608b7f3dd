/** Textual encodings (RFC 7468), with the encryption headers of RFC 1421 section 4.6.1. */
import { type ByteString, decodeBase64, encodeBase64 } from "helpers/bytes";
import { CredentialError } from "helpers/keys/CredentialError";

export interface PemEncryption {
  cipherName: string;
  ivHex: string;
}

export interface PemBlock {
  /** The text after BEGIN, such as "CERTIFICATE". */
  label: string;
  content: ByteString;
  encryption: PemEncryption | undefined;
}

/** Whitespace, and line breaks that were copied from a JSON or environment file as `\n`. */
const SEPARATORS = /(?:\s|\\[rn])+/g;
/** Smart punctuation replaces pairs of hyphens with en or em dashes. */
const BOUNDARY = /[-–—]{2,5}(BEGIN|END) ([A-Z0-9 ]{1,40})[-–—]{2,5}/g;
const ENCRYPTION_HEADERS = /Proc-Type: ?4,ENCRYPTED DEK-Info: ?([\w-]+),([0-9A-Fa-f]+) /;
const BASE64_LINE = /.{1,64}/g;

const createIncompleteError = (label: string): CredentialError =>
  new CredentialError("incompletePem", `PEM block ${label} is truncated or not base64`);

const parseBlock = (label: string, body: string): PemBlock => {
  const [, cipherName, ivHex] = ENCRYPTION_HEADERS.exec(body) ?? [];
  try {
    return {
      label,
      content: decodeBase64(body.replace(ENCRYPTION_HEADERS, "").replaceAll(" ", "")),
      encryption: cipherName && ivHex ? { cipherName, ivHex } : undefined,
    };
  } catch {
    throw createIncompleteError(label);
  }
};

/** Returns the PEM blocks in `text`, whatever whitespace or other text surrounds their lines. */
export const extractPemBlocks = (text: string): PemBlock[] => {
  const line = text.replace(SEPARATORS, " ");
  const blocks: PemBlock[] = [];
  let openBlock: { label: string; bodyIndex: number } | undefined;

  for (const boundary of line.matchAll(BOUNDARY)) {
    const [boundaryText, kind, label = ""] = boundary;
    if (kind === "BEGIN" && !openBlock) {
      openBlock = { label, bodyIndex: boundary.index + boundaryText.length };
    } else if (kind === "END" && openBlock?.label === label) {
      blocks.push(parseBlock(label, line.slice(openBlock.bodyIndex, boundary.index)));
      openBlock = undefined;
    } else {
      throw createIncompleteError(label);
    }
  }
  if (openBlock) {
    throw createIncompleteError(openBlock.label);
  }
  return blocks;
};

export const encodePem = (label: string, content: ByteString): string => {
  const lines = encodeBase64(content).match(BASE64_LINE) ?? [];
  return [`-----BEGIN ${label}-----`, ...lines, `-----END ${label}-----`, ""].join("\n");
};
