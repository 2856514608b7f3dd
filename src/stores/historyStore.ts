import { getOwnerId } from "services/connections/connection";
import {
  type HistoryEntry,
  addHistoryEntry,
  getHistoryRecord,
  trimHistory,
} from "services/terminal/history";
import type { AppContext } from "stores/appContext";
import { type RecordStore, createRecordStore } from "stores/createRecordStore";

/** The command history of every connection. Each change rejects with a `StorageError`. */
export interface HistoryStore {
  /** Returns the entries of one connection, newest first. They load on the first call. */
  getEntries: (connectionId: string) => RecordStore<HistoryEntry[]>;
  addEntry: (entry: Omit<HistoryEntry, "id" | "executedAt">) => Promise<void>;
  removeEntry: (entry: HistoryEntry) => Promise<void>;
  /** Removes the record, so it also clears one that cannot be read. */
  clearEntries: (connectionId: string) => Promise<void>;
}

const isHistoryKey = (storageKey: string, connectionId: string): boolean =>
  storageKey.startsWith(getHistoryRecord(connectionId).name);

export const createHistoryStore = ({ adapters, records, settings }: AppContext): HistoryStore => {
  const entryStores = new Map<string, RecordStore<HistoryEntry[]>>();
  let addedEntryCount = 0;

  const getEntries: HistoryStore["getEntries"] = (connectionId) => {
    const store =
      entryStores.get(connectionId) ?? createRecordStore(records, getHistoryRecord(connectionId));
    entryStores.set(connectionId, store);
    return store;
  };

  const updateEntries = (
    connectionId: string,
    transform: (entries: HistoryEntry[]) => HistoryEntry[],
  ): Promise<void> => getEntries(connectionId).getState().update(transform);

  const trimEveryHistory = async (historyLimit: number): Promise<void> => {
    const updates = (await adapters.storage.listKeys()).map(async (key) => {
      const connectionId = getOwnerId(key);
      if (connectionId && isHistoryKey(key, connectionId)) {
        await updateEntries(connectionId, (entries) => trimHistory(entries, historyLimit));
      }
    });
    await Promise.all(updates);
  };

  settings.subscribe(({ value }, previous) => {
    if (!previous.isLoading && value.historyLimit < previous.value.historyLimit) {
      // A history that cannot be trimmed now is trimmed by its next command.
      trimEveryHistory(value.historyLimit).catch(() => undefined);
    }
  });

  return {
    getEntries,
    addEntry: (fields) => {
      addedEntryCount += 1;
      const executedAt = new Date().toISOString();
      const entry = { ...fields, id: `${executedAt}-${addedEntryCount}`, executedAt };
      return updateEntries(entry.connectionId, (entries) =>
        addHistoryEntry(entries, entry, settings.getState().value.historyLimit),
      );
    },
    removeEntry: ({ connectionId, id }) =>
      updateEntries(connectionId, (entries) => entries.filter((entry) => entry.id !== id)),
    clearEntries: async (connectionId) => {
      await records.remove((key) => isHistoryKey(key, connectionId));
      await getEntries(connectionId).getState().load();
    },
  };
};
