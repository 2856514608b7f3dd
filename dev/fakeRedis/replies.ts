import { type ByteString, asBytes } from "helpers/bytes";
import { ReplyError } from "redis/errors";
import { StatusReply } from "redis/reply";

/** A reply whose bulk strings are plain strings with one character per byte. */
export type FakeReply = string | StatusReply | ReplyError | number | bigint | null | FakeReply[];

export const createStatus = (text: string): StatusReply => new StatusReply(asBytes(text));

/** A command handler throws the result to send it as an error reply. */
export const createError = (text: string): ReplyError =>
  new ReplyError(asBytes(text.replace(/[\r\n]/g, " ")));

export const createSyntaxError = (): ReplyError => createError("ERR syntax error");

export const OK = createStatus("OK");

export const encodeReply = (reply: FakeReply): ByteString => {
  if (reply === null) {
    return asBytes("$-1\r\n");
  }
  if (typeof reply === "string") {
    return asBytes(`$${reply.length}\r\n${reply}\r\n`);
  }
  if (Array.isArray(reply)) {
    return asBytes(`*${reply.length}\r\n${reply.map(encodeReply).join("")}`);
  }
  if (typeof reply === "object") {
    return asBytes(`${reply instanceof ReplyError ? "-" : "+"}${reply.bytes}\r\n`);
  }
  return asBytes(`:${String(reply)}\r\n`);
};
