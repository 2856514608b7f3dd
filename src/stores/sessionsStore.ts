import { type StoreApi, createStore } from "zustand/vanilla";

import type { ConnectionRepository } from "services/connections/ConnectionRepository";
import type { Connection } from "services/connections/connection";
import { Session, type SessionStatus } from "services/sessions/Session";
import type { SessionManager } from "services/sessions/SessionManager";
import type { TransportOpener } from "services/transport/openTransport";
import type { AppContext } from "stores/appContext";
import type { RecordStore } from "stores/createRecordStore";
import { type SessionStores, createSessionStores } from "stores/createSessionStores";
import type { HistoryStore } from "stores/historyStore";

export interface SessionsState {
  /** Both have an entry for each connection that has been opened since the app started. */
  sessionStores: Readonly<Record<string, SessionStores>>;
  statuses: Readonly<Record<string, SessionStatus>>;
  /** The connection that waits for the user to close a session, because of the session limit. */
  pendingConnectionId: string | undefined;
  /** Starts connecting and returns true, or sets `pendingConnectionId` and returns false. */
  connect: (connectionId: string) => boolean;
  disconnect: (connectionId: string) => void;
  /** Disconnects, and drops the session's keys, scrollback, feed and samples. */
  discard: (connectionId: string) => void;
  clearPendingConnection: () => void;
}

export type SessionsStore = StoreApi<SessionsState>;

interface SessionsDependencies {
  context: AppContext;
  manager: SessionManager;
  connections: RecordStore<Connection[]>;
  repository: ConnectionRepository;
  history: HistoryStore;
  openTransport: TransportOpener;
}

const omitKey = <Value>(record: Record<string, Value>, key: string): Record<string, Value> =>
  Object.fromEntries(Object.entries(record).filter(([entryKey]) => entryKey !== key));

export const createSessionsStore = (dependencies: SessionsDependencies): SessionsStore => {
  const { context, manager, connections, repository, history, openTransport } = dependencies;

  const findConnection = (connectionId: string): Connection | undefined =>
    connections.getState().value.find(({ id }) => id === connectionId);

  const saveConnectionDetails = (connectionId: string, details: Partial<Connection>): void => {
    connections
      .getState()
      .update((list) =>
        list.map((saved) => (saved.id === connectionId ? { ...saved, ...details } : saved)),
      )
      // The user did not enter these details, and the next connect stores them again.
      .catch(() => undefined);
  };

  return createStore<SessionsState>((set, get) => {
    const addSession = (connection: Connection): Session => {
      const { id } = connection;
      const session = new Session({
        getConnection: () => findConnection(id) ?? connection,
        readSecrets: (current) => repository.readSecrets(current),
        openTransport,
      });

      session.status.subscribe((status, previous) => {
        if (get().sessionStores[id]?.session !== session) {
          return;
        }
        set({ statuses: { ...get().statuses, [id]: status } });
        if (status.state === "connected" && previous.state !== "connected") {
          saveConnectionDetails(id, { lastConnectedAt: new Date().toISOString() });
        }
        const databaseCount = status.serverDetails?.databaseCount;
        if (databaseCount !== undefined && status.serverDetails !== previous.serverDetails) {
          saveConnectionDetails(id, { databaseCount });
        }
      });

      manager.add(id, session);
      const stores = createSessionStores({ ...context, session, history });
      set({
        sessionStores: { ...get().sessionStores, [id]: stores },
        statuses: { ...get().statuses, [id]: session.status.getState() },
      });
      return session;
    };

    return {
      sessionStores: {},
      statuses: {},
      pendingConnectionId: undefined,

      connect: (connectionId) => {
        const connection = findConnection(connectionId);
        if (!connection) {
          throw new Error(`connectionId ${connectionId} is not a saved connection`);
        }
        const session = get().sessionStores[connectionId]?.session ?? addSession(connection);
        const canOpen = manager.canOpen(session);
        set({ pendingConnectionId: canOpen ? undefined : connectionId });
        if (canOpen) {
          void session.connect();
        }
        return canOpen;
      },

      disconnect: (connectionId) => get().sessionStores[connectionId]?.session.disconnect(),

      discard: (connectionId) => {
        manager.remove(connectionId);
        set({
          sessionStores: omitKey(get().sessionStores, connectionId),
          statuses: omitKey(get().statuses, connectionId),
        });
      },

      clearPendingConnection: () => set({ pendingConnectionId: undefined }),
    };
  });
};
