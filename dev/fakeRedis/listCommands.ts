import { OK, createError } from "dev/fakeRedis/replies";
import type { CommandContext, CommandTable } from "dev/fakeRedis/serverState";
import { toSliceBounds } from "dev/fakeRedis/toSliceBounds";

const readList = ({ database, args }: CommandContext) => database.read(args.read(), "list");

const pushItems = (list: string[] | undefined, end: "left" | "right", items: string[]): number => {
  items.forEach((item) => (end === "left" ? list?.unshift(item) : list?.push(item)));
  return list?.length ?? 0;
};

/**
 * Returns the indexes of `value`, from the tail when `direction` is negative. `maxCount` limits
 * the matches and `maxLength` the items examined; 0 means no limit.
 */
const findIndexes = (
  list: string[],
  value: string,
  { direction = 1, maxCount = 0, maxLength = 0 },
): number[] =>
  (direction < 0 ? [...list.keys()].reverse() : [...list.keys()])
    .slice(0, maxLength || Infinity)
    .filter((index) => list[index] === value)
    .slice(0, maxCount || Infinity);

export const LIST_COMMANDS: CommandTable = {
  LPUSH: ({ database, args }) =>
    pushItems(database.findOrCreate(args.read(), "list"), "left", args.readRest()),
  RPUSH: ({ database, args }) =>
    pushItems(database.findOrCreate(args.read(), "list"), "right", args.readRest()),
  LPUSHX: ({ database, args }) =>
    pushItems(database.find(args.read(), "list"), "left", args.readRest()),
  RPUSHX: ({ database, args }) =>
    pushItems(database.find(args.read(), "list"), "right", args.readRest()),
  LPOP: (context) => {
    const list = readList(context);
    const { args } = context;
    return args.hasMore && list.length > 0
      ? list.splice(0, args.readInteger())
      : (list.shift() ?? null);
  },
  RPOP: (context) => {
    const list = readList(context);
    const { args } = context;
    return args.hasMore && list.length > 0
      ? list.splice(Math.max(0, list.length - args.readInteger())).reverse()
      : (list.pop() ?? null);
  },
  LLEN: (context) => readList(context).length,
  LINDEX: (context) => readList(context).at(context.args.readInteger()) ?? null,
  LRANGE: ({ database, args }) => {
    const list = database.read(args.read(), "list");
    return list.slice(...toSliceBounds(args.readInteger(), args.readInteger(), list.length));
  },
  LTRIM: ({ database, args }) => {
    const key = args.read();
    const list = database.read(key, "list");
    const bounds = toSliceBounds(args.readInteger(), args.readInteger(), list.length);
    database.store(key, "list", list.slice(...bounds));
    return OK;
  },
  LSET: ({ database, args }) => {
    const [list, index, value] = [
      database.find(args.read(), "list"),
      args.readInteger(),
      args.read(),
    ];
    if (list?.at(index) === undefined) {
      throw createError(list ? "ERR index out of range" : "ERR no such key");
    }
    list.splice(index, 1, value);
    return OK;
  },
  LREM: ({ database, args }) => {
    const [list, count, value] = [
      database.read(args.read(), "list"),
      args.readInteger(),
      args.read(),
    ];
    const indexes = findIndexes(list, value, { direction: count, maxCount: Math.abs(count) });
    indexes.sort((left, right) => right - left).forEach((index) => list.splice(index, 1));
    return indexes.length;
  },
  LPOS: ({ database, args }) => {
    const [list, value] = [database.read(args.read(), "list"), args.read()];
    const options = args.readFinalOptions([], ["RANK", "COUNT", "MAXLEN"]);
    const rank = Number(options.get("RANK") ?? 1);
    const maxLength = Number(options.get("MAXLEN") ?? 0);
    const indexes = findIndexes(list, value, { direction: rank, maxLength }).slice(
      Math.abs(rank) - 1,
    );
    return options.has("COUNT")
      ? indexes.slice(0, Number(options.get("COUNT")) || Infinity)
      : (indexes[0] ?? null);
  },
};
