import { type ByteString, asBytes, encodeUtf8 } from "helpers/bytes";

export type QuoteError = "unclosedQuote" | "textAfterQuote";

/** One argument of a command line. `startIndex` and `endIndex` locate its text in the line. */
export interface Token {
  bytes: ByteString;
  startIndex: number;
  endIndex: number;
  error?: QuoteError | undefined;
}

const WHITESPACE = /[ \t-\r]/;
/** Each backslash matches in one way only. Otherwise a failed match takes exponential time. */
export const DOUBLE_QUOTED_BODY = /[^"\\]*(?:\\[\s\S][^"\\]*)*(?:\\$)?/.source;
export const SINGLE_QUOTED_BODY = /[^'\\]*(?:\\'?[^'\\]*)*/.source;

/** Unquoted text, then at most one quoted part. As in redis-cli, a quote can open mid-word. */
const TOKEN = new RegExp(
  `(?=[^ \\t-\\r])([^ \\t\\r\\n"']*)(?:"(${DOUBLE_QUOTED_BODY})("?)|'(${SINGLE_QUOTED_BODY})('?))?`,
  "g",
);

const ESCAPE_SEQUENCE = /\\(x[\da-fA-F]{2}|[\s\S])/g;
const CONTROL_BYTES: Record<string, string> = { n: "\n", r: "\r", t: "\t", b: "\b", a: "\x07" };

const decodeEscapeSequence = (_sequence: string, code: string): string =>
  code.length > 1
    ? String.fromCharCode(parseInt(code.slice(1), 16))
    : (CONTROL_BYTES[code] ?? code);

const findQuoteError = (
  closingQuote: string | undefined,
  nextCharacter: string | undefined,
): QuoteError | undefined => {
  if (closingQuote === "") {
    return "unclosedQuote";
  }
  const isFollowedByText = nextCharacter !== undefined && !WHITESPACE.test(nextCharacter);
  return closingQuote && isFollowedByText ? "textAfterQuote" : undefined;
};

/**
 * Splits `line` by the quoting rules of redis-cli. A malformed argument is still returned, with
 * `error` set, so that completion and masking work on unfinished input.
 */
export const tokenizeLine = (line: string): Token[] =>
  Array.from(line.matchAll(TOKEN), (match) => {
    const [text, unquoted = "", doubleQuoted = "", doubleEnd, singleQuoted = "", singleEnd] = match;
    const endIndex = match.index + text.length;
    const binary =
      encodeUtf8(unquoted) +
      (doubleQuoted && encodeUtf8(doubleQuoted).replace(ESCAPE_SEQUENCE, decodeEscapeSequence)) +
      (singleQuoted && encodeUtf8(singleQuoted).replace(/\\'/g, "'"));
    return {
      bytes: asBytes(binary),
      startIndex: match.index,
      endIndex,
      error: findQuoteError(doubleEnd ?? singleEnd, line[endIndex]),
    };
  });

/** Returns, for each argument of `line`, the part that is outside quotes. */
export const getUnquotedTexts = (line: string): string[] =>
  Array.from(line.matchAll(TOKEN), ([, unquoted = ""]) => unquoted);

/** Applies `transform` to the part of each argument of `line` that is outside quotes. */
export const replaceUnquotedText = (line: string, transform: (text: string) => string): string =>
  line.replace(
    TOKEN,
    (text, unquoted: string) => transform(unquoted) + text.slice(unquoted.length),
  );
