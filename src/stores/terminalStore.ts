import { type StoreApi, createStore } from "zustand/vanilla";

import type { ByteString } from "helpers/bytes";
import type { SessionContext } from "stores/createSessionStores";

export type TerminalStore = StoreApi<{
  context: SessionContext;
  getLoadedKeyNames: () => readonly ByteString[];
}>;

export const createTerminalStore = (
  context: SessionContext,
  getLoadedKeyNames: () => readonly ByteString[],
): TerminalStore => createStore(() => ({ context, getLoadedKeyNames }));
