import { useStore } from "zustand";

import { useAppStores } from "hooks/useAppStores";
import type { Connection } from "services/connections/connection";
import type { SessionState } from "services/sessions/Session";

/** Returns the saved connections whose session is connected or connecting. */
export const useOpenConnections = (): { connection: Connection; state: SessionState }[] => {
  const { connections, sessions } = useAppStores();
  const savedConnections = useStore(connections, (state) => state.value);
  const statuses = useStore(sessions, (state) => state.statuses);
  return savedConnections
    .map((connection) => ({ connection, state: statuses[connection.id]?.state ?? "disconnected" }))
    .filter(({ state }) => state === "connected" || state === "connecting");
};
