import { type ByteString, asBytes } from "helpers/bytes";
import type { Reply } from "redis/reply";

/**
 * Bytes, a number, or an upper-case ASCII keyword such as "MATCH". Plain `string` is excluded so
 * that text cannot be sent without `encodeUtf8`.
 */
export type CommandArgument = ByteString | Uppercase<string> | number;

export type Command = readonly CommandArgument[];

/** What the command modules need of a connection. */
export interface CommandSender {
  /** Resolves with the reply, or rejects with the `ReplyError` of an error reply. */
  send: (command: Command) => Promise<Reply>;
  /** Sends `commands` in one round trip. Error replies are elements of the result. */
  pipeline: (commands: readonly Command[]) => Promise<Reply[]>;
}

/** Returns `commands` as consecutive RESP arrays of bulk strings. */
export const encodeCommands = (commands: readonly Command[]): ByteString => {
  const parts: string[] = [];
  for (const command of commands) {
    parts.push(`*${command.length}\r\n`);
    for (const argument of command) {
      const binary = String(argument);
      parts.push(`$${binary.length}\r\n`, binary, "\r\n");
    }
  }
  return asBytes(parts.join(""));
};
