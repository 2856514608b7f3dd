/** A timer that fires later than this shows that the app was suspended or its thread blocked. */
const MAX_TIMER_DELAY_MS = 2000;

/**
 * Calls `onTimeout` after `timeoutMs`, and returns a function that cancels it. A timer that came
 * due during a suspension starts again, because it fires before the waiting socket data is read.
 */
export const startTimeout = (timeoutMs: number, onTimeout: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const startTimer = (): void => {
    const dueTime = Date.now() + timeoutMs;
    timer = setTimeout(() => {
      if (Date.now() - dueTime > MAX_TIMER_DELAY_MS) {
        startTimer();
      } else {
        onTimeout();
      }
    }, timeoutMs);
  };
  startTimer();
  return () => clearTimeout(timer);
};
