import { AppState } from "react-native";

import type { AppStateAdapter } from "adapters/DeviceAdapters";

export const nativeAppState: AppStateAdapter = {
  subscribe: (listener) => {
    // On iOS "inactive" means a system alert or the app switcher: the app is still running.
    let wasForeground = AppState.currentState !== "background";
    const subscription = AppState.addEventListener("change", (state) => {
      const isForeground = state !== "background";
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
