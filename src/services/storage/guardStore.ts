import type { KeyValueStore } from "adapters/DeviceAdapters";
import { StorageError, type StorageErrorCode } from "services/storage/StorageError";

/** Returns `store` with each failure replaced by a `StorageError` of `code`. */
export const guardStore = (store: KeyValueStore, code: StorageErrorCode): KeyValueStore => {
  const runOperation = async <Result>(
    description: string,
    operation: () => Promise<Result>,
  ): Promise<Result> => {
    try {
      return await operation();
    } catch {
      // The native message is dropped because it may quote the value.
      throw new StorageError(code, `${description} failed`);
    }
  };
  return {
    get: (key) => runOperation(`get ${key}`, () => store.get(key)),
    set: (key, value) => runOperation(`set ${key}`, () => store.set(key, value)),
    remove: (key) => runOperation(`remove ${key}`, () => store.remove(key)),
    listKeys: () => runOperation("listKeys", () => store.listKeys()),
  };
};

/** Removes each key of `store` for which `predicate` is true. */
export const removeKeys = async (
  store: KeyValueStore,
  predicate: (key: string) => boolean,
): Promise<void> => {
  const keys = await store.listKeys();
  await Promise.all(keys.filter(predicate).map((key) => store.remove(key)));
};
