import { exists, hasFlag } from "@ioredis/commands";

import type { Command } from "redis/command";

const DIAGNOSTIC_COMMANDS = new Set(["ping", "info", "select", "config get", "memory usage"]);

/** Returns whether `command` is known to change nothing on the server. */
export const isReadOnlyCommand = (command: Command): boolean => {
  const name = String(command[0]).toLowerCase();
  return (
    (exists(name) && hasFlag(name, "readonly")) ||
    DIAGNOSTIC_COMMANDS.has(name) ||
    DIAGNOSTIC_COMMANDS.has(`${name} ${String(command[1]).toLowerCase()}`)
  );
};
