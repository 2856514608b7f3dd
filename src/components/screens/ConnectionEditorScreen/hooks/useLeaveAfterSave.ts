import { useState } from "react";

import { useAppNavigation } from "hooks/useAppNavigation";
import { useAppStores } from "hooks/useAppStores";
import { isLoginError } from "services/sessions/Session";

/**
 * Returns a function that leaves the editor for the Connections list. When a login error opened
 * the editor above a session in use, which may hold a draft, it reconnects that session instead.
 */
export const useLeaveAfterSave = (connectionId = ""): (() => void) => {
  const navigation = useAppNavigation();
  const { sessions } = useAppStores();
  // Read once, because saving closes the session and so clears its error.
  const [wasSessionInterrupted] = useState(() => {
    const status = sessions.getState().statuses[connectionId];
    const isAboveSession = navigation.getState().routes.some(({ name }) => name === "Session");
    return isAboveSession && status?.hasConnected && isLoginError(status.error);
  });

  return () => {
    // Saving another server or DB has discarded the session.
    const { sessionStores, connect } = sessions.getState();
    if (wasSessionInterrupted && sessionStores[connectionId]) {
      navigation.goBack();
      connect(connectionId);
    } else {
      navigation.popTo("Connections");
    }
  };
};
