import type { ByteString } from "helpers/bytes";
import type { CommandSender } from "redis/command";
import { ConflictError, createTypeError } from "redis/commands/WriteError";
import type { AnyCollection, RowByType } from "redis/commands/collection";
import type { NewKeyContent } from "redis/commands/createKey";
import { addHashField, removeHashField, saveHashField } from "redis/commands/hashes";
import type { CollectionType, KeyType } from "redis/commands/keyTypes";
import { type ListEnd, pushListItem, removeListItem, saveListItem } from "redis/commands/lists";
import type { KeyContent } from "redis/commands/openKey";
import { parseScore } from "redis/commands/scores";
import { addSetMember, removeSetMember } from "redis/commands/sets";
import {
  addSortedSetMember,
  removeSortedSetMember,
  saveSortedSetScore,
} from "redis/commands/sortedSets";
import { addStreamEntry, removeStreamEntry } from "redis/commands/streams";
import { saveString } from "redis/commands/strings";

/** A row together with the type of its collection, as a union that narrows on `type`. */
export type KeyElement = {
  [Type in CollectionType]: { type: Type; row: RowByType[Type] };
}[CollectionType];

/** What has a replaceable value: a string, a hash field, a list item or a member's score. */
export type EditTarget =
  { type: "string" } | Extract<KeyElement, { type: "hash" | "list" | "zset" }>;

export interface ValueEdit {
  target: EditTarget;
  /** For a sorted set, the text of the score. */
  value: ByteString;
  /** The value that the user last saw, or null after seeing that the element was removed. */
  expectedValue: ByteString | null;
  /** See `SaveListItemOptions`. */
  isRiskConfirmed?: boolean;
}

const requireContent = <Type extends KeyType>(
  content: KeyContent,
  type: Type,
): Extract<KeyContent, { type: Type }> => {
  if (content.type !== type) {
    throw createTypeError(content.type, type);
  }
  return content as Extract<KeyContent, { type: Type }>;
};

const getOnlyElement = <Element>(elements: readonly Element[]): Element => {
  const [element] = elements;
  if (element === undefined || elements.length > 1) {
    throw new RangeError(`elements has length ${elements.length}, expected 1`);
  }
  return element;
};

const writeValue = async (
  sender: CommandSender,
  key: ByteString,
  content: KeyContent,
  { target, value, expectedValue, isRiskConfirmed = false }: ValueEdit,
): Promise<KeyContent> => {
  switch (target.type) {
    case "string":
      if (expectedValue === null) {
        throw createTypeError("none", "string");
      }
      await saveString(sender, key, value, expectedValue);
      return { ...requireContent(content, "string"), value };
    case "hash":
      return saveHashField(
        sender,
        requireContent(content, "hash"),
        target.row,
        value,
        expectedValue,
      );
    case "list":
      return saveListItem(sender, requireContent(content, "list"), target.row, value, {
        isRiskConfirmed,
      });
    case "zset":
      return saveSortedSetScore(
        sender,
        requireContent(content, "zset"),
        target.row,
        parseScore(value),
        expectedValue,
      );
  }
};

/**
 * Applies `edit` and returns the updated content. A server that already holds the new value, as
 * after a save whose reply was lost, is not a conflict.
 */
export const saveValue = async (
  sender: CommandSender,
  key: ByteString,
  content: KeyContent,
  edit: ValueEdit,
): Promise<KeyContent> => {
  try {
    return await writeValue(sender, key, content, edit);
  } catch (error) {
    if (error instanceof ConflictError && error.currentValue === edit.value) {
      return writeValue(sender, key, content, { ...edit, expectedValue: edit.value });
    }
    throw error;
  }
};

/** Adds the one element of `addition`, and returns the updated collection. */
export const addElement = (
  sender: CommandSender,
  content: KeyContent,
  addition: NewKeyContent,
  listEnd: ListEnd,
): Promise<AnyCollection> => {
  switch (addition.type) {
    case "hash":
      return addHashField(
        sender,
        requireContent(content, "hash"),
        ...getOnlyElement(addition.fields),
      );
    case "list":
      return pushListItem(
        sender,
        requireContent(content, "list"),
        listEnd,
        getOnlyElement(addition.items),
      );
    case "set":
      return addSetMember(sender, requireContent(content, "set"), getOnlyElement(addition.members));
    case "zset": {
      const { member, score } = getOnlyElement(addition.members);
      return addSortedSetMember(sender, requireContent(content, "zset"), member, score);
    }
    case "stream":
      return addStreamEntry(sender, requireContent(content, "stream"), addition);
    case "string":
      throw new TypeError('addition.type "string" has no elements');
  }
};

export const removeElement = (
  sender: CommandSender,
  content: KeyContent,
  { type, row }: KeyElement,
): Promise<AnyCollection> => {
  switch (type) {
    case "hash":
      return removeHashField(sender, requireContent(content, type), row);
    case "list":
      return removeListItem(sender, requireContent(content, type), row);
    case "set":
      return removeSetMember(sender, requireContent(content, type), row);
    case "zset":
      return removeSortedSetMember(sender, requireContent(content, type), row);
    case "stream":
      return removeStreamEntry(sender, requireContent(content, type), row);
  }
};
