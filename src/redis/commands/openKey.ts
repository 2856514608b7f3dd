import type { ByteString } from "helpers/bytes";
import type { Command, CommandSender } from "redis/command";
import { createTypeError } from "redis/commands/WriteError";
import type { AnyCollection, CollectionQuery } from "redis/commands/collection";
import { isKeyType } from "redis/commands/keyTypes";
import {
  appendPageReplies,
  buildPageCommands,
  createUnloadedCollection,
  loadNextPage,
} from "redis/commands/paging";
import { type KeyMetadata, parseKeyMetadata } from "redis/commands/readKeyMetadata";
import { buildStringCommands, parseStringReplies } from "redis/commands/strings";
import { type BulkString, type Reply, expectStatus } from "redis/reply";

const MAX_ATTEMPT_COUNT = 3;

export type KeyContent =
  | { type: "string"; value: BulkString }
  | AnyCollection
  /** A type that the app has no view for. */
  | { type: "other" };

export interface OpenedKey extends KeyMetadata {
  /** The reply to TYPE. */
  typeName: string;
  content: KeyContent;
}

interface ContentReader {
  commands: Command[];
  parseReplies: (replies: Reply[]) => KeyContent | Promise<KeyContent>;
}

const createContentReader = (
  sender: CommandSender,
  key: ByteString,
  typeName: string,
  query: CollectionQuery,
): ContentReader => {
  if (!isKeyType(typeName)) {
    return { commands: [], parseReplies: () => ({ type: "other" }) };
  }
  if (typeName === "string") {
    return {
      commands: buildStringCommands(key),
      parseReplies: (replies) => ({ type: "string", value: parseStringReplies(replies) }),
    };
  }
  const unloaded = createUnloadedCollection(key, typeName, query);
  return {
    commands: buildPageCommands(unloaded),
    parseReplies: async (replies) => {
      const firstPage = appendPageReplies(unloaded, replies);
      const loaded = firstPage.rows.length > 0 ? firstPage : await loadNextPage(sender, firstPage);
      return loaded as AnyCollection;
    },
  };
};

/**
 * Reads the metadata of `key` and its value or first page, or returns null when it does not
 * exist. This takes one round trip when `knownTypeName` is still the type, and two otherwise.
 */
export const openKey = async (
  sender: CommandSender,
  key: ByteString,
  knownTypeName = "",
  query: CollectionQuery = {},
): Promise<OpenedKey | null> => {
  let expectedTypeName = knownTypeName;
  for (let attemptCount = 1; ; attemptCount += 1) {
    // `query` was made for the known type, and could hide the rows of another.
    const activeQuery = expectedTypeName === knownTypeName ? query : {};
    const reader = createContentReader(sender, key, expectedTypeName, activeQuery);
    const [typeReply, memoryReply, ...replies] = await sender.pipeline([
      ["TYPE", key],
      ["MEMORY", "USAGE", key],
      ...reader.commands,
      // Last, so that it also reports a key that expired during the reads.
      ["PTTL", key],
    ]);
    const typeName = expectStatus(typeReply);
    const metadata = parseKeyMetadata(memoryReply, replies.pop());
    if (typeName === "none" || metadata === null) {
      return null;
    }
    if (typeName === expectedTypeName || !isKeyType(typeName)) {
      return {
        typeName,
        ...metadata,
        content: isKeyType(typeName) ? await reader.parseReplies(replies) : { type: "other" },
      };
    }
    if (attemptCount === MAX_ATTEMPT_COUNT) {
      throw createTypeError(typeName, expectedTypeName);
    }
    expectedTypeName = typeName;
  }
};
