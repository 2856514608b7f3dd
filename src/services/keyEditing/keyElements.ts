import { type ByteString, asBytes } from "helpers/bytes";
import type { AnyCollection } from "redis/commands/collection";
import type { KeyContent } from "redis/commands/openKey";
import { getEntryTimeMs } from "redis/commands/streams";
import { type BulkString, getRetainedBytes } from "redis/reply";
import type { EditTarget, KeyElement } from "services/keyEditing/keyWrites";

/** An entry ID outside this range was chosen by a client, and is not a time. */
const MIN_ENTRY_TIME_MS = Date.UTC(2001, 0);
const MAX_ENTRY_TIME_MS = Date.UTC(2200, 0);

export interface EditableValue {
  target: EditTarget;
  value: ByteString;
}

export const isCollection = (content: KeyContent | undefined): content is AnyCollection =>
  content !== undefined && "rows" in content;

export const toElement = ({ type }: AnyCollection, row: KeyElement["row"]): KeyElement =>
  ({ type, row }) as KeyElement;

/** Returns when the stream entry `entryId` was added, in epoch milliseconds, if its ID says so. */
export const findEntryTime = (entryId: string): number | undefined => {
  const timeMs = getEntryTimeMs(entryId);
  return timeMs >= MIN_ENTRY_TIME_MS && timeMs < MAX_ENTRY_TIME_MS ? timeMs : undefined;
};

export const isComplete = (value: BulkString): value is ByteString => typeof value === "string";

/** Returns the bytes by which a command addresses `element`. */
export const getElementName = ({ type, row }: KeyElement): BulkString => {
  switch (type) {
    case "hash":
      return row.field;
    case "list":
      return row.value;
    case "set":
    case "zset":
      return row.member;
    case "stream":
      return row.id;
  }
};

/** Returns what Copy yields. For a stream entry, that is one `field<tab>value` line per pair. */
export const getElementValue = (element: KeyElement): BulkString => {
  if (element.type !== "stream") {
    return element.type === "hash" ? element.row.value : getElementName(element);
  }
  const { fields } = element.row;
  const lines = fields.map((pair) => pair.map(getRetainedBytes).join("\t"));
  return fields.flat().find((value) => !isComplete(value)) ?? asBytes(lines.join("\n"));
};

export const canRemoveElement = (element: KeyElement): boolean =>
  isComplete(getElementName(element));

/** Returns undefined when the type has nothing to edit, or the needed bytes are truncated. */
export const findEditableValue = (element: KeyElement): EditableValue | undefined => {
  if (element.type === "set" || element.type === "stream" || !canRemoveElement(element)) {
    return undefined;
  }
  const value = element.type === "zset" ? asBytes(element.row.score) : element.row.value;
  return isComplete(value) ? { target: element, value } : undefined;
};
