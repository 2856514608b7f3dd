import { list as knownCommandNames } from "@ioredis/commands";

import type { CommandDocs } from "redis/cli/commandDocs";

/** Harmless commands that an empty terminal offers. */
export const STARTER_COMMANDS = ["PING", "DBSIZE", "INFO", "SLOWLOG GET", "CLIENT LIST"];

/** Offered before other names with the same prefix, in this order. */
const FREQUENT_COMMANDS = (
  "get set del info scan ttl type hgetall hget hset lrange smembers zrange xrange expire exists " +
  "ping dbsize client config memory slowlog select incr lpush rpush sadd zadd xadd"
).split(" ");

/** The subcommands to offer when the server has no COMMAND DOCS. */
const FALLBACK_SUBCOMMANDS = new Map(
  Object.entries({
    acl: "cat deluser genpass getuser list load log save setuser users whoami",
    client: "getname id info kill list pause setname unblock unpause",
    cluster: "countkeysinslot failover getkeysinslot info keyslot myid nodes replicas reset slots",
    command: "count getkeys info",
    config: "get resetstat rewrite set",
    function: "delete dump flush kill list load restore stats",
    latency: "doctor graph history latest reset",
    memory: "doctor malloc-stats purge stats usage",
    module: "list load unload",
    object: "encoding freq idletime refcount",
    pubsub: "channels numpat numsub",
    script: "exists flush kill load",
    slowlog: "get len reset",
    xgroup: "create createconsumer delconsumer destroy setid",
    xinfo: "consumers groups stream",
  }),
);

/** Returns the lower-case command names that start with `prefix`, the most useful first. */
export const findCommandNames = (prefix: string, docs: CommandDocs | undefined): string[] => {
  const names = (docs ? Array.from(docs.keys()) : knownCommandNames)
    .filter((name) => name.startsWith(prefix) && !name.includes(" "))
    .sort((left, right) => left.length - right.length || (left < right ? -1 : 1));
  return Array.from(
    new Set([...FREQUENT_COMMANDS.filter((name) => names.includes(name)), ...names]),
  );
};

/** Returns the lower-case subcommands of `name`, or none when it is not a container command. */
export const getSubcommandNames = (name: string, docs: CommandDocs | undefined): string[] =>
  docs
    ? [...(docs.get(name)?.subcommandNames ?? [])].sort()
    : (FALLBACK_SUBCOMMANDS.get(name)?.split(" ") ?? []);
