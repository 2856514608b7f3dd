import type { ByteString } from "helpers/bytes";
import { type BulkString, type Reply, expectBulkString, getRetainedBytes } from "redis/reply";

export interface Subscription {
  name: ByteString;
  isPattern: boolean;
}

export interface PublishedMessage {
  channel: ByteString;
  pattern?: ByteString;
  payload: BulkString;
}

const parseName = (reply: Reply | undefined): ByteString =>
  getRetainedBytes(expectBulkString(reply));

/** Returns the message that `reply` carries, or undefined when it answers a command. */
export const parsePublishedMessage = (reply: Reply): PublishedMessage | undefined => {
  if (!Array.isArray(reply)) {
    return undefined;
  }
  if (reply[0] === "message") {
    return { channel: parseName(reply[1]), payload: expectBulkString(reply[2]) };
  }
  if (reply[0] === "pmessage") {
    const payload = expectBulkString(reply[3]);
    return { pattern: parseName(reply[1]), channel: parseName(reply[2]), payload };
  }
  return undefined;
};
