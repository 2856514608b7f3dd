import { type ByteString, asBytes, decodeUtf8, encodeUtf8 } from "helpers/bytes";

/** Control characters, and format characters that are invisible or reorder the text around them. */
const HIDDEN_CHARACTERS = /[\x00-\x1f\x7f-\x9f\u200b\u2028-\u202e\u2066-\u2069\ufeff]/g;

/** A lead byte with the number of continuation bytes that it announces, or any other high byte. */
const NON_ASCII_SEQUENCE =
  /[\xc2-\xdf][\x80-\xbf]|[\xe0-\xef][\x80-\xbf]{2}|[\xf0-\xf4][\x80-\xbf]{3}|[\x80-\xff]/g;

/** Returns `\xNN` for each byte of `bytes`. */
export const escapeEveryByte = (bytes: ByteString): string =>
  Array.from(bytes, (byte) => `\\x${byte.charCodeAt(0).toString(16).padStart(2, "0")}`).join("");

const decodeOrEscape = (sequence: string): string =>
  decodeUtf8(asBytes(sequence)) ?? escapeEveryByte(asBytes(sequence));

/**
 * Returns `bytes` as one line of text in which invalid UTF-8 and hidden characters are `\xNN`.
 * Only the first `maxByteCount` bytes are converted, and an ellipsis marks the cut. The result is
 * for display only: it does not convert back to `bytes`.
 */
export const toDisplayText = (bytes: ByteString, maxByteCount = Infinity): string => {
  if (bytes.length > maxByteCount) {
    return `${toDisplayText(sliceAtCharacterBoundary(bytes, maxByteCount))}…`;
  }
  const text = decodeUtf8(bytes) ?? bytes.replace(NON_ASCII_SEQUENCE, decodeOrEscape);
  return text.replace(HIDDEN_CHARACTERS, (character) => escapeEveryByte(encodeUtf8(character)));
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
