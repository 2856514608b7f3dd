import fc from "fast-check";

import type { CommandLayerContext } from "__tests__/support/commandLayer/context";
import { type ByteString, asBytes, fromUint8Array } from "helpers/bytes";
import { isKeyRemoved } from "redis/commands/collection";
import { type NewKeyContent, createKey } from "redis/commands/createKey";
import { addHashField, removeHashField, saveHashField } from "redis/commands/hashes";
import { deleteKey, persistKey, renameKey, setKeyTtl } from "redis/commands/keyActions";
import { KEY_TYPES, type KeyType } from "redis/commands/keyTypes";
import { pushListItem, removeListItem, saveListItem } from "redis/commands/lists";
import { type KeyContent, openKey } from "redis/commands/openKey";
import { addSetMember, removeSetMember } from "redis/commands/sets";
import {
  addSortedSetMember,
  removeSortedSetMember,
  saveSortedSetScore,
} from "redis/commands/sortedSets";
import { addStreamEntry, removeStreamEntry } from "redis/commands/streams";
import { saveString } from "redis/commands/strings";

const TTL_SECONDS = 10_000;

export interface KeyModel {
  type: KeyType;
  hasTtl: boolean;
  value: ByteString | ByteString[] | Set<ByteString> | Map<ByteString, unknown>;
}

interface Model {
  /** What the server must hold. */
  keys: Map<ByteString, KeyModel>;
  /** What the app has loaded. Each edit uses the result of the previous one, without reloading. */
  views: Map<ByteString, KeyContent>;
}

/** A few fixed values cause duplicates and name collisions. */
const keyArbitrary = fc.constantFrom("k\x00\xff", "k\r\n$1", "{\x92}*").map(asBytes);
const bytesArbitrary = fc.oneof(
  fc.constantFrom("", "\x00\xff", "1").map(asBytes),
  fc.uint8Array({ maxLength: 80, size: "max" }).map(fromUint8Array),
);

/** The random inputs of one edit. Which of them apply depends on the state of `key`. */
export const editArbitrary = fc.record({
  key: keyArbitrary,
  newKey: keyArbitrary,
  type: fc.constantFrom(...KEY_TYPES),
  action: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom("add", "add", "save", "remove") },
    { weight: 1, arbitrary: fc.constantFrom("create", "rename", "expire", "persist", "delete") },
  ),
  name: bytesArbitrary,
  value: bytesArbitrary,
  // Adding 0 turns -0, which the server stores as 0, into 0.
  score: fc.double({ noNaN: true, noDefaultInfinity: true }).map((score) => score + 0),
  rowOffset: fc.nat(),
  end: fc.constantFrom("left", "right"),
  isReversed: fc.boolean(),
  hasTtl: fc.boolean(),
});

const expectRefusal = (write: Promise<unknown>, code: string) =>
  expect(write).rejects.toMatchObject({ code });

const describeNewKey = ({ type, name, value, score }): [NewKeyContent, KeyModel["value"]] => {
  const id = asBytes("1-1");
  return {
    string: [{ type, value }, value],
    hash: [{ type, fields: [[name, value]] }, new Map([[name, value]])],
    list: [{ type, items: [value, name, value] }, [value, name, value]],
    set: [{ type, members: [name] }, new Set([name])],
    zset: [{ type, members: [{ member: name, score }] }, new Map([[name, score]])],
    stream: [{ type, id, fields: [[name, value]] }, new Map([[id, [name, value]]])],
  }[type];
};

