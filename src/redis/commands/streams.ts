import { type ByteString, asBytes } from "helpers/bytes";
import type { Command, CommandSender } from "redis/command";
import { WriteError } from "redis/commands/WriteError";
import {
  type Collection,
  type FieldValuePair,
  INITIAL_CURSOR,
  type PageReader,
  type StreamRow,
  mergeRows,
  omitRow,
  parsePairs,
} from "redis/commands/collection";
import { runNativeWrite } from "redis/commands/collectionWrite";
import { ReplyError } from "redis/errors";
import { type Reply, expectArray, expectBytes } from "redis/reply";

export const STREAM_PAGE_SIZE = 50;
export const AUTOMATIC_ENTRY_ID = asBytes("*");

const ENTRY_ID = /^(\*|\d+(-(\d+|\*))?)$/;

type Stream = Collection<"stream">;

export interface NewStreamEntry {
  /** Defaults to `AUTOMATIC_ENTRY_ID`. */
  id?: ByteString | undefined;
  fields: readonly FieldValuePair[];
}

const parseRow = (entryReply: Reply): StreamRow => {
  const [idReply, fieldsReply] = expectArray(entryReply);
  return { id: expectBytes(idReply), fields: parsePairs(expectArray(fieldsReply)) };
};

/** Reads one entry more than a page. Its ID is the next cursor, which no write can shift. */
export const streamReader: PageReader<"stream"> = {
  buildCommand: ({ key }, cursor) => {
    const endId = cursor === INITIAL_CURSOR ? "+" : cursor;
    return ["XREVRANGE", key, endId, "-", "COUNT", STREAM_PAGE_SIZE + 1];
  },
  appendPage: (stream, reply) => {
    const pageRows = expectArray(reply).map(parseRow);
    return {
      ...stream,
      rows: mergeRows(stream.rows, pageRows.slice(0, STREAM_PAGE_SIZE)),
      cursor: pageRows[STREAM_PAGE_SIZE]?.id ?? null,
    };
  },
};

/** Returns the milliseconds part of `entryId`, which is a Unix time for a generated ID. */
export const getEntryTimeMs = (entryId: string): number => Number.parseInt(entryId, 10);

/** Returns the arguments of XADD from the ID on. XADD would read "MAXLEN" as an option. */
export const buildEntryArguments = ({
  id = AUTOMATIC_ENTRY_ID,
  fields,
}: NewStreamEntry): Command => {
  if (!ENTRY_ID.test(id)) {
    throw new WriteError("invalidStreamId", `id does not match ${String(ENTRY_ID)}`);
  }
  return [id, ...fields.flat()];
};

/** Throws the `WriteError` for an XADD reply that rejects the ID, or else `error` itself. */
export const rethrowEntryError = (error: unknown): never => {
  if (error instanceof ReplyError && error.message.includes("Invalid stream ID")) {
    throw new WriteError("invalidStreamId", error.message);
  }
  if (error instanceof ReplyError && error.message.includes("The ID specified in XADD")) {
    throw new WriteError("streamIdTooSmall", error.message);
  }
  throw error;
};

/** The first row of the result is the new entry, with the ID that the server assigned. */
export const addStreamEntry = async (
  sender: CommandSender,
  stream: Stream,
  entry: NewStreamEntry,
): Promise<Stream> => {
  const command: Command = ["XADD", stream.key, "NOMKSTREAM", ...buildEntryArguments(entry)];
  const { reply, length } = await runNativeWrite(sender, stream, command).catch(rethrowEntryError);
  const newRow = { id: expectBytes(reply), fields: [...entry.fields] };
  return { ...stream, length, rows: [newRow, ...omitRow(stream.rows, newRow.id)] };
};

export const removeStreamEntry = async (
  sender: CommandSender,
  stream: Stream,
  row: StreamRow,
): Promise<Stream> => {
  const { length } = await runNativeWrite(sender, stream, ["XDEL", stream.key, row.id]);
  return { ...stream, length, rows: omitRow(stream.rows, row.id) };
};
