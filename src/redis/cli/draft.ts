import { measureSharedEnds } from "helpers/measureSharedEnds";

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
export const findEditEnd = (previousText: string, text: string): number =>
  text.length - measureSharedEnds(previousText, text).suffixLength;
