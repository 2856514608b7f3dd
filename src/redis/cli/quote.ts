import { type ByteString, asBytes, decodeUtf8 } from "helpers/bytes";
import { escapeEveryByte, toDisplayText } from "helpers/displayText";

const NAMED_ESCAPES: Record<string, string> = {
  "\\": "\\\\",
  '"': '\\"',
  "\n": "\\n",
  "\r": "\\r",
  "\t": "\\t",
  "\b": "\\b",
  "\x07": "\\a",
};

/** Includes what `findCorrection` would report outside quotes. */
const NEEDS_QUOTES = /^$|[\s"'\\“”„‘’‚–—−>]/;

/**
 * Returns the text between the quotes of a string as redis-cli prints it, except that valid UTF-8
 * stays text. In double quotes, it parses back to `bytes`.
 */
export const escapeBytes = (bytes: ByteString): string => {
  const escaped = asBytes(
    bytes.replace(/[\\"\n\r\t\x08\x07]/g, (byte) => NAMED_ESCAPES[byte] ?? byte),
  );
  return decodeUtf8(escaped) === null
    ? escaped.replace(/[^ -~]+/g, (sequence) => escapeEveryByte(asBytes(sequence)))
    : toDisplayText(escaped);
};

/** Returns command-line text that parses to exactly `bytes`, in quotes only when necessary. */
export const quoteArgument = (bytes: ByteString): string => {
  const text = escapeBytes(bytes);
  return NEEDS_QUOTES.test(text) ? `"${text}"` : text;
};
