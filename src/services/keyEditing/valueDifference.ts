import { type ByteString, asBytes } from "helpers/bytes";
import { sliceAtCharacterBoundary, toDisplayText } from "helpers/displayText";
import { measureSharedEnds } from "helpers/measureSharedEnds";

const CONTEXT_BYTE_COUNT = 40;
const MAX_CHANGED_BYTE_COUNT = 600;

/** Display text of the part of a value that differs from another, with its surroundings. */
export interface DifferenceExcerpt {
  before: string;
  changed: string;
  after: string;
}

const findCharacterStart = (bytes: ByteString, index: number): number =>
  sliceAtCharacterBoundary(bytes, Math.max(0, index)).length;

/** Returns `value` from shortly before its first difference from `other` to after its last. */
export const getDifferenceExcerpt = (value: ByteString, other: ByteString): DifferenceExcerpt => {
  const { prefixLength, suffixLength } = measureSharedEnds(value, other);
  const startIndex = findCharacterStart(value, prefixLength);
  // A shared suffix can start inside a UTF-8 sequence whose first bytes differ.
  const suffix = value.slice(value.length - suffixLength).replace(/^[\x80-\xbf]{1,3}/, "");
  const changed = asBytes(value.slice(startIndex, value.length - suffix.length));
  const contextIndex = findCharacterStart(value, startIndex - CONTEXT_BYTE_COUNT);
  const context = toDisplayText(asBytes(value.slice(contextIndex, startIndex)));
  return {
    before: contextIndex > 0 ? `…${context}` : context,
    changed: toDisplayText(changed, MAX_CHANGED_BYTE_COUNT),
    after:
      changed.length > MAX_CHANGED_BYTE_COUNT
        ? ""
        : toDisplayText(asBytes(suffix), CONTEXT_BYTE_COUNT),
  };
};
