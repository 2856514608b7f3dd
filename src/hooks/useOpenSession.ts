import { CommonActions, NavigationContainerRefContext } from "@react-navigation/native";
import { useContext } from "react";

import type { HomeTabParams, RootStackParams } from "config/routes";
import { useAppStores } from "hooks/useAppStores";

type OpenSession = (connectionId: string, initialTab?: keyof HomeTabParams) => void;

/**
 * Returns a function that connects a session and shows it directly above the Connections list. At
 * the session limit, it asks which session to close instead.
 */
export const useOpenSession = (): OpenSession => {
  const container = useContext(NavigationContainerRefContext);
  const { sessions } = useAppStores();

  return (connectionId, initialTab) => {
    const rootState = container?.getRootState();
    if (!container || !rootState || !sessions.getState().connect(connectionId)) {
      return;
    }
    const [listRoute, topRoute] = rootState.routes;
    const shownParams = topRoute?.params as RootStackParams["Session"] | undefined;
    if (topRoute?.name !== "Session" || shownParams?.connectionId !== connectionId) {
      const routes = [
        { name: "Connections", key: listRoute?.key },
        { name: "Session", params: { connectionId, initialTab } },
      ];
      container.dispatch({
        ...CommonActions.reset({ index: 1, routes }),
        target: rootState.key,
      });
    }
  };
};
