import {
  DOUBLE_QUOTED_BODY,
  SINGLE_QUOTED_BODY,
  getUnquotedTexts,
  replaceUnquotedText,
} from "redis/cli/tokenize";

const TYPOGRAPHIC_QUOTE = /[“”„‘’‚]/;

/**
 * An argument in straight quotes, or one with a typographic quote at either end. An unclosed one
 * matches the rest of the line, so that no later quote scans the line again.
 */
const QUOTED_ARGUMENT = new RegExp(
  `(^|\\s)(?:"${DOUBLE_QUOTED_BODY}"|'${SINGLE_QUOTED_BODY}'|` +
    `["“”„]([^]*?)["“”]|['‘’‚]([^]*?)['‘’]|["“”„'‘’‚][^]*)(?=\\s|$)`,
  "g",
);

const UNICODE_SPACE = /[\u00a0\u2000-\u200b\u202f\u205f\u3000\ufeff]/;
const UNICODE_SPACES = new RegExp(UNICODE_SPACE.source, "g");
const SPACE_AT_EITHER_END = new RegExp(`^${UNICODE_SPACE.source}|${UNICODE_SPACE.source}$`);
const ZERO_WIDTH_SPACES = /[\u200b\ufeff]/g;

const LONG_DASH = /[–—−]/;
/** A dash where a command expects a minus: `-1`, `(-1`, `-inf`, `-@all` or a lone `-`. */
const LONG_DASH_AS_MINUS = /^(\(?)[–—−](?=\d|inf$|@|$)/i;

/** Such as `127.0.0.1:6379[3]>`, `redis>`, or the `>` of an exported transcript. */
const PROMPT = /^\s*(?:redis )?[\w.:/()[\]-]*>\s*/;
const CLI_PROGRAM = /^\s*(?:\$\s+)?(?:redis|valkey)-cli(?=\s|$)\s*/;

/** Replaces the typographic quotes that delimit an argument. Those inside an argument are data. */
const straightenQuotes = (line: string): string => {
  if (!TYPOGRAPHIC_QUOTE.test(line)) {
    return line;
  }
  return line.replace(
    QUOTED_ARGUMENT,
    (match, space: string, doubleQuoted?: string, singleQuoted?: string) => {
      if (doubleQuoted !== undefined) {
        return `${space}"${doubleQuoted}"`;
      }
      return singleQuoted === undefined ? match : `${space}'${singleQuoted}'`;
    },
  );
};

const toPlainSpaces = (text: string): string =>
  text.replace(ZERO_WIDTH_SPACES, "").replace(UNICODE_SPACES, " ");

/** A Unicode space in the middle of an argument is data, as in redis-cli. */
const hasUnicodeSeparator = (line: string): boolean =>
  UNICODE_SPACE.test(line) &&
  getUnquotedTexts(line).some((text, index) =>
    (index === 0 ? UNICODE_SPACE : SPACE_AT_EITHER_END).test(text),
  );

const replaceUnicodeSpaces = (line: string): string =>
  hasUnicodeSeparator(line) ? replaceUnquotedText(line, toPlainSpaces) : line;

const replaceLongDashes = (line: string): string =>
  LONG_DASH.test(line)
    ? replaceUnquotedText(line, (text) => text.replace(LONG_DASH_AS_MINUS, "$1-"))
    : line;

/** Options can name another server or DB, so a line that has them gets no correction. */
export const hasCliOptions = (line: string): boolean =>
  CLI_PROGRAM.test(line) && /^[-–—]/.test(line.replace(CLI_PROGRAM, ""));

const removePrompt = (line: string): string =>
  hasCliOptions(line) ? line : line.replace(PROMPT, "").replace(CLI_PROGRAM, "");

/** For text that phone keyboards and web pages add to a command, in the order of application. */
const CORRECTIONS = [
  { code: "typographicQuotes", apply: straightenQuotes },
  { code: "unicodeSpace", apply: replaceUnicodeSpaces },
  { code: "longDash", apply: replaceLongDashes },
  { code: "prompt", apply: removePrompt },
] as const;

export type CorrectionCode = (typeof CORRECTIONS)[number]["code"];

/** Returns the code of the first correction that would change `line`. */
export const findCorrection = (line: string): CorrectionCode | undefined =>
  CORRECTIONS.find(({ apply }) => apply(line) !== line)?.code;

export const isCorrectionCode = (code: string): code is CorrectionCode =>
  CORRECTIONS.some((correction) => correction.code === code);

/** Applies every correction to `line`. */
export const correctLine = (line: string): string =>
  CORRECTIONS.reduce((text, { apply }) => apply(text), line);
