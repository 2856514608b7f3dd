import { type ByteString, asBytes } from "helpers/bytes";
import { sliceAtCharacterBoundary, toDisplayText } from "helpers/displayText";
import { i18n } from "i18n/i18n";

/** More than a row can show. It bounds the work for a very long name. */
const DEFAULT_MAX_LENGTH = 144;
const TAIL_LENGTH = 24;

/** A backslash that would make literal text read like the escape of another name's byte. */
const AMBIGUOUS_BACKSLASH = /\\(?=x[\da-f]{2})/g;

const toNameText = (binary: string): string =>
  toDisplayText(asBytes(binary.replace(AMBIGUOUS_BACKSLASH, "\\x5c")));

/** Returns `name` for display, with the middle left out of one over `maxLength` bytes. */
export const formatKeyName = (name: ByteString, maxLength = DEFAULT_MAX_LENGTH): string => {
  if (name === "") {
    return i18n.t("keyBrowser.row.emptyName");
  }
  if (name.length <= maxLength) {
    return toNameText(name);
  }
  const head = sliceAtCharacterBoundary(name, maxLength - TAIL_LENGTH);
  const tailIndex = sliceAtCharacterBoundary(name, name.length - TAIL_LENGTH).length;
  return `${toNameText(head)}…${toNameText(name.slice(tailIndex))}`;
};
