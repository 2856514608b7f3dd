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
import { getCopyName } from "services/connections/getCopyName";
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
  /** Saves a copy of `connection` under a free name, without its secrets. */
  duplicateConnection: (connection: Connection) => Promise<void>;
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
    duplicateConnection: (connection) => {
      const takenNames = connections.getState().value.map((saved) => saved.name);
      const name = getCopyName(connection.name, takenNames);
      return saveConnection({ ...getConnectionSettings(connection), name, sshKey: undefined }, {});
    },
    deleteConnection: async (connectionId) => {
      sessions.getState().discard(connectionId);
      connections.setState({ value: await repository.remove(connectionId) });
      // The card stayed on screen until now, so a tap may have opened another session.
      sessions.getState().discard(connectionId);
    },
  };
};
