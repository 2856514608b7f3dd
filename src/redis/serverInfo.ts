import { type ByteString, asBytes, encodeUtf8 } from "helpers/bytes";
import { toDisplayText } from "helpers/displayText";
import type { CommandSender } from "redis/command";
import { type Reply, expectBulkString, getRetainedBytes } from "redis/reply";

export interface InfoField {
  section: string;
  name: string;
  value: string;
}

/** The fields of an INFO reply by name, in the server's order. */
export type ServerInfo = ReadonlyMap<string, InfoField>;

export interface ServerDetails {
  /** Undefined when the server does not allow CONFIG GET. */
  databaseCount?: number | undefined;
  isCluster: boolean;
}

export const parseInfo = (bytes: ByteString): ServerInfo => {
  const fields = new Map<string, InfoField>();
  let section = "";
  for (const binaryLine of bytes.split(/\r?\n/)) {
    const line = toDisplayText(asBytes(binaryLine));
    const colonIndex = line.indexOf(":");
    if (line.startsWith("# ")) {
      section = line.slice(2);
    } else if (colonIndex > 0) {
      const name = line.slice(0, colonIndex);
      fields.set(name, { section, name, value: line.slice(colonIndex + 1) });
    }
  }
  return fields;
};

/** Returns the default sections of INFO, or only `section`. */
export const fetchInfo = async (
  sender: CommandSender,
  section?: Uppercase<string>,
): Promise<ServerInfo> => {
  const reply = await sender.send(section ? ["INFO", section] : ["INFO"]);
  return parseInfo(getRetainedBytes(expectBulkString(reply)));
};

/** Returns the key count of each non-empty DB, by DB index. */
export const getKeyCounts = (info: ServerInfo): Map<number, number> => {
  const keyCounts = new Map<number, number>();
  for (const { name, value } of info.values()) {
    const match = /^db(\d+):keys=(\d+)/.exec(`${name}:${value}`);
    if (match) {
      keyCounts.set(Number(match[1]), Number(match[2]));
    }
  }
  return keyCounts;
};

const parseDatabaseCount = (reply: Reply | undefined): number | undefined => {
  const databaseCount = Array.isArray(reply) ? Number(reply[1]) : NaN;
  return Number.isSafeInteger(databaseCount) && databaseCount > 0 ? databaseCount : undefined;
};

/** Reads what the server allows of its details, in one round trip. Error replies are ignored. */
export const fetchServerDetails = async (sender: CommandSender): Promise<ServerDetails> => {
  const [configReply, infoReply] = await sender.pipeline([
    ["CONFIG", "GET", encodeUtf8("databases")],
    ["INFO", "CLUSTER"],
  ]);
  return {
    databaseCount: parseDatabaseCount(configReply),
    isCluster:
      typeof infoReply === "string" && parseInfo(infoReply).get("cluster_enabled")?.value === "1",
  };
};
