import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { SessionLimitSheet } from "components/SessionLimitSheet";
import { ConnectionEditorScreen } from "components/screens/ConnectionEditorScreen/ConnectionEditorScreen";
import { ConnectionsScreen } from "components/screens/ConnectionsScreen/ConnectionsScreen";
import { SettingsScreen } from "components/screens/SettingsScreen/SettingsScreen";
import { TrustedHostsScreen } from "components/screens/TrustedHostsScreen/TrustedHostsScreen";
import type { RootStackParams } from "config/routes";
import { useAppColorScheme, useColors } from "hooks/useTheme";
import { SessionNavigator } from "navigators/SessionNavigator";

const Stack = createNativeStackNavigator<RootStackParams>();

export const RootNavigator = (): ReactElement => {
  const baseTheme = useAppColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { page } = useColors();
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: page, card: page } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Connections" component={ConnectionsScreen} />
        <Stack.Screen name="ConnectionEditor" component={ConnectionEditorScreen} />
        {/* From iOS 26 on, a swipe anywhere goes back by default, also one across a chart. */}
        <Stack.Screen
          name="Session"
          component={SessionNavigator}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="TrustedHosts" component={TrustedHostsScreen} />
      </Stack.Navigator>
      <SessionLimitSheet />
    </NavigationContainer>
  );
};
