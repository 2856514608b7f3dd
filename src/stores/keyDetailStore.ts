import { type StoreApi, createStore } from "zustand/vanilla";

import type { SessionContext } from "stores/createSessionStores";

export type KeyDetailStore = StoreApi<{ context: SessionContext }>;

export const createKeyDetailStore = (context: SessionContext): KeyDetailStore =>
  createStore(() => ({ context }));
