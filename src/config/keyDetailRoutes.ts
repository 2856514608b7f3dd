import type { ByteString } from "helpers/bytes";
import type { CollectionType } from "redis/commands/keyTypes";
import type { EditableValue } from "services/keyEditing/keyElements";
import type { DraftMode } from "services/keyEditing/valueDraft";

export interface KeyDetailParams {
  name: ByteString;
  /** The type that the key's row showed, if it is known. */
  type?: string | undefined;
}

/** The editor writes to the key that Key detail has open. */
export type KeyEditorParams =
  { action: "add"; type: CollectionType } | ({ action: "edit"; mode: DraftMode } & EditableValue);
