import { hasErrorCode } from "helpers/AppError";
import { type ByteString, encodeUtf8 } from "helpers/bytes";
import { toDisplayText } from "helpers/displayText";
import type { Command, CommandSender } from "redis/command";
import { INITIAL_CURSOR } from "redis/commands/collection";
import { PTTL_OF_MISSING_KEY } from "redis/commands/keyActions";
import type { KeyType } from "redis/commands/keyTypes";
import { ReplyError } from "redis/errors";
import { type Reply, expectArray, expectBytes, expectStatus } from "redis/reply";

export interface KeyQuery {
  pattern: ByteString;
  /** Undefined for all types. */
  type: KeyType | undefined;
}

export interface ScanPage {
  /** Null when the scan is complete. */
  cursor: ByteString | null;
  names: ByteString[];
  /** Names that exceed the reply limits. A truncated name could address another key. */
  omittedNameCount: number;
}

export type KeySummary =
  /** `expiresAt` is in epoch milliseconds, null for no expiry, and undefined if PTTL failed. */
  | { kind: "found"; type: string; expiresAt: number | null | undefined }
  | { kind: "missing" }
  | { kind: "unreadable"; error: ReplyError };

export interface ScanStart {
  page: ScanPage | ReplyError;
  /** The key whose name is exactly the pattern. */
  exactKey: KeySummary;
  totalKeyCount: number | undefined;
}

const buildScanCommand = (query: KeyQuery, cursor: ByteString, count: number): Command => {
  const command: Command = ["SCAN", cursor, "MATCH", query.pattern, "COUNT", count];
  return query.type ? [...command, "TYPE", encodeUtf8(query.type)] : command;
};

const buildSummaryCommands = (name: ByteString): Command[] => [
  ["TYPE", name],
  ["PTTL", name],
];

const parseScanPage = (reply: Reply | undefined): ScanPage => {
  const [cursorReply, namesReply] = expectArray(reply);
  const cursor = expectBytes(cursorReply);
  const elements = expectArray(namesReply);
  const names = elements.filter((element) => typeof element === "string");
  return {
    cursor: cursor === INITIAL_CURSOR ? null : cursor,
    names,
    omittedNameCount: elements.length - names.length,
  };
};

const parseExpiresAt = (ttlReply: Reply | undefined): number | null | undefined => {
  if (ttlReply instanceof ReplyError) {
    return undefined;
  }
  return Number(ttlReply) < 0 ? null : Date.now() + Number(ttlReply);
};

const parseSummary = (typeReply: Reply | undefined, ttlReply: Reply | undefined): KeySummary => {
  if (typeReply instanceof ReplyError) {
    return { kind: "unreadable", error: typeReply };
  }
  const type = toDisplayText(expectStatus(typeReply));
  return type === "none" || ttlReply === PTTL_OF_MISSING_KEY
    ? { kind: "missing" }
    : { kind: "found", type, expiresAt: parseExpiresAt(ttlReply) };
};

const parseKeyCount = (reply: Reply | undefined): number | undefined =>
  typeof reply === "number" ? reply : undefined;

/** Sends the first SCAN, the exact-name lookup and DBSIZE in one round trip. Each can fail alone. */
export const startKeyScan = async (
  sender: CommandSender,
  query: KeyQuery,
  count: number,
): Promise<ScanStart> => {
  const [scanReply, sizeReply, typeReply, ttlReply] = await sender.pipeline([
    buildScanCommand(query, INITIAL_CURSOR, count),
    ["DBSIZE"],
    ...buildSummaryCommands(query.pattern),
  ]);
  return {
    page: scanReply instanceof ReplyError ? scanReply : parseScanPage(scanReply),
    exactKey: parseSummary(typeReply, ttlReply),
    totalKeyCount: parseKeyCount(sizeReply),
  };
};

export const scanKeyPage = async (
  sender: CommandSender,
  query: KeyQuery,
  cursor: ByteString,
  count: number,
): Promise<ScanPage> => parseScanPage(await sender.send(buildScanCommand(query, cursor, count)));

/** Reads the type and TTL of each key in one round trip. Throws BUSY and LOADING replies. */
export const fetchKeySummaries = async (
  sender: CommandSender,
  names: readonly ByteString[],
): Promise<Map<ByteString, KeySummary>> => {
  const replies = await sender.pipeline(names.flatMap(buildSummaryCommands));
  const serverError = replies.find((reply) => hasErrorCode(reply, "busy", "loading"));
  if (serverError instanceof ReplyError) {
    throw serverError;
  }
  return new Map(
    names.map((name, index) => [name, parseSummary(replies[2 * index], replies[2 * index + 1])]),
  );
};

/** Returns the number of keys in the DB, or undefined where DBSIZE is not allowed. */
export const fetchTotalKeyCount = async (sender: CommandSender): Promise<number | undefined> =>
  parseKeyCount((await sender.pipeline([["DBSIZE"]]))[0]);
