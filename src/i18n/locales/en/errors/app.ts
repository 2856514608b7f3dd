import type { ValueErrorCode } from "helpers/value/ValueError";
import type { ErrorText, ErrorTexts } from "i18n/errorText";
import type { SessionErrorCode } from "services/sessions/SessionError";
import type { StorageErrorCode } from "services/storage/StorageError";

const session: ErrorTexts<SessionErrorCode> = {
  notConnected: { title: "Not connected", message: "Nothing was sent. Reconnect, then try again." },
  readOnly: {
    title: "This connection is read-only",
    message: "Nothing was changed. To write, turn off Read-only in the connection’s settings.",
  },
  databaseChanged: {
    title: "The DB was switched",
    message: "This was started in another DB, so it was stopped.",
  },
  writeOutcomeUnknown: {
    title: "No reply from the server",
    message: "Your change may or may not have been saved. Reconnect and check before repeating it.",
  },
};

const storage: ErrorTexts<StorageErrorCode> = {
  corruptRecord: {
    title: "Saved data is damaged",
    message:
      "Keyloft can’t read it and has left it untouched. To start over, delete all app data in Settings.",
  },
  newerVersion: {
    title: "Saved by a newer Keyloft",
    message: "Update the app to open this data. Nothing has been changed.",
  },
  recordTooLarge: {
    title: "Too large to save",
    message:
      "This doesn’t fit in the phone’s storage for Keyloft. Shorten it or delete some items.",
  },
  storageUnavailable: {
    title: "Storage isn’t available",
    message: "Nothing has been changed. Free some space on this phone, then try again.",
  },
  secretStoreUnavailable: {
    title: "Secure storage isn’t available",
    message: "Keyloft keeps passwords and keys nowhere else. Unlock the phone, then try again.",
  },
  secretMissing: {
    title: "A saved password or key is missing",
    message: "It’s no longer in this phone’s secure storage. Enter it again.",
  },
};

const value: ErrorTexts<ValueErrorCode> = {
  invalidEscape: {
    title: "Unknown escape at line {{line}}, column {{column}}",
    message: "Write a byte as \\x and two hex digits, such as \\x0a, and a backslash as \\\\.",
  },
  invalidJson: {
    title: "Invalid JSON at line {{line}}, column {{column}}",
    message: "Fix it there, or edit the value in the Text view.",
  },
};

const unexpected: ErrorText = {
  title: "Something went wrong",
  message: "Try again. If it keeps happening, restart Keyloft.",
};

export const appErrors = { session, storage, value, unexpected };
