import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useSessionStores } from "hooks/useSession";
import type { BulkDeleteState } from "stores/bulkDeleteStore";
import type { KeyBrowserState } from "stores/keyBrowserStore";

export const useKeyBrowser = <Selection>(
  selector: (state: KeyBrowserState) => Selection,
): Selection => useStore(useSessionStores().keyBrowser, selector);

/** Returns the properties `names` of the state, and re-renders only when one of them changes. */
export const useKeyBrowserState = <Name extends keyof KeyBrowserState>(
  ...names: Name[]
): Pick<KeyBrowserState, Name> =>
  useKeyBrowser(
    useShallow(
      (state) =>
        Object.fromEntries(names.map((name) => [name, state[name]])) as Pick<KeyBrowserState, Name>,
    ),
  );

export const useBulkDelete = (): BulkDeleteState =>
  useStore(useKeyBrowser((state) => state.bulkDelete));
