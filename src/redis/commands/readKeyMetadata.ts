import type { ByteString } from "helpers/bytes";
import type { CommandSender } from "redis/command";
import { PTTL_OF_MISSING_KEY } from "redis/commands/keyActions";
import { type Reply, expectInteger } from "redis/reply";

export interface KeyMetadata {
  /** Null when the key has no expiry. */
  ttlMs: number | null;
  /** Null where the server does not provide MEMORY USAGE to this user. */
  memoryByteCount: number | null;
}

/** Parses the replies to MEMORY USAGE and PTTL. Returns null for a missing key. */
export const parseKeyMetadata = (
  memoryReply: Reply | undefined,
  ttlReply: Reply | undefined,
): KeyMetadata | null => {
  const ttlMs = expectInteger(ttlReply);
  if (ttlMs === PTTL_OF_MISSING_KEY) {
    return null;
  }
  return {
    ttlMs: ttlMs < 0 ? null : ttlMs,
    memoryByteCount: typeof memoryReply === "number" ? memoryReply : null,
  };
};

/** Reads the TTL and memory usage of `key` without its value, or returns null for a missing key. */
export const readKeyMetadata = async (
  sender: CommandSender,
  key: ByteString,
): Promise<KeyMetadata | null> => {
  const [memoryReply, ttlReply] = await sender.pipeline([
    ["MEMORY", "USAGE", key],
    ["PTTL", key],
  ]);
  return parseKeyMetadata(memoryReply, ttlReply);
};
