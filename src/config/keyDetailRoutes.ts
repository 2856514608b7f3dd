import type { ByteString } from "helpers/bytes";

export interface KeyDetailParams {
  name: ByteString;
  /** The type that the key's row showed, if it is known. */
  type?: string | undefined;
}

export type KeyEditorParams = undefined;
