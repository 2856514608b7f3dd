import { configure, refresh } from "@react-native-community/netinfo";

import type { NetworkAdapter } from "adapters/DeviceAdapters";

export const createNetworkAdapter = (): NetworkAdapter => {
  // By default the library probes a Google URL on iOS, from its first call on.
  configure({ reachabilityShouldRun: () => false });
  return {
    // The cached state can be stale after the app was in the background.
    isOffline: () =>
      refresh().then(
        ({ isConnected }) => isConnected === false,
        () => false,
      ),
  };
};
