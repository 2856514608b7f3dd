import { type ByteString, asBytes } from "helpers/bytes";
import type { Command, CommandSender } from "redis/command";
import { WriteError } from "redis/commands/WriteError";
import type { FieldValuePair } from "redis/commands/collection";
import { runConditionalWrite } from "redis/commands/conditionalWrite";
import { assertValidTtl, deleteKeys, isNoSuchKeyError } from "redis/commands/keyActions";
import { requireType } from "redis/commands/precondition";
import {
  type NewStreamEntry,
  buildEntryArguments,
  rethrowEntryError,
} from "redis/commands/streams";
import { createTemporaryName } from "redis/commands/temporaryName";
import { ReplyError } from "redis/errors";

/** The first value of a key. Every array needs at least one element. */
export type NewKeyContent = { type: "string"; value: ByteString } | NewCollectionContent;

type NewCollectionContent =
  | { type: "hash"; fields: readonly FieldValuePair[] }
  | { type: "list"; items: readonly ByteString[] }
  | { type: "set"; members: readonly ByteString[] }
  | { type: "zset"; members: readonly { member: ByteString; score: number }[] }
  | ({ type: "stream" } & NewStreamEntry);

const buildFillCommand = (key: ByteString, content: NewCollectionContent): Command => {
  switch (content.type) {
    case "hash":
      return ["HSET", key, ...content.fields.flat()];
    case "list":
      return ["RPUSH", key, ...content.items];
    case "set":
      return ["SADD", key, ...content.members];
    case "zset":
      return ["ZADD", key, ...content.members.flatMap(({ member, score }) => [score, member])];
    case "stream":
      return ["XADD", key, ...buildEntryArguments(content)];
  }
};

const buildExpireCommands = (key: ByteString, ttlSeconds: number | undefined): Command[] =>
  ttlSeconds === undefined ? [] : [["EXPIRE", key, ttlSeconds]];

/**
 * No command creates a collection only if it is absent, but RENAMENX can publish a finished one.
 * The temporary name starts with `key`, to match the same ACL prefix, and repeats it as a hash
 * tag, to be in the same cluster slot.
 */
const createByRenaming = async (
  sender: CommandSender,
  key: ByteString,
  content: NewCollectionContent,
  ttlSeconds: number | undefined,
): Promise<void> => {
  const temporaryKey = asBytes(`${key}{${key}}${createTemporaryName()}`);
  const expireCommands = buildExpireCommands(temporaryKey, ttlSeconds);

  // Neither command finds a key yet, so they only reveal a denial before anything is written.
  const probeReplies = await sender.pipeline([...expireCommands, ["RENAMENX", temporaryKey, key]]);
  for (const reply of probeReplies) {
    if (reply instanceof ReplyError && !isNoSuchKeyError(reply)) {
      throw reply;
    }
  }

  // One pipeline, so that a lost connection does not strand the temporary key between two.
  const replies = await sender.pipeline([
    buildFillCommand(temporaryKey, content),
    ...expireCommands,
    ["RENAMENX", temporaryKey, key],
  ]);
  if (replies.at(-1) !== 1) {
    await deleteKeys(sender, [temporaryKey]);
    throw (
      replies.find((reply) => reply instanceof ReplyError) ??
      new WriteError("keyExists", "RENAMENX found an existing key")
    );
  }
};

/** Creates `key` and its TTL atomically. Throws "keyExists" instead of changing an existing key. */
export const createKey = async (
  sender: CommandSender,
  key: ByteString,
  content: NewKeyContent,
  ttlSeconds?: number,
): Promise<void> => {
  if (ttlSeconds !== undefined) {
    assertValidTtl(ttlSeconds);
  }
  if (content.type === "string") {
    const ttlArguments: Command = ttlSeconds === undefined ? [] : ["EX", ttlSeconds];
    if ((await sender.send(["SET", key, content.value, "NX", ...ttlArguments])) === null) {
      throw new WriteError("keyExists", "SET NX found an existing key");
    }
    return;
  }
  const expireCommands = buildExpireCommands(key, ttlSeconds);
  await runConditionalWrite(sender, {
    key,
    preconditions: [requireType(key, "none")],
    commands: [buildFillCommand(key, content), ...expireCommands],
    // EXPIRE changes nothing while the key is missing.
    permissionProbes: expireCommands,
    writeWithoutScript: () => createByRenaming(sender, key, content, ttlSeconds),
  }).catch(rethrowEntryError);
};
