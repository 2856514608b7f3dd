import type { ByteString } from "helpers/bytes";

/** A change to the keys of the session's current DB, made or noticed by one of its screens. */
export type KeyEvent =
  /** `expiresAt` is in epoch milliseconds on the device's clock, or null for no expiry. */
  | { kind: "changed"; name: ByteString; type: string; expiresAt: number | null }
  | { kind: "removed"; name: ByteString }
  | { kind: "renamed"; name: ByteString; newName: ByteString }
  /** The terminal ran a write, so any key may have changed. */
  | { kind: "invalidated" };

export interface KeyEvents {
  emit: (event: KeyEvent) => void;
  /** Returns the unsubscribe function. */
  subscribe: (listener: (event: KeyEvent) => void) => () => void;
}

export const createKeyEvents = (): KeyEvents => {
  const listeners = new Set<(event: KeyEvent) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
};
