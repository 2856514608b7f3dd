import { parseInteger } from "dev/fakeRedis/ArgumentReader";
import type { Database } from "dev/fakeRedis/Database";
import { OK, createError } from "dev/fakeRedis/replies";
import type { CommandTable } from "dev/fakeRedis/serverState";
import { toSliceBounds } from "dev/fakeRedis/toSliceBounds";

const setString = (database: Database, key: string, value: string, expiryTime?: number): void =>
  void database.entries.set(key, { type: "string", value, expiryTime });

const toExpiryTime = (duration: string | undefined, unitMs: number): number | undefined => {
  if (duration === undefined) {
    return undefined;
  }
  if (parseInteger(duration) <= 0) {
    throw createError("ERR invalid expire time in 'set' command");
  }
  return Date.now() + Number(duration) * unitMs;
};

/** Returns the sum of the integer text `value` and `increment`, or throws the server's error. */
export const addInteger = (value: string | undefined, increment: bigint): bigint => {
  const sum = parseInteger(value ?? "0") + increment;
  if (sum !== BigInt.asIntN(64, sum)) {
    throw createError("ERR increment or decrement would overflow");
  }
  return sum;
};

const incrementString = (database: Database, key: string, increment: bigint): bigint => {
  const sum = addInteger(database.find(key, "string"), increment);
  database.store(key, "string", String(sum));
  return sum;
};

export const STRING_COMMANDS: CommandTable = {
  GET: ({ database, args }) => database.find(args.read(), "string") ?? null,
  MGET: ({ database, args }) =>
    args.readRest().map((key) => {
      const value = database.findEntry(key)?.value;
      return typeof value === "string" ? value : null;
    }),
  STRLEN: ({ database, args }) => database.read(args.read(), "string").length,
  GETRANGE: ({ database, args }) => {
    const value = database.read(args.read(), "string");
    return value.slice(...toSliceBounds(args.readInteger(), args.readInteger(), value.length));
  },
  SET: ({ database, args }) => {
    const [key, value] = [args.read(), args.read()];
    const options = args.readFinalOptions(["NX", "XX", "KEEPTTL", "GET"], ["EX", "PX"]);
    const entry = database.findEntry(key);
    const previousValue = options.has("GET") ? (database.find(key, "string") ?? null) : null;
    if (options.has(entry ? "NX" : "XX")) {
      return previousValue;
    }
    const expiryTime = options.has("KEEPTTL")
      ? entry?.expiryTime
      : (toExpiryTime(options.get("EX"), 1000) ?? toExpiryTime(options.get("PX"), 1));
    setString(database, key, value, expiryTime);
    return options.has("GET") ? previousValue : OK;
  },
  SETEX: ({ database, args }) => {
    const [key, seconds, value] = [args.read(), args.read(), args.read()];
    setString(database, key, value, toExpiryTime(seconds, 1000));
    return OK;
  },
  SETNX: ({ database, args }) => {
    const [key, value] = [args.read(), args.read()];
    if (database.findEntry(key)) {
      return 0;
    }
    setString(database, key, value);
    return 1;
  },
  MSET: ({ database, args }) => {
    args.readPairs().forEach(([key, value]) => setString(database, key, value));
    return OK;
  },
  APPEND: ({ database, args }) => {
    const key = args.read();
    const value = database.read(key, "string") + args.read();
    database.store(key, "string", value);
    return value.length;
  },
  INCR: ({ database, args }) => incrementString(database, args.read(), 1n),
  DECR: ({ database, args }) => incrementString(database, args.read(), -1n),
  INCRBY: ({ database, args }) => incrementString(database, args.read(), parseInteger(args.read())),
  DECRBY: ({ database, args }) =>
    incrementString(database, args.read(), -parseInteger(args.read())),
};
