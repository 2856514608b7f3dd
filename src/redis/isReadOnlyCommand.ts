import { list as commandNames, hasFlag } from "@ioredis/commands";

import type { Command } from "redis/command";
import { toKeyword } from "redis/commandName";

/** Commands that lack the `readonly` flag, and affect at most the connection that sends them. */
const DIAGNOSTIC_COMMANDS = [
  "auth command echo hello info lastsave ping pubsub quit readonly readwrite reset role select time",
  "subscribe psubscribe unsubscribe punsubscribe",
].flatMap((names) => names.split(" "));

/** Read commands of Valkey, of Redis 6.2 and of the Redis modules that `commandNames` lacks. */
const UNLISTED_READ_COMMANDS = [
  "clusterscan stralgo",
  "json.arrlen json.get json.mget json.objkeys json.objlen json.strlen json.type",
  "ft._list ft.info ft.search",
  "ts.get ts.info ts.mget ts.mrange ts.mrevrange ts.range ts.revrange",
  "bf.exists bf.info bf.mexists",
].flatMap((names) => names.split(" "));

const READ_ONLY_COMMANDS = new Set([
  ...commandNames.filter((name) => hasFlag(name, "readonly")),
  ...UNLISTED_READ_COMMANDS,
  ...DIAGNOSTIC_COMMANDS,
]);

/** For each container command, the subcommands that only report. */
const READ_ONLY_SUBCOMMANDS = new Map(
  Object.entries({
    acl: "cat dryrun genpass getuser list log users whoami",
    client: "getname getredir id info list trackinginfo",
    cluster:
      "count-failure-reports countkeysinslot getkeysinslot info keyslot links myid myshardid " +
      "nodes replicas shards slaves slot-stats slots",
    commandlog: "get len",
    config: "get",
    function: "dump list stats",
    hotkeys: "get",
    latency: "doctor graph histogram history latest",
    memory: "doctor malloc-stats stats usage",
    module: "list",
    object: "encoding freq idletime refcount",
    script: "exists show",
    slowlog: "get len",
    xinfo: "consumers groups stream",
  }).map(([name, subcommands]) => [name, new Set([...subcommands.split(" "), "help"])]),
);

/** Returns whether `command` is known to change nothing on the server. An unknown one is not. */
export const isReadOnlyCommand = (command: Command): boolean => {
  const name = toKeyword(command[0]);
  const subcommands = READ_ONLY_SUBCOMMANDS.get(name);
  if (!subcommands) {
    return READ_ONLY_COMMANDS.has(name);
  }
  const subcommand = toKeyword(command[1]);
  const isAclLogReset = name === "acl" && subcommand === "log" && toKeyword(command[2]) === "reset";
  return subcommands.has(subcommand) && !isAclLogReset;
};
