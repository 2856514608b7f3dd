import { useStore } from "zustand";

import { useAppStores } from "hooks/useAppStores";
import { SessionStoresContext, useRequiredContext } from "providers/contexts";
import type { Connection } from "services/connections/connection";
import type { SessionStatus } from "services/sessions/Session";
import type { SessionStores } from "stores/createSessionStores";

export const useSessionStores = (): SessionStores => useRequiredContext(SessionStoresContext);

export const useSessionStatus = <Selection>(
  selector: (status: SessionStatus) => Selection,
): Selection => useStore(useSessionStores().session.status, selector);

export const useIsConnected = (): boolean => useSessionStatus(({ state }) => state === "connected");

/** Returns the saved connection of the session on screen. */
export const useConnection = (): Connection => {
  const { session } = useSessionStores();
  return useStore(useAppStores().connections, () => session.connection);
};

/** Returns a function that connects the session on screen again, within the session limit. */
export const useReconnect = (): (() => void) => {
  const { sessions } = useAppStores();
  const { id } = useConnection();
  return () => void sessions.getState().connect(id);
};
