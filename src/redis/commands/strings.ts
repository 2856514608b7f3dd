import { MAX_VALUE_LENGTH } from "config/limits";
import type { ByteString } from "helpers/bytes";
import type { Command, CommandSender } from "redis/command";
import { ConflictError, createTypeError } from "redis/commands/WriteError";
import { runConditionalWrite } from "redis/commands/conditionalWrite";
import { requireType } from "redis/commands/precondition";
import { ReplyError } from "redis/errors";
import {
  type BulkString,
  type Reply,
  TruncatedString,
  expectBulkString,
  expectInteger,
  expectStatus,
  getRetainedBytes,
} from "redis/reply";

/** Returns the commands that read the length and at most `MAX_VALUE_LENGTH` bytes. */
export const buildStringCommands = (key: ByteString): Command[] => [
  ["STRLEN", key],
  ["GETRANGE", key, 0, MAX_VALUE_LENGTH - 1],
];

export const parseStringReplies = ([lengthReply, valueReply]: Reply[]): BulkString => {
  const length = expectInteger(lengthReply);
  const value = expectBulkString(valueReply);
  return length > MAX_VALUE_LENGTH ? new TruncatedString(getRetainedBytes(value), length) : value;
};

/**
 * Replaces the string and keeps its TTL. Throws a `ConflictError` unless the server holds
 * `expectedValue`; to overwrite, call again with the error's `currentValue`.
 */
export const saveString = async (
  sender: CommandSender,
  key: ByteString,
  value: ByteString,
  expectedValue: ByteString,
): Promise<void> => {
  const command: Command = ["SET", key, value, "XX", "KEEPTTL"];
  await runConditionalWrite(sender, {
    key,
    preconditions: [
      requireType(key, "string"),
      {
        // One byte more than `expectedValue` can hold, so that a longer value never matches.
        command: ["GETRANGE", key, 0, Math.max(MAX_VALUE_LENGTH, expectedValue.length)],
        expectedReply: expectedValue,
        createError: (actualReply) => new ConflictError(expectBulkString(actualReply)),
      },
    ],
    commands: [command],
    writeWithoutScript: async () => {
      // With GET, SET refuses a key of another type instead of replacing it.
      const [reply, typeReply] = await sender.pipeline([
        [...command, "GET"],
        ["TYPE", key],
      ]);
      if (reply === null) {
        throw createTypeError("none", "string");
      }
      if (reply instanceof ReplyError) {
        throw reply.code === "wrongType"
          ? createTypeError(expectStatus(typeReply), "string")
          : reply;
      }
    },
  });
};
