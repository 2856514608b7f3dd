import type { ErrorTexts } from "i18n/errorText";
import type { WriteErrorCode } from "redis/commands/WriteError";

const write = {
  keyGone: {
    title: "Key no longer exists",
    message: "It expired or was deleted. Nothing was saved.",
  },
  keyExists: {
    title: "A key with this name already exists",
    message: "Nothing was overwritten. Choose another name.",
  },
  typeChanged: {
    title: "This key is now a different type",
    message: "Another client replaced it. Nothing was saved. Refresh to see what it holds.",
  },
  fieldExists: {
    title: "This field already exists",
    message: "Nothing was overwritten. Choose another name, or edit the existing field.",
  },
  memberExists: {
    title: "This member already exists",
    message: "Nothing was changed. Each member can appear only once.",
  },
  conflict: {
    title: "Changed on the server",
    message: "Another client changed this value after you loaded it. Nothing was saved.",
  },
  listChanged: {
    title: "The list has changed",
    message: "This item moved or was changed, so nothing was saved. Reload the list and try again.",
  },
  listSetNeedsConfirmation: {
    title: "Save without a safety check?",
    message:
      "Scripts aren't allowed on this connection. If another client pushes or pops at the moment you save, a different item could be replaced.",
  },
  listItemNotUnique: {
    title: "Can't remove this item safely",
    message:
      "The list holds this value more than once, and removing exactly one needs a script. Connect as a user who may run EVAL.",
  },
  valueTooLarge: {
    title: "Too large to change here",
    message: "Only the start of this value was loaded, so it can't be edited or removed.",
  },
  invalidStreamId: {
    title: "That isn't a valid entry ID",
    message: "Use * for an automatic ID, or numbers such as 1700000000000-0.",
  },
  streamIdTooSmall: {
    title: "That entry ID is too low",
    message: "It must be higher than every ID the stream has had. Use * for an automatic ID.",
  },
} as const satisfies ErrorTexts<WriteErrorCode>;

export const writeErrors = { write };
