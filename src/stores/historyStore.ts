import { type StoreApi, createStore } from "zustand/vanilla";

import type { AppContext } from "stores/appContext";

export type HistoryStore = StoreApi<{ context: AppContext }>;

export const createHistoryStore = (context: AppContext): HistoryStore =>
  createStore(() => ({ context }));
