import { diffArrays } from "diff/lib/diff/array.js";
import { type ParseError, parse } from "jsonc-parser/lib/esm/main.js";

import { KILOBYTE } from "config/limits";
import { ValueError } from "helpers/value/ValueError";
import { type JsonToken, getPrettyGap, isValidJson, scanJson } from "helpers/value/jsonTokens";

/** With more inserted and removed tokens than this, an edit counts as a replacement of all. */
const MAX_EDIT_LENGTH = 500;

/** Longer JSON is edited as it is stored, because matching its tokens would stall the thread. */
const MAX_FORMATTED_LENGTH = 32 * KILOBYTE;

/** Pretty-prints the valid JSON `json` for editing, changing only whitespace. */
export const formatJson = (json: string): string => {
  if (json.length > MAX_FORMATTED_LENGTH) {
    return json;
  }
  const parts: string[] = [];
  for (const token of scanJson(json)) {
    parts.push(getPrettyGap(parts.at(-1) ?? "", token), token.text);
  }
  return parts.join("");
};

/** Throws a `ValueError` at the first syntax error of `text`. */
export const assertValidJson = (text: string): void => {
  if (!isValidJson(text)) {
    const errors: ParseError[] = [];
    parse(text, errors, { disallowComments: true });
    throw new ValueError("invalidJson", text, errors[0]?.offset ?? 0);
  }
};

/** Returns the punctuation that `token` is, or "value". */
const getRole = (token: JsonToken | undefined): string =>
  token && "{}[]:,".includes(token.text) ? token.text : "value";

/**
 * Returns, for each token of `edited` that has a counterpart in `original`, that one's index. A
 * changed value keeps its position when the document's structure is unchanged.
 */
const matchTokens = (original: JsonToken[], edited: JsonToken[]): (number | undefined)[] => {
  const hasSameStructure =
    original.length === edited.length &&
    original.every((token, index) => getRole(token) === getRole(edited[index]));
  if (hasSameStructure) {
    return [...original.keys()];
  }

  const getTexts = (tokens: JsonToken[]): string[] => tokens.map(({ text }) => text);
  const options = { maxEditLength: MAX_EDIT_LENGTH };
  let nextIndex = 0;
  return (diffArrays(getTexts(original), getTexts(edited), options) ?? []).flatMap((change) => {
    const indexes = change.value.map(() => (change.added ? undefined : nextIndex++));
    return change.removed ? [] : indexes;
  });
};

/** Returns a function that gives a new token the whitespace that `tokens` use in such a position. */
const learnLayout = (tokens: JsonToken[]): ((previous: JsonToken, token: JsonToken) => string) => {
  const isMultiline = tokens.slice(1).some(({ gap }) => gap.includes("\n"));
  const getPosition = (previous: JsonToken | undefined, token: JsonToken): string =>
    `${getRole(previous)} ${getRole(token).replace(/[{[]/, "value")} ${isMultiline ? token.depth : 0}`;
  const gaps = new Map(
    tokens.slice(1).map((token, index) => [getPosition(tokens[index], token), token.gap]),
  );
  return (previous, token) =>
    gaps.get(getPosition(previous, token)) ?? (isMultiline ? token.gap : "");
};

/**
 * Returns the tokens of `editedJson`, which started as `formatJson(originalJson)`, in the layout
 * of `originalJson`: what the user did not edit keeps its bytes, and minified JSON stays minified.
 */
export const applyJsonEdit = (originalJson: string, editedJson: string): string => {
  assertValidJson(editedJson);
  if (originalJson.length > MAX_FORMATTED_LENGTH) {
    return editedJson;
  }
  const original = [...scanJson(originalJson)];
  const edited = [...scanJson(editedJson)];
  const originalIndexes = matchTokens(original, edited);
  let getNewGap: ReturnType<typeof learnLayout> | undefined;

  const parts = edited.map((token, index) => {
    const previous = edited[index - 1];
    const originalIndex = originalIndexes[index] ?? NaN;
    if (!previous || originalIndexes[index - 1] === originalIndex - 1) {
      return (original[previous ? originalIndex : 0]?.gap ?? "") + token.text;
    }
    getNewGap ??= learnLayout(original);
    return getNewGap(previous, token) + token.text;
  });
  return parts.join("") + originalJson.slice(originalJson.trimEnd().length);
};
