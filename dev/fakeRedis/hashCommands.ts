import { parseInteger } from "dev/fakeRedis/ArgumentReader";
import type { CommandContext, CommandTable } from "dev/fakeRedis/serverState";
import { addInteger } from "dev/fakeRedis/stringCommands";

const readHash = ({ database, args }: CommandContext) => database.read(args.read(), "hash");

export const HASH_COMMANDS: CommandTable = {
  HSET: ({ database, args }) => {
    const hash = database.findOrCreate(args.read(), "hash");
    return args.readPairs().filter(([field, value]) => hash.set(field, value)).length;
  },
  HSETNX: ({ database, args }) => {
    const hash = database.findOrCreate(args.read(), "hash");
    const [field, value] = [args.read(), args.read()];
    return Number(!hash.has(field) && hash.set(field, value));
  },
  HINCRBY: ({ database, args }) => {
    const hash = database.findOrCreate(args.read(), "hash");
    const field = args.read();
    const sum = addInteger(hash.get(field), parseInteger(args.read()));
    hash.set(field, String(sum));
    return sum;
  },
  HDEL: (context) => {
    const hash = readHash(context);
    return context.args.readRest().filter((field) => hash.delete(field)).length;
  },
  HGET: (context) => readHash(context).get(context.args.read()) ?? null,
  HMGET: (context) => {
    const hash = readHash(context);
    return context.args.readRest().map((field) => hash.get(field) ?? null);
  },
  HEXISTS: (context) => Number(readHash(context).has(context.args.read())),
  HLEN: (context) => readHash(context).size,
  HGETALL: (context) => readHash(context).getEntries().flat(),
  HKEYS: (context) =>
    readHash(context)
      .getEntries()
      .map(([field]) => field),
  HVALS: (context) =>
    readHash(context)
      .getEntries()
      .map(([, value]) => value),
  HSCAN: (context) => {
    const { args } = context;
    const hash = readHash(context);
    const [cursor, entries] = hash.scan(args.read(), args.readFinalOptions([], ["MATCH", "COUNT"]));
    return [cursor, entries.flat()];
  },
};
