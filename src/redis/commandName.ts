import type { Command, CommandArgument } from "redis/command";

/**
 * Returns `argument` in the form in which the server compares keywords: in lower case, and only
 * up to the first NUL byte, because the server uses `strcasecmp`.
 */
export const toKeyword = (argument: CommandArgument | undefined = ""): string => {
  const text = String(argument);
  const nulIndex = text.indexOf("\0");
  return (nulIndex === -1 ? text : text.slice(0, nulIndex)).toLowerCase();
};

/** Returns the first two keywords of `command`, such as "config set". */
export const getSubcommandName = (command: Command): string =>
  `${toKeyword(command[0])} ${toKeyword(command[1])}`;
