import { type StoreApi, createStore } from "zustand/vanilla";

import type { SessionContext } from "stores/createSessionStores";

export type PubSubStore = StoreApi<{ context: SessionContext }>;

export const createPubSubStore = (context: SessionContext): PubSubStore =>
  createStore(() => ({ context }));
