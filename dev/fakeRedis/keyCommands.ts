import type { KeyEntry } from "dev/fakeRedis/Database";
import { ScannableMap } from "dev/fakeRedis/ScannableMap";
import { OK, createError, createStatus } from "dev/fakeRedis/replies";
import type { CommandContext, CommandTable } from "dev/fakeRedis/serverState";
import { matchesPattern } from "redis/keyPattern";

const KEY_OVERHEAD_BYTE_COUNT = 56;
const ELEMENT_OVERHEAD_BYTE_COUNT = 8;

const listStrings = (value: KeyEntry["value"]): string[] => {
  if (typeof value === "string" || Array.isArray(value)) {
    return [value].flat();
  }
  return value instanceof ScannableMap
    ? value.getEntries().map((entry) => entry.join(""))
    : value.entries.flatMap(({ fields }) => fields);
};

export const estimateByteCount = (key: string, { value }: KeyEntry): number =>
  listStrings(value).reduce(
    (byteCount, element) => byteCount + element.length + ELEMENT_OVERHEAD_BYTE_COUNT,
    key.length + KEY_OVERHEAD_BYTE_COUNT,
  );

const deleteKeys = ({ database, args }: CommandContext): number =>
  args.readRest().filter((key) => database.findEntry(key) && database.entries.delete(key)).length;

const expireKey = ({ database, args }: CommandContext, unitMs: number, epoch: number): number => {
  const entry = database.findEntry(args.read());
  const expiryTime = epoch + args.readInteger() * unitMs;
  if (entry) {
    entry.expiryTime = expiryTime;
  }
  return entry ? 1 : 0;
};

const getTtl = ({ database, args }: CommandContext, unitMs: number): number => {
  const entry = database.findEntry(args.read());
  if (!entry) {
    return -2;
  }
  return entry.expiryTime === undefined ? -1 : Math.round((entry.expiryTime - Date.now()) / unitMs);
};

const renameKey = ({ database, args }: CommandContext, canOverwrite: boolean): boolean => {
  const [key, newKey] = [args.read(), args.read()];
  const entry = database.findEntry(key);
  if (!entry) {
    throw createError("ERR no such key");
  }
  if (!canOverwrite && database.findEntry(newKey)) {
    return false;
  }
  database.entries.delete(key);
  database.entries.set(newKey, entry);
  return true;
};

export const KEY_COMMANDS: CommandTable = {
  DEL: deleteKeys,
  UNLINK: deleteKeys,
  EXISTS: ({ database, args }) => args.readRest().filter((key) => database.findEntry(key)).length,
  TYPE: ({ database, args }) => createStatus(database.findEntry(args.read())?.type ?? "none"),
  EXPIRE: (context) => expireKey(context, 1000, Date.now()),
  PEXPIRE: (context) => expireKey(context, 1, Date.now()),
  EXPIREAT: (context) => expireKey(context, 1000, 0),
  PEXPIREAT: (context) => expireKey(context, 1, 0),
  TTL: (context) => getTtl(context, 1000),
  PTTL: (context) => getTtl(context, 1),
  PERSIST: ({ database, args }) => {
    const entry = database.findEntry(args.read());
    if (entry?.expiryTime === undefined) {
      return 0;
    }
    entry.expiryTime = undefined;
    return 1;
  },
  RENAME: (context) => {
    renameKey(context, true);
    return OK;
  },
  RENAMENX: (context) => Number(renameKey(context, false)),
  KEYS: ({ database, args }) => {
    const pattern = args.read();
    return database
      .getLiveEntries()
      .flatMap(([key]) => (matchesPattern(pattern, key) ? [key] : []));
  },
  RANDOMKEY: ({ database }) => {
    const entries = database.getLiveEntries();
    return entries[Math.floor(Math.random() * entries.length)]?.[0] ?? null;
  },
  SCAN: ({ database, args }) => {
    const cursor = args.read();
    const options = args.readFinalOptions([], ["MATCH", "COUNT", "TYPE"]);
    const typeName = options.get("TYPE")?.toLowerCase();
    const [nextCursor, entries] = database.entries.scan(cursor, options);
    const keys = entries
      .filter(([key, { type }]) => database.findEntry(key) && type === (typeName ?? type))
      .map(([key]) => key);
    return [nextCursor, keys];
  },
  "MEMORY USAGE": ({ database, args }) => {
    const key = args.read();
    const entry = database.findEntry(key);
    return entry ? estimateByteCount(key, entry) : null;
  },
};
