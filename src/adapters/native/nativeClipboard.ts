import Clipboard from "@react-native-clipboard/clipboard";

import type { ClipboardAdapter } from "adapters/DeviceAdapters";

export const nativeClipboard: ClipboardAdapter = {
  readText: () => Clipboard.getString(),
  writeText: (text) => Clipboard.setString(text),
};
