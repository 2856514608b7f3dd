import {
  INITIAL_CURSOR,
  type PageReader,
  type RowByType,
  mergeRows,
} from "redis/commands/collection";
import { type Reply, expectArray, expectBytes } from "redis/reply";

const SCAN_COUNT = 100;
/** COUNT bounds the elements examined, and a pattern discards most of them. */
const FILTERED_SCAN_COUNT = 2000;

/** Returns a reader on HSCAN, SSCAN or ZSCAN, which can return an element more than once. */
export const createScanReader = <Type extends "hash" | "set" | "zset">(
  commandName: "HSCAN" | "SSCAN" | "ZSCAN",
  parseRows: (elements: Reply[]) => RowByType[Type][],
): PageReader<Type> => ({
  buildCommand: ({ key, query: { pattern } }, cursor) =>
    pattern
      ? [commandName, key, cursor, "MATCH", pattern, "COUNT", FILTERED_SCAN_COUNT]
      : [commandName, key, cursor, "COUNT", SCAN_COUNT],

  appendPage: (collection, reply) => {
    const [cursorReply, elementsReply] = expectArray(reply);
    const cursor = expectBytes(cursorReply);
    return {
      ...collection,
      rows: mergeRows(collection.rows, parseRows(expectArray(elementsReply))),
      cursor: cursor === INITIAL_CURSOR ? null : cursor,
    };
  },
});
