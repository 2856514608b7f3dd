import { type FakeDevice, createFakeDevice } from "dev/adapters/fakeDevice";
import { nodeSockets } from "dev/adapters/nodeSockets";
import type { SecretChanges } from "services/connections/ConnectionRepository";
import {
  type Connection,
  type ConnectionSettings,
  DEFAULT_CONNECTION_SETTINGS,
  getConnectionSettings,
} from "services/connections/connection";
import { type AppStores, createAppStores } from "stores/createAppStores";
import type { SessionStores } from "stores/createSessionStores";

/** The app's real stores and services without its screens, for tests and benchmarks. */
export interface HeadlessApp {
  device: FakeDevice;
  stores: AppStores;
  addConnection: (
    settings: Partial<ConnectionSettings>,
    secrets?: SecretChanges,
  ) => Promise<Connection>;
  /** Connects, and resolves once the session is in the "connected" or "error" state. */
  connect: (connectionId: string) => Promise<SessionStores>;
  /** Calls `addConnection` and then `connect`. */
  openSession: (
    settings: Partial<ConnectionSettings>,
    secrets?: SecretChanges,
  ) => Promise<SessionStores>;
  stop: () => void;
}

export const startHeadlessApp = (
  sockets = nodeSockets,
  device = createFakeDevice(sockets),
): HeadlessApp => {
  const stores = createAppStores(device.adapters);

  const addConnection: HeadlessApp["addConnection"] = async (settings, secrets = {}) => {
    const name = `Server ${stores.connections.getState().value.length + 1}`;
    // Parsing drops the other properties of a test server that is passed as `settings`.
    const allSettings = getConnectionSettings({
      ...DEFAULT_CONNECTION_SETTINGS,
      name,
      ...settings,
    });
    await stores.saveConnection(allSettings, secrets);
    const connection = stores.connections.getState().value.at(-1);
    if (!connection) {
      throw new Error("saveConnection stored no connection");
    }
    return connection;
  };

  const connect: HeadlessApp["connect"] = (connectionId) =>
    new Promise((resolve) => {
      const resolveWhenSettled = (): void => {
        const { sessionStores, statuses } = stores.sessions.getState();
        if (sessionStores[connectionId] && statuses[connectionId]?.state !== "connecting") {
          unsubscribe();
          resolve(sessionStores[connectionId]);
        }
      };
      stores.sessions.getState().connect(connectionId);
      const unsubscribe = stores.sessions.subscribe(resolveWhenSettled);
      resolveWhenSettled();
    });

  return {
    device,
    stores,
    addConnection,
    connect,
    openSession: async (settings, secrets) => connect((await addConnection(settings, secrets)).id),
    stop: stores.start(),
  };
};
