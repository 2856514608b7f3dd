import { type ByteString, asBytes } from "helpers/bytes";
import type { Command } from "redis/command";
import { type WriteError, createTypeError } from "redis/commands/WriteError";
import { parseScore } from "redis/commands/scores";
import { ReplyError } from "redis/errors";
import { type Reply, StatusReply, expectInteger, expectStatus } from "redis/reply";

/** A read and the reply that it must give for a write to proceed. */
export interface Precondition {
  command: Command;
  /** Bytes match a string reply, and a number matches an integer or a score. */
  expectedReply: ByteString | number | readonly number[] | null;
  createError: (actualReply: Reply) => WriteError;
}

/** `typeName` "none" requires that `key` does not exist. */
export const requireType = (key: ByteString, typeName: string): Precondition => ({
  command: ["TYPE", key],
  expectedReply: asBytes(typeName),
  createError: (actualReply) => createTypeError(expectStatus(actualReply), typeName),
});

/** Returns `precondition` as an entry for `CONDITIONAL_WRITE_SCRIPT`. */
export const encodePrecondition = ({ command, expectedReply }: Precondition): Command => {
  if (expectedReply === null) {
    return ["NIL", "", ...command];
  }
  if (typeof expectedReply === "number") {
    return ["NUMBER", expectedReply, ...command];
  }
  const text = typeof expectedReply === "string" ? expectedReply : expectedReply.join(",");
  return ["TEXT", asBytes(text), ...command];
};

const matchesReply = (expectedReply: Precondition["expectedReply"], reply: Reply): boolean => {
  if (expectedReply === null || reply === null) {
    return expectedReply === reply;
  }
  if (typeof expectedReply === "number") {
    return expectedReply === (typeof reply === "string" ? parseScore(reply) : reply);
  }
  if (typeof expectedReply === "string") {
    return expectedReply === (reply instanceof StatusReply ? reply.bytes : reply);
  }
  return Array.isArray(reply) && reply.map(expectInteger).join() === expectedReply.join();
};

/** The client-side counterpart of the comparison in `CONDITIONAL_WRITE_SCRIPT`. */
export const assertPrecondition = (precondition: Precondition, reply: Reply = null): void => {
  if (reply instanceof ReplyError) {
    throw reply;
  }
  if (!matchesReply(precondition.expectedReply, reply)) {
    throw precondition.createError(reply);
  }
};
