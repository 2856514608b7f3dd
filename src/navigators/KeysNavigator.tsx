import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { KeyBrowserScreen } from "components/screens/KeyBrowserScreen/KeyBrowserScreen";
import { KeyDetailScreen } from "components/screens/KeyDetailScreen/KeyDetailScreen";
import type { KeysStackParams } from "config/routes";
import { useSessionStatus } from "hooks/useSession";

const Stack = createNativeStackNavigator<KeysStackParams>();

export const KeysNavigator = (): ReactElement => {
  const currentDb = useSessionStatus((status) => status.currentDb);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="KeyBrowser" component={KeyBrowserScreen} />
      {/* A new navigationKey closes the open key, which belongs to the previous DB. */}
      <Stack.Screen
        name="KeyDetail"
        component={KeyDetailScreen}
        navigationKey={String(currentDb)}
      />
    </Stack.Navigator>
  );
};
