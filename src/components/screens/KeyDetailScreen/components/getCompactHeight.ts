import type { BulkString } from "redis/reply";
import { getElementValue } from "services/keyEditing/keyElements";
import type { KeyElement } from "services/keyEditing/keyWrites";

/** Four lines of the hex view. */
const MAX_SHORT_VALUE_LENGTH = 32;
const MAX_SHORT_ENTRY_PAIR_COUNT = 4;

/** In points: the viewer with four lines, alone or below one row of controls. */
const VIEWER_HEIGHT = 184;
const VIEWER_WITH_HEADER_HEIGHT = 236;

/** JSON and line breaks can take many lines for few bytes. */
const isShortValue = (value: BulkString): boolean =>
  typeof value === "string" && value.length <= MAX_SHORT_VALUE_LENGTH && !/[\n[{]/.test(value);

/** Returns a height that shows all of a short `element`, or undefined when it needs to scroll. */
export const getCompactHeight = (element: KeyElement): number | undefined => {
  const isShort =
    element.type === "stream"
      ? element.row.fields.length <= MAX_SHORT_ENTRY_PAIR_COUNT &&
        element.row.fields.every(([, value]) => isShortValue(value))
      : isShortValue(getElementValue(element));
  const hasHeader = element.type === "hash" || element.type === "stream";
  const height = hasHeader ? VIEWER_WITH_HEADER_HEIGHT : VIEWER_HEIGHT;
  return isShort ? height : undefined;
};
