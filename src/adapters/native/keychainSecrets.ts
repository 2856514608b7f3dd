import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain";

import type { KeyValueStore } from "adapters/DeviceAdapters";

/** The library stores a username with each secret, and Android rejects an empty one. */
const USERNAME = "keyloft";

/** One item per secret, in the iOS Keychain or encrypted with an Android Keystore key. */
export const keychainSecrets: KeyValueStore = {
  get: async (service) => {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  set: async (service, value) => {
    const result = await setGenericPassword(USERNAME, value, {
      service,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for service ${service}`);
    }
  },
  remove: async (service) => {
    if (!(await resetGenericPassword({ service }))) {
      throw new Error(`resetGenericPassword returned false for service ${service}`);
    }
  },
  listKeys: () => getAllGenericPasswordServices(),
};
