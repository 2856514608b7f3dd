import type { SharedFile, SocketAdapter } from "adapters/DeviceAdapters";
import { type FakeDevice, createFakeDevice } from "dev/adapters/fakeDevice";
import { PreviewContextMenu } from "dev/preview/PreviewContextMenu";

declare global {
  interface Window {
    /** The end-to-end tests control the device through this property. */
    previewDevice: FakeDevice;
  }
}

const downloadFile = ({ name, mimeType, text }: SharedFile): Promise<void> => {
  const link = document.createElement("a");
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
};

/** Returns the browser's stand-in for a phone. Its stores last until the browser tab closes. */
export const createPreviewDevice = (sockets: SocketAdapter): FakeDevice => {
  const device = createFakeDevice(sockets, {
    ContextMenu: PreviewContextMenu,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => void navigator.clipboard.writeText(text),
    },
    fileSharing: { shareFile: downloadFile, removeSharedFiles: () => Promise.resolve() },
  });

  for (const name of ["storage", "secrets"] as const) {
    const { entries } = device[name];
    const savedEntries = JSON.parse(sessionStorage.getItem(name) ?? "[]") as [string, string][];
    savedEntries.forEach(([key, value]) => entries.set(key, value));
    addEventListener("pagehide", () => sessionStorage.setItem(name, JSON.stringify([...entries])));
  }
  document.addEventListener("visibilitychange", () => device.setForeground(!document.hidden));
  return device;
};
