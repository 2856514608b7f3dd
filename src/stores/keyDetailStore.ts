import { type StoreApi, createStore } from "zustand/vanilla";

import { createKey } from "redis/commands/createKey";
import { killScript } from "redis/commands/killScript";
import type { NewKey } from "services/keyEditing/keyForms";
import type { OpenKey } from "stores/OpenKey";
import type { SessionContext } from "stores/createSessionStores";
import { toExpiryTime } from "stores/openKeyState";

interface KeyDetailState {
  /** The key that Key detail shows, and that the key editor above it writes to. */
  openKey: OpenKey | undefined;
  /** Makes `openKey` the open key, and keeps it current until the returned function is called. */
  attachKey: (openKey: OpenKey) => () => void;
  /** Rejects with "databaseChanged" unless `databaseIndex` is the current DB. */
  createKey: (newKey: NewKey, databaseIndex: number) => Promise<void>;
  /** Stops the script that caused the BUSY reply `busyError`. */
  killScript: (busyError: Error) => Promise<void>;
}

export type KeyDetailStore = StoreApi<KeyDetailState>;

export const createKeyDetailStore = ({ session, keyEvents }: SessionContext): KeyDetailStore => {
  const store = createStore<KeyDetailState>((set, get) => ({
    openKey: undefined,

    attachKey: (openKey) => {
      set({ openKey });
      return () => {
        if (get().openKey === openKey) {
          set({ openKey: undefined });
        }
      };
    },

    createKey: async ({ name, content, ttlSeconds }, databaseIndex) => {
      await createKey(session.getSender(databaseIndex), name, content, ttlSeconds);
      const expiresAt = toExpiryTime(ttlSeconds ?? null);
      if (session.status.getState().currentDb === databaseIndex) {
        keyEvents.emit({ kind: "changed", name, type: content.type, expiresAt });
      }
    },

    killScript: (busyError) =>
      killScript(session.getSender(session.status.getState().currentDb), busyError),
  }));

  keyEvents.subscribe(({ kind }) => {
    if (kind === "invalidated") {
      store.getState().openKey?.invalidate();
    }
  });
  session.status.subscribe(({ state }, previous) => {
    if (state === "connected" && previous.state !== "connected") {
      store.getState().openKey?.invalidate();
    }
  });
  return store;
};
