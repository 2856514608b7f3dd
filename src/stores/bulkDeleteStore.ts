import { type StoreApi, createStore } from "zustand/vanilla";

import { toError } from "helpers/AppError";
import type { ByteString } from "helpers/bytes";
import type { KeyQuery } from "redis/commands/keyScan";
import { INITIAL_PROGRESS, type ScanProgress } from "services/keys/KeyScanner";
import {
  type DeleteResult,
  collectMatchingKeys,
  createDeleteResult,
  deleteInBatches,
} from "services/keys/bulkDelete";
import type { SessionContext } from "stores/createSessionStores";

/** The same threshold as that of DEL in the terminal. */
const MAX_UNTYPED_KEY_COUNT = 10;

export interface DeletePlan {
  databaseIndex: number;
  names: readonly ByteString[];
  /** Undefined for keys that the user selected. */
  query: KeyQuery | undefined;
  /** True when more keys may match than one operation can hold. */
  isPartial: boolean;
  needsTypedConfirmation: boolean;
}

export type DeleteOperation =
  | { phase: "counting"; keyCount: number; progress: ScanProgress }
  | { phase: "countFailed"; error: Error }
  | { phase: "confirming"; plan: DeletePlan }
  | { phase: "deleting"; plan: DeletePlan; result: DeleteResult; isStopping: boolean }
  | { phase: "finished"; plan: DeletePlan; result: DeleteResult };

export interface BulkDeleteState {
  operation: DeleteOperation | undefined;
  /** Counts the keys that match `query`, and then waits for `confirm`. */
  prepareMatching: (query: KeyQuery) => Promise<void>;
  prepareSelected: (names: readonly ByteString[]) => void;
  /** Deletes the keys of the plan, and no others. */
  confirm: () => Promise<void>;
  /** Drops a count or a plan that has not been confirmed. */
  cancel: () => void;
  /** Ends a deletion after the batch in flight. */
  stop: () => void;
  dismissResult: () => void;
}

export type BulkDeleteStore = StoreApi<BulkDeleteState>;

/** `onKeysRemoved` receives the keys of each batch that no longer exist in the current DB. */
export const createBulkDeleteStore = (
  { session, settings }: SessionContext,
  onKeysRemoved: (names: readonly ByteString[]) => void,
): BulkDeleteStore => {
  let controller = new AbortController();
  const getCurrentDb = (): number => session.status.getState().currentDb;

  const store = createStore<BulkDeleteState>((set, get) => {
    const setOperation = (operation: DeleteOperation | undefined): void => set({ operation });
    const isInPhase = (...phases: DeleteOperation["phase"][]): boolean =>
      phases.some((phase) => phase === get().operation?.phase);

    const startOperation = (): AbortSignal => {
      controller.abort();
      controller = new AbortController();
      return controller.signal;
    };

    const countKeys = async (query: KeyQuery, signal: AbortSignal): Promise<DeleteOperation> => {
      const databaseIndex = getCurrentDb();
      const sender = session.getSender(databaseIndex);
      try {
        const { names, isComplete } = await collectMatchingKeys(sender, query, {
          scanCount: settings.getState().value.scanCount,
          signal,
          onProgress: (keyCount, progress) =>
            setOperation({ phase: "counting", keyCount, progress }),
        });
        const isPartial = !isComplete;
        const plan = { databaseIndex, names, query, isPartial, needsTypedConfirmation: true };
        return names.length > 0
          ? { phase: "confirming", plan }
          : { phase: "finished", plan, result: createDeleteResult(0) };
      } catch (thrown) {
        return { phase: "countFailed", error: toError(thrown) };
      }
    };

    return {
      operation: undefined,

      prepareMatching: async (query) => {
        if (isInPhase("deleting")) {
          return;
        }
        const signal = startOperation();
        setOperation({ phase: "counting", keyCount: 0, progress: INITIAL_PROGRESS });
        const operation = await countKeys(query, signal);
        if (!signal.aborted) {
          setOperation(operation);
        }
      },

      prepareSelected: (names) => {
        if (isInPhase("deleting") || names.length === 0) {
          return;
        }
        startOperation();
        const plan = {
          databaseIndex: getCurrentDb(),
          names,
          query: undefined,
          isPartial: false,
          needsTypedConfirmation:
            settings.getState().value.confirmDangerous && names.length > MAX_UNTYPED_KEY_COUNT,
        };
        setOperation({ phase: "confirming", plan });
      },

      confirm: async () => {
        const { operation } = get();
        if (operation?.phase !== "confirming") {
          return;
        }
        const { plan } = operation;
        const signal = startOperation();
        const showProgress = (result: DeleteResult): void =>
          setOperation({ phase: "deleting", plan, result, isStopping: signal.aborted });

        showProgress(createDeleteResult(plan.names.length));
        const result = await deleteInBatches(session.getSender(plan.databaseIndex), plan.names, {
          signal,
          onProgress: (partialResult, absentNames) => {
            showProgress(partialResult);
            if (plan.databaseIndex === getCurrentDb()) {
              onKeysRemoved(absentNames);
            }
          },
        });
        setOperation({ phase: "finished", plan, result });
      },

      cancel: () => {
        if (isInPhase("counting", "confirming")) {
          controller.abort();
          setOperation(undefined);
        }
      },

      stop: () => {
        const { operation } = get();
        if (operation?.phase === "deleting") {
          controller.abort();
          setOperation({ ...operation, isStopping: true });
        }
      },

      dismissResult: () => {
        if (isInPhase("finished", "countFailed")) {
          setOperation(undefined);
        }
      },
    };
  });

  session.status.subscribe((status, previous) => {
    if (status.currentDb !== previous.currentDb || status.state !== "connected") {
      store.getState().cancel();
      store.getState().stop();
    }
  });
  return store;
};
