import { toDisplayText } from "helpers/displayText";
import { i18n } from "i18n/i18n";
import { type BulkString, getRetainedBytes } from "redis/reply";

/** More than one line holds on the widest phone. */
const PREVIEW_BYTE_COUNT = 160;

/** Returns the start of `value` as one line. */
export const formatPreview = (value: BulkString, maxByteCount = PREVIEW_BYTE_COUNT): string =>
  value === ""
    ? i18n.t("keyDetail.emptyValue")
    : toDisplayText(getRetainedBytes(value), maxByteCount);
