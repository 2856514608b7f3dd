import { encodeUtf8 } from "helpers/bytes";
import type { CommandSender } from "redis/command";

const BATCH_SIZE = 100_000;
const SCRIPT = encodeUtf8("for i = ARGV[2], ARGV[3] do redis.call('SET', ARGV[1] .. i, 1) end");

/** Creates the strings `prefix`0 to `prefix`(`keyCount` - 1) on a real server. */
export const seedKeys = async (
  sender: CommandSender,
  prefix: string,
  keyCount: number,
): Promise<void> => {
  for (let firstIndex = 0; firstIndex < keyCount; firstIndex += BATCH_SIZE) {
    const lastIndex = Math.min(firstIndex + BATCH_SIZE, keyCount) - 1;
    await sender.send(["EVAL", SCRIPT, 0, encodeUtf8(prefix), firstIndex, lastIndex]);
  }
};
