import type { CommandSender } from "redis/command";
import { ReplyError } from "redis/errors";

/** Commands that the app can do without. */
type OptionalCommandName = "EVAL" | "UNLINK" | "HSETEX" | "HPEXPIRETIME";

/** A session has new senders after each connect, so a granted permission takes effect then. */
const unavailableNamesBySender = new WeakMap<CommandSender, Set<OptionalCommandName>>();

export const isKnownUnavailable = (sender: CommandSender, name: OptionalCommandName): boolean =>
  unavailableNamesBySender.get(sender)?.has(name) ?? false;

/**
 * Returns whether `reply` says that the server lacks the command `name` or that this user may
 * never run it, and remembers that for `sender`. A NOPERM for one key does not count.
 */
export const detectUnavailable = (
  sender: CommandSender,
  name: OptionalCommandName,
  reply: unknown,
): boolean => {
  const isUnavailable =
    reply instanceof ReplyError &&
    (reply.code === "unknownCommand" ||
      (reply.code === "noPermission" && reply.message.includes(`'${name.toLowerCase()}' command`)));
  if (isUnavailable) {
    unavailableNamesBySender.set(sender, new Set(unavailableNamesBySender.get(sender)).add(name));
  }
  return isUnavailable;
};
