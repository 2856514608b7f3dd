import { type ByteString, asBytes, decodeUtf8, encodeUtf8 } from "helpers/bytes";
import { toDisplayText } from "helpers/displayText";
import { toEditableText } from "helpers/value/editableText";
import { applyJsonEdit, assertValidJson, formatJson } from "helpers/value/jsonEditing";
import { isValidJson } from "helpers/value/jsonTokens";
import { i18n } from "i18n/i18n";
import { formatScore } from "redis/commands/scores";
import {
  type ParseResult,
  catchValueError,
  parseBytesInput,
  parseScoreInput,
} from "services/keyEditing/inputRules";

export type DraftMode = "plain" | "json" | "escaped" | "score";

/** The text in the editor, and how it converts back to a value. */
export type ValueDraft =
  | { mode: Exclude<DraftMode, "json">; text: string }
  /** `text` is pretty-printed, and is saved in the layout of `sourceJson`. */
  | { mode: "json"; text: string; sourceJson: string };

/** Returns a draft of `value` in `mode`, or in the nearest mode that changes none of its bytes. */
export const createDraft = (value: ByteString, mode: DraftMode): ValueDraft => {
  if (mode === "score") {
    return { mode, text: value };
  }
  if (mode === "escaped") {
    return { mode, text: toDisplayText(asBytes(value.replaceAll("\\", "\\\\"))) };
  }
  const sourceJson = mode === "json" ? decodeUtf8(value) : null;
  if (sourceJson !== null && isValidJson(sourceJson)) {
    const { text, encoding } = toEditableText(encodeUtf8(formatJson(sourceJson)));
    if (encoding === "plain") {
      return { mode: "json", text, sourceJson };
    }
  }
  const { text, encoding } = toEditableText(value);
  return { mode: encoding, text };
};

/** Returns the value to save. A score is returned as its text. */
export const parseDraft = (draft: ValueDraft): ParseResult<ByteString> => {
  switch (draft.mode) {
    case "score": {
      const result = parseScoreInput(draft.text);
      return result.error === undefined ? { value: asBytes(formatScore(result.value)) } : result;
    }
    case "json":
      return catchValueError(() => encodeUtf8(applyJsonEdit(draft.sourceJson, draft.text)));
    default:
      return parseBytesInput({ text: draft.text, encoding: draft.mode });
  }
};

/** Returns the same value in `mode`. Invalid JSON can move to a text mode as it was typed. */
export const convertDraft = (draft: ValueDraft, mode: DraftMode): ParseResult<ValueDraft> => {
  const isInvalidJson = draft.mode === "json" && !isValidJson(draft.text);
  const parsed = parseDraft(isInvalidJson ? { mode: "plain", text: draft.text } : draft);
  if (parsed.error !== undefined) {
    return parsed;
  }
  const converted = createDraft(parsed.value, mode);
  if (converted.mode === mode) {
    return { value: converted };
  }
  const syntaxError =
    converted.mode === "plain"
      ? catchValueError(() => assertValidJson(converted.text)).error
      : undefined;
  return { error: syntaxError ?? i18n.t("keyDetail.inputErrors.binary") };
};
