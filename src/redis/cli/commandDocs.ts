import { EMPTY_BYTES } from "helpers/bytes";
import { toDisplayText } from "helpers/displayText";
import { getReplyBytes } from "redis/cli/replyOutput";
import type { CommandSender } from "redis/command";
import { type Reply, expectArray } from "redis/reply";

/** One argument in a reply to COMMAND DOCS. */
export interface ArgumentDoc {
  name: string;
  /** "key", "pure-token", "oneof", "block", or the type of a value. */
  type: string;
  /** The keyword that precedes the value, or an empty string. */
  keyword: string;
  isOptional: boolean;
  isRepeated: boolean;
  isKeywordRepeated: boolean;
  children: ArgumentDoc[];
}

export interface CommandDoc {
  parameters: ArgumentDoc[];
  subcommandNames: string[];
}

/** Keyed by lower-case name. The name of a subcommand has the form "config get". */
export type CommandDocs = ReadonlyMap<string, CommandDoc>;

const toElements = (reply: Reply | undefined): Reply[] => (Array.isArray(reply) ? reply : []);

const toText = (reply: Reply = null): string => toDisplayText(getReplyBytes(reply) ?? EMPTY_BYTES);

/** Converts an array of alternating names and values. */
const toFields = (reply: Reply | undefined): Map<string, Reply | undefined> => {
  const elements = toElements(reply);
  const fields = new Map<string, Reply | undefined>();
  for (let index = 0; index < elements.length; index += 2) {
    fields.set(toText(elements[index]), elements[index + 1]);
  }
  return fields;
};

const parseArgumentDoc = (reply: Reply): ArgumentDoc => {
  const fields = toFields(reply);
  const flags = toElements(fields.get("flags")).map(toText);
  return {
    name: toText(fields.get("display_text") ?? fields.get("name")),
    type: toText(fields.get("type")),
    keyword: toText(fields.get("token")),
    isOptional: flags.includes("optional"),
    isRepeated: flags.includes("multiple"),
    isKeywordRepeated: flags.includes("multiple_token"),
    children: toElements(fields.get("arguments")).map(parseArgumentDoc),
  };
};

const parseCommandDocs = (reply: Reply | undefined): [string, CommandDoc][] =>
  Array.from(toFields(reply)).flatMap(([name, docReply]): [string, CommandDoc][] => {
    const fields = toFields(docReply);
    const subcommands = parseCommandDocs(fields.get("subcommands"));
    const doc = {
      parameters: toElements(fields.get("arguments")).map(parseArgumentDoc),
      subcommandNames: subcommands.map(([fullName]) => fullName.slice(name.length + 1)),
    };
    return [[name.toLowerCase().replace("|", " "), doc], ...subcommands];
  });

/** Rejects with a `ReplyError` on a server before 7.0, and for a user without COMMAND. */
export const fetchCommandDocs = async (sender: CommandSender): Promise<CommandDocs> =>
  new Map(parseCommandDocs(expectArray(await sender.send(["COMMAND", "DOCS"]))));
