import { type ByteString, decodeUtf8 } from "helpers/bytes";
import { isValidJson } from "helpers/value/jsonTokens";
import {
  type ValueLine,
  generateHexLines,
  generateJsonLines,
  generateTextLines,
} from "helpers/value/valueLines";
import type { BulkString } from "redis/reply";

export type ValueFormat = "text" | "json" | "hex";

const LINE_GENERATORS = { text: generateTextLines, json: generateJsonLines, hex: generateHexLines };
const PAGE_LINE_COUNT = 200;
const PAGE_CHARACTER_COUNT = 30_000;

/** Returns "json" for a complete JSON object or array, and "text" for anything else. */
export const getDefaultFormat = (value: BulkString): ValueFormat =>
  typeof value === "string" && /^\s*[{[]/.test(value) && isValidJson(decodeUtf8(value) ?? "")
    ? "json"
    : "text";

/** Returns a function that formats the next page of `bytes`. The page is empty after the last. */
export const createPageReader = (bytes: ByteString, format: ValueFormat): (() => ValueLine[]) => {
  const generator = LINE_GENERATORS[format](bytes);
  return () => {
    const lines: ValueLine[] = [];
    let characterCount = 0;
    while (lines.length < PAGE_LINE_COUNT && characterCount < PAGE_CHARACTER_COUNT) {
      const { done, value: line } = generator.next();
      if (done) {
        break;
      }
      lines.push(line);
      characterCount += line.reduce((sum, { text }) => sum + text.length, 0);
    }
    return lines;
  };
};
