import { type ByteString, asBytes } from "helpers/bytes";
import { sliceAtCharacterBoundary, toDisplayText } from "helpers/displayText";
import { i18n } from "i18n/i18n";

/** More than a row can show. It bounds the work for a very long name. */
const MAX_HEAD_LENGTH = 120;
const TAIL_LENGTH = 24;

/** A backslash that would make literal text read like the escape of another name's byte. */
const AMBIGUOUS_BACKSLASH = /\\(?=x[\da-f]{2})/g;

const toNameText = (binary: string): string =>
  toDisplayText(asBytes(binary.replace(AMBIGUOUS_BACKSLASH, "\\x5c")));

/** Returns `name` for display, with the middle of a very long one left out. */
export const formatKeyName = (name: ByteString): string => {
  if (name === "") {
    return i18n.t("keyBrowser.row.emptyName");
  }
  if (name.length <= MAX_HEAD_LENGTH + TAIL_LENGTH) {
    return toNameText(name);
  }
  const head = sliceAtCharacterBoundary(name, MAX_HEAD_LENGTH);
  const tailIndex = sliceAtCharacterBoundary(name, name.length - TAIL_LENGTH).length;
  return `${toNameText(head)}…${toNameText(name.slice(tailIndex))}`;
};
