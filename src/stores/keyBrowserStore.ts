import { type StoreApi, createStore } from "zustand/vanilla";

import { type ByteString, encodeUtf8 } from "helpers/bytes";
import type { KeyQuery } from "redis/commands/keyScan";
import type { KeyType } from "redis/commands/keyTypes";
import { isLiteralPattern } from "redis/keyPattern";
import type { KeyListView } from "services/keys/KeyList";
import type { ScanProgress } from "services/keys/KeyScanner";
import { KeySearch, type SearchActivity } from "services/keys/KeySearch";
import { type BulkDeleteStore, createBulkDeleteStore } from "stores/bulkDeleteStore";
import type { SessionContext } from "stores/createSessionStores";
import type { KeyEvent } from "stores/keyEvents";

export const DEFAULT_PATTERN = "*";

interface SearchState extends KeyListView {
  activity: SearchActivity;
  progress: ScanProgress;
  totalKeyCount: number | undefined;
  error: Error | undefined;
}

export interface KeyBrowserState extends SearchState {
  pattern: string;
  typeFilter: KeyType | undefined;
  isGrouped: boolean;
  /** Undefined outside selection mode. */
  selectedNames: ReadonlySet<ByteString> | undefined;
  bulkDelete: BulkDeleteStore;

  /** The list loads, and catches up with changes, only while it is visible. */
  setVisible: (isVisible: boolean) => Promise<void>;
  setPattern: (pattern: string) => Promise<void>;
  setTypeFilter: (typeFilter: KeyType | undefined) => Promise<void>;
  loadMore: () => Promise<void>;
  searchAll: () => Promise<void>;
  stopScan: () => void;
  refresh: () => Promise<void>;
  showMoreRows: () => void;
  /** Reads the type and TTL of `name` again, and removes its row if the key is gone. */
  recheckKey: (name: ByteString) => void;
  setGrouped: (isGrouped: boolean) => void;
  toggleGroup: (prefix: ByteString) => void;
  setSelection: (names: readonly ByteString[] | undefined) => void;
  toggleSelected: (name: ByteString) => void;
  prepareDeleteMatching: () => Promise<void>;
  getLoadedKeyNames: () => readonly ByteString[];
}

export type KeyBrowserStore = StoreApi<KeyBrowserState>;

type Filter = Pick<KeyBrowserState, "pattern" | "typeFilter">;

export const selectIsFiltered = ({ pattern, typeFilter }: Filter): boolean =>
  pattern !== DEFAULT_PATTERN || typeFilter !== undefined;

/** Returns `*text*` for a pattern without a wildcard, which matches only a whole name. */
export const selectWiderPattern = ({ pattern }: Filter): string | undefined =>
  isLiteralPattern(pattern) ? `*${pattern}*` : undefined;

const toQuery = ({ pattern, typeFilter }: Filter): KeyQuery => ({
  pattern: encodeUtf8(pattern),
  type: typeFilter,
});

const getSearchState = (search: KeySearch): SearchState => ({
  ...search.list.getView(),
  activity: search.activity,
  progress: search.progress,
  totalKeyCount: search.totalKeyCount,
  error: search.error,
});

const applyKeyEvent = (
  search: KeySearch,
  event: Exclude<KeyEvent, { kind: "invalidated" }>,
): void => {
  const previousSize = search.list.size;
  if (event.kind === "changed") {
    search.putKey(event.name, { kind: "found", type: event.type, expiresAt: event.expiresAt });
  } else if (event.kind === "renamed") {
    search.renameKey(event.name, event.newName);
  } else {
    search.updateList((list) => list.remove(event.name));
  }
  // A key outside the list changes the total too.
  if (search.list.size !== previousSize || !search.list.has(event.name)) {
    void search.updateTotalKeyCount();
  }
};

