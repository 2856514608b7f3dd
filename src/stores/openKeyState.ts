import type { ByteString } from "helpers/bytes";
import type { CollectionQuery } from "redis/commands/collection";
import type { KeyContent } from "redis/commands/openKey";
import type { KeyMetadata } from "redis/commands/readKeyMetadata";

export interface LoadedKey {
  content: KeyContent;
  /** In epoch milliseconds on the device's clock, or null for no expiry. */
  expiresAt: number | null;
  memoryByteCount: number | null;
}

export interface OpenKeyState {
  name: ByteString;
  /** The last known reply to TYPE. */
  typeName: string | undefined;
  /** Undefined until the first load has succeeded, and null while the key does not exist. */
  key: LoadedKey | null | undefined;
  /** The requested filter and order. The rows follow once they have loaded. */
  query: CollectionQuery;
  runningLoad: "key" | "query" | "page" | undefined;
  /** Why the last load failed. A failed write rejects instead. */
  loadError: Error | undefined;
  /** The user has deleted the key, or its last element. */
  isDeleted: boolean;
}

export const createUnloadedState = (
  name: ByteString,
  typeName: string | undefined,
): OpenKeyState => ({
  name,
  typeName,
  key: undefined,
  query: {},
  runningLoad: undefined,
  loadError: undefined,
  isDeleted: false,
});

export const toExpiryTime = (ttlSeconds: number | null): number | null =>
  ttlSeconds === null ? null : Date.now() + ttlSeconds * 1000;

export const toLoadedKey = (
  content: KeyContent,
  { ttlMs, memoryByteCount }: KeyMetadata,
): LoadedKey => ({
  content,
  expiresAt: ttlMs === null ? null : Date.now() + ttlMs,
  memoryByteCount,
});
