import type { ByteString } from "helpers/bytes";
import {
  type CorrectionCode,
  correctLine,
  findCorrection,
  hasCliOptions,
} from "redis/cli/corrections";
import { findSecretIndex, maskLine } from "redis/cli/secrets";
import { type QuoteError, type Token, tokenizeLine } from "redis/cli/tokenize";

export interface CommandLine {
  command: ByteString[];
  /** The typed text with secrets masked: the only form that may be shown, stored or exported. */
  text: string;
  /** Counted from 1, including blank lines. */
  lineNumber: number;
}

export interface InputError {
  code: QuoteError | CorrectionCode | "cliOptions";
  /** Counted from 1, including blank lines. */
  lineNumber: number;
}

export type ParsedInput = { lines: CommandLine[]; error?: never } | { error: InputError };

const LINE_BREAK = /\r\n|[\r\n]/;

const findErrorCode = (line: string, tokens: Token[]): InputError["code"] | undefined =>
  hasCliOptions(line)
    ? "cliOptions"
    : (findCorrection(line) ?? tokens.find((token) => token.error)?.error);

/** Parses each non-blank line of `input`. One malformed line rejects the whole input. */
export const parseInput = (input: string): ParsedInput => {
  const lines: CommandLine[] = [];
  for (const [index, line] of input.split(LINE_BREAK).entries()) {
    const lineNumber = index + 1;
    const tokens = tokenizeLine(line);
    const code = findErrorCode(line, tokens);
    if (code) {
      return { error: { code, lineNumber } };
    }
    if (tokens.length > 0) {
      const command = tokens.map((token) => token.bytes);
      const typedText = line.slice(tokens[0]?.startIndex, tokens.at(-1)?.endIndex);
      const text = findSecretIndex(command) === undefined ? typedText : maskLine(typedText);
      lines.push({ command, text, lineNumber });
    }
  }
  return { lines };
};

/** Applies `correctLine` to each line of `input`. */
export const correctInput = (input: string): string =>
  input.split(LINE_BREAK).map(correctLine).join("\n");

/** Returns `input` from the start of line `lineNumber`, which is counted from 1. */
export const sliceFromLine = (input: string, lineNumber: number): string =>
  input
    .split(LINE_BREAK)
    .slice(lineNumber - 1)
    .join("\n");
