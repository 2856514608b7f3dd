import type { ByteString } from "helpers/bytes";
import type { CommandSender } from "redis/command";
import { WriteError } from "redis/commands/WriteError";
import { detectUnavailable, isKnownUnavailable } from "redis/commands/commandAvailability";
import { ReplyError } from "redis/errors";
import { type Reply, expectInteger } from "redis/reply";

export const MAX_TTL_SECONDS = 2_147_483_647;

export const PTTL_OF_MISSING_KEY = -2;

/** "missing" means that the key was already gone. */
export type DeleteOutcome = "deleted" | "missing" | ReplyError;

/** Throws unless `ttlSeconds` is in the valid range. EXPIRE deletes the key for 0 or less. */
export const assertValidTtl = (ttlSeconds: number): void => {
  if (!Number.isInteger(ttlSeconds) || ttlSeconds < 1 || ttlSeconds > MAX_TTL_SECONDS) {
    throw new RangeError(`ttlSeconds ${ttlSeconds} is not an integer from 1 to ${MAX_TTL_SECONDS}`);
  }
};

export const isNoSuchKeyError = (reply: Reply | undefined): boolean =>
  reply instanceof ReplyError && reply.message.startsWith("ERR no such key");

/** Throws "keyExists" instead of overwriting `newKey`. The TTL moves with the key. */
export const renameKey = async (
  sender: CommandSender,
  key: ByteString,
  newKey: ByteString,
): Promise<void> => {
  const [reply] = await sender.pipeline([["RENAMENX", key, newKey]]);
  if (isNoSuchKeyError(reply)) {
    throw new WriteError("keyGone", "RENAMENX found no key");
  }
  if (expectInteger(reply) === 0 && newKey !== key) {
    throw new WriteError("keyExists", "newKey already exists");
  }
};

export const setKeyTtl = async (
  sender: CommandSender,
  key: ByteString,
  ttlSeconds: number,
): Promise<void> => {
  assertValidTtl(ttlSeconds);
  if (expectInteger(await sender.send(["EXPIRE", key, ttlSeconds])) === 0) {
    throw new WriteError("keyGone", "EXPIRE found no key");
  }
};

export const persistKey = async (sender: CommandSender, key: ByteString): Promise<void> => {
  // PERSIST replies 0 both for a missing key and for a key without a TTL.
  const [persistReply, ttlReply] = await sender.pipeline([
    ["PERSIST", key],
    ["PTTL", key],
  ]);
  if (expectInteger(persistReply) === 0 && ttlReply === PTTL_OF_MISSING_KEY) {
    throw new WriteError("keyGone", "PERSIST found no key");
  }
};

const toDeleteOutcome = (reply: Reply): DeleteOutcome => {
  if (reply instanceof ReplyError) {
    return reply;
  }
  return expectInteger(reply) === 0 ? "missing" : "deleted";
};

/**
 * Returns one outcome per element of `keys`. Each key has its own command, so that a denied key
 * or another cluster slot does not fail the rest. DEL, which blocks the server while it frees a
 * large value, is used only where UNLINK is unavailable.
 */
export const deleteKeys = async (
  sender: CommandSender,
  keys: readonly ByteString[],
): Promise<DeleteOutcome[]> => {
  if (!isKnownUnavailable(sender, "UNLINK")) {
    const replies = await sender.pipeline(keys.map((key) => ["UNLINK", key]));
    if (!detectUnavailable(sender, "UNLINK", replies[0])) {
      return replies.map(toDeleteOutcome);
    }
  }
  const replies = await sender.pipeline(keys.map((key) => ["DEL", key]));
  return replies.map(toDeleteOutcome);
};

/** Also resolves when `key` was already gone. */
export const deleteKey = async (sender: CommandSender, key: ByteString): Promise<void> => {
  const [outcome] = await deleteKeys(sender, [key]);
  if (outcome instanceof ReplyError) {
    throw outcome;
  }
};
