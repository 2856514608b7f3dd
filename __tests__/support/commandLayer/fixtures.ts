import { asBytes } from "helpers/bytes";
import type { NewKeyContent } from "redis/commands/createKey";
import { addHashField, removeHashField, saveHashField } from "redis/commands/hashes";
import type { KeyType } from "redis/commands/keyTypes";
import { pushListItem, removeListItem, saveListItem } from "redis/commands/lists";
import { addSetMember, removeSetMember } from "redis/commands/sets";
import {
  addSortedSetMember,
  removeSortedSetMember,
  saveSortedSetScore,
} from "redis/commands/sortedSets";
import { addStreamEntry, removeStreamEntry } from "redis/commands/streams";
import { saveString } from "redis/commands/strings";

const [A, B, NEW] = ["a", "b", "new"].map(asBytes);

/** Commands that create "key" with one element. */
export const SEED_LINES: Record<KeyType, string> = {
  string: "SET key a",
  hash: "HSET key a b",
  list: "RPUSH key a",
  set: "SADD key a",
  zset: "ZADD key 1 a",
  stream: "XADD key 1-1 a b",
};

/** Commands that read all of "key". */
export const READ_LINES: Record<KeyType, string> = {
  string: "GET key",
  hash: "HGETALL key",
  list: "LRANGE key 0 -1",
  set: "SMEMBERS key",
  zset: "ZRANGE key 0 -1 WITHSCORES",
  stream: "XRANGE key - +",
};

/** The same values as `SEED_LINES`. */
export const NEW_KEY_CONTENTS: NewKeyContent[] = [
  { type: "string", value: A },
  { type: "hash", fields: [[A, B]] },
  { type: "list", items: [A] },
  { type: "set", members: [A] },
  { type: "zset", members: [{ member: A, score: 1 }] },
  { type: "stream", id: asBytes("1-1"), fields: [[A, B]] },
];

const describeWrite = (name: string, type: KeyType, write) => ({ name, type, write });

/** Every write that adds or replaces data. `write` takes a sender and the opened content. */
export const GROWING_WRITES = [
  describeWrite("saveString", "string", (sender, { value }) =>
    saveString(sender, asBytes("key"), NEW, value),
  ),
  describeWrite("addHashField", "hash", (sender, hash) => addHashField(sender, hash, NEW, NEW)),
  describeWrite("saveHashField", "hash", (sender, hash) =>
    saveHashField(sender, hash, hash.rows[0], NEW),
  ),
  describeWrite("pushListItem", "list", (sender, list) => pushListItem(sender, list, "left", NEW)),
  describeWrite("saveListItem", "list", (sender, list) =>
    saveListItem(sender, list, list.rows[0], NEW, { isRiskConfirmed: true }),
  ),
  describeWrite("addSetMember", "set", (sender, set) => addSetMember(sender, set, NEW)),
  describeWrite("addSortedSetMember", "zset", (sender, sortedSet) =>
    addSortedSetMember(sender, sortedSet, NEW, 2),
  ),
  describeWrite("saveSortedSetScore", "zset", (sender, sortedSet) =>
    saveSortedSetScore(sender, sortedSet, sortedSet.rows[0], 2),
  ),
  describeWrite("addStreamEntry", "stream", (sender, stream) =>
    addStreamEntry(sender, stream, { fields: [[NEW, NEW]] }),
  ),
];

const describeRemoval = (type: KeyType, remove) =>
  describeWrite(remove.name, type, (sender, collection) =>
    remove(sender, collection, collection.rows[0]),
  );

/** Every write that removes the first row. */
export const REMOVING_WRITES = [
  describeRemoval("hash", removeHashField),
  describeRemoval("list", removeListItem),
  describeRemoval("set", removeSetMember),
  describeRemoval("zset", removeSortedSetMember),
  describeRemoval("stream", removeStreamEntry),
];

export const ALL_WRITES = [...GROWING_WRITES, ...REMOVING_WRITES];
