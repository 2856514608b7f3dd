import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { ConnectionHomeScreen } from "components/screens/ConnectionHomeScreen/ConnectionHomeScreen";
import { HomeTabBar } from "components/screens/ConnectionHomeScreen/components/HomeTabBar";
import { MonitorScreen } from "components/screens/MonitorScreen/MonitorScreen";
import { PubSubScreen } from "components/screens/PubSubScreen/PubSubScreen";
import { TerminalScreen } from "components/screens/TerminalScreen/TerminalScreen";
import type { HomeTabParams } from "config/routes";
import { KeysNavigator } from "navigators/KeysNavigator";

const Tabs = createBottomTabNavigator<HomeTabParams>();

export const HomeTabNavigator = ({
  initialTab,
}: {
  initialTab: keyof HomeTabParams;
}): ReactElement => (
  <Tabs.Navigator
    initialRouteName={initialTab}
    backBehavior="none"
    screenOptions={{ headerShown: false }}
    tabBar={({ state, navigation }) => <HomeTabBar state={state} navigation={navigation} />}
    layout={({ state, children }) => (
      <ConnectionHomeScreen activeTab={state.routes[state.index]?.name ?? initialTab}>
        {children}
      </ConnectionHomeScreen>
    )}
  >
    <Tabs.Screen name="Keys" component={KeysNavigator} />
    <Tabs.Screen name="Terminal" component={TerminalScreen} />
    <Tabs.Screen name="PubSub" component={PubSubScreen} />
    <Tabs.Screen name="Monitor" component={MonitorScreen} />
  </Tabs.Navigator>
);
