import type {
  ConnectionRepository,
  SecretChanges,
} from "services/connections/ConnectionRepository";
import {
  type Connection,
  type ConnectionSettings,
  getConnectionSettings,
  hasSameTarget,
} from "services/connections/connection";
import type { RecordStore } from "stores/createRecordStore";
import type { SessionsStore } from "stores/sessionsStore";

/** Each action rejects with a `StorageError` when it fails. */
export interface ConnectionActions {
  /** Creates a connection, or replaces `previous` and closes its session. */
  saveConnection: (
    settings: ConnectionSettings,
    secretChanges: SecretChanges,
    previous?: Connection,
  ) => Promise<void>;
  /** Saves a copy of `connection` under `name`, without its secrets. */
  duplicateConnection: (connection: Connection, name: string) => Promise<void>;
  /** Closes the connection's session, and deletes it with its secrets and history. */
  deleteConnection: (connectionId: string) => Promise<void>;
}

export const createConnectionActions = (
  repository: ConnectionRepository,
  connections: RecordStore<Connection[]>,
  sessions: SessionsStore,
): ConnectionActions => {
  const saveConnection: ConnectionActions["saveConnection"] = async (
    settings,
    secretChanges,
    previous,
  ) => {
    connections.setState({ value: await repository.save(settings, secretChanges, previous) });
    if (previous && hasSameTarget(previous, settings)) {
      sessions.getState().disconnect(previous.id);
    } else if (previous) {
      sessions.getState().discard(previous.id);
    }
  };

  return {
    saveConnection,
    duplicateConnection: (connection, name) =>
      saveConnection({ ...getConnectionSettings(connection), name, sshKey: undefined }, {}),
    deleteConnection: async (connectionId) => {
      sessions.getState().discard(connectionId);
      connections.setState({ value: await repository.remove(connectionId) });
    },
  };
};
