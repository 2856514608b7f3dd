import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useBulkDelete } from "components/screens/KeyBrowserScreen/hooks/useKeyBrowser";
import { useToast } from "hooks/useToast";

import { DeleteConfirmation } from "./DeleteConfirmation";
import { DeleteResultSheet } from "./DeleteResultSheet";

/** Asks before a bulk delete, and reports how it ended: a toast for full success, else a sheet. */
export const DeleteDialogs = (): ReactElement | null => {
  const { t } = useTranslation();
  const toast = useToast();
  const { operation, dismissResult } = useBulkDelete();
  const isSuccess =
    operation?.phase === "finished" &&
    operation.result.deletedCount === operation.plan.names.length;

  useEffect(() => {
    if (operation?.phase === "countFailed") {
      toast.showError(operation.error);
      dismissResult();
    } else if (operation?.phase === "finished" && isSuccess) {
      const count = operation.result.deletedCount;
      toast.showSuccess(
        count > 0
          ? t("keyBrowser.bulkDelete.deleted", { count })
          : t("keyBrowser.bulkDelete.nothingMatches"),
      );
      dismissResult();
    }
  }, [operation, isSuccess, dismissResult, toast, t]);

  if (operation?.phase === "confirming") {
    return <DeleteConfirmation plan={operation.plan} />;
  }
  if (operation?.phase === "finished" && !isSuccess) {
    const { plan, result } = operation;
    return <DeleteResultSheet plan={plan} result={result} onDismissed={dismissResult} />;
  }
  return null;
};
