import { type ByteString, asBytes } from "helpers/bytes";
import { getSubcommandName, toKeyword } from "redis/commandName";
import { ReplyError } from "redis/errors";
import { type Reply, StatusReply, TruncatedString, getRetainedBytes } from "redis/reply";

/**
 * Output is addressed in segments, so that any part can be formatted without the rest. A value
 * has one segment for each `SEGMENT_LENGTH` bytes, and at least one.
 */
export const SEGMENT_LENGTH = 96;

/** The size that each element adds to `byteCount`, besides its bytes. */
const ELEMENT_OVERHEAD = 8;

/** Commands whose reply is a report, which redis-cli prints without quotes. */
const REPORT_COMMANDS = new Set([
  "info",
  "lolwut",
  "client info",
  "client list",
  "cluster info",
  "cluster nodes",
  "debug client-eviction",
  "debug htstats",
  "debug htstats-key",
  "latency doctor",
  "latency graph",
  "memory doctor",
  "memory malloc-stats",
]);

/** A reply that is measured, but not yet formatted. */
export interface ReplyOutput {
  /** For a report, the array of its lines. */
  reply: Reply;
  isReport: boolean;
  segmentCount: number;
  byteCount: number;
  /** Whether trailing elements or lines of the reply were dropped. */
  isPartial: boolean;
}

/** Returns the retained bytes of a string or error reply, and undefined for any other reply. */
export const getReplyBytes = (reply: Reply): ByteString | undefined => {
  if (typeof reply === "string") {
    return reply;
  }
  const hasBytes =
    reply instanceof StatusReply || reply instanceof ReplyError || reply instanceof TruncatedString;
  return hasBytes ? reply.bytes : undefined;
};

export const countSegments = (reply: Reply): number => {
  if (typeof reply === "string" && reply.length <= SEGMENT_LENGTH) {
    return 1;
  }
  if (!Array.isArray(reply)) {
    return Math.ceil((getReplyBytes(reply)?.length ?? 0) / SEGMENT_LENGTH) || 1;
  }
  let segmentCount = 0;
  for (const element of reply) {
    segmentCount += countSegments(element);
  }
  return segmentCount || 1;
};

const countBytes = (reply: Reply): number => {
  if (!Array.isArray(reply)) {
    return getReplyBytes(reply)?.length ?? 0;
  }
  let byteCount = reply.length * ELEMENT_OVERHEAD;
  for (const element of reply) {
    byteCount += typeof element === "string" ? element.length : countBytes(element);
  }
  return byteCount;
};

/** Returns the leading elements of `elements`, at any depth, that fit in `maxByteCount`. */
const takeElements = (elements: Reply[], maxByteCount: number): Reply[] => {
  let remainingByteCount = maxByteCount;
  for (const [index, element] of elements.entries()) {
    remainingByteCount -= ELEMENT_OVERHEAD;
    const byteCount = countBytes(element);
    if (byteCount > remainingByteCount) {
      const partialElement = Array.isArray(element)
        ? takeElements(element, remainingByteCount)
        : [];
      return elements.slice(0, index).concat(partialElement.length > 0 ? [partialElement] : []);
    }
    remainingByteCount -= byteCount;
  }
  return elements;
};

const splitReport = (report: ByteString): Reply[] =>
  report
    .replace(/\r?\n$/, "")
    .split(/\r?\n/)
    .map((line) => new StatusReply(asBytes(line)));

/** Measures `fullReply`, and keeps only as many of its elements as fit in `maxByteCount`. */
export const createReplyOutput = (
  command: readonly ByteString[],
  fullReply: Reply,
  maxByteCount = Infinity,
): ReplyOutput => {
  const isReport =
    (typeof fullReply === "string" || fullReply instanceof TruncatedString) &&
    (REPORT_COMMANDS.has(toKeyword(command[0])) || REPORT_COMMANDS.has(getSubcommandName(command)));
  let reply = isReport ? splitReport(getRetainedBytes(fullReply)) : fullReply;
  let byteCount = countBytes(reply);
  let isPartial = isReport && fullReply instanceof TruncatedString;

  if (byteCount > maxByteCount && Array.isArray(reply)) {
    reply = takeElements(reply, maxByteCount);
    byteCount = countBytes(reply);
    isPartial = true;
  }
  return { reply, isReport, segmentCount: countSegments(reply), byteCount, isPartial };
};
