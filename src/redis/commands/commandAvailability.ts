import { ReplyError } from "redis/errors";
import type { Reply } from "redis/reply";

/**
 * Returns whether `reply` says that the server lacks `commandName` (lower case) or that this user
 * may never run it. A NOPERM for one key does not count: the command still works on other keys.
 */
export const isCommandUnavailable = (reply: Reply | undefined, commandName: string): boolean =>
  reply instanceof ReplyError &&
  (reply.code === "unknownCommand" ||
    (reply.code === "noPermission" && reply.message.includes(`run the '${commandName}' command`)));
