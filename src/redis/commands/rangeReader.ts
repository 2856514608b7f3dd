import { asBytes } from "helpers/bytes";
import type { Command } from "redis/command";
import type { Collection, PageReader, RowByType } from "redis/commands/collection";
import { type Reply, expectArray } from "redis/reply";

export const RANGE_PAGE_SIZE = 100;
/** Loaded rows that the next page reads again, to detect that the elements have shifted. */
const OVERLAP_ROW_COUNT = 3;

type RangeType = "list" | "zset";

interface RangeAccess<Type extends RangeType> {
  /** Both offsets are inclusive, and count in display order. */
  buildCommand: (collection: Collection<Type>, startOffset: number, endOffset: number) => Command;
  parseRows: (
    collection: Collection<Type>,
    elements: Reply[],
    startOffset: number,
  ) => RowByType[Type][];
  isSameRow: (left: RowByType[Type], right: RowByType[Type]) => boolean;
}

/** Returns `collection` with `rows`. The cursor of a range is the offset of its next page. */
export const replaceRangeRows = <Type extends RangeType>(
  collection: Collection<Type>,
  rows: readonly RowByType[Type][],
): Collection<Type> => ({
  ...collection,
  rows,
  cursor: rows.length < collection.length ? asBytes(String(rows.length)) : null,
});

const getStartOffset = ({ rows }: Collection): number =>
  Math.max(0, rows.length - OVERLAP_ROW_COUNT);

/**
 * Returns a reader that pages by offset. After a shift, appending would repeat or skip elements,
 * so `appendPage` drops the rows and keeps the cursor: the next command then reads from offset 0.
 */
export const createRangeReader = <Type extends RangeType>(
  access: RangeAccess<Type>,
): PageReader<Type> => ({
  buildCommand: (collection, cursor) =>
    access.buildCommand(
      collection,
      getStartOffset(collection),
      Number(cursor) + RANGE_PAGE_SIZE - 1,
    ),

  appendPage: (collection, reply) => {
    const startOffset = getStartOffset(collection);
    const pageRows = access.parseRows(collection, expectArray(reply), startOffset);
    const isOverlapUnchanged = collection.rows.slice(startOffset).every((row, overlapIndex) => {
      const pageRow = pageRows[overlapIndex];
      return pageRow !== undefined && access.isSameRow(row, pageRow);
    });
    const rows = [...collection.rows.slice(0, startOffset), ...pageRows];
    const hasUniqueIds = new Set(rows.map((row) => row.id)).size === rows.length;
    return isOverlapUnchanged && hasUniqueIds
      ? replaceRangeRows(collection, rows)
      : { ...collection, rows: [] };
  },
});
