import type { DeviceAdapters } from "adapters/DeviceAdapters";
import { ConnectionRepository } from "services/connections/ConnectionRepository";
import { CONNECTIONS_RECORD, type Connection } from "services/connections/connection";
import { SessionManager } from "services/sessions/SessionManager";
import { RecordStorage } from "services/storage/RecordStorage";
import { SETTINGS_RECORD } from "services/storage/settingsRecord";
import type { AppContext } from "stores/appContext";
import { type ConnectionActions, createConnectionActions } from "stores/connectionActions";
import { type RecordStore, createRecordStore } from "stores/createRecordStore";
import { type TransportStores, createTransportStores } from "stores/createTransportStores";
import { type HistoryStore, createHistoryStore } from "stores/historyStore";
import { type SessionsStore, createSessionsStore } from "stores/sessionsStore";
import { type TemplatesStore, createTemplatesStore } from "stores/templatesStore";
import { type ToastStore, createToastStore } from "stores/toastStore";

export interface AppStores extends AppContext, TransportStores, ConnectionActions {
  repository: ConnectionRepository;
  connections: RecordStore<Connection[]>;
  sessions: SessionsStore;
  history: HistoryStore;
  templates: TemplatesStore;
  toasts: ToastStore;
  /** Starts following the device. The returned function stops that and closes every session. */
  start: () => () => void;
}

export const createAppStores = (adapters: DeviceAdapters): AppStores => {
  const records = new RecordStorage(adapters.storage);
  const context = { adapters, records, settings: createRecordStore(records, SETTINGS_RECORD) };
  const repository = new ConnectionRepository(adapters, records);
  const connections = createRecordStore(records, CONNECTIONS_RECORD);
  const transportStores = createTransportStores(context);
  const history = createHistoryStore(context);
  const manager = new SessionManager();
  const sessions = createSessionsStore({
    context,
    manager,
    connections,
    repository,
    history,
    openTransport: transportStores.openTransport,
  });

  return {
    ...context,
    ...transportStores,
    ...createConnectionActions(repository, connections, sessions),
    repository,
    connections,
    sessions,
    history,
    templates: createTemplatesStore(context),
    toasts: createToastStore(),
    start: () => {
      // A cleanup that fails is tried again at the next start.
      void Promise.allSettled([
        repository.removeOrphans(),
        adapters.fileSharing.removeSharedFiles(),
      ]);
      return manager.start(adapters.appState);
    },
  };
};
