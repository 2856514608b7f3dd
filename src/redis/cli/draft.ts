/** The text of the terminal's input and the index of its cursor. */
export interface Draft {
  text: string;
  cursorIndex: number;
}

export const insertAtCursor = ({ text, cursorIndex }: Draft, insertion: string): Draft => ({
  text: text.slice(0, cursorIndex) + insertion + text.slice(cursorIndex),
  cursorIndex: cursorIndex + insertion.length,
});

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

/**
 * Returns the index in `text` at which its difference from `previousText` ends. That is where the
 * cursor is after an edit, whichever of the text and the selection the platform reports first.
 */
export const findEditEnd = (previousText: string, text: string): number => {
  // Slices are compared natively. A loop over characters would delay each keystroke in a long draft.
  const shorterLength = Math.min(previousText.length, text.length);
  const prefixLength = findSharedLength(
    shorterLength,
    (length) => text.slice(0, length) === previousText.slice(0, length),
  );
  const suffixLength = findSharedLength(
    shorterLength - prefixLength,
    (length) => text.slice(-length) === previousText.slice(-length),
  );
  return text.length - suffixLength;
};
