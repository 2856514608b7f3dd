import type { ByteString } from "helpers/bytes";
import { maskLine } from "redis/cli/secrets";
import { type QuoteError, straightenQuotes, tokenizeLine } from "redis/cli/tokenize";

export interface CommandLine {
  command: ByteString[];
  /** The typed text with secrets masked: the only form that may be shown, stored or exported. */
  text: string;
}

export interface InputError {
  code: QuoteError | "typographicQuotes";
  /** Counted from 1, including blank lines. */
  lineNumber: number;
}

export type ParsedInput = { lines: CommandLine[]; error?: never } | { error: InputError };

const LINE_BREAK = /\r\n|[\r\n]/;

/** Parses each non-blank line of `input`. One malformed line rejects the whole input. */
export const parseInput = (input: string): ParsedInput => {
  const lines: CommandLine[] = [];
  for (const [index, line] of input.split(LINE_BREAK).entries()) {
    const tokens = tokenizeLine(line);
    const code =
      straightenQuotes(line) === line
        ? tokens.find((token) => token.error)?.error
        : "typographicQuotes";
    if (code) {
      return { error: { code, lineNumber: index + 1 } };
    }
    if (tokens.length > 0) {
      const text = line.slice(tokens[0]?.startIndex, tokens.at(-1)?.endIndex);
      lines.push({ command: tokens.map((token) => token.bytes), text: maskLine(text) });
    }
  }
  return { lines };
};

/** Applies `straightenQuotes` to each line of `input`. */
export const straightenInput = (input: string): string =>
  input.split(LINE_BREAK).map(straightenQuotes).join("\n");
