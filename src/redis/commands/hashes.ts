import { hasErrorCode } from "helpers/AppError";
import type { ByteString } from "helpers/bytes";
import { unwrapReply } from "redis/RedisClient";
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
import { detectUnavailable, isKnownUnavailable } from "redis/commands/commandAvailability";
import { createScanReader } from "redis/commands/scanReader";
import { type BulkString, expectArray, expectBulkString, expectInteger } from "redis/reply";

const NO_EXPIRY = -1;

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

/** Returns the expiry of `field` in Unix milliseconds, or a negative number when it has none. */
const readFieldExpiryTime = async (
  sender: CommandSender,
  hash: Hash,
  field: ByteString,
): Promise<number> => {
  if (isKnownUnavailable(sender, "HPEXPIRETIME")) {
    return NO_EXPIRY;
  }
  const [reply] = await sender.pipeline([["HPEXPIRETIME", hash.key, "FIELDS", 1, field]]);
  // A denial is thrown instead: the field could have a TTL that this user cannot see.
  const isMissingCommand =
    hasErrorCode(reply, "unknownCommand") && detectUnavailable(sender, "HPEXPIRETIME", reply);
  return isMissingCommand ? NO_EXPIRY : expectInteger(expectArray(reply)[0]);
};

/** Sets a field with HSET, restores the TTL that HSET removes, and returns the new length. */
const setFieldAndRestoreTtl = async (
  sender: CommandSender,
  hash: Hash,
  field: ByteString,
  value: ByteString,
): Promise<number> => {
  const setField: Command = ["HSET", hash.key, field, value];
  const expiryTime = await readFieldExpiryTime(sender, hash, field);
  if (expiryTime < 0) {
    return (await runNativeWrite(sender, hash, setField)).length;
  }
  const restoreTtl: Command = ["HPEXPIREAT", hash.key, expiryTime, "FIELDS", 1, field];
  // Setting the current expiry changes nothing, and fails before HSET if it is denied.
  await sender.send(restoreTtl);
  (await sender.pipeline([setField, restoreTtl])).forEach((reply) => unwrapReply([reply]));
  return hash.length;
};

/** Sets an existing field, and returns the new length. HSETEX never recreates a missing one. */
const updateFieldWithoutScript = async (
  sender: CommandSender,
  hash: Hash,
  field: ByteString,
  value: ByteString,
): Promise<number> => {
  if (!isKnownUnavailable(sender, "HSETEX")) {
    try {
      const command: Command = ["HSETEX", hash.key, "FXX", "KEEPTTL", "FIELDS", 1, field, value];
      const update = await runNativeWrite(sender, hash, command);
      if (update.reply === 0) {
        throw new ConflictError(null);
      }
      return update.length;
    } catch (error) {
      if (!detectUnavailable(sender, "HSETEX", error)) {
        throw error;
      }
    }
  }
  return setFieldAndRestoreTtl(sender, hash, field, value);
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
    writeWithoutScript: async () =>
      expectedValue === null
        ? (await addHashField(sender, hash, field, value)).length
        : updateFieldWithoutScript(sender, hash, field, value),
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
