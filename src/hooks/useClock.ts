import { useSyncExternalStore } from "react";

const TICK_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let tickCount = 0;

const subscribeToClock = (listener: () => void): (() => void) => {
  listeners.add(listener);
  timer ??= setInterval(() => {
    tickCount += 1;
    listeners.forEach((notify) => notify());
  }, TICK_INTERVAL_MS);

  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
      timer = undefined;
    }
  };
};

/** Returns the current time in epoch milliseconds. One timer re-renders all callers each second. */
export const useClock = (): number => {
  useSyncExternalStore(subscribeToClock, () => tickCount);
  // The time of the last tick would be up to a second old when a caller renders between ticks.
  // eslint-disable-next-line react-hooks/purity
  return Date.now();
};
