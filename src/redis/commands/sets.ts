import type { ByteString } from "helpers/bytes";
import type { CommandSender } from "redis/command";
import { requireCompleteBytes } from "redis/commands/WriteError";
import { type Collection, type SetRow, omitRow, toRowId } from "redis/commands/collection";
import { addElement, runNativeWrite } from "redis/commands/collectionWrite";
import { createScanReader } from "redis/commands/scanReader";
import { type BulkString, expectBulkString } from "redis/reply";

const createRow = (member: BulkString): SetRow => ({ id: toRowId(member), member });

export const setReader = createScanReader<"set">("SSCAN", (elements) =>
  elements.map(expectBulkString).map(createRow),
);

/** Throws "memberExists" for a duplicate. The new row comes first. */
export const addSetMember = async (
  sender: CommandSender,
  set: Collection<"set">,
  member: ByteString,
): Promise<Collection<"set">> => {
  const length = await addElement(sender, set, {
    existenceRead: ["SISMEMBER", set.key, member],
    absentReply: 0,
    command: ["SADD", set.key, member],
    errorCode: "memberExists",
  });
  return { ...set, length, rows: [createRow(member), ...omitRow(set.rows, member)] };
};

export const removeSetMember = async (
  sender: CommandSender,
  set: Collection<"set">,
  row: SetRow,
): Promise<Collection<"set">> => {
  const member = requireCompleteBytes(row.member);
  const { length } = await runNativeWrite(sender, set, ["SREM", set.key, member]);
  return { ...set, length, rows: omitRow(set.rows, row.id) };
};
