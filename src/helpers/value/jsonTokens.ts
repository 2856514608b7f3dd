// The package's default entry is a UMD build whose dynamic imports Metro cannot follow.
import { createScanner } from "jsonc-parser/lib/esm/main.js";

export interface JsonToken {
  /** The token exactly as it is written, so that no digit or escape changes. */
  text: string;
  /** The whitespace before the token. */
  gap: string;
  /** The number of containers around the token. A bracket is outside its own container. */
  depth: number;
}

const MAX_INDENT_DEPTH = 32;

const isOpening = (text: string): boolean => text === "{" || text === "[";
const isClosing = (text: string): boolean => text === "}" || text === "]";

export const isValidJson = (text: string): boolean => {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
};

/** Yields the tokens of the valid JSON `json`, scanning only as far as the caller reads. */
export function* scanJson(json: string): Generator<JsonToken, void> {
  const scanner = createScanner(json, true);
  let depth = 0;
  let previousEnd = 0;
  for (scanner.scan(); scanner.getTokenOffset() < json.length; scanner.scan()) {
    const offset = scanner.getTokenOffset();
    const text = json.slice(offset, scanner.getPosition());
    depth -= isClosing(text) ? 1 : 0;
    yield { text, gap: json.slice(previousEnd, offset), depth };
    depth += isOpening(text) ? 1 : 0;
    previousEnd = offset + text.length;
  }
}

/** Returns the whitespace that pretty-printing puts between `previousText` and `token`. */
export const getPrettyGap = (previousText: string, { text, depth }: JsonToken): string => {
  if (previousText === "," || isOpening(previousText) !== isClosing(text)) {
    return `\n${"  ".repeat(Math.min(depth, MAX_INDENT_DEPTH))}`;
  }
  return previousText === ":" ? " " : "";
};
