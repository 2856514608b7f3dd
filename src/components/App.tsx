import { type ReactElement, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import type { DeviceAdapters } from "adapters/DeviceAdapters";
import { ErrorBoundary } from "components/ErrorBoundary";
import { SshPromptSheets } from "components/SshPromptSheets/SshPromptSheets";
import { CrashScreen } from "components/screens/CrashScreen/CrashScreen";
import { useAppStores } from "hooks/useAppStores";
import { i18n } from "i18n/i18n";
import { RootNavigator } from "navigators/RootNavigator";
import { OverlayProvider } from "providers/OverlayProvider";
import { ThemeProvider } from "providers/ThemeProvider";
import { AppStoresContext, RestartContext } from "providers/contexts";
import { createAppStores } from "stores/createAppStores";

interface AppProps {
  deviceAdapters: DeviceAdapters;
}

/** Sessions live as long as this component, so a render error closes them. */
const RunningApp = (): ReactElement => {
  const stores = useAppStores();
  useEffect(() => stores.start(), [stores]);
  return (
    <OverlayProvider>
      <RootNavigator />
      <SshPromptSheets />
    </OverlayProvider>
  );
};

/** One run of the app, on its own stores. */
const AppInstance = ({ deviceAdapters }: AppProps): ReactElement => {
  const [stores] = useState(() => createAppStores(deviceAdapters));
  const appearance = useStore(stores.settings, (state) => state.value.appearance);
  const areSettingsLoading = useStore(stores.settings, (state) => state.isLoading);
  const areConnectionsLoading = useStore(stores.connections, (state) => state.isLoading);
  const isLoading = areSettingsLoading || areConnectionsLoading;

  useEffect(() => {
    if (!isLoading) {
      void deviceAdapters.hideSplashScreen();
    }
  }, [deviceAdapters, isLoading]);

  return (
    <AppStoresContext value={stores}>
      <ThemeProvider appearance={appearance}>
        <ErrorBoundary fallback={<CrashScreen />}>{!isLoading && <RunningApp />}</ErrorBoundary>
      </ThemeProvider>
    </AppStoresContext>
  );
};

export const App = ({ deviceAdapters }: AppProps): ReactElement => {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <RestartContext value={() => setRestartCount((count) => count + 1)}>
              <AppInstance key={restartCount} deviceAdapters={deviceAdapters} />
            </RestartContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
