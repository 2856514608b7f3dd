import type { ByteString } from "helpers/bytes";
import type { Command, CommandSender } from "redis/command";
import { detectUnavailable, isKnownUnavailable } from "redis/commands/commandAvailability";
import { CONDITIONAL_WRITE_SCRIPT } from "redis/commands/conditionalWriteScript";
import {
  type Precondition,
  assertPrecondition,
  encodePrecondition,
} from "redis/commands/precondition";
import { ClientError, ReplyError } from "redis/errors";
import { type Reply, expectArray, expectBytes, expectInteger } from "redis/reply";

/** A write to one key that happens only if every precondition holds. */
export interface ConditionalWrite<Result = void> {
  key: ByteString;
  preconditions: readonly Precondition[];
  commands: readonly Command[];
  /**
   * For each of `commands` after the first, a form of it that changes nothing. A script has no
   * rollback, and before Redis 7 it can learn of a missing permission only by running the command.
   */
  permissionProbes?: readonly Command[];
  /** A hash field whose own TTL, which HSET removes, is restored after `commands`. */
  ttlField?: ByteString;
  /**
   * Replaces `commands` where scripting is unavailable. It runs a round trip after the
   * preconditions held, so it uses native conditional forms to refuse a change made since.
   */
  writeWithoutScript: () => Promise<Result>;
}

const encodeList = (entries: readonly Command[]): Command => [
  entries.length,
  ...entries.flatMap((entry) => [entry.length, ...entry]),
];

const buildEvalCommand = (write: ConditionalWrite<unknown>): Command => [
  ...(["EVAL", CONDITIONAL_WRITE_SCRIPT, 1, write.key] as const),
  ...encodeList(write.preconditions.map(encodePrecondition)),
  ...encodeList(write.commands),
  ...encodeList(write.permissionProbes ?? []),
  ...encodeList(write.ttlField === undefined ? [] : [[write.ttlField]]),
];

const assertScriptApplied = (
  write: ConditionalWrite<unknown>,
  scriptReply: Reply | undefined,
): void => {
  const [outcome, detail, actualReply = null] = expectArray(scriptReply);
  if (outcome === "applied") {
    return;
  }
  if (outcome === "error") {
    throw new ReplyError(expectBytes(detail));
  }
  const preconditionIndex = expectInteger(detail);
  throw (
    write.preconditions[preconditionIndex]?.createError(actualReply) ??
    new ClientError("unexpectedReply", `preconditionIndex ${preconditionIndex} is out of range`)
  );
};

/** Reads `preconditions` in one round trip, and throws the error of the first unmet one. */
export const checkPreconditions = async (
  sender: CommandSender,
  preconditions: readonly Precondition[],
): Promise<void> => {
  const replies = await sender.pipeline(preconditions.map(({ command }) => command));
  preconditions.forEach((precondition, index) => assertPrecondition(precondition, replies[index]));
};

/**
 * Runs `write` atomically with one EVAL, and returns the replies to `followUpReads`, which share
 * its round trip. Returns undefined, with nothing written, where scripting is unavailable.
 */
export const tryScriptedWrite = async (
  sender: CommandSender,
  write: ConditionalWrite<unknown>,
  followUpReads: readonly Command[] = [],
): Promise<Reply[] | undefined> => {
  if (isKnownUnavailable(sender, "EVAL")) {
    return undefined;
  }
  const [scriptReply, ...replies] = await sender.pipeline([
    buildEvalCommand(write),
    ...followUpReads,
  ]);
  if (detectUnavailable(sender, "EVAL", scriptReply)) {
    return undefined;
  }
  assertScriptApplied(write, scriptReply);
  return replies;
};

/** Runs `write` as a read, a comparison and the write. */
export const runUnscriptedWrite = async <Result>(
  sender: CommandSender,
  write: ConditionalWrite<Result>,
): Promise<Result> => {
  await checkPreconditions(sender, write.preconditions);
  return write.writeWithoutScript();
};

/** Runs `write` with a script where that is available, and without one otherwise. */
export const runConditionalWrite = async (
  sender: CommandSender,
  write: ConditionalWrite,
): Promise<void> => {
  if (!(await tryScriptedWrite(sender, write))) {
    await runUnscriptedWrite(sender, write);
  }
};
