/** Returns whether the edit from `previousText` to `text` inserted more than one character. */
export const isPaste = (previousText: string, text: string): boolean => {
  let prefixLength = 0;
  while (prefixLength < text.length && text[prefixLength] === previousText[prefixLength]) {
    prefixLength += 1;
  }
  // After one typed character, the rest of `text` is the unchanged end of `previousText`.
  return !previousText.slice(prefixLength).endsWith(text.slice(prefixLength + 1));
};
