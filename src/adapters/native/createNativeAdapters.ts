import BootSplash from "react-native-bootsplash";

import type { DeviceAdapters } from "adapters/DeviceAdapters";
import { NativeContextMenu } from "adapters/native/NativeContextMenu";
import { asyncStorage } from "adapters/native/asyncStorage";
import { createFileSharing } from "adapters/native/createFileSharing";
import { createNetworkAdapter } from "adapters/native/createNetworkAdapter";
import { keychainSecrets } from "adapters/native/keychainSecrets";
import { nativeAppState } from "adapters/native/nativeAppState";
import { nativeClipboard } from "adapters/native/nativeClipboard";
import { quickCrypto } from "adapters/native/quickCrypto";
import { nativeSockets } from "adapters/native/sockets/nativeSockets";

export const createNativeAdapters = (): DeviceAdapters => ({
  sockets: nativeSockets,
  crypto: quickCrypto,
  secrets: keychainSecrets,
  storage: asyncStorage,
  network: createNetworkAdapter(),
  appState: nativeAppState,
  clipboard: nativeClipboard,
  fileSharing: createFileSharing(() => quickCrypto.randomUUID()),
  ContextMenu: NativeContextMenu,
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
});
