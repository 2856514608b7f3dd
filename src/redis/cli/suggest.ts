import { exists, getKeyIndexes } from "@ioredis/commands";

import { type ByteString, EMPTY_BYTES } from "helpers/bytes";
import type { CommandDocs } from "redis/cli/commandDocs";
import { findCommandNames, getSubcommandNames } from "redis/cli/commandNames";
import type { Draft } from "redis/cli/draft";
import { quoteArgument } from "redis/cli/quote";
import { type Expectation, formatParameter, getExpectations } from "redis/cli/syntax";
import { tokenizeLine } from "redis/cli/tokenize";
import { toKeyword } from "redis/commandName";

export const MAX_COMPLETION_COUNT = 20;
/** Longer input gets no suggestions, so that typing in a large pasted value stays fast. */
const MAX_INPUT_LENGTH = 4096;

export interface SuggestionSources {
  docs: CommandDocs | undefined;
  keyNames: readonly ByteString[];
}

export interface SyntaxHint {
  commandName: string;
  parameters: string[];
  /** The index in `parameters` of the argument at the cursor. */
  currentIndex: number | undefined;
}

export interface Suggestions {
  /** Replacements for the text from `startIndex` up to `endIndex`, already quoted. */
  completions: string[];
  startIndex: number;
  endIndex: number;
  hint: SyntaxHint | undefined;
}

type ArgumentSuggestions = Pick<Suggestions, "completions" | "hint">;

/** Returns the keys that start with `prefix`, followed by those that contain it. */
const findKeyNames = (prefix: ByteString, keyNames: readonly ByteString[]): string[] => {
  const prefixMatches: ByteString[] = [];
  const innerMatches: ByteString[] = [];
  for (const keyName of keyNames) {
    const matchIndex = keyName.length > MAX_INPUT_LENGTH ? -1 : keyName.indexOf(prefix);
    if (matchIndex > 0 && innerMatches.length < MAX_COMPLETION_COUNT) {
      innerMatches.push(keyName);
    } else if (matchIndex === 0 && prefixMatches.push(keyName) === MAX_COMPLETION_COUNT) {
      break;
    }
  }
  return [...prefixMatches, ...innerMatches].slice(0, MAX_COMPLETION_COUNT).map(quoteArgument);
};

const filterKeywords = (keywords: readonly string[], prefix: ByteString): string[] =>
  keywords
    .filter((keyword) => keyword.toLowerCase().startsWith(toKeyword(prefix)))
    .map((keyword) => keyword.toUpperCase());

/** Decides without COMMAND DOCS whether the argument after `keywords` is a key. */
const isKeyPosition = ([name = "", ...typedArguments]: string[]): boolean => {
  // `getKeyIndexes` allocates one index for each key that a `numkeys` argument announces.
  const boundedArguments = typedArguments.map((argument) =>
    Number(argument) > MAX_INPUT_LENGTH ? MAX_INPUT_LENGTH : argument,
  );
  return (
    exists(name) && getKeyIndexes(name, [...boundedArguments, ""]).includes(typedArguments.length)
  );
};

const findCurrentExpectation = (
  expectations: Expectation[],
  prefix: ByteString,
): Expectation | undefined =>
  expectations.find(
    ({ type, name }) =>
      type === "keyword" && prefix !== "" && name.toLowerCase().startsWith(toKeyword(prefix)),
  ) ??
  expectations.find(({ type }) => type !== "keyword") ??
  expectations[0];

const suggestArguments = (
  keywords: string[],
  prefix: ByteString,
  { docs, keyNames }: SuggestionSources,
): ArgumentSuggestions => {
  const [name = ""] = keywords;
  const subcommandNames = getSubcommandNames(name, docs);
  if (keywords.length === 1 && subcommandNames.length > 0) {
    return { completions: filterKeywords(subcommandNames, prefix), hint: undefined };
  }

  const nameLength = subcommandNames.length > 0 ? 2 : 1;
  const fullName = keywords.slice(0, nameLength).join(" ");
  const doc = docs?.get(fullName);
  if (!doc) {
    const isKey = isKeyPosition(keywords);
    return { completions: isKey ? findKeyNames(prefix, keyNames) : [], hint: undefined };
  }

  const expectations = getExpectations(doc.parameters, keywords.slice(nameLength));
  const options = expectations.filter(({ type }) => type === "keyword").map((item) => item.name);
  const expectsKey = expectations.some(({ type }) => type === "key");
  return {
    completions: [
      ...filterKeywords(options, prefix),
      ...(expectsKey ? findKeyNames(prefix, keyNames) : []),
    ],
    hint: {
      commandName: fullName.toUpperCase(),
      parameters: doc.parameters.map(formatParameter),
      currentIndex: findCurrentExpectation(expectations, prefix)?.parameterIndex,
    },
  };
};

/** Returns the completions and the syntax hint for the argument at the cursor of `draft`. */
export const getSuggestions = (
  { text, cursorIndex }: Draft,
  sources: SuggestionSources,
): Suggestions => {
  if (text.trim() === "" || text.length > MAX_INPUT_LENGTH || text.includes("\n")) {
    return { completions: [], startIndex: cursorIndex, endIndex: cursorIndex, hint: undefined };
  }
  const tokens = tokenizeLine(text).filter((token) => token.startIndex <= cursorIndex);
  const currentToken = tokens.find((token) => token.endIndex >= cursorIndex);
  const { startIndex = cursorIndex, endIndex = cursorIndex } = currentToken ?? {};
  const prefix = currentToken?.bytes ?? EMPTY_BYTES;
  const keywords = tokens
    .filter((token) => token.endIndex < cursorIndex)
    .map((token) => toKeyword(token.bytes));

  const { completions, hint } =
    keywords.length === 0
      ? {
          completions: filterKeywords(findCommandNames(toKeyword(prefix), sources.docs), prefix),
          hint: undefined,
        }
      : suggestArguments(keywords, prefix, sources);
  const uniqueCompletions = Array.from(new Set(completions)).slice(0, MAX_COMPLETION_COUNT);
  return { completions: uniqueCompletions, startIndex, endIndex, hint };
};

/** Returns `text` with `completion` in place, and the cursor at the start of the next argument. */
export const applyCompletion = (
  text: string,
  suggestions: Suggestions,
  completion: string,
): Draft => {
  const head = `${text.slice(0, suggestions.startIndex)}${completion} `;
  return {
    text: head + text.slice(suggestions.endIndex).replace(/^ /, ""),
    cursorIndex: head.length,
  };
};
