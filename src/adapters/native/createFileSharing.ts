import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import Share from "react-native-share";

import type { FileSharingAdapter } from "adapters/DeviceAdapters";

/** Android resolves the share when the user picks an app, which reads the file only later. */
export const ANDROID_RETENTION_MS = 10 * 60_000;

/** The file's URL is not percent-encoded on the way to the other app. */
const UNSAFE_NAME_CHARACTERS = /[^\w.-]+/g;

const removeDirectory = async (directory: string): Promise<void> => {
  if (await exists(directory)) {
    await unlink(directory);
  }
};

export const createFileSharing = (createId: () => string): FileSharingAdapter => {
  const exportsDirectory = `${CachesDirectoryPath}/exports`;

  /** A failure is ignored: `removeSharedFiles` removes what remains. */
  const discardDirectory = (directory: string): Promise<void> =>
    removeDirectory(directory).catch(() => undefined);

  return {
    shareFile: async ({ name, mimeType, text }) => {
      const directory = `${exportsDirectory}/${createId()}`;
      const filePath = `${directory}/${name.replace(UNSAFE_NAME_CHARACTERS, "-")}`;
      let isReadPending = false;
      try {
        await mkdir(directory);
        await writeFile(filePath, text, "utf8");
        await Share.open({ url: `file://${filePath}`, type: mimeType, failOnCancel: false });
        isReadPending = Platform.OS === "android";
      } finally {
        if (isReadPending) {
          setTimeout(() => void discardDirectory(directory), ANDROID_RETENTION_MS);
        } else {
          await discardDirectory(directory);
        }
      }
    },
    removeSharedFiles: () => removeDirectory(exportsDirectory),
  };
};
