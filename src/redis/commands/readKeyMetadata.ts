import type { ByteString } from "helpers/bytes";
import type { CommandSender } from "redis/command";
import { PTTL_OF_MISSING_KEY } from "redis/commands/keyActions";
import type { OpenedKey } from "redis/commands/openKey";
import { expectInteger } from "redis/reply";

export type KeyMetadata = Pick<OpenedKey, "ttlMs" | "memoryByteCount">;

/** Reads the TTL and memory usage of `key` without its value, or returns null for a missing key. */
export const readKeyMetadata = async (
  sender: CommandSender,
  key: ByteString,
): Promise<KeyMetadata | null> => {
  const [memoryReply, ttlReply] = await sender.pipeline([
    ["MEMORY", "USAGE", key],
    ["PTTL", key],
  ]);
  const ttlMs = expectInteger(ttlReply);
  if (ttlMs === PTTL_OF_MISSING_KEY) {
    return null;
  }
  return {
    ttlMs: ttlMs < 0 ? null : ttlMs,
    memoryByteCount: typeof memoryReply === "number" ? memoryReply : null,
  };
};
