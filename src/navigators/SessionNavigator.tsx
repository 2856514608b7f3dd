import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";

import { HistoryScreen } from "components/screens/HistoryScreen/HistoryScreen";
import { KeyEditorScreen } from "components/screens/KeyEditorScreen/KeyEditorScreen";
import { NewKeyScreen } from "components/screens/NewKeyScreen/NewKeyScreen";
import { TemplateEditorScreen } from "components/screens/TemplateEditorScreen/TemplateEditorScreen";
import { TemplatesScreen } from "components/screens/TemplatesScreen/TemplatesScreen";
import type { SessionStackParams } from "config/routes";
import { useAppNavigation, useRouteParams } from "hooks/useAppNavigation";
import { useAppStores } from "hooks/useAppStores";
import { HomeTabNavigator } from "navigators/HomeTabNavigator";
import { SessionStoresContext } from "providers/contexts";
import { isLoginError } from "services/sessions/Session";

const Stack = createNativeStackNavigator<SessionStackParams>();

/** Provides the stores of one session to its screens, and opens the editor after a failed login. */
export const SessionNavigator = (): ReactElement | null => {
  const navigation = useAppNavigation();
  const { connectionId, initialTab = "Keys" } = useRouteParams("Session");
  const { sessions } = useAppStores();
  const sessionStores = useStore(sessions, (state) => state.sessionStores[connectionId]);
  const error = useStore(sessions, (state) => state.statuses[connectionId]?.error);

  useEffect(() => {
    if (isLoginError(error)) {
      navigation.navigate("ConnectionEditor", { connectionId });
    }
  }, [connectionId, error, navigation]);

  // The editor, above this screen, has pointed the connection at another server.
  if (!sessionStores) {
    return null;
  }
  return (
    <SessionStoresContext value={sessionStores}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">
          {() => <HomeTabNavigator initialTab={initialTab} />}
        </Stack.Screen>
        <Stack.Screen name="NewKey" component={NewKeyScreen} />
        <Stack.Screen name="KeyEditor" component={KeyEditorScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
      </Stack.Navigator>
    </SessionStoresContext>
  );
};
