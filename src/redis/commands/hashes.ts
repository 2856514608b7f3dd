import type { ByteString } from "helpers/bytes";
import type { Command, CommandSender } from "redis/command";
import { ConflictError, requireCompleteBytes } from "redis/commands/WriteError";
import {
  type Collection,
  type HashRow,
  mergeRows,
  omitRow,
  parsePairs,
  toRowId,
} from "redis/commands/collection";
import { addElement, runCollectionWrite, runNativeWrite } from "redis/commands/collectionWrite";
import { isCommandUnavailable } from "redis/commands/commandAvailability";
import { createScanReader } from "redis/commands/scanReader";
import { ReplyError } from "redis/errors";
import { type BulkString, expectArray, expectBulkString, expectInteger } from "redis/reply";

type Hash = Collection<"hash">;

const createRow = (field: BulkString, value: BulkString): HashRow => ({
  id: toRowId(field),
  field,
  value,
});

export const hashReader = createScanReader<"hash">("HSCAN", (elements) =>
  parsePairs(elements).map(([field, value]) => createRow(field, value)),
);

/** Throws "fieldExists" instead of overwriting. The new row comes first. */
export const addHashField = async (
  sender: CommandSender,
  hash: Hash,
  field: ByteString,
  value: ByteString,
): Promise<Hash> => {
  const length = await addElement(sender, hash, {
    existenceRead: ["HEXISTS", hash.key, field],
    absentReply: 0,
    command: ["HSETNX", hash.key, field, value],
    errorCode: "fieldExists",
  });
  return { ...hash, length, rows: [createRow(field, value), ...omitRow(hash.rows, field)] };
};

/** Sets a field on a server without HSETEX, and restores the TTL that HSET removes. */
const setFieldAndRestoreTtl = async (
  sender: CommandSender,
  hash: Hash,
  field: ByteString,
  value: ByteString,
): Promise<void> => {
  const fieldArguments: Command = ["FIELDS", 1, field];
  const [expiryReply] = await sender.pipeline([["HPEXPIRETIME", hash.key, ...fieldArguments]]);
  const hasFieldTtls = !(
    expiryReply instanceof ReplyError && expiryReply.code === "unknownCommand"
  );
  const expiryTime = hasFieldTtls ? expectInteger(expectArray(expiryReply)[0]) : -1;
  if (expiryTime <= 0) {
    await runNativeWrite(sender, hash, ["HSET", hash.key, field, value]);
    return;
  }
  const restoreTtl: Command = ["HPEXPIREAT", hash.key, expiryTime, ...fieldArguments];
  // Setting the current expiry changes nothing, and fails before HSET if it is denied.
  await sender.send(restoreTtl);
  const replies = await sender.pipeline([["HSET", hash.key, field, value], restoreTtl]);
  const error = replies.find((reply) => reply instanceof ReplyError);
  if (error) {
    throw error;
  }
};

/** Sets an existing field with HSETEX, which neither recreates it nor removes its TTL. */
const updateFieldWithoutScript = async (
  sender: CommandSender,
  hash: Hash,
  field: ByteString,
  value: ByteString,
): Promise<void> => {
  try {
    const command: Command = ["HSETEX", hash.key, "FXX", "KEEPTTL", "FIELDS", 1, field, value];
    if ((await runNativeWrite(sender, hash, command)).reply === 0) {
      throw new ConflictError(null);
    }
  } catch (error) {
    if (!(error instanceof ReplyError && isCommandUnavailable(error, "hsetex"))) {
      throw error;
    }
    await setFieldAndRestoreTtl(sender, hash, field, value);
  }
};

/**
 * Replaces the value of `row` and keeps the field's own TTL. Throws a `ConflictError` unless the
 * server holds `expectedValue`; to overwrite, call again with the error's `currentValue`.
 */
export const saveHashField = async (
  sender: CommandSender,
  hash: Hash,
  row: HashRow,
  value: ByteString,
  expectedValue: BulkString | null = row.value,
): Promise<Hash> => {
  const field = requireCompleteBytes(row.field);
  const length = await runCollectionWrite(sender, hash, {
    preconditions: [
      {
        command: ["HGET", hash.key, field],
        expectedReply: expectedValue === null ? null : requireCompleteBytes(expectedValue),
        createError: (reply) => new ConflictError(reply === null ? null : expectBulkString(reply)),
      },
    ],
    commands: [["HSET", hash.key, field, value]],
    ttlField: field,
    writeWithoutScript: async () => {
      await (expectedValue === null
        ? addHashField(sender, hash, field, value)
        : updateFieldWithoutScript(sender, hash, field, value));
    },
  });
  return { ...hash, length, rows: mergeRows(hash.rows, [createRow(field, value)]) };
};

export const removeHashField = async (
  sender: CommandSender,
  hash: Hash,
  row: HashRow,
): Promise<Hash> => {
  const field = requireCompleteBytes(row.field);
  const { length } = await runNativeWrite(sender, hash, ["HDEL", hash.key, field]);
  return { ...hash, length, rows: omitRow(hash.rows, row.id) };
};
