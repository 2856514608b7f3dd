import type { DeviceAdapters, SharedFile, SocketAdapter } from "adapters/DeviceAdapters";
import { type MemoryStore, createMemoryStore } from "dev/adapters/memoryStore";

/** An in-memory phone: `adapters` for the app, and controls for whoever drives it. */
export interface FakeDevice {
  adapters: DeviceAdapters;
  storage: MemoryStore;
  secrets: MemoryStore;
  sharedFiles: SharedFile[];
  clipboardText: string;
  isOffline: boolean;
  setForeground: (isForeground: boolean) => void;
}

export const createFakeDevice = (
  sockets: SocketAdapter,
  overrides: Partial<DeviceAdapters> = {},
): FakeDevice => {
  const appStateListeners = new Set<(isForeground: boolean) => void>();
  const storage = createMemoryStore();
  const secrets = createMemoryStore();

  const device: FakeDevice = {
    storage,
    secrets,
    sharedFiles: [],
    clipboardText: "",
    isOffline: false,
    setForeground: (isForeground) => appStateListeners.forEach((listen) => listen(isForeground)),
    adapters: {
      sockets,
      storage,
      secrets,
      crypto: globalThis.crypto,
      network: { isOffline: () => Promise.resolve(device.isOffline) },
      appState: {
        subscribe: (listener) => {
          appStateListeners.add(listener);
          return () => void appStateListeners.delete(listener);
        },
      },
      clipboard: {
        readText: () => Promise.resolve(device.clipboardText),
        writeText: (text) => {
          device.clipboardText = text;
        },
      },
      fileSharing: {
        shareFile: (file) => Promise.resolve(void device.sharedFiles.push(file)),
        removeSharedFiles: () => Promise.resolve(),
      },
      ContextMenu: ({ renderTrigger }) => renderTrigger(() => undefined),
      hideSplashScreen: () => Promise.resolve(),
      ...overrides,
    },
  };
  return device;
};
