import { type ByteString, asBytes, decodeUtf8, encodeUtf8 } from "helpers/bytes";
import { sliceAtCharacterBoundary, toDisplayText, toHexDigits } from "helpers/displayText";
import { type JsonToken, getPrettyGap, scanJson } from "helpers/value/jsonTokens";

export type SpanKind = "plain" | "muted" | "key" | "string" | "number" | "keyword";

export type ValueLine = { kind: SpanKind; text: string }[];

/** A longer line continues in further rows, so that no row is slow to lay out. */
export const MAX_ROW_LENGTH = 1000;
const HEX_ROW_LENGTH = 8;

/** Yields the display text of each line of `bytes`, in rows of at most `MAX_ROW_LENGTH` bytes. */
function* generateRows(bytes: ByteString): Generator<string, void> {
  for (let offset = 0; offset < bytes.length;) {
    const [line = ""] = bytes.slice(offset, offset + MAX_ROW_LENGTH + 1).split("\n", 1);
    const row = sliceAtCharacterBoundary(asBytes(line), MAX_ROW_LENGTH);
    yield row
      .split("\t")
      .map((part) => toDisplayText(asBytes(part)))
      .join("\t");
    offset += row.length === line.length ? row.length + 1 : row.length;
  }
}

export function* generateTextLines(bytes: ByteString): Generator<ValueLine, void> {
  for (const text of generateRows(bytes)) {
    yield [{ kind: "plain", text }];
  }
}

/** Yields lines of an offset, the bytes in groups of two, and their printable ASCII. */
export function* generateHexLines(bytes: ByteString): Generator<ValueLine, void> {
  for (let offset = 0; offset < bytes.length; offset += HEX_ROW_LENGTH) {
    const row = bytes.slice(offset, offset + HEX_ROW_LENGTH);
    const digits = row.replace(/[^]/g, toHexDigits).padEnd(HEX_ROW_LENGTH * 2);
    yield [
      { kind: "muted", text: `${offset.toString(16).padStart(5, "0")} ` },
      { kind: "plain", text: digits.replace(/.{4}/g, "$& ") },
      { kind: "string", text: row.replace(/[^ -~]/g, ".") },
    ];
  }
}

const getSpanKind = ({ text }: JsonToken, json: string, endOffset: number): SpanKind => {
  if (text.startsWith('"')) {
    const colon = /\s*:/y;
    colon.lastIndex = endOffset;
    return colon.test(json) ? "key" : "string";
  }
  if (/^[-\d]/.test(text)) {
    return "number";
  }
  return /^[a-z]/.test(text) ? "keyword" : "plain";
};

/** Yields the highlighted, pretty-printed lines of `bytes`, which must be valid JSON. */
export function* generateJsonLines(bytes: ByteString): Generator<ValueLine, void> {
  const json = decodeUtf8(bytes) ?? "";
  let line: ValueLine = [];
  let previousText = "";
  let endOffset = 0;

  for (const token of scanJson(json)) {
    const gap = getPrettyGap(previousText, token);
    if (gap.startsWith("\n")) {
      yield line;
      line = [];
    }
    endOffset += token.gap.length + token.text.length;
    const kind = getSpanKind(token, json, endOffset);
    let prefix: string | undefined = gap.replace("\n", "");
    for (const row of generateRows(encodeUtf8(token.text))) {
      if (prefix === undefined) {
        yield line;
        line = [];
      }
      line.push({ kind, text: (prefix ?? "") + row });
      prefix = undefined;
    }
    previousText = token.text;
  }
  yield line;
}
