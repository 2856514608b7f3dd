import { type StoreApi, createStore } from "zustand/vanilla";

import type { AppContext } from "stores/appContext";

export type TemplatesStore = StoreApi<{ context: AppContext }>;

export const createTemplatesStore = (context: AppContext): TemplatesStore =>
  createStore(() => ({ context }));
