import { useRef, useState } from "react";

import { toError } from "helpers/AppError";

export interface AsyncAction<Arguments extends unknown[]> {
  /** Starts the action, unless it is running: a double tap runs it once. */
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
  /** What the last run threw. The next run clears it. */
  error: Error | undefined;
  clearError: () => void;
}

export const useAsyncAction = <Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  onError?: (error: Error) => void,
): AsyncAction<Arguments> => {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<Error>();
  // State changes only at the next render, which a second tap can precede.
  const isLocked = useRef(false);

  const runAction = async (actionArguments: Arguments): Promise<void> => {
    isLocked.current = true;
    setIsRunning(true);
    setError(undefined);
    try {
      await action(...actionArguments);
    } catch (thrown) {
      setError(toError(thrown));
      onError?.(toError(thrown));
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  };

  return {
    run: (...actionArguments) => {
      if (!isLocked.current) {
        void runAction(actionArguments);
      }
    },
    isRunning,
    error,
    clearError: () => setError(undefined),
  };
};
