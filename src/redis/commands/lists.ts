import type { ByteString } from "helpers/bytes";
import type { Command, CommandSender } from "redis/command";
import { WriteError, requireCompleteBytes } from "redis/commands/WriteError";
import {
  type Collection,
  type ListRow,
  mergeRows,
  omitRow,
  toRowId,
} from "redis/commands/collection";
import { runCollectionWrite, runNativeWrite } from "redis/commands/collectionWrite";
import { checkPreconditions } from "redis/commands/conditionalWrite";
import type { Precondition } from "redis/commands/precondition";
import { createRangeReader, replaceRangeRows } from "redis/commands/rangeReader";
import { createTemporaryName } from "redis/commands/temporaryName";
import { type BulkString, expectBulkString } from "redis/reply";

type List = Collection<"list">;

export type ListEnd = "left" | "right";

const createRow = (index: number, value: BulkString): ListRow => ({ id: `${index}`, index, value });

export const listReader = createRangeReader<"list">({
  buildCommand: ({ key, query }, startOffset, endOffset) =>
    query.isReversed
      ? ["LRANGE", key, -1 - endOffset, -1 - startOffset]
      : ["LRANGE", key, startOffset, endOffset],
  parseRows: ({ query, length }, elements, startOffset) => {
    const values = elements.map(expectBulkString);
    return query.isReversed
      ? values.reverse().map((value, offset) => createRow(length - 1 - startOffset - offset, value))
      : values.map((value, offset) => createRow(startOffset + offset, value));
  },
  isSameRow: (left, right) => left.id === right.id && toRowId(left.value) === toRowId(right.value),
});

/** Adds `distance` to every index from `startIndex` on. */
const shiftRows = (rows: readonly ListRow[], startIndex: number, distance: number): ListRow[] =>
  rows.map((row) => (row.index < startIndex ? row : createRow(row.index + distance, row.value)));

const createListChangedError = (): WriteError =>
  new WriteError("listChanged", "list differs from its loaded rows");

const findIndexes = (list: List, value: ByteString): number[] =>
  list.rows.filter((row) => row.value === value).map((row) => row.index);

/** LPOS and LREM search from the head for 1, and from the tail for -1. */
const getSearchDirection = (list: List): number => (list.query.isReversed ? -1 : 1);

/**
 * An item has no identity besides its index and value. It counts as the same item while its value
 * occurs at exactly the loaded indexes, so a queue that only grows at the far end stays editable.
 * A shifted run of duplicates can pass that check, so a duplicate also needs the same length.
 */
const requireUnshiftedItem = (list: List, row: ListRow): Precondition[] => {
  const value = requireCompleteBytes(row.value);
  const indexes = findIndexes(list, value);
  if (!indexes.includes(row.index)) {
    throw createListChangedError();
  }
  const searchLength = list.cursor === null ? 0 : list.rows.length;
  const searchOptions: Command = ["RANK", getSearchDirection(list), "MAXLEN", searchLength];
  const sameIndexes: Precondition = {
    command: ["LPOS", list.key, value, "COUNT", indexes.length + 1, ...searchOptions],
    expectedReply: indexes,
    createError: createListChangedError,
  };
  const sameLength: Precondition = {
    command: ["LLEN", list.key],
    expectedReply: list.length,
    createError: createListChangedError,
  };
  return indexes.length === 1 ? [sameIndexes] : [sameIndexes, sameLength];
};

export const pushListItem = async (
  sender: CommandSender,
  list: List,
  end: ListEnd,
  value: ByteString,
): Promise<List> => {
  const commandName = end === "left" ? "LPUSHX" : "RPUSHX";
  const { length } = await runNativeWrite(sender, list, [commandName, list.key, value]);
  const newRow = createRow(end === "left" ? 0 : length - 1, value);
  const otherRows = end === "left" ? shiftRows(list.rows, 0, 1) : omitRow(list.rows, newRow.id);
  const displayedEnd: ListEnd = list.query.isReversed ? "right" : "left";
  if (end === displayedEnd) {
    return replaceRangeRows({ ...list, length }, [newRow, ...otherRows]);
  }
  const rows = list.cursor === null ? [...otherRows, newRow] : otherRows;
  return replaceRangeRows({ ...list, length }, rows);
};

export interface SaveListItemOptions {
  /** The user has accepted that, without scripting, the list can shift just before the write. */
  isRiskConfirmed?: boolean;
}

/** Replaces the item of `row`. Throws "listChanged" or "listSetNeedsConfirmation". */
export const saveListItem = async (
  sender: CommandSender,
  list: List,
  row: ListRow,
  value: ByteString,
  { isRiskConfirmed = false }: SaveListItemOptions = {},
): Promise<List> => {
  const command: Command = ["LSET", list.key, row.index, value];
  const length = await runCollectionWrite(sender, list, {
    preconditions: requireUnshiftedItem(list, row),
    commands: [command],
    writeWithoutScript: async () => {
      if (!isRiskConfirmed) {
        throw new WriteError("listSetNeedsConfirmation", "LSET without a script is not atomic");
      }
      return (await runNativeWrite(sender, list, command)).length;
    },
  });
  return replaceRangeRows({ ...list, length }, mergeRows(list.rows, [createRow(row.index, value)]));
};

/** LREM removes by value, so a duplicate is first replaced by a marker that only it holds. */
const buildRemoval = (list: List, row: ListRow, value: ByteString) => {
  const direction = getSearchDirection(list);
  if (findIndexes(list, value).length === 1) {
    return { commands: [["LREM", list.key, direction, value]] satisfies Command[] };
  }
  const marker = createTemporaryName();
  const removeMarker: Command = ["LREM", list.key, direction, marker];
  return {
    commands: [["LSET", list.key, row.index, marker], removeMarker] satisfies Command[],
    permissionProbes: [removeMarker],
  };
};

/** Removes the item of `row`. Throws "listChanged" or "listItemNotUnique". */
export const removeListItem = async (
  sender: CommandSender,
  list: List,
  row: ListRow,
): Promise<List> => {
  const value = requireCompleteBytes(row.value);
  const isUniqueInWholeList: Precondition = {
    command: ["LPOS", list.key, value, "COUNT", 2],
    expectedReply: [row.index],
    createError: (indexesReply) =>
      Array.isArray(indexesReply) && indexesReply.length > 1
        ? new WriteError("listItemNotUnique", "LREM cannot select one of several equal items")
        : createListChangedError(),
  };
  const length = await runCollectionWrite(sender, list, {
    preconditions: requireUnshiftedItem(list, row),
    ...buildRemoval(list, row, value),
    writeWithoutScript: async () => {
      await checkPreconditions(sender, [isUniqueInWholeList]);
      const removal = await runNativeWrite(sender, list, ["LREM", list.key, 1, value]);
      if (removal.reply === 0) {
        throw createListChangedError();
      }
      return removal.length;
    },
  });
  const rows = shiftRows(omitRow(list.rows, row.id), row.index, -1);
  return replaceRangeRows({ ...list, length }, rows);
};
