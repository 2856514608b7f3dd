import { type ByteString, asBytes } from "helpers/bytes";
import { sliceAtCharacterBoundary, toDisplayText } from "helpers/displayText";

const CONTEXT_BYTE_COUNT = 40;
const MAX_CHANGED_BYTE_COUNT = 600;

/** Display text of the part of a value that differs from another, with its surroundings. */
export interface DifferenceExcerpt {
  before: string;
  changed: string;
  after: string;
}

/** Returns the largest length up to `maxLength` that `isShared` accepts, by binary search. */
const findSharedLength = (maxLength: number, isShared: (length: number) => boolean): number => {
  let lowerBound = 0;
  let upperBound = maxLength;
  while (lowerBound < upperBound) {
    const length = Math.ceil((lowerBound + upperBound) / 2);
    if (isShared(length)) {
      lowerBound = length;
    } else {
      upperBound = length - 1;
    }
  }
  return lowerBound;
};

const findCharacterStart = (bytes: ByteString, index: number): number =>
  sliceAtCharacterBoundary(bytes, Math.max(0, index)).length;

/** Returns `value` from shortly before its first difference from `other` to after its last. */
export const getDifferenceExcerpt = (value: ByteString, other: ByteString): DifferenceExcerpt => {
  const maxLength = Math.min(value.length, other.length);
  const prefixLength = findSharedLength(maxLength, (length) =>
    other.startsWith(value.slice(0, length)),
  );
  const suffixLength = findSharedLength(maxLength - prefixLength, (length) =>
    other.endsWith(value.slice(-length)),
  );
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
