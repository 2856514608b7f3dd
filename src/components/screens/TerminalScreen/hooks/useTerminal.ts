import { useStore } from "zustand";

import { useSessionStores } from "hooks/useSession";
import type { TerminalState } from "stores/terminalStore";

export const useTerminal = <Selection>(selector: (state: TerminalState) => Selection): Selection =>
  useStore(useSessionStores().terminal, selector);
