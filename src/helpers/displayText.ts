import { type ByteString, asBytes, decodeUtf8, encodeUtf8 } from "helpers/bytes";

/** Control characters, and format characters that are invisible or reorder the text around them. */
const HIDDEN_CHARACTERS =
  /[\x00-\x1f\x7f-\x9f\xad\u061c\u200b\u200e\u200f\u2028-\u202e\u2060-\u2069\ufeff]/g;

/** A well-formed multi-byte UTF-8 sequence (RFC 3629, section 4), or else one high byte. */
const NON_ASCII_SEQUENCE =
  /(?:[\xc2-\xdf]|\xe0[\xa0-\xbf]|[\xe1-\xec\xee\xef][\x80-\xbf]|\xed[\x80-\x9f]|(?:\xf0[\x90-\xbf]|[\xf1-\xf3][\x80-\xbf]|\xf4[\x80-\x8f])[\x80-\xbf])[\x80-\xbf]|[\x80-\xff]/g;

/** Returns the two hexadecimal digits of the first byte of `binary`. */
export const toHexDigits = (binary: string): string =>
  binary.charCodeAt(0).toString(16).padStart(2, "0");

const BYTE_ESCAPES = Array.from(
  { length: 256 },
  (_, byte) => `\\x${toHexDigits(String.fromCharCode(byte))}`,
);

const escapeByte = (byte: string): string => BYTE_ESCAPES[byte.charCodeAt(0)] ?? "";

/** Returns `\xNN` for each byte of `bytes`. */
export const escapeEveryByte = (bytes: ByteString): string => bytes.replace(/[^]/g, escapeByte);

const escapeInvalidBytes = (bytes: ByteString): ByteString =>
  asBytes(
    bytes.replace(NON_ASCII_SEQUENCE, (sequence) =>
      sequence.length > 1 ? sequence : escapeByte(sequence),
    ),
  );

export const hasHiddenCharacter = (text: string): boolean => text.search(HIDDEN_CHARACTERS) !== -1;

/**
 * Returns `bytes` as one line of text in which invalid UTF-8 and hidden characters are `\xNN`.
 * Only the first `maxByteCount` bytes are converted, and an ellipsis marks the cut. The result is
 * for display only: it does not convert back to `bytes`.
 */
export const toDisplayText = (bytes: ByteString, maxByteCount = Infinity): string => {
  if (bytes.length > maxByteCount) {
    return `${toDisplayText(sliceAtCharacterBoundary(bytes, maxByteCount))}…`;
  }
  const text = decodeUtf8(bytes) ?? decodeUtf8(escapeInvalidBytes(bytes)) ?? "";
  return text.replace(HIDDEN_CHARACTERS, (character) =>
    character < "\x80" ? escapeByte(character) : escapeEveryByte(encodeUtf8(character)),
  );
};

const MAX_CONTINUATION_BYTE_COUNT = 3;

/** Returns at most `maxByteCount` leading bytes of `bytes`, without splitting a UTF-8 sequence. */
export const sliceAtCharacterBoundary = (bytes: ByteString, maxByteCount: number): ByteString => {
  const minEndIndex = Math.max(0, maxByteCount - MAX_CONTINUATION_BYTE_COUNT);
  let endIndex = maxByteCount;
  while (endIndex > minEndIndex && (bytes.charCodeAt(endIndex) & 0xc0) === 0x80) {
    endIndex -= 1;
  }
  return asBytes(bytes.slice(0, endIndex));
};
