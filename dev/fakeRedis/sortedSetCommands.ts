import { parseDouble } from "dev/fakeRedis/ArgumentReader";
import type { ScannableMap } from "dev/fakeRedis/ScannableMap";
import type { CommandContext, CommandTable } from "dev/fakeRedis/serverState";
import { toSliceBounds } from "dev/fakeRedis/toSliceBounds";
import { formatScore } from "redis/commands/scores";

type Entry = [member: string, score: number];

const readSortedSet = ({ database, args }: CommandContext) => database.read(args.read(), "zset");

const getRankedEntries = (sortedSet: ScannableMap<number>): Entry[] =>
  sortedSet
    .getEntries()
    .sort(
      ([leftMember, leftScore], [rightMember, rightScore]) =>
        leftScore - rightScore || (leftMember < rightMember ? -1 : 1),
    );

const formatEntry = ([member, score]: Entry): string[] => [member, formatScore(score)];

const readRange = (context: CommandContext, isReversed: boolean): string[] => {
  const { args } = context;
  const entries = getRankedEntries(readSortedSet(context));
  const bounds = toSliceBounds(args.readInteger(), args.readInteger(), entries.length);
  const options = args.readFinalOptions(["WITHSCORES", "REV"]);
  return (isReversed || options.has("REV") ? entries.reverse() : entries)
    .slice(...bounds)
    .flatMap((entry) => (options.has("WITHSCORES") ? formatEntry(entry) : [entry[0]]));
};

export const SORTED_SET_COMMANDS: CommandTable = {
  ZADD: ({ database, args }) => {
    const sortedSet = database.findOrCreate(args.read(), "zset");
    const options = args.readOptions(["NX", "XX", "CH"]);
    const entries = args.readPairs().map(([score, member]): Entry => [member, parseDouble(score)]);
    let reportedCount = 0;
    for (const [member, score] of entries) {
      const previousScore = sortedSet.get(member);
      const isNew = previousScore === undefined;
      if (!options.has(isNew ? "XX" : "NX")) {
        sortedSet.set(member, score);
        reportedCount += Number(isNew || (options.has("CH") && score !== previousScore));
      }
    }
    return reportedCount;
  },
  ZINCRBY: ({ database, args }) => {
    const sortedSet = database.findOrCreate(args.read(), "zset");
    const [increment, member] = [parseDouble(args.read()), args.read()];
    const score = (sortedSet.get(member) ?? 0) + increment;
    sortedSet.set(member, score);
    return formatScore(score);
  },
  ZREM: (context) => {
    const sortedSet = readSortedSet(context);
    return context.args.readRest().filter((member) => sortedSet.delete(member)).length;
  },
  ZSCORE: (context) => {
    const score = readSortedSet(context).get(context.args.read());
    return score === undefined ? null : formatScore(score);
  },
  ZRANK: (context) => {
    const members = getRankedEntries(readSortedSet(context)).map(([member]) => member);
    const rank = members.indexOf(context.args.read());
    return rank === -1 ? null : rank;
  },
  ZCARD: (context) => readSortedSet(context).size,
  ZRANGE: (context) => readRange(context, false),
  ZREVRANGE: (context) => readRange(context, true),
  ZSCAN: (context) => {
    const { args } = context;
    const [cursor, entries] = readSortedSet(context).scan(
      args.read(),
      args.readFinalOptions([], ["MATCH", "COUNT"]),
    );
    return [cursor, entries.flatMap(formatEntry)];
  },
};
