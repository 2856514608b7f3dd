import type { StreamId } from "dev/fakeRedis/Database";
import { type FakeReply, createError } from "dev/fakeRedis/replies";
import type { CommandContext, CommandTable } from "dev/fakeRedis/serverState";

const MAX_ID_PART = 2n ** 64n - 1n;

const formatId = ({ timeMs, sequence }: StreamId): string => [timeMs, sequence].join("-");

const compareIds = (left: StreamId, right: StreamId): number =>
  Number(left.timeMs - right.timeMs || left.sequence - right.sequence);

/** `defaultSequence` applies when `text` has only the time part. */
const parseId = (text: string, defaultSequence = 0n): StreamId => {
  const [, timeMs, sequence = defaultSequence] = /^(\d+)(?:-(\d+))?$/.exec(text) ?? [];
  if (timeMs === undefined || BigInt(timeMs) > MAX_ID_PART || BigInt(sequence) > MAX_ID_PART) {
    throw createError("ERR Invalid stream ID specified as stream command argument");
  }
  return { timeMs: BigInt(timeMs), sequence: BigInt(sequence) };
};

const parseBound = (text: string, defaultSequence: bigint): StreamId => {
  if (text === "-" || text === "+") {
    const part = text === "-" ? 0n : MAX_ID_PART;
    return { timeMs: part, sequence: part };
  }
  return parseId(text, defaultSequence);
};

const generateId = (lastId: StreamId): StreamId => {
  const timeMs = BigInt(Date.now());
  return timeMs > lastId.timeMs
    ? { timeMs, sequence: 0n }
    : { timeMs: lastId.timeMs, sequence: lastId.sequence + 1n };
};

const readRange = ({ database, args }: CommandContext, isReversed: boolean): FakeReply => {
  const { entries } = database.read(args.read(), "stream");
  const [firstBound, secondBound] = [args.read(), args.read()];
  const startId = parseBound(isReversed ? secondBound : firstBound, 0n);
  const endId = parseBound(isReversed ? firstBound : secondBound, MAX_ID_PART);
  const maxCount = Number(args.readFinalOptions([], ["COUNT"]).get("COUNT") ?? Infinity);
  const matches = entries.filter(
    ({ id }) => compareIds(id, startId) >= 0 && compareIds(id, endId) <= 0,
  );
  return (isReversed ? matches.reverse() : matches)
    .slice(0, maxCount)
    .map(({ id, fields }) => [formatId(id), fields]);
};

export const STREAM_COMMANDS: CommandTable = {
  XADD: ({ database, args }) => {
    const key = args.read();
    const options = args.readOptions(["NOMKSTREAM"]);
    const [idText, fields] = [args.read(), args.readPairs().flat()];
    if (options.has("NOMKSTREAM") && !database.find(key, "stream")) {
      return null;
    }
    const stream = database.read(key, "stream");
    const id = idText === "*" ? generateId(stream.lastId) : parseId(idText);
    if (compareIds(id, stream.lastId) <= 0) {
      throw createError(
        "ERR The ID specified in XADD is equal or smaller than the target stream top item",
      );
    }
    stream.entries.push({ id, fields });
    stream.lastId = id;
    database.store(key, "stream", stream);
    return formatId(id);
  },
  XDEL: ({ database, args }) => {
    const stream = database.read(args.read(), "stream");
    const ids = args.readRest().map((idText) => formatId(parseId(idText)));
    const previousLength = stream.entries.length;
    stream.entries = stream.entries.filter(({ id }) => !ids.includes(formatId(id)));
    return previousLength - stream.entries.length;
  },
  XLEN: ({ database, args }) => database.read(args.read(), "stream").entries.length,
  XRANGE: (context) => readRange(context, false),
  XREVRANGE: (context) => readRange(context, true),
};
