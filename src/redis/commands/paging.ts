import type { ByteString } from "helpers/bytes";
import type { Command, CommandSender } from "redis/command";
import { createTypeError } from "redis/commands/WriteError";
import {
  type Collection,
  type CollectionQuery,
  INITIAL_CURSOR,
  type PageReader,
  buildLengthCommand,
} from "redis/commands/collection";
import { hashReader } from "redis/commands/hashes";
import type { CollectionType } from "redis/commands/keyTypes";
import { listReader } from "redis/commands/lists";
import { setReader } from "redis/commands/sets";
import { sortedSetReader } from "redis/commands/sortedSets";
import { streamReader } from "redis/commands/streams";
import { type Reply, expectInteger, expectStatus } from "redis/reply";

/** How long one load continues through pages that add no row. */
export const MAX_LOAD_DURATION_MS = 2000;

const PAGE_READERS: { [Type in CollectionType]: PageReader<Type> } = {
  hash: hashReader,
  list: listReader,
  set: setReader,
  zset: sortedSetReader,
  stream: streamReader,
};

export const createUnloadedCollection = <Type extends CollectionType>(
  key: ByteString,
  type: Type,
  query: CollectionQuery,
): Collection<Type> => ({ key, type, query, rows: [], length: 0, cursor: INITIAL_CURSOR });

/** Returns the commands that read the length and the next page. */
export const buildPageCommands = <Type extends CollectionType>(
  collection: Collection<Type>,
): Command[] => [
  buildLengthCommand(collection),
  PAGE_READERS[collection.type].buildCommand(collection, collection.cursor ?? INITIAL_CURSOR),
];

/** Applies the replies to `buildPageCommands`. */
export const appendPageReplies = <Type extends CollectionType>(
  collection: Collection<Type>,
  [lengthReply, pageReply]: Reply[],
): Collection<Type> =>
  PAGE_READERS[collection.type].appendPage(
    { ...collection, length: expectInteger(lengthReply) },
    pageReply,
  );

const readPage = async <Type extends CollectionType>(
  sender: CommandSender,
  collection: Collection<Type>,
): Promise<Collection<Type>> => {
  const [typeReply, ...pageReplies] = await sender.pipeline([
    ["TYPE", collection.key],
    ...buildPageCommands(collection),
  ]);
  const typeName: string = expectStatus(typeReply);
  if (typeName !== collection.type) {
    throw createTypeError(typeName, collection.type);
  }
  return appendPageReplies(collection, pageReplies);
};

/**
 * Returns `collection` with more rows. The rows are unchanged and `cursor` is not null when a
 * pattern matched nothing within `MAX_LOAD_DURATION_MS`, or before `signal` was aborted.
 * Throws "keyGone" or "typeChanged".
 */
export const loadNextPage = async <Type extends CollectionType>(
  sender: CommandSender,
  collection: Collection<Type>,
  signal?: AbortSignal,
): Promise<Collection<Type>> => {
  const deadline = Date.now() + MAX_LOAD_DURATION_MS;
  const initialRowCount = collection.rows.length;
  let current = collection;
  while (current.cursor !== null) {
    current = await readPage(sender, current);
    const hasDroppedRows = current.rows.length < initialRowCount;
    const hasNewRows = current.rows.length > initialRowCount;
    if (hasNewRows || (!hasDroppedRows && (Date.now() >= deadline || signal?.aborted))) {
      break;
    }
  }
  return current;
};

/** Returns the first page of the same key for another `query`. */
export const queryCollection = <Type extends CollectionType>(
  sender: CommandSender,
  { key, type }: Collection<Type>,
  query: CollectionQuery,
  signal?: AbortSignal,
): Promise<Collection<Type>> =>
  loadNextPage(sender, createUnloadedCollection(key, type, query), signal);
