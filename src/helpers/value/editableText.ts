import { type ByteString, asBytes, decodeUtf8, encodeUtf8 } from "helpers/bytes";
import { hasHiddenCharacter, toDisplayText } from "helpers/displayText";
import { ValueError } from "helpers/value/ValueError";

export interface EditableText {
  text: string;
  /** "plain" text is the UTF-8 of the value. In "escaped" text, a backslash starts an escape. */
  encoding: "plain" | "escaped";
}

const ESCAPE_SEQUENCE = /\\(x[\dA-Fa-f]{2}|[\\nrt])?/g;
const ESCAPED_BYTES: Record<string, string> = { "\\": "\\", n: "\n", r: "\r", t: "\t" };

const escapeBytes = (bytes: ByteString): string =>
  toDisplayText(asBytes(bytes.replaceAll("\\", "\\\\")));

/**
 * Returns text that `fromEditableText` turns back into exactly `bytes`. It is escaped when an
 * input field would hide or change one of the bytes, as it does a carriage return.
 */
export const toEditableText = (
  bytes: ByteString,
  field: "multiline" | "singleLine" = "multiline",
): EditableText => {
  const text = decodeUtf8(bytes);
  const isPlain =
    text !== null &&
    !hasHiddenCharacter(field === "multiline" ? text.replace(/[\n\t]/g, "") : text);
  return isPlain ? { text, encoding: "plain" } : { text: escapeBytes(bytes), encoding: "escaped" };
};

/** Throws a `ValueError` when escaped `text` has a backslash that starts no known escape. */
export const fromEditableText = ({ text, encoding }: EditableText): ByteString => {
  const bytes = encodeUtf8(text);
  if (encoding === "plain") {
    return bytes;
  }
  const unescapeSequence = (
    _match: string,
    sequence: string | undefined,
    offset: number,
  ): string => {
    if (sequence === undefined) {
      const precedingText = decodeUtf8(asBytes(bytes.slice(0, offset))) ?? "";
      throw new ValueError("invalidEscape", text, precedingText.length);
    }
    return ESCAPED_BYTES[sequence] ?? String.fromCharCode(parseInt(sequence.slice(1), 16));
  };
  return asBytes(bytes.replace(ESCAPE_SEQUENCE, unescapeSequence));
};

/** Returns the text that `bytes` encodes, or escaped text when a clipboard could not hold it. */
export const toClipboardText = (bytes: ByteString): string =>
  (bytes.includes("\x00") ? null : decodeUtf8(bytes)) ?? escapeBytes(bytes);
