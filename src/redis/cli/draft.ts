/** The text of the terminal's input and the index of its cursor. */
export interface Draft {
  text: string;
  cursorIndex: number;
}

export const insertAtCursor = ({ text, cursorIndex }: Draft, insertion: string): Draft => ({
  text: text.slice(0, cursorIndex) + insertion + text.slice(cursorIndex),
  cursorIndex: cursorIndex + insertion.length,
});

/**
 * Returns the index in `text` at which its difference from `previousText` ends. That is where the
 * cursor is after an edit, whichever of the text and the selection the platform reports first.
 */
export const findEditEnd = (previousText: string, text: string): number => {
  const sharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return text.length - suffixLength;
};
