import { useEffect, useRef } from "react";

import { type AsyncAction, useAsyncAction } from "hooks/useAsyncAction";
import { useToast } from "hooks/useToast";

/** Runs the write of a sheet. A failure after the sheet has closed is shown as a toast. */
export const useSheetWrite = <Input>(
  isOpen: boolean,
  write: (input: Input) => Promise<void>,
): AsyncAction<[Input]> => {
  const toast = useToast();
  const isSheetOpen = useRef(isOpen);
  useEffect(() => {
    isSheetOpen.current = isOpen;
    return () => {
      isSheetOpen.current = false;
    };
  }, [isOpen]);

  return useAsyncAction(async (input: Input) => {
    // The sheet still takes taps while it slides away.
    if (!isOpen) {
      return;
    }
    try {
      await write(input);
    } catch (error) {
      if (isSheetOpen.current) {
        throw error;
      }
      toast.showError(error);
    }
  });
};
