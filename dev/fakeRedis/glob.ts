/** An escaped byte, a bracket expression, or any other single byte. */
const GLOB_TOKEN = /\\([^])|\[(\^?)((?:\\[^]|[^\]])*)\]?|[^]/g;
const BRACKET_ITEM = /\\([^])|([^])-([^])|[^]/g;

const escapeByte = (byte: string): string =>
  `\\x${byte.charCodeAt(0).toString(16).padStart(2, "0")}`;

const translateBracketItem = (
  item: string,
  escaped?: string,
  from?: string,
  to?: string,
): string =>
  from === undefined || to === undefined
    ? escapeByte(escaped ?? item)
    : [from, to].sort().map(escapeByte).join("-");

const translateToken = (
  token: string,
  escaped?: string,
  negation?: string,
  bracketItems?: string,
): string => {
  if (bracketItems !== undefined) {
    return `[${negation ?? ""}${bracketItems.replace(BRACKET_ITEM, translateBracketItem)}]`;
  }
  if (token === "*") {
    return "[^]*";
  }
  return token === "?" ? "[^]" : escapeByte(escaped ?? token);
};

/** Returns the regular expression for the glob `pattern` of MATCH, KEYS and PSUBSCRIBE. */
export const compileGlob = (pattern: string): RegExp =>
  new RegExp(`^${pattern.replace(GLOB_TOKEN, translateToken)}$`);
