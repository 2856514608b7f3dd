import { type StoreApi, createStore } from "zustand/vanilla";

import { toError } from "helpers/AppError";
import type { RecordDefinition, RecordStorage } from "services/storage/RecordStorage";

export interface RecordState<Value> {
  /** The record's default value until it has loaded, and after it has failed to load. */
  value: Value;
  isLoading: boolean;
  loadError: Error | undefined;
  /** Never rejects: a failure becomes `loadError`. */
  load: () => Promise<void>;
  /** Changes `value` only after storage has accepted it. Rejects with a `StorageError`. */
  update: (transform: (value: Value) => Value) => Promise<void>;
}

export type RecordStore<Value> = StoreApi<RecordState<Value>>;

/** Returns a store that mirrors the stored record `definition`, and starts loading it. */
export const createRecordStore = <Value>(
  records: RecordStorage,
  definition: RecordDefinition<Value>,
): RecordStore<Value> => {
  const store = createStore<RecordState<Value>>((set) => ({
    value: definition.defaultValue,
    isLoading: true,
    loadError: undefined,
    load: async () => {
      try {
        set({ value: await records.load(definition), isLoading: false, loadError: undefined });
      } catch (error) {
        set({ isLoading: false, loadError: toError(error) });
      }
    },
    update: async (transform) => {
      set({ value: await records.update(definition, transform), loadError: undefined });
    },
  }));
  void store.getState().load();
  return store;
};