/** Each edits the server and `entry`, and returns the new view, or nothing if it was refused. */
const VALUE_EDITS = {
  string: async ({ sender }, entry, view, { key, value }) => {
    await saveString(sender, key, value, view.value);
    entry.value = value;
    return { ...view, value };
  },

  hash: ({ sender }, { value: fields }, view, { action, row, name, value }) => {
    if (action === "remove") {
      fields.delete(row.field);
      return removeHashField(sender, view, row);
    }
    if (action === "save") {
      fields.set(row.field, value);
      return saveHashField(sender, view, row, value);
    }
    if (fields.has(name)) {
      return expectRefusal(addHashField(sender, view, name, value), "fieldExists");
    }
    fields.set(name, value);
    return addHashField(sender, view, name, value);
  },

  list: ({ sender, hasScripting }, { value: items }, view, { action, row, value, end }) => {
    if (action === "add") {
      items.splice(end === "left" ? 0 : items.length, 0, value);
      return pushListItem(sender, view, end, value);
    }
    if (action === "save") {
      items[row.index] = value;
      return saveListItem(sender, view, row, value, { isRiskConfirmed: true });
    }
    if (!hasScripting && items.indexOf(row.value) !== items.lastIndexOf(row.value)) {
      return expectRefusal(removeListItem(sender, view, row), "listItemNotUnique");
    }
    items.splice(row.index, 1);
    return removeListItem(sender, view, row);
  },

  set: ({ sender }, { value: members }, view, { action, row, name }) => {
    if (action === "remove") {
      members.delete(row.member);
      return removeSetMember(sender, view, row);
    }
    if (members.has(name)) {
      return expectRefusal(addSetMember(sender, view, name), "memberExists");
    }
    members.add(name);
    return addSetMember(sender, view, name);
  },

  zset: ({ sender }, { value: scores }, view, { action, row, name, score }) => {
    if (action === "remove") {
      scores.delete(row.member);
      return removeSortedSetMember(sender, view, row);
    }
    if (action === "save") {
      scores.set(row.member, score);
      return saveSortedSetScore(sender, view, row, score);
    }
    if (scores.has(name)) {
      return expectRefusal(addSortedSetMember(sender, view, name, score), "memberExists");
    }
    scores.set(name, score);
    return addSortedSetMember(sender, view, name, score);
  },

  stream: async ({ sender }, { value: entries }, view, { action, row, name, value }) => {
    if (action === "remove" && row) {
      entries.delete(row.id);
      return removeStreamEntry(sender, view, row);
    }
    const stream = await addStreamEntry(sender, view, { fields: [[name, value]] });
    entries.set(stream.rows[0].id, [name, value]);
    return stream;
  },
};

/** Hashes and sets have no order, so their rows are compared as sets. */
const toComparableView = (view) =>
  view.type === "hash" || view.type === "set" ? { ...view, rows: new Set(view.rows) } : view;

const editValue = async (context: CommandLayerContext, { keys, views }: Model, edit) => {
  const { key } = edit;
  const entry = keys.get(key);
  const readView = async (query) => (await openKey(context.sender, key, entry.type, query)).content;
  const view = views.get(key) ?? (await readView({ isReversed: edit.isReversed }));
  const row = "rows" in view ? view.rows[edit.rowOffset % view.rows.length] : undefined;
  const newView = (await VALUE_EDITS[entry.type](context, entry, view, { ...edit, row })) ?? view;

  if (isKeyRemoved(newView)) {
    keys.delete(key);
    views.delete(key);
  } else {
    expect(toComparableView(newView)).toEqual(toComparableView(await readView(newView.query)));
    views.set(key, newView);
  }
};

/** Applies `edit` to the server, through the command layer, and to `model`. */
export const applyEdit = async (context: CommandLayerContext, model: Model, edit) => {
  const { sender } = context;
  const { keys, views } = model;
  const { key, newKey, type, hasTtl, action } = edit;
  const entry = keys.get(key);
  const [content, value] = describeNewKey(edit);

  if (!entry) {
    await createKey(sender, key, content, hasTtl ? TTL_SECONDS : undefined);
    keys.set(key, { type, hasTtl, value });
    views.delete(key);
  } else if (action === "create") {
    await expectRefusal(createKey(sender, key, content, TTL_SECONDS), "keyExists");
  } else if (action === "rename" && newKey !== key && keys.has(newKey)) {
    await expectRefusal(renameKey(sender, key, newKey), "keyExists");
  } else if (action === "rename") {
    await renameKey(sender, key, newKey);
    keys.delete(key);
    keys.set(newKey, entry);
    views.delete(newKey);
  } else if (action === "expire" || action === "persist") {
    entry.hasTtl = action === "expire";
    await (entry.hasTtl ? setKeyTtl(sender, key, TTL_SECONDS) : persistKey(sender, key));
  } else if (action === "delete") {
    await deleteKey(sender, key);
    keys.delete(key);
  } else {
    await editValue(context, model, edit);
  }
};
