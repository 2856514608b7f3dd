import { exists } from "@ioredis/commands";

import { type ByteString, asBytes } from "helpers/bytes";
import { tokenizeLine } from "redis/cli/tokenize";
import { getSubcommandName, toKeyword } from "redis/commandName";
import { ReplyError } from "redis/errors";
import type { Reply } from "redis/reply";

export const SECRET_MASK = "****";

/** Configuration parameters such as requirepass, masterauth, tls-key-file-pass and auth-pass. */
const SECRET_PARAMETER = /(pass|password|auth|secret)$/;
/** A rule such as `>password`, also when the user quoted it together with other rules. */
const ACL_PASSWORD_RULE = /[<>]|(^|[\s(])[#!]|^\*{4}$/;
const AUTH_OPTION = /^auth2?$/;
/** AUTH, also with a letter missing, doubled or out of order. */
const AUTH_SPELLING = /^[auth]{3,5}$/;
/** What precedes a password in a mistyped command or in a pasted shell command. */
const PASSWORD_PREFIX = /^(auth2?|-a|--pass|requirepass|masterauth|primaryauth|setuser)$/;
/** A name and its password in one argument, joined by `=` or by any kind of space. */
const PARAMETER_WITH_SECRET = /(pass|password|auth|secret)[\s=\x80-\xff]/;
const URL_WITH_CREDENTIALS = /^[^:]*:\/\/.*@/;
const MODULE_COMMAND = /^\w+\.\w+$/;
const COMMANDS_WITH_NESTED_COMMAND = ["acl dryrun", "command getkeys", "command getkeysandflags"];

const findFirstSecretIndex = (command: readonly ByteString[]): number => {
  const name = toKeyword(command[0]);
  const findIndexFrom = (startIndex: number, pattern: RegExp): number => {
    const foundIndex = command.findIndex(
      (argument, index) => index >= startIndex && pattern.test(toKeyword(argument)),
    );
    return foundIndex === -1 ? Infinity : foundIndex;
  };

  if (AUTH_SPELLING.test(name)) {
    return 1;
  }
  if (name.startsWith("auth")) {
    return 0;
  }
  // Any other word after the protocol version is a login that lacks its AUTH keyword.
  if (name === "hello" && !["auth", "setname"].includes(toKeyword(command[2]))) {
    return 2;
  }
  if (name === "hello" || name === "migrate") {
    return findIndexFrom(1, AUTH_OPTION) + 1;
  }
  const hasNestedCommand = COMMANDS_WITH_NESTED_COMMAND.includes(getSubcommandName(command));
  if (name === "acl" && !hasNestedCommand) {
    return findIndexFrom(2, ACL_PASSWORD_RULE);
  }
  if (["config", "sentinel", "module"].includes(name) && toKeyword(command[1]) !== "get") {
    return Math.min(
      findIndexFrom(1, SECRET_PARAMETER) + 1,
      findIndexFrom(1, PARAMETER_WITH_SECRET),
    );
  }
  if (hasNestedCommand || !(exists(name) || MODULE_COMMAND.test(name))) {
    return Math.min(
      findIndexFrom(0, PASSWORD_PREFIX) + 1,
      findIndexFrom(0, PARAMETER_WITH_SECRET),
      findIndexFrom(0, URL_WITH_CREDENTIALS),
    );
  }
  return Infinity;
};

/**
 * Returns the index of the first argument that can hold a secret. Every later argument counts as
 * secret too, because a password with an unquoted space spans several.
 */
export const findSecretIndex = (command: readonly ByteString[]): number | undefined => {
  const index = findFirstSecretIndex(command);
  return index < command.length ? index : undefined;
};

/** Returns `line` with everything from its first secret replaced. */
export const maskLine = (line: string): string => {
  const tokens = tokenizeLine(line);
  const secretIndex = findSecretIndex(tokens.map((token) => token.bytes));
  if (secretIndex === undefined) {
    return line;
  }
  return toKeyword(tokens[0]?.bytes).startsWith("auth")
    ? `AUTH ${SECRET_MASK}`
    : line.slice(0, tokens[secretIndex]?.startIndex) + SECRET_MASK;
};

/** Returns `secret` as an error reply repeats it: up to a NUL byte, and on one line. */
const toEchoedForm = (secret: string): string =>
  secret.replace(/\0[\s\S]*/, "").replace(/[\r\n]/g, " ");

/**
 * Only delimited occurrences are replaced. Masking a word of the server's own sentence would
 * reveal that the word is the secret.
 */
const maskErrorText = (errorText: string, secrets: readonly string[]): string => {
  // This error repeats the arguments cut at 128 bytes, so they cannot be matched whole.
  let text = errorText.replace(/(with args beginning with: ).+/, `$1${SECRET_MASK}`);
  for (const secret of secrets.map(toEchoedForm).filter(Boolean)) {
    text = text.split(`'${secret}'`).join(`'${SECRET_MASK}'`);
    text = text.split(`\`${secret}\``).join(`\`${SECRET_MASK}\``);
    if (text.endsWith(`: ${secret}`)) {
      text = text.slice(0, -secret.length) + SECRET_MASK;
    }
  }
  return text;
};

const maskParameterValues = (pairs: Reply[]): Reply[] =>
  pairs.map((element, index) => {
    const parameter = index % 2 === 1 ? pairs[index - 1] : undefined;
    const isSecret = typeof parameter === "string" && SECRET_PARAMETER.test(toKeyword(parameter));
    return isSecret && element !== "" ? asBytes(SECRET_MASK) : element;
  });

/** Returns `reply` without the secrets that `command` sent, or that CONFIG GET reads. */
export const maskReply = (command: readonly ByteString[], reply: Reply): Reply => {
  if (Array.isArray(reply) && getSubcommandName(command) === "config get") {
    return maskParameterValues(reply);
  }
  const secretIndex = findSecretIndex(command);
  return reply instanceof ReplyError && secretIndex !== undefined
    ? new ReplyError(asBytes(maskErrorText(reply.bytes, command.slice(secretIndex))))
    : reply;
};
