import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "adapters/DeviceAdapters";

/** Uses the library's default store, which iOS excludes from backups. Named stores are not. */
export const asyncStorage: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys(),
};
