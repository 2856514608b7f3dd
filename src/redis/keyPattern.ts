/** A character class, which the server also accepts unclosed, an escape, or one byte. */
const PATTERN_TOKEN = /\[\^?(?:\\[^]|[^\]]-[^]|[^\]])*\]?|\\[^]|[^]/g;
const CLASS_MEMBER = /\\([^])|([^\]])-([^])|([^\]])/g;

/** Returns whether `pattern` can match only the name that equals it. */
export const isLiteralPattern = (pattern: string): boolean => !/[*?[\\]/.test(pattern);

const matchesClass = (token: string, byte: string): boolean => {
  const isNegated = token[1] === "^";
  const members = [...token.slice(isNegated ? 2 : 1).matchAll(CLASS_MEMBER)];
  const hasByte = members.some(([, escaped, start, end, plain]) =>
    start !== undefined && end !== undefined
      ? (start <= byte && byte <= end) || (end <= byte && byte <= start)
      : (escaped ?? plain) === byte,
  );
  return hasByte !== isNegated;
};

const matchesToken = (token: string, byte: string): boolean =>
  token.startsWith("[") ? matchesClass(token, byte) : token === "?" || token.endsWith(byte);

/**
 * Returns whether SCAN MATCH `pattern` would return `name`. Both have one character per byte.
 * It backtracks only to the last `*`.
 */
export const matchesPattern = (pattern: string, name: string): boolean => {
  const tokens: string[] = pattern.match(PATTERN_TOKEN) ?? [];
  let tokenIndex = 0;
  let byteIndex = 0;
  let lastStar: { tokenIndex: number; byteIndex: number } | undefined;

  while (byteIndex < name.length) {
    const token = tokens[tokenIndex];
    if (token === "*") {
      lastStar = { tokenIndex, byteIndex };
      tokenIndex += 1;
    } else if (token !== undefined && matchesToken(token, name.charAt(byteIndex))) {
      tokenIndex += 1;
      byteIndex += 1;
    } else if (lastStar) {
      lastStar.byteIndex += 1;
      tokenIndex = lastStar.tokenIndex + 1;
      byteIndex = lastStar.byteIndex;
    } else {
      return false;
    }
  }
  return tokens.slice(tokenIndex).every((token) => token === "*");
};
