import { type ByteString, asBytes } from "helpers/bytes";
import { sliceAtCharacterBoundary, toDisplayText } from "helpers/displayText";
import { escapeBytes } from "redis/cli/quote";
import { type ReplyOutput, SEGMENT_LENGTH, countSegments } from "redis/cli/replyOutput";
import { ReplyError } from "redis/errors";
import { type Reply, StatusReply, type TruncatedString, getRetainedBytes } from "redis/reply";

export type LineType = "string" | "integer" | "status" | "error" | "empty" | "heading";

export interface ReplyLine {
  /** Indentation, element numbers and the "(integer)" label. */
  prefix: string;
  text: string;
  type: LineType;
}

/** The segments from `startIndex` up to `endIndex`, relative to the reply being formatted. */
interface SegmentRange {
  startIndex: number;
  endIndex: number;
}

/** Returns the bytes of `range`. Both ends move back to a character boundary. */
const sliceSegments = (bytes: ByteString, { startIndex, endIndex }: SegmentRange): ByteString => {
  const getOffset = (segmentIndex: number): number =>
    segmentIndex <= 0 ? 0 : sliceAtCharacterBoundary(bytes, segmentIndex * SEGMENT_LENGTH).length;
  return asBytes(bytes.slice(getOffset(startIndex), getOffset(endIndex)));
};

const formatBulkString = (reply: ByteString | TruncatedString, range: SegmentRange): string => {
  const bytes = sliceSegments(getRetainedBytes(reply), range);
  const opening = range.startIndex <= 0 ? '"' : "";
  if (range.endIndex < countSegments(reply)) {
    return opening + escapeBytes(bytes);
  }
  if (typeof reply === "string") {
    return `${opening}${escapeBytes(bytes)}"`;
  }
  // The decoder can cut inside a character, which would make valid text look binary.
  const wholeCharacters = sliceAtCharacterBoundary(bytes, bytes.length - 1);
  return `${opening}${escapeBytes(wholeCharacters)}…" (truncated, ${reply.length} bytes)`;
};

const formatValue = (reply: Reply, prefix: string, range: SegmentRange): ReplyLine => {
  if (reply === null || Array.isArray(reply)) {
    return { prefix, text: reply ? "(empty array)" : "(nil)", type: "empty" };
  }
  if (typeof reply === "number" || typeof reply === "bigint") {
    return { prefix: `${prefix}(integer) `, text: String(reply), type: "integer" };
  }
  if (reply instanceof ReplyError) {
    const label = range.startIndex <= 0 ? "(error) " : "";
    return {
      prefix,
      text: label + toDisplayText(sliceSegments(reply.bytes, range)),
      type: "error",
    };
  }
  if (reply instanceof StatusReply) {
    return { prefix, text: toDisplayText(sliceSegments(reply.bytes, range)), type: "status" };
  }
  return { prefix, text: formatBulkString(reply, range), type: "string" };
};

function* generateLines(
  reply: Reply,
  prefix: string,
  range: SegmentRange,
  isReport: boolean,
): Generator<ReplyLine, void> {
  const indentation = " ".repeat(prefix.length);
  if (!Array.isArray(reply) || reply.length === 0) {
    const line = formatValue(reply, range.startIndex <= 0 ? prefix : indentation, range);
    yield isReport && line.text.startsWith("# ") ? { ...line, type: "heading" } : line;
    return;
  }
  const numberWidth = String(reply.length).length;
  let offset = 0;
  for (let index = 0; index < reply.length && offset < range.endIndex; index += 1) {
    const element = reply[index] ?? null;
    const nextOffset = offset + countSegments(element);
    if (nextOffset > range.startIndex) {
      const number = isReport ? "" : `${String(index + 1).padStart(numberWidth)}) `;
      const elementRange = {
        startIndex: range.startIndex - offset,
        endIndex: range.endIndex - offset,
      };
      yield* generateLines(
        element,
        (index === 0 ? prefix : indentation) + number,
        elementRange,
        isReport,
      );
    }
    offset = nextOffset;
  }
}

/** Formats the lines of `output` that hold the segments from `startIndex` up to `endIndex`. */
export const formatReplyLines = (
  output: ReplyOutput,
  startIndex = 0,
  endIndex = output.segmentCount,
): ReplyLine[] => [...generateLines(output.reply, "", { startIndex, endIndex }, output.isReport)];

/** Yields each line of `output` as `redis-cli --no-raw` prints it. */
export function* generateReplyText(output: ReplyOutput): Generator<string, void> {
  const range = { startIndex: 0, endIndex: output.segmentCount };
  for (const { prefix, text } of generateLines(output.reply, "", range, output.isReport)) {
    yield prefix + text;
  }
}

export const formatReplyText = (output: ReplyOutput): string =>
  [...generateReplyText(output)].join("\n");
