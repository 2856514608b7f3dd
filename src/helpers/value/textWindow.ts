/** The part of a text that is being edited. Edits inside it change neither length. */
export interface TextWindow {
  prefixLength: number;
  suffixLength: number;
}

/** A text input lays out all of its text at each keystroke, so it gets no more than this. */
export const WINDOW_LENGTH = 8000;

/** Returns `offset` within `text`, moved back when it is inside a surrogate pair. */
const clampOffset = (text: string, offset: number): number => {
  const clampedOffset = Math.max(0, Math.min(offset, text.length));
  return /[\udc00-\udfff]/.test(text.charAt(clampedOffset)) ? clampedOffset - 1 : clampedOffset;
};

/** Returns the window of `text` that starts at `offset`. */
export const createWindow = (text: string, offset: number): TextWindow => {
  const prefixLength = clampOffset(text, offset);
  return {
    prefixLength,
    suffixLength: text.length - clampOffset(text, prefixLength + WINDOW_LENGTH),
  };
};

export const readWindow = (text: string, { prefixLength, suffixLength }: TextWindow): string =>
  text.slice(prefixLength, text.length - suffixLength);

/** Returns `text` with the part in the window replaced by `windowText`. */
export const replaceWindow = (
  text: string,
  { prefixLength, suffixLength }: TextWindow,
  windowText: string,
): string => text.slice(0, prefixLength) + windowText + text.slice(text.length - suffixLength);

/** Returns the window at the next `query` after the start of `current`, wrapping at the end. */
export const findWindow = (
  text: string,
  current: TextWindow,
  query: string,
): TextWindow | undefined => {
  const laterOffset = text.indexOf(query, current.prefixLength + 1);
  const offset = laterOffset === -1 ? text.indexOf(query) : laterOffset;
  return offset === -1 ? undefined : createWindow(text, offset);
};
