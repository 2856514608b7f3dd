import type { z } from "zod";

import type { KeyValueStore } from "adapters/DeviceAdapters";
import { MEGABYTE } from "config/limits";
import { encodeUtf8 } from "helpers/bytes";
import { createTaskQueue } from "helpers/createTaskQueue";
import { StorageError } from "services/storage/StorageError";
import { guardStore, removeKeys } from "services/storage/guardStore";

/** Android cannot read back a value of 2 MB. */
export const MAX_RECORD_LENGTH = 1.75 * MEGABYTE;

export interface RecordDefinition<Value> {
  /** The storage key without its version. `conn.<id>.*` records are deleted with that connection. */
  name: string;
  version: number;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

const getStorageKey = ({ name, version }: RecordDefinition<unknown>): string =>
  `${name}.v${version}`;

const parseJson = (json: string): unknown => {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
};

/**
 * JSON records under versioned keys. Operations run one at a time, and an update first reads the
 * record, so one that is corrupt or has a newer version is never overwritten.
 */
export class RecordStorage {
  private readonly store: KeyValueStore;
  private readonly enqueue = createTaskQueue();
  private readonly cachedValues = new Map<string, unknown>();
  private isClosed = false;

  constructor(store: KeyValueStore) {
    this.store = guardStore(store, "storageUnavailable");
  }

  load<Value>(definition: RecordDefinition<Value>): Promise<Value> {
    return this.enqueue(() => this.read(definition));
  }

  /** Stores and returns the result of `transform` on the current value. */
  update<Value>(
    definition: RecordDefinition<Value>,
    transform: (value: Value) => Value,
  ): Promise<Value> {
    return this.enqueue(async () => {
      const key = getStorageKey(definition);
      if (this.isClosed) {
        throw new StorageError("storageUnavailable", `update of ${key} after removeAllAndClose`);
      }
      const value = transform(await this.read(definition));
      const json = JSON.stringify(value);
      const { length } = encodeUtf8(json);
      if (length > MAX_RECORD_LENGTH) {
        const message = `${key} length ${length} exceeds MAX_RECORD_LENGTH ${MAX_RECORD_LENGTH}`;
        throw new StorageError("recordTooLarge", message);
      }
      await this.store.set(key, json);
      this.cachedValues.set(key, value);
      return value;
    });
  }

  /** Removes each record whose storage key satisfies `predicate`. */
  remove(predicate: (key: string) => boolean): Promise<void> {
    return this.enqueue(() => {
      this.cachedValues.clear();
      return removeKeys(this.store, predicate);
    });
  }

  /** Removes every record. Once that succeeds, updates reject, so no late write restores one. */
  removeAllAndClose(): Promise<void> {
    return this.enqueue(async () => {
      this.cachedValues.clear();
      await removeKeys(this.store, () => true);
      this.isClosed = true;
    });
  }

  private async read<Value>(definition: RecordDefinition<Value>): Promise<Value> {
    const key = getStorageKey(definition);
    if (this.cachedValues.has(key)) {
      return this.cachedValues.get(key) as Value;
    }

    const [json, storedKeys] = await Promise.all([this.store.get(key), this.store.listKeys()]);
    const prefix = `${definition.name}.v`;
    const newerKey = storedKeys.find(
      (storedKey) =>
        storedKey.startsWith(prefix) && Number(storedKey.slice(prefix.length)) > definition.version,
    );
    if (newerKey !== undefined) {
      throw new StorageError("newerVersion", `${newerKey} is newer than ${key}`);
    }
    if (json === null) {
      return definition.defaultValue;
    }

    const result = definition.schema.safeParse(parseJson(json));
    if (!result.success) {
      throw new StorageError("corruptRecord", `${key} does not match its schema`);
    }
    this.cachedValues.set(key, result.data);
    return result.data;
  }
}
