import { z } from "zod";

import { type ByteString, EMPTY_BYTES, encodeUtf8 } from "helpers/bytes";
import { i18n } from "i18n/i18n";
import type { FieldValuePair } from "redis/commands/collection";
import type { NewKeyContent } from "redis/commands/createKey";
import { KEY_TYPES, type KeyType } from "redis/commands/keyTypes";
import { AUTOMATIC_ENTRY_ID } from "redis/commands/streams";
import {
  type ParseResult,
  TTL_UNITS,
  parseBytesInput,
  parseNameInput,
  parseScoreInput,
  parseTtlInput,
} from "services/keyEditing/inputRules";

const contentInputs = z.object({
  type: z.enum(KEY_TYPES),
  encoding: z.enum(["plain", "escaped"]),
  entryId: z.string(),
  /** Each type reads only some inputs of an element, so a change of type loses no text. */
  elements: z.array(z.object({ field: z.string(), value: z.string(), score: z.string() })).min(1),
});

const newKeyInputs = contentInputs.extend({
  name: z.string(),
  ttl: z.object({ amount: z.string(), unit: z.enum(TTL_UNITS) }),
});

export type ContentForm = z.input<typeof contentInputs>;
export type NewKeyForm = z.input<typeof newKeyInputs>;
type ElementInputs = ContentForm["elements"][number];

export interface NewKey {
  name: ByteString;
  content: NewKeyContent;
  ttlSeconds: number | undefined;
}

export const EMPTY_ELEMENT: ElementInputs = { field: "", value: "", score: "" };

export const createContentForm = (type: KeyType): ContentForm => ({
  type,
  encoding: "plain",
  entryId: AUTOMATIC_ENTRY_ID,
  elements: [EMPTY_ELEMENT],
});

/** Returns the value of `result`. For an error, fails the form at `path` and returns `fallback`. */
const unwrapResult = <Value>(
  context: z.RefinementCtx,
  path: (string | number)[],
  result: ParseResult<Value>,
  fallback: Value,
): Value => {
  if (result.error === undefined) {
    return result.value;
  }
  context.addIssue({ code: "custom", path, message: result.error });
  return fallback;
};

const parseContent = (form: ContentForm, context: z.RefinementCtx): NewKeyContent => {
  const { type, encoding, elements } = form;
  const seenNames = new Set<ByteString | undefined>();

  const parseUniqueName: typeof parseNameInput = (input) => {
    const result = parseNameInput(input);
    const isRepeated = result.error === undefined && seenNames.has(result.value);
    seenNames.add(result.value);
    return isRepeated ? { error: i18n.t("keyDetail.inputErrors.duplicate") } : result;
  };
  const readBytes = (index: number, input: "field" | "value", parse = parseBytesInput) => {
    const result = parse({ text: elements[index]?.[input] ?? "", encoding });
    return unwrapResult(context, ["elements", index, input], result, EMPTY_BYTES);
  };
  const readPairs = (parseField: typeof parseNameInput): FieldValuePair[] =>
    elements.map((_, index) => [readBytes(index, "field", parseField), readBytes(index, "value")]);

  switch (type) {
    case "string":
      return { type, value: readBytes(0, "value") };
    case "hash":
      return { type, fields: readPairs(parseUniqueName) };
    case "list":
      return { type, items: elements.map((_, index) => readBytes(index, "value")) };
    case "set":
      return {
        type,
        members: elements.map((_, index) => readBytes(index, "value", parseUniqueName)),
      };
    case "zset":
      return {
        type,
        members: elements.map(({ score }, index) => ({
          member: readBytes(index, "value", parseUniqueName),
          score: unwrapResult(context, ["elements", index, "score"], parseScoreInput(score), 0),
        })),
      };
    case "stream":
      return {
        type,
        id: encodeUtf8(form.entryId.trim()) || AUTOMATIC_ENTRY_ID,
        fields: readPairs(parseNameInput),
      };
  }
};

/** Validates the inputs of elements, and converts them to bytes. */
export const contentFormSchema = contentInputs.transform(parseContent);

export const newKeyFormSchema = newKeyInputs.transform((form, context): NewKey => {
  const name = parseNameInput({ text: form.name, encoding: form.encoding });
  const hasTtl = form.ttl.amount.trim() !== "";
  return {
    name: unwrapResult(context, ["name"], name, EMPTY_BYTES),
    content: parseContent(form, context),
    ttlSeconds: hasTtl ? unwrapResult(context, ["ttl"], parseTtlInput(form.ttl), 0) : undefined,
  };
});

/** Returns the typed text of `form`, one element a line, with tabs between its inputs. */
export const toDraftText = ({ elements }: ContentForm): string =>
  elements
    .map(({ field, value, score }) => [field, value, score].filter(Boolean).join("\t"))
    .join("\n");
