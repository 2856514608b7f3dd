import {
  MAX_REPLY_DEPTH,
  MAX_REPLY_ELEMENT_COUNT,
  MAX_REPLY_LENGTH,
  MAX_VALUE_LENGTH,
  OVERFLOW_VALUE_LENGTH,
} from "config/limits";
import { type ByteString, asBytes } from "helpers/bytes";
import { ClientError, ReplyError } from "redis/errors";
import { type Reply, StatusReply, TruncatedString } from "redis/reply";

const CRLF = "\r\n";
const TYPE_MARKERS = "$*:+-";
const INTEGER = /^-?\d+$/;

interface PartialArray {
  elements: Reply[];
  length: number;
}

interface PartialBulkString {
  retainedParts: string[];
  length: number;
  /** Bytes that are still to be retained. */
  retainCount: number;
  /** Bytes that are still to arrive, including the final CRLF. */
  remainingCount: number;
}

/** An incremental RESP2 decoder that enforces the reply limits in `config/limits`. */
export class ReplyDecoder {
  private partialLine = "";
  private partialBulkString: PartialBulkString | undefined;
  private partialArray: PartialArray | undefined;
  private readonly parentArrays: PartialArray[] = [];
  private elementCount = 0;
  private retainedLength = 0;

  constructor(
    private readonly onReply: (reply: Reply) => void,
    private readonly maxValueLength = MAX_VALUE_LENGTH,
  ) {}

  /** Calls `onReply` for each reply that `chunk` completes. Unusable after it has thrown. */
  decode(chunk: ByteString): void {
    const input = this.partialLine + chunk;
    let offset = this.partialBulkString ? this.readBulkPart(this.partialBulkString, input, 0) : 0;

    while (offset < input.length) {
      const lineEnd = input.indexOf(CRLF, offset);
      if (lineEnd === -1) {
        break;
      }
      const marker = input[offset];
      const line = input.slice(offset + 1, lineEnd);
      if (marker === "$") {
        offset = this.readBulkString(parseLength(line), input, lineEnd + 2);
        continue;
      }
      if (marker === "*") {
        this.startArray(parseLength(line));
      } else {
        this.addValue(parseLine(input.slice(offset, lineEnd)));
      }
      offset = lineEnd + 2;
    }

    this.partialLine = input.slice(offset);
    const isInvalidLine = !TYPE_MARKERS.includes(this.partialLine.charAt(0));
    if (isInvalidLine || this.partialLine.length > MAX_VALUE_LENGTH) {
      throw createProtocolError(this.partialLine);
    }
  }

  /** Reads a bulk string of `length` bytes at `offset`, and returns the next offset. */
  private readBulkString(length: number, input: string, offset: number): number {
    if (length === -1) {
      this.addValue(null);
      return offset;
    }
    const limit =
      this.retainedLength < MAX_REPLY_LENGTH ? this.maxValueLength : OVERFLOW_VALUE_LENGTH;
    const retainCount = length < limit ? length : limit;
    this.retainedLength += retainCount;

    const end = offset + length;
    if (retainCount === length && end + 2 <= input.length) {
      this.addValue(input.slice(offset, end) as ByteString);
      return end + 2;
    }
    this.partialBulkString = { retainedParts: [], length, retainCount, remainingCount: length + 2 };
    return this.readBulkPart(this.partialBulkString, input, offset);
  }

  /** Consumes the bytes of `bulkString` that `input` holds at `offset`; returns the next offset. */
  private readBulkPart(bulkString: PartialBulkString, input: string, offset: number): number {
    if (bulkString.retainCount > 0) {
      const part = input.slice(offset, offset + bulkString.retainCount);
      bulkString.retainedParts.push(part);
      bulkString.retainCount -= part.length;
    }
    const consumedCount = Math.min(bulkString.remainingCount, input.length - offset);
    bulkString.remainingCount -= consumedCount;

    if (bulkString.remainingCount === 0) {
      const bytes = asBytes(bulkString.retainedParts.join(""));
      this.partialBulkString = undefined;
      this.addValue(
        bytes.length === bulkString.length ? bytes : new TruncatedString(bytes, bulkString.length),
      );
    }
    return offset + consumedCount;
  }

  private startArray(length: number): void {
    if (length <= 0) {
      this.addValue(length === 0 ? [] : null);
      return;
    }
    this.elementCount += length;
    if (this.elementCount > MAX_REPLY_ELEMENT_COUNT) {
      throw new ClientError(
        "elementLimit",
        `elementCount ${this.elementCount} exceeds MAX_REPLY_ELEMENT_COUNT ${MAX_REPLY_ELEMENT_COUNT}`,
        { limit: MAX_REPLY_ELEMENT_COUNT },
      );
    }
    if (this.partialArray && this.parentArrays.push(this.partialArray) >= MAX_REPLY_DEPTH) {
      throw new ClientError("depthLimit", `depth exceeds MAX_REPLY_DEPTH ${MAX_REPLY_DEPTH}`, {
        limit: MAX_REPLY_DEPTH,
      });
    }
    this.partialArray = { elements: [], length };
  }

  /** Appends `value` to the innermost open array, or emits it when it completes a reply. */
  private addValue(value: Reply): void {
    const array = this.partialArray;
    if (!array) {
      this.elementCount = 0;
      this.retainedLength = 0;
      this.onReply(value);
    } else if (array.elements.push(value) === array.length) {
      this.partialArray = this.parentArrays.pop();
      this.addValue(array.elements);
    }
  }
}

const parseLength = (digits: string): number => {
  const length = +digits;
  if (digits === "" || !(length >= -1) || length % 1 !== 0) {
    throw createProtocolError(digits);
  }
  return length;
};

/** Parses an integer, simple string or error `line`, which starts with its type marker. */
const parseLine = (line: string): Reply => {
  const body = asBytes(line.slice(1));
  if (line.startsWith("+")) {
    return new StatusReply(body);
  }
  if (line.startsWith("-")) {
    return new ReplyError(body);
  }
  if (line.startsWith(":") && INTEGER.test(body)) {
    const integer = Number(body);
    return Number.isSafeInteger(integer) ? integer : BigInt(body);
  }
  throw createProtocolError(line);
};

/** Identifies the protocol that a server speaks from the start of a `line` that is not RESP. */
const createProtocolError = (line: string): ClientError => {
  if (line.startsWith("HTTP/")) {
    return new ClientError("httpServer", "reply is an HTTP status line");
  }
  if (line.startsWith("SSH-")) {
    return new ClientError("sshServer", "reply is an SSH identification string");
  }
  if (line.startsWith("\x15\x03")) {
    return new ClientError("tlsRequired", "reply is a TLS alert record");
  }
  return new ClientError("invalidReply", `line of ${line.length} bytes is not valid RESP2`);
};
