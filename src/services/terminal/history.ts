import { z } from "zod";

import { MEGABYTE } from "config/limits";
import { encodeUtf8 } from "helpers/bytes";
import { getConnectionKey } from "services/connections/connection";
import type { RecordDefinition } from "services/storage/RecordStorage";

/** Bytes of stored JSON for each connection. */
export const MAX_HISTORY_LENGTH = MEGABYTE;

const historyEntrySchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  /** Secrets are masked. */
  command: z.string(),
  ok: z.boolean(),
  durationMs: z.number(),
  executedAt: z.iso.datetime(),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** The record holds the newest entry first. */
export const getHistoryRecord = (connectionId: string): RecordDefinition<HistoryEntry[]> => ({
  name: getConnectionKey(connectionId, "history"),
  version: 1,
  schema: z.array(historyEntrySchema),
  defaultValue: [],
});

/** Returns the newest of `entries` that fit in `historyLimit` and `MAX_HISTORY_LENGTH`. */
export const trimHistory = (entries: HistoryEntry[], historyLimit: number): HistoryEntry[] => {
  // The opening bracket. Each entry is followed by a comma or by the closing bracket.
  let length = 1;
  return entries.slice(0, historyLimit).filter((entry) => {
    length += encodeUtf8(JSON.stringify(entry)).length + 1;
    return length <= MAX_HISTORY_LENGTH;
  });
};

/**
 * Puts `entry` first, in place of the newest entry when that has the same command. An `entry`
 * that alone exceeds `MAX_HISTORY_LENGTH` is not stored, and displaces nothing.
 */
export const addHistoryEntry = (
  entries: HistoryEntry[],
  entry: HistoryEntry,
  historyLimit: number,
): HistoryEntry[] => {
  const olderEntries = entries[0]?.command === entry.command ? entries.slice(1) : entries;
  const newEntries = trimHistory([entry, ...olderEntries], historyLimit);
  return newEntries.length > 0 ? newEntries : trimHistory(entries, historyLimit);
};

export const searchHistory = (entries: HistoryEntry[], query: string): HistoryEntry[] => {
  const words = query.toLowerCase().split(/\s+/);
  return entries.filter(({ command }) =>
    words.every((word) => command.toLowerCase().includes(word)),
  );
};
