import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 5;

/** Resolves when `predicate` returns a truthy value. It works while Jest's timers are fake. */
export const waitUntil = async (predicate: () => unknown, timeoutMs = 10_000) => {
  for (let elapsedMs = 0; !(await predicate()); elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs > timeoutMs) {
      throw new Error(`predicate was not true within timeoutMs ${timeoutMs}: ${String(predicate)}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
};
