import { type StoreApi, createStore } from "zustand/vanilla";

import type { SessionContext } from "stores/createSessionStores";

export type MonitorStore = StoreApi<{ context: SessionContext }>;

export const createMonitorStore = (context: SessionContext): MonitorStore =>
  createStore(() => ({ context }));
