import { type StoreApi, createStore } from "zustand/vanilla";

import type { ByteString } from "helpers/bytes";
import type { SessionContext } from "stores/createSessionStores";

export type KeyBrowserStore = StoreApi<{
  context: SessionContext;
  getLoadedKeyNames: () => readonly ByteString[];
}>;

export const createKeyBrowserStore = (context: SessionContext): KeyBrowserStore =>
  createStore(() => ({ context, getLoadedKeyNames: (): readonly ByteString[] => [] }));
