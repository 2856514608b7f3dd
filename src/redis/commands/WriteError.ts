import { AppError } from "helpers/AppError";
import type { ByteString } from "helpers/bytes";
import type { BulkString } from "redis/reply";

export type WriteErrorCode =
  | "keyGone"
  | "keyExists"
  | "typeChanged"
  | "fieldExists"
  | "memberExists"
  | "conflict"
  | "listChanged"
  | "listSetNeedsConfirmation"
  | "listItemNotUnique"
  | "valueTooLarge"
  | "invalidStreamId"
  | "streamIdTooSmall";

/** A key is not in the state that an action requires. The action has written nothing. */
export class WriteError extends AppError<WriteErrorCode> {
  readonly domain = "write";
}

/** The value on the server differs from the one that the user loaded. */
export class ConflictError extends WriteError {
  /** `currentValue` is null when the field or member has been removed. */
  constructor(readonly currentValue: BulkString | null) {
    super("conflict", "currentValue differs from expectedValue");
  }
}

/** Returns the error for a key whose TYPE is `typeName` instead of `expectedTypeName`. */
export const createTypeError = (typeName: string, expectedTypeName: string): WriteError => {
  const message = `typeName is "${typeName}", expected "${expectedTypeName}"`;
  if (expectedTypeName === "none") {
    return new WriteError("keyExists", message);
  }
  return new WriteError(typeName === "none" ? "keyGone" : "typeChanged", message, { typeName });
};

/** Returns the bytes of `value`, or throws "valueTooLarge" when only a prefix was retained. */
export const requireCompleteBytes = (value: BulkString): ByteString => {
  if (typeof value !== "string") {
    throw new WriteError("valueTooLarge", `value of length ${value.length} is truncated`);
  }
  return value;
};
