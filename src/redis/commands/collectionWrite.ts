import type { Command, CommandSender } from "redis/command";
import { WriteError, createTypeError } from "redis/commands/WriteError";
import { type Collection, buildLengthCommand } from "redis/commands/collection";
import {
  type ConditionalWrite,
  runUnscriptedWrite,
  tryScriptedWrite,
} from "redis/commands/conditionalWrite";
import { requireType } from "redis/commands/precondition";
import { ReplyError } from "redis/errors";
import { type Reply, StatusReply } from "redis/reply";

type WriteTarget = Pick<Collection, "key" | "type" | "length">;

/** A failure to read the length leaves it stale, but does not fail the write that preceded it. */
const parseLength = (lengthReply: Reply | undefined, target: WriteTarget): number =>
  typeof lengthReply === "number" ? lengthReply : target.length;

/**
 * Sends `command`, which is conditional by itself, and returns its reply and the new length.
 * Throws "keyGone" or "typeChanged" when that is why it had no effect.
 */
export const runNativeWrite = async (
  sender: CommandSender,
  target: WriteTarget,
  command: Command,
): Promise<{ reply: Reply; length: number }> => {
  const [reply = null, typeReply, lengthReply] = await sender.pipeline([
    command,
    ["TYPE", target.key],
    buildLengthCommand(target),
  ]);
  const hadNoEffect = reply === 0 || reply === null || reply instanceof ReplyError;
  if (hadNoEffect && typeReply instanceof StatusReply && typeReply.bytes !== target.type) {
    throw createTypeError(typeReply.bytes, target.type);
  }
  if (reply instanceof ReplyError) {
    throw reply;
  }
  return { reply, length: parseLength(lengthReply, target) };
};

/** Runs `write` if the key still has its type. Both of its forms return the new length. */
export const runCollectionWrite = async (
  sender: CommandSender,
  target: WriteTarget,
  write: Omit<ConditionalWrite<number>, "key">,
): Promise<number> => {
  const { key, type } = target;
  const preconditions = [requireType(key, type), ...write.preconditions];
  const typedWrite = { ...write, key, preconditions };
  const replies = await tryScriptedWrite(sender, typedWrite, [buildLengthCommand(target)]);
  return replies ? parseLength(replies[0], target) : runUnscriptedWrite(sender, typedWrite);
};

interface ElementAddition {
  /** Replies 0 while the element is absent, or nil where `absentReply` is null. */
  existenceRead: Command;
  absentReply: 0 | null;
  /** Replies 0 and changes nothing when the element exists, but would create a missing key. */
  command: Command;
  errorCode: "fieldExists" | "memberExists";
}

/** Adds an element that does not exist to a key that does, and returns the new length. */
export const addElement = (
  sender: CommandSender,
  target: WriteTarget,
  { existenceRead, absentReply, command, errorCode }: ElementAddition,
): Promise<number> => {
  const createError = (): WriteError => new WriteError(errorCode, "element already exists");
  return runCollectionWrite(sender, target, {
    preconditions: [{ command: existenceRead, expectedReply: absentReply, createError }],
    commands: [command],
    writeWithoutScript: async () => {
      const { reply: addedCount, length } = await runNativeWrite(sender, target, command);
      if (addedCount === 0) {
        throw createError();
      }
      return length;
    },
  });
};
