import type { ByteString } from "helpers/bytes";
import { ClientError, ReplyError } from "redis/errors";

/** A RESP simple string, such as `OK`. */
export class StatusReply {
  constructor(readonly bytes: ByteString) {}
}

/** A bulk string of `length` bytes, of which the decoder retained only the prefix `bytes`. */
export class TruncatedString {
  constructor(
    readonly bytes: ByteString,
    readonly length: number,
  ) {}
}

/** A bulk string. `length` is its full length in both forms. */
export type BulkString = ByteString | TruncatedString;

/** A RESP2 reply. An integer is a `bigint` only outside the safe range of `number`. */
export type Reply = BulkString | StatusReply | ReplyError | number | bigint | null | Reply[];

export const getRetainedBytes = (value: BulkString): ByteString =>
  typeof value === "string" ? value : value.bytes;

/** Throws `reply` itself when it is an error reply, so callers see the server's reason. */
const rejectReply = (reply: Reply | undefined, expectedType: string): never => {
  if (reply instanceof ReplyError) {
    throw reply;
  }
  throw new ClientError("unexpectedReply", `reply is ${typeof reply}, expected ${expectedType}`);
};

export const expectArray = (reply: Reply | undefined): Reply[] =>
  Array.isArray(reply) ? reply : rejectReply(reply, "an array");

export const expectInteger = (reply: Reply | undefined): number =>
  typeof reply === "number" || typeof reply === "bigint"
    ? Number(reply)
    : rejectReply(reply, "an integer");

export const expectStatus = (reply: Reply | undefined): ByteString =>
  reply instanceof StatusReply ? reply.bytes : rejectReply(reply, "a simple string");

export const expectBulkString = (reply: Reply | undefined): BulkString =>
  typeof reply === "string" || reply instanceof TruncatedString
    ? reply
    : rejectReply(reply, "a bulk string");

export const expectBytes = (reply: Reply | undefined): ByteString =>
  typeof reply === "string" ? reply : rejectReply(reply, "a complete bulk string");