export const createKeyBrowserStore = (context: SessionContext): KeyBrowserStore =>
  createStore<KeyBrowserState>((set, get) => {
    const { session, settings, keyEvents } = context;
    const initialFilter = { pattern: DEFAULT_PATTERN, typeFilter: undefined };
    let isVisible = false;
    let isOutdated = true;

    const createSearch = (filter: Filter): KeySearch =>
      new KeySearch({
        sender: session.getSender(session.status.getState().currentDb),
        query: toQuery(filter),
        getScanCount: () => settings.getState().value.scanCount,
        onChange: () => set(getSearchState(search)),
      });
    let search = createSearch(initialFilter);

    const isConnected = (): boolean => session.status.getState().state === "connected";

    const updateIfOutdated = async (): Promise<void> => {
      if (isVisible && isOutdated && isConnected()) {
        isOutdated = false;
        await search.revalidate();
      }
    };

    const replaceSearch = (filter: Filter): Promise<void> => {
      bulkDelete.getState().cancel();
      search.close();
      search = createSearch(filter);
      search.list.setGrouped(get().isGrouped);
      isOutdated = true;
      const { pattern, typeFilter } = filter;
      set({ pattern, typeFilter, selectedNames: undefined, ...getSearchState(search) });
      return updateIfOutdated();
    };

    const bulkDelete = createBulkDeleteStore(context, (names) =>
      search.updateList((list) => names.forEach((name) => list.remove(name))),
    );

    bulkDelete.subscribe(({ operation }) => {
      if (operation?.phase === "deleting" || operation?.phase === "finished") {
        set({ selectedNames: undefined });
      }
      if (operation?.phase === "finished") {
        // Deleting all matches empties the loaded pages, so the list needs the keys that are left.
        isOutdated ||= operation.plan.query !== undefined && !search.progress.isComplete;
        void updateIfOutdated();
        void search.updateTotalKeyCount();
      }
    });

    session.status.subscribe((status, previous) => {
      if (status.currentDb !== previous.currentDb) {
        void replaceSearch(get());
      } else if (status.state !== previous.state) {
        // The server may have restarted, which also invalidates the cursor.
        isOutdated = true;
        search.stop();
        void updateIfOutdated();
      }
    });

    keyEvents.subscribe((event) => {
      if (event.kind === "invalidated") {
        isOutdated = true;
        void updateIfOutdated();
      } else {
        applyKeyEvent(search, event);
      }
    });

    return {
      ...initialFilter,
      ...getSearchState(search),
      isGrouped: false,
      selectedNames: undefined,
      bulkDelete,

      setVisible: (newIsVisible) => {
        isVisible = newIsVisible;
        isOutdated ||= search.error !== undefined;
        if (!isVisible) {
          bulkDelete.getState().cancel();
        }
        return updateIfOutdated();
      },
      setPattern: (pattern) => replaceSearch({ ...get(), pattern: pattern || DEFAULT_PATTERN }),
      setTypeFilter: (typeFilter) => replaceSearch({ ...get(), typeFilter }),
      loadMore: () => search.loadPage(),
      searchAll: () => search.searchAll(),
      stopScan: () => search.stop(),
      refresh: () => {
        set({ selectedNames: undefined });
        return search.refresh();
      },
      showMoreRows: () => search.updateList((list) => list.showMoreRows()),
      recheckKey: (name) => search.updateList((list) => list.invalidateSummary(name)),
      setGrouped: (isGrouped) => {
        set({ isGrouped });
        void search.regroupList((list) => list.setGrouped(isGrouped));
      },
      toggleGroup: (prefix) => void search.regroupList((list) => list.toggleGroup(prefix)),
      setSelection: (names) => set({ selectedNames: names && new Set(names) }),
      toggleSelected: (name) => {
        const selectedNames = new Set(get().selectedNames);
        if (!selectedNames.delete(name)) {
          selectedNames.add(name);
        }
        set({ selectedNames });
      },
      prepareDeleteMatching: () => {
        search.stop();
        return bulkDelete.getState().prepareMatching(toQuery(get()));
      },
      getLoadedKeyNames: () => search.list.getNames(),
    };
  });
