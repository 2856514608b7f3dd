import { asBytes } from "helpers/bytes";
import { unwrapReply } from "redis/RedisClient";
import type { Command, CommandSender } from "redis/command";
import type { Collection, CollectionQuery } from "redis/commands/collection";
import type { CollectionType } from "redis/commands/keyTypes";
import { openKey } from "redis/commands/openKey";
import { loadNextPage } from "redis/commands/paging";
import type { Reply } from "redis/reply";

/** Both connections are set while tests run, and the server is empty before each test. */
export interface CommandLayerContext {
  /** The app's connection. */
  sender: CommandSender;
  /** An unrestricted connection, which prepares, changes and inspects keys. */
  otherClient: CommandSender;
  hasScripting: boolean;
}

export const KEY = asBytes("key");

/** Sends one command whose arguments are `words`, each with one character per byte. */
export const sendWords = (sender: CommandSender, ...words: (string | number)[]): Promise<Reply> =>
  sender.send(words.map((word) => asBytes(String(word))));

/** Returns `prefix` followed by each number below `count`. */
export const createNames = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix}${index}`);

/** Returns a sender that awaits `onPipeline` before it forwards each round trip to `sender`. */
export const interceptSender = (
  sender: CommandSender,
  onPipeline: (commands: readonly Command[]) => unknown,
): CommandSender => {
  const pipeline: CommandSender["pipeline"] = async (commands) => {
    await onPipeline(commands);
    return sender.pipeline(commands);
  };
  return { pipeline, send: async (command) => unwrapReply(await pipeline([command])) };
};

export const createTestHelpers = (context: CommandLayerContext) => {
  /** Runs `line`, split at spaces, and then `moreWords` as one command of the other client. */
  const runCommand = (line: string, ...moreWords: (string | number)[]) =>
    sendWords(context.otherClient, ...line.split(" "), ...moreWords);

  return {
    runCommand,

    openCollection: async <Type extends CollectionType>(type: Type, query?: CollectionQuery) =>
      (await openKey(context.sender, KEY, type, query)).content as unknown as Collection<Type>,

    loadAllPages: async <Type extends CollectionType>(firstPage: Collection<Type>) => {
      let collection = firstPage;
      while (collection.cursor !== null) {
        collection = await loadNextPage(context.sender, collection);
      }
      return collection;
    },

    /** Returns a sender on which the other client runs `line` just before `commandName` or EVAL. */
    raceWrite: (commandName: string, line: string) => {
      const writeName = context.hasScripting ? "EVAL" : commandName;
      let hasRaced = false;
      return interceptSender(context.sender, async (commands) => {
        if (!hasRaced && commands.some(([name]) => name === writeName)) {
          hasRaced = true;
          await runCommand(line);
        }
      });
    },
  };
};
