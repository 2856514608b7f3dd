import { type ByteString, asBytes } from "helpers/bytes";
import type { CommandSender } from "redis/command";
import { ConflictError, requireCompleteBytes } from "redis/commands/WriteError";
import {
  type Collection,
  type PageReader,
  type SortedSetRow,
  omitRow,
  parsePairs,
  toRowId,
} from "redis/commands/collection";
import { addElement, runCollectionWrite, runNativeWrite } from "redis/commands/collectionWrite";
import { createRangeReader, replaceRangeRows } from "redis/commands/rangeReader";
import { createScanReader } from "redis/commands/scanReader";
import { formatScore, parseScore } from "redis/commands/scores";
import { type BulkString, type Reply, expectBytes } from "redis/reply";

type SortedSet = Collection<"zset">;

const createRow = (member: BulkString, score: number): SortedSetRow => ({
  id: toRowId(member),
  member,
  score: formatScore(score),
});

const parseRows = (elements: Reply[]): SortedSetRow[] =>
  parsePairs(elements).map(([member, score]) => createRow(member, parseScore(expectBytes(score))));

/** The server's order: by score, then by the member's bytes. */
const compareRanks = (left: SortedSetRow, right: SortedSetRow): number =>
  left.score === right.score
    ? Number(left.id > right.id) - Number(left.id < right.id)
    : parseScore(left.score) - parseScore(right.score);

const compareRows = ({ query }: SortedSet, left: SortedSetRow, right: SortedSetRow): number =>
  query.isReversed ? compareRanks(right, left) : compareRanks(left, right);

const sortRows = (sortedSet: SortedSet, rows: readonly SortedSetRow[]): SortedSetRow[] =>
  [...rows].sort((left, right) => compareRows(sortedSet, left, right));

const rankReader = createRangeReader<"zset">({
  buildCommand: ({ key, query }, startOffset, endOffset) => [
    query.isReversed ? "ZREVRANGE" : "ZRANGE",
    key,
    startOffset,
    endOffset,
    "WITHSCORES",
  ],
  parseRows: (_, elements) => parseRows(elements),
  isSameRow: (left, right) => left.id === right.id && left.score === right.score,
});

const patternReader = createScanReader<"zset">("ZSCAN", parseRows);

/** Only ZSCAN takes a pattern, and its results are unordered. */
export const sortedSetReader: PageReader<"zset"> = {
  buildCommand: (sortedSet, cursor) =>
    (sortedSet.query.pattern ? patternReader : rankReader).buildCommand(sortedSet, cursor),
  appendPage: (sortedSet, reply) => {
    if (!sortedSet.query.pattern) {
      return rankReader.appendPage(sortedSet, reply);
    }
    const scanned = patternReader.appendPage(sortedSet, reply);
    return { ...scanned, rows: sortRows(scanned, scanned.rows) };
  },
};

const replaceRows = (sortedSet: SortedSet, rows: readonly SortedSetRow[]): SortedSet =>
  sortedSet.query.pattern ? { ...sortedSet, rows } : replaceRangeRows(sortedSet, rows);

/** Puts `row` at its rank, unless that rank is in a page that has not been loaded. */
const insertRow = (sortedSet: SortedSet, row: SortedSetRow): SortedSet => {
  const otherRows = omitRow(sortedSet.rows, row.id);
  const lastRow = sortedSet.rows.at(-1);
  const hasUnloadedRanks = !sortedSet.query.pattern && sortedSet.cursor !== null;
  if (hasUnloadedRanks && (!lastRow || compareRows(sortedSet, row, lastRow) > 0)) {
    return replaceRows(sortedSet, otherRows);
  }
  return replaceRows(sortedSet, sortRows(sortedSet, [...otherRows, row]));
};

/** Throws "memberExists" instead of changing the score of an existing member. */
export const addSortedSetMember = async (
  sender: CommandSender,
  sortedSet: SortedSet,
  member: ByteString,
  score: number,
): Promise<SortedSet> => {
  const length = await addElement(sender, sortedSet, {
    existenceRead: ["ZSCORE", sortedSet.key, member],
    absentReply: null,
    command: ["ZADD", sortedSet.key, "NX", score, member],
    errorCode: "memberExists",
  });
  return insertRow({ ...sortedSet, length }, createRow(member, score));
};

const createScoreConflict = (scoreReply: Reply): ConflictError =>
  new ConflictError(
    scoreReply === null ? null : asBytes(formatScore(parseScore(expectBytes(scoreReply)))),
  );

/**
 * Changes the score of `row`. Throws a `ConflictError` unless the server holds `expectedScore`;
 * to overwrite, call again with the error's `currentValue`, which is a score's text or null.
 */
export const saveSortedSetScore = async (
  sender: CommandSender,
  sortedSet: SortedSet,
  row: SortedSetRow,
  score: number,
  expectedScore: string | null = row.score,
): Promise<SortedSet> => {
  const { key } = sortedSet;
  const member = requireCompleteBytes(row.member);
  const expectedReply = expectedScore === null ? null : parseScore(expectedScore);
  const command = ["ZADD", key, expectedScore === null ? "NX" : "XX", "CH", score, member] as const;
  const length = await runCollectionWrite(sender, sortedSet, {
    preconditions: [
      { command: ["ZSCORE", key, member], expectedReply, createError: createScoreConflict },
    ],
    commands: [command],
    writeWithoutScript: async () => {
      const update = await runNativeWrite(sender, sortedSet, command);
      if (update.reply === 0 && score !== expectedReply) {
        throw createScoreConflict(await sender.send(["ZSCORE", key, member]));
      }
      return update.length;
    },
  });
  return insertRow({ ...sortedSet, length }, createRow(member, score));
};

export const removeSortedSetMember = async (
  sender: CommandSender,
  sortedSet: SortedSet,
  row: SortedSetRow,
): Promise<SortedSet> => {
  const member = requireCompleteBytes(row.member);
  const { length } = await runNativeWrite(sender, sortedSet, ["ZREM", sortedSet.key, member]);
  return replaceRows({ ...sortedSet, length }, omitRow(sortedSet.rows, row.id));
};
