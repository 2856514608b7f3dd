import { type ByteString, asBytes } from "helpers/bytes";
import type { Command } from "redis/command";
import type { CollectionType } from "redis/commands/keyTypes";
import { type BulkString, type Reply, expectBulkString } from "redis/reply";

export type FieldValuePair<Value = ByteString> = readonly [field: Value, value: Value];

export interface HashRow {
  id: string;
  field: BulkString;
  value: BulkString;
}

export interface ListRow {
  id: string;
  /** Counted from the head, also in reverse order. */
  index: number;
  value: BulkString;
}

export interface SetRow {
  id: string;
  member: BulkString;
}

export interface SortedSetRow {
  id: string;
  member: BulkString;
  /** The shortest text that identifies the stored double, or "inf" or "-inf". */
  score: string;
}

export interface StreamRow {
  /** The entry ID, such as "1700000000000-0". */
  id: ByteString;
  /** In stored order. A field can occur more than once. */
  fields: FieldValuePair<BulkString>[];
}

export interface RowByType {
  hash: HashRow;
  list: ListRow;
  set: SetRow;
  zset: SortedSetRow;
  stream: StreamRow;
}

export interface CollectionQuery {
  /** A glob for hash fields, set members and sorted-set members. Other types ignore it. */
  pattern?: ByteString | undefined;
  /** Lists from the tail, and sorted sets from the highest score. Other types ignore it. */
  isReversed?: boolean | undefined;
}

/** The loaded part of a collection. Paging and writes return an updated copy. */
export interface Collection<Type extends CollectionType = CollectionType> {
  key: ByteString;
  type: Type;
  query: CollectionQuery;
  /** In display order. Each `id` is unique. */
  rows: readonly RowByType[Type][];
  /** The element count on the server, whatever `query` is. */
  length: number;
  /** Opaque. Null when every row has been loaded. */
  cursor: ByteString | null;
}

/** A union that narrows on `type`. */
export type AnyCollection = { [Type in CollectionType]: Collection<Type> }[CollectionType];

export interface PageReader<Type extends CollectionType> {
  /** Returns the command that reads the page at `cursor`. */
  buildCommand: (collection: Collection<Type>, cursor: ByteString) => Command;
  appendPage: (collection: Collection<Type>, reply: Reply | undefined) => Collection<Type>;
}

export const INITIAL_CURSOR = asBytes("0");

const LENGTH_COMMAND_NAMES = {
  hash: "HLEN",
  list: "LLEN",
  set: "SCARD",
  zset: "ZCARD",
  stream: "XLEN",
} as const;

export const buildLengthCommand = ({ type, key }: Pick<Collection, "type" | "key">): Command => [
  LENGTH_COMMAND_NAMES[type],
  key,
];

/** Returns whether the key goes with its next removed element. An empty stream stays. */
export const hasOnlyLastElement = ({
  type,
  length,
}: Pick<Collection, "type" | "length">): boolean => type !== "stream" && length === 1;

/** Returns whether the server has removed the key together with its last element. */
export const isKeyRemoved = ({ type, length }: Pick<Collection, "type" | "length">): boolean =>
  type !== "stream" && length === 0;

export const toRowId = (name: BulkString): string =>
  typeof name === "string" ? name : `${name.bytes}…${name.length}`;

/** Groups the flat array `elements` of a reply into consecutive pairs. */
export const parsePairs = (elements: readonly Reply[]): FieldValuePair<BulkString>[] =>
  Array.from({ length: elements.length / 2 }, (_, pairIndex) => [
    expectBulkString(elements[pairIndex * 2]),
    expectBulkString(elements[pairIndex * 2 + 1]),
  ]);

/** Appends `newRows`. One whose `id` is already present replaces that row at its index. */
export const mergeRows = <Row extends { id: string }>(
  rows: readonly Row[],
  newRows: readonly Row[],
): Row[] => [...new Map([...rows, ...newRows].map((row) => [row.id, row])).values()];

export const omitRow = <Row extends { id: string }>(rows: readonly Row[], id: string): Row[] =>
  rows.filter((row) => row.id !== id);
