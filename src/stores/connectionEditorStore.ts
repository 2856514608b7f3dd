import { type StoreApi, createStore } from "zustand/vanilla";

import { DEFAULT_DATABASE_COUNT } from "config/limits";
import { toError } from "helpers/AppError";
import { i18n } from "i18n/i18n";
import {
  type Connection,
  type ConnectionSettings,
  hasSameServer,
} from "services/connections/connection";
import { type ConnectionDraft, DraftBuilder } from "services/editor/DraftBuilder";
import { InvalidFieldError } from "services/editor/InvalidFieldError";
import type { ConnectionFormValues } from "services/editor/connectionForm";
import { type TestReport, testConnection } from "services/editor/testConnection";
import type { AppStores } from "stores/createAppStores";

interface EditorActivity {
  runningAction: "test" | "save" | undefined;
  /** From 0 to 1 while an SSH key is being decrypted. */
  decryptionProgress: number | undefined;
  testReport: TestReport | undefined;
  /** Why the last action failed, unless `testReport` says so. */
  error: Error | undefined;
}

/** Starting an action cancels the running one. Neither action rejects. */
export interface ConnectionEditorState extends EditorActivity {
  testForm: (values: ConnectionFormValues) => Promise<void>;
  /** Resolves with whether the connection was saved. */
  saveForm: (values: ConnectionFormValues) => Promise<boolean>;
  /** Cancels the running action, frees its sockets, and clears the last result. */
  cancelAction: () => void;
}

export type ConnectionEditorStore = StoreApi<ConnectionEditorState>;

/** A server whose DB count a session or a test has established. */
interface KnownServer {
  settings: ConnectionSettings;
  databaseCount: number;
}

const NO_ACTIVITY: EditorActivity = {
  runningAction: undefined,
  decryptionProgress: undefined,
  testReport: undefined,
  error: undefined,
};

/** Tests and saves the form of `previous`, or of a new connection when it is undefined. */
export const createConnectionEditorStore = (
  { adapters, repository, openTransport, saveConnection }: AppStores,
  previous: Connection | undefined,
): ConnectionEditorStore => {
  const draftBuilder = new DraftBuilder(adapters.crypto, repository, previous);
  const knownServers: KnownServer[] = previous?.databaseCount
    ? [{ settings: previous, databaseCount: previous.databaseCount }]
    : [];
  let controller = new AbortController();

  const checkDatabaseLimit = (settings: ConnectionSettings): void => {
    const databaseCount = Math.max(
      DEFAULT_DATABASE_COUNT,
      (previous?.dbIndex ?? 0) + 1,
      ...knownServers
        .filter((server) => hasSameServer(server.settings, settings))
        .map((server) => server.databaseCount),
    );
    if (settings.dbIndex >= databaseCount) {
      const userText = i18n.t("editor.errors.databaseLimit", { maximum: databaseCount - 1 });
      throw new InvalidFieldError("dbIndex", userText);
    }
  };

  return createStore<ConnectionEditorState>((set) => {
    const cancelAction = (): void => {
      controller.abort();
      set(NO_ACTIVITY);
    };

    const setUnlessAborted = (signal: AbortSignal, activity: Partial<EditorActivity>): void => {
      if (!signal.aborted) {
        set(activity);
      }
    };

    /** Builds the draft of `values` and passes it to `action`. Returns whether both succeeded. */
    const runAction = async (
      runningAction: "test" | "save",
      values: ConnectionFormValues,
      action: (draft: ConnectionDraft, signal: AbortSignal) => Promise<void>,
    ): Promise<boolean> => {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      set({ ...NO_ACTIVITY, runningAction });
      try {
        const draft = await draftBuilder.build(values, {
          signal,
          onProgress: (decryptionProgress) => setUnlessAborted(signal, { decryptionProgress }),
        });
        if (signal.aborted) {
          return false;
        }
        set({ decryptionProgress: undefined });
        await action(draft, signal);
        setUnlessAborted(signal, { runningAction: undefined });
        return true;
      } catch (error) {
        setUnlessAborted(signal, { ...NO_ACTIVITY, error: toError(error) });
        return false;
      }
    };

    const testDraft = async (draft: ConnectionDraft, signal: AbortSignal): Promise<void> => {
      const { settings, secretChanges } = draft;
      const secrets = await repository.readSecrets(previous, secretChanges);
      if (signal.aborted) {
        return;
      }
      const onProgress = (testReport: TestReport): void => setUnlessAborted(signal, { testReport });
      const report = await testConnection({ settings, secrets, openTransport, signal, onProgress });
      if (report.state === "passed") {
        // Where CONFIG GET is denied, the test still proves that this DB exists.
        const databaseCount = report.databaseCount ?? settings.dbIndex + 1;
        knownServers.push({ settings, databaseCount });
      }
      onProgress(report);
    };

    const saveDraft = ({ settings, secretChanges }: ConnectionDraft): Promise<void> => {
      checkDatabaseLimit(settings);
      return saveConnection(settings, secretChanges, previous);
    };

    return {
      ...NO_ACTIVITY,
      cancelAction,
      testForm: async (values) => {
        await runAction("test", values, testDraft);
      },
      saveForm: (values) => runAction("save", values, saveDraft),
    };
  });
};
