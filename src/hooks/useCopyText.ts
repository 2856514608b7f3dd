import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useAppStores } from "hooks/useAppStores";
import { useToast } from "hooks/useToast";

/**
 * A clip travels in a Binder buffer of 1 MB, at up to 3 bytes per UTF-16 code unit, and the
 * clipboard module hides the failure of a larger one.
 */
export const MAX_ANDROID_CLIP_LENGTH = 250_000;

/**
 * Returns a function that copies text to the clipboard and confirms it with a toast. Text that
 * the clipboard cannot hold is offered as a file.
 */
export const useCopyText = (): ((text: string) => void) => {
  const { t } = useTranslation();
  const { adapters, toasts } = useAppStores();
  const toast = useToast();
  return useCallback(
    (text) => {
      if (Platform.OS === "android" && text.length > MAX_ANDROID_CLIP_LENGTH) {
        const title = t("common.tooLargeToCopy.title");
        const message = t("common.tooLargeToCopy.message");
        toasts.setState({ toast: { kind: "error", title, message } });
        const file = { name: "keyloft-text.txt", mimeType: "text/plain", text };
        adapters.fileSharing.shareFile(file).catch(toast.showError);
      } else {
        adapters.clipboard.writeText(text);
        toast.showSuccess(t("common.copied"));
      }
    },
    [adapters, t, toast, toasts],
  );
};
