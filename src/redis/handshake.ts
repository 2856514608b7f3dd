import { encodeUtf8 } from "helpers/bytes";
import type { Command, CommandSender } from "redis/command";
import { ReplyError, type ReplyErrorCode } from "redis/errors";

export interface Credentials {
  username?: string | undefined;
  password?: string | undefined;
}

export interface HandshakeResult {
  latencyMs: number;
  /** The DB that the connection is on. It is 0 when a busy server rejected SELECT. */
  selectedDatabaseIndex: number;
}

/** Each proves that the login is valid, on a server that someone may need to diagnose. */
const ACCEPTED_PING_ERRORS: readonly ReplyErrorCode[] = [
  "noPermission",
  "busy",
  "persistenceFailed",
  "primaryDown",
];

const buildAuthCommands = ({ username, password }: Credentials): Command[] => {
  if (username) {
    return [["AUTH", encodeUtf8(username), encodeUtf8(password ?? "")]];
  }
  return password ? [["AUTH", encodeUtf8(password)]] : [];
};

/**
 * Sends AUTH, SELECT and PING as one pipeline, and throws the first error reply that makes the
 * connection unusable.
 */
export const runHandshake = async (
  sender: CommandSender,
  credentials: Credentials,
  databaseIndex: number,
): Promise<HandshakeResult> => {
  const commands = buildAuthCommands(credentials);
  if (databaseIndex !== 0) {
    commands.push(["SELECT", databaseIndex]);
  }
  commands.push(["PING"]);

  const startTime = Date.now();
  const replies = await sender.pipeline(commands);
  const result = { latencyMs: Date.now() - startTime, selectedDatabaseIndex: databaseIndex };

  for (const [index, reply] of replies.entries()) {
    if (!(reply instanceof ReplyError)) {
      continue;
    }
    const commandName = commands[index]?.[0];
    if (commandName === "AUTH" && reply.code === "unknownCommand") {
      // The text of this error repeats the arguments, which include the password.
      throw new ReplyError(encodeUtf8("ERR unknown command 'AUTH'"));
    }
    if (commandName === "SELECT" && reply.code === "busy") {
      result.selectedDatabaseIndex = 0;
    } else if (commandName !== "PING" || !ACCEPTED_PING_ERRORS.includes(reply.code)) {
      throw reply;
    }
  }
  return result;
};
