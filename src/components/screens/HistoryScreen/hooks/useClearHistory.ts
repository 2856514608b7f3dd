import { useTranslation } from "react-i18next";

import { useAsyncAction } from "hooks/useAsyncAction";
import { useConfirm } from "hooks/useConfirm";
import { useConnection, useSessionStores } from "hooks/useSession";
import { useToast } from "hooks/useToast";

/** Returns a function that clears the history of the session's connection, after a confirmation. */
export const useClearHistory = (): (() => void) => {
  const { t } = useTranslation();
  const { history } = useSessionStores();
  const { id, name } = useConnection();
  const confirm = useConfirm();
  const toast = useToast();

  return useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t("terminal.historyScreen.confirmClear.title"),
      message: t("terminal.historyScreen.confirmClear.message", { name }),
      confirmLabel: t("terminal.historyScreen.clearAll"),
    });
    if (isConfirmed) {
      await history.clearEntries(id);
      toast.showSuccess(t("terminal.historyScreen.cleared"));
    }
  }, toast.showError).run;
};
