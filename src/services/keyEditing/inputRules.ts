import { type ByteString, encodeUtf8 } from "helpers/bytes";
import { ValueError } from "helpers/value/ValueError";
import { type EditableText, fromEditableText } from "helpers/value/editableText";
import { describeError } from "i18n/describeError";
import { i18n } from "i18n/i18n";
import { MAX_TTL_SECONDS } from "redis/commands/keyActions";
import { isLiteralPattern } from "redis/keyPattern";

/** The value that typed text denotes, or the user text to show beside its input. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

export const TTL_UNITS = ["s", "min", "h", "d"] as const;

export type TtlUnit = (typeof TTL_UNITS)[number];

export interface TtlInput {
  amount: string;
  unit: TtlUnit;
}

const SECONDS_PER_UNIT: Record<TtlUnit, number> = { s: 1, min: 60, h: 3600, d: 86_400 };

const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const NUMBER_WITH_THOUSANDS_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;
/** The digit 0 of the Arabic, Persian, Devanagari, Bengali and full-width keypads. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

/** A numeric keypad types only the digits and separators of its own language. */
const toAsciiNumber = (text: string): string =>
  text
    .trim()
    .replace(/[−–]/g, "-")
    .replace(/٫/g, ".")
    .replace(/[^ -~]/g, (character) => {
      const codePoint = character.charCodeAt(0);
      const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
      return zero === undefined ? character : String(codePoint - zero);
    });

/** Returns the TTL in seconds. */
export const parseTtlInput = ({ amount, unit }: TtlInput): ParseResult<number> => {
  const maxAmount = Math.floor(MAX_TTL_SECONDS / SECONDS_PER_UNIT[unit]);
  const digits = toAsciiNumber(amount);
  const isValid = /^\d+$/.test(digits) && Number(digits) >= 1 && Number(digits) <= maxAmount;
  return isValid
    ? { value: Number(digits) * SECONDS_PER_UNIT[unit] }
    : { error: i18n.t("keyDetail.inputErrors.ttl", { maxAmount }) };
};

/**
 * Accepts a point or a comma before the fraction, because a keypad may have only one of them.
 * "1,500" is refused unless `locale`, by default the device's, writes a decimal comma.
 */
export const parseScoreInput = (text: string, locale?: string): ParseResult<number> => {
  const asciiText = toAsciiNumber(text);
  const hasDecimalComma = new Intl.NumberFormat(locale).format(1.5).includes(",");
  if (!hasDecimalComma && NUMBER_WITH_THOUSANDS_COMMA.test(asciiText)) {
    return { error: i18n.t("keyDetail.inputErrors.ambiguousScore") };
  }
  const pointText = asciiText.replace(",", ".");
  return DECIMAL_NUMBER.test(pointText) && Number.isFinite(Number(pointText))
    ? { value: Number(pointText) }
    : { error: i18n.t("keyDetail.inputErrors.score") };
};

/** Returns what `convert` returns, or the position of the `ValueError` that it throws. */
export const catchValueError = <Value>(convert: () => Value): ParseResult<Value> => {
  try {
    return { value: convert() };
  } catch (error) {
    if (!(error instanceof ValueError)) {
      throw error;
    }
    const { title, message } = describeError(error);
    return { error: `${title}. ${message}` };
  }
};

export const parseBytesInput = (input: EditableText): ParseResult<ByteString> =>
  catchValueError(() => fromEditableText(input));

/** For a key name, a field or a member. Spaces are part of a name, so nothing is trimmed. */
export const parseNameInput = (input: EditableText): ParseResult<ByteString> =>
  input.text === "" ? { error: i18n.t("keyDetail.inputErrors.required") } : parseBytesInput(input);

/** Returns the glob for a filter. Text without glob syntax matches anywhere in a name. */
export const toFilterPattern = (text: string): ByteString | undefined => {
  if (text === "") {
    return undefined;
  }
  return encodeUtf8(isLiteralPattern(text) ? `*${text}*` : text);
};
