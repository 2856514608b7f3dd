import { list as commandNames, hasFlag } from "@ioredis/commands";

import type { ByteString } from "helpers/bytes";
import { SECRET_MASK, findSecretIndex } from "redis/cli/secrets";
import { getSubcommandName, toKeyword } from "redis/commandName";
import { isReadOnlyCommand } from "redis/isReadOnlyCommand";

/** DEL and UNLINK are dangerous with more keys than this. */
export const MAX_UNCONFIRMED_KEY_COUNT = 10;

const DANGEROUS_COMMANDS = [
  ["flushall", "flushAll"],
  ["flushdb", "flushDatabase"],
  ["shutdown", "shutdown"],
  ["config set", "configSet"],
  ["debug", "debug"],
  ["keys", "keys"],
  ["del", "deleteKeys"],
  ["unlink", "deleteKeys"],
  ["swapdb", "swapDatabases"],
  ["replicaof", "replication"],
  ["slaveof", "replication"],
  ["failover", "failover"],
  ["script flush", "scriptFlush"],
  ["function flush", "functionFlush"],
  ["acl setuser", "setUser"],
  ["acl deluser", "deleteUser"],
  ["client kill", "killClients"],
  ["client pause", "pauseClients"],
  ["cluster reset", "clusterReset"],
] as const;

export interface Danger {
  effect: (typeof DANGEROUS_COMMANDS)[number][1];
  /** The upper-case name that the user types to confirm, such as "CONFIG SET". */
  commandName: string;
}

export type Refusal =
  | "subscription"
  | "monitor"
  | "protocolVersion"
  | "replyMode"
  | "replicationStream"
  | "scriptDebugger"
  | "selectInTransaction"
  | "maskedSecret"
  | "readOnly";

/** Commands after which the server no longer sends exactly one reply for each command. */
const REFUSED_COMMANDS = new Map<string, Refusal>([
  ["subscribe", "subscription"],
  ["psubscribe", "subscription"],
  ["ssubscribe", "subscription"],
  ["unsubscribe", "subscription"],
  ["punsubscribe", "subscription"],
  ["sunsubscribe", "subscription"],
  ["monitor", "monitor"],
  ["hello 3", "protocolVersion"],
  ["client reply", "replyMode"],
  ["sync", "replicationStream"],
  ["psync", "replicationStream"],
  ["replconf", "replicationStream"],
  ["script debug", "scriptDebugger"],
]);

const BLOCKING_COMMANDS = new Set(commandNames.filter((name) => hasFlag(name, "blocking")));

export interface CommandContext {
  isReadOnly: boolean;
  isInTransaction: boolean;
}

export interface Classification {
  /** Whether the command can change anything on the server. True for an unknown command. */
  isWrite: boolean;
  /** Whether the server can withhold the reply for as long as the arguments say. */
  isBlocking: boolean;
  hasSecret: boolean;
  danger: Danger | undefined;
  refusal: Refusal | undefined;
}

const findDanger = (command: readonly ByteString[]): Danger | undefined => {
  const names = [toKeyword(command[0]), getSubcommandName(command)];
  const entry = DANGEROUS_COMMANDS.find(([name]) => names.includes(name));
  if (!entry) {
    return undefined;
  }
  const [name, effect] = entry;
  const isSmallDelete = effect === "deleteKeys" && command.length - 1 <= MAX_UNCONFIRMED_KEY_COUNT;
  return isSmallDelete ? undefined : { effect, commandName: name.toUpperCase() };
};

const findRefusal = (
  command: readonly ByteString[],
  context: CommandContext,
): Refusal | undefined => {
  const name = toKeyword(command[0]);
  const refusal = REFUSED_COMMANDS.get(name) ?? REFUSED_COMMANDS.get(getSubcommandName(command));
  if (refusal) {
    return refusal;
  }
  if (context.isInTransaction && name === "select") {
    return "selectInTransaction";
  }
  if (context.isReadOnly && !isReadOnlyCommand(command)) {
    return "readOnly";
  }
  // A line recalled from history would otherwise set the password to the mask.
  return command[findSecretIndex(command) ?? -1] === SECRET_MASK ? "maskedSecret" : undefined;
};

const isBlockingCommand = (command: readonly ByteString[]): boolean => {
  const name = toKeyword(command[0]);
  if (name !== "xread" && name !== "xreadgroup") {
    return BLOCKING_COMMANDS.has(name);
  }
  const options = command.slice(name === "xread" ? 1 : 4).map((argument) => toKeyword(argument));
  return options.slice(0, options.indexOf("streams")).includes("block");
};

/** Decides from the parsed arguments, never from the typed text, how the terminal treats them. */
export const classifyCommand = (
  command: readonly ByteString[],
  context: CommandContext,
): Classification => ({
  isWrite: !isReadOnlyCommand(command),
  isBlocking: !context.isInTransaction && isBlockingCommand(command),
  hasSecret: findSecretIndex(command) !== undefined,
  danger: findDanger(command),
  refusal: findRefusal(command, context),
});
