import type { KeyValueStore } from "adapters/DeviceAdapters";

export interface MemoryStore extends KeyValueStore {
  entries: Map<string, string>;
  /** Makes every operation reject. */
  isFailing: boolean;
}

export const createMemoryStore = (entries = new Map<string, string>()): MemoryStore => {
  const runOperation = <Result>(operation: () => Result): Promise<Result> =>
    store.isFailing ? Promise.reject(new Error("store is failing")) : Promise.resolve(operation());

  const store: MemoryStore = {
    entries,
    isFailing: false,
    get: (key) => runOperation(() => entries.get(key) ?? null),
    set: (key, value) => runOperation(() => void entries.set(key, value)),
    remove: (key) => runOperation(() => void entries.delete(key)),
    listKeys: () => runOperation(() => [...entries.keys()]),
  };
  return store;
};
