import { useAsyncAction } from "hooks/useAsyncAction";
import { useToast } from "hooks/useToast";
import type { ScrollbackEntry } from "services/terminal/scrollback";

import { useTerminal } from "./useTerminal";

/** Returns a function that opens the share sheet for `entries`, and reports a failure. */
export const useShareEntries = (): ((entries: readonly ScrollbackEntry[]) => void) =>
  useAsyncAction(
    useTerminal((state) => state.shareEntries),
    useToast().showError,
  ).run;
