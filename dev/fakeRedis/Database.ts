import { ScannableMap } from "dev/fakeRedis/ScannableMap";
import { createError } from "dev/fakeRedis/replies";
import type { KeyType } from "redis/commands/keyTypes";

export interface StreamId {
  timeMs: bigint;
  sequence: bigint;
}

export interface Stream {
  entries: { id: StreamId; fields: string[] }[];
  lastId: StreamId;
}

interface ValueByType {
  string: string;
  hash: ScannableMap<string>;
  list: string[];
  set: ScannableMap<true>;
  zset: ScannableMap<number>;
  stream: Stream;
}

export interface KeyEntry {
  type: KeyType;
  value: ValueByType[KeyType];
  /** In Unix milliseconds. */
  expiryTime?: number | undefined;
}

const EMPTY_VALUE_FACTORIES: { [Type in KeyType]: () => ValueByType[Type] } = {
  string: () => "",
  hash: () => new ScannableMap(),
  list: () => [],
  set: () => new ScannableMap(),
  zset: () => new ScannableMap(),
  stream: () => ({ entries: [], lastId: { timeMs: 0n, sequence: 0n } }),
};

/** A key is gone once it has expired, or once it is a collection other than a stream and empty. */
const isLive = ({ value, expiryTime = Infinity }: KeyEntry): boolean => {
  const isEmpty =
    (Array.isArray(value) && value.length === 0) ||
    (value instanceof ScannableMap && value.size === 0);
  return !isEmpty && expiryTime > Date.now();
};

/** One numbered DB. Keys that are gone are removed when they are next accessed. */
export class Database {
  readonly entries = new ScannableMap<KeyEntry>();

  findEntry(key: string): KeyEntry | undefined {
    const entry = this.entries.get(key);
    if (entry && !isLive(entry)) {
      this.entries.delete(key);
      return undefined;
    }
    return entry;
  }

  getLiveEntries(): [string, KeyEntry][] {
    return this.entries.getEntries().filter(([key]) => this.findEntry(key));
  }

  /** Returns undefined for a missing key, and throws WRONGTYPE for one of another type. */
  find<Type extends KeyType>(key: string, type: Type): ValueByType[Type] | undefined {
    const entry = this.findEntry(key);
    if (entry && entry.type !== type) {
      throw createError("WRONGTYPE Operation against a key holding the wrong kind of value");
    }
    return entry?.value as ValueByType[Type] | undefined;
  }

  /** Like `find`, but a missing key reads as an empty value that is not stored. */
  read<Type extends KeyType>(key: string, type: Type): ValueByType[Type] {
    return this.find(key, type) ?? EMPTY_VALUE_FACTORIES[type]();
  }

  /** Like `find`, but creates a missing key. */
  findOrCreate<Type extends KeyType>(key: string, type: Type): ValueByType[Type] {
    const value = this.read(key, type);
    this.store(key, type, value);
    return value;
  }

  /** Sets the value of `key` and keeps its expiry. */
  store<Type extends KeyType>(key: string, type: Type, value: ValueByType[Type]): void {
    this.entries.set(key, { type, value, expiryTime: this.findEntry(key)?.expiryTime });
  }
}
