import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useAppStores } from "hooks/useAppStores";
import { useToast } from "hooks/useToast";

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export const useCopyText = (): ((text: string) => void) => {
  const { t } = useTranslation();
  const { clipboard } = useAppStores().adapters;
  const toast = useToast();
  return useCallback(
    (text) => {
      clipboard.writeText(text);
      toast.showSuccess(t("common.copied"));
    },
    [clipboard, t, toast],
  );
};
