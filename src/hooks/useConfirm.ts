import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { type Confirm, ConfirmContext, useRequiredContext } from "providers/contexts";

/** Returns a function that asks in a sheet, and resolves with the answer once it has closed. */
export const useConfirm = (): Confirm => useRequiredContext(ConfirmContext);

/** Returns a function that asks whether to discard unsaved changes. */
export const useConfirmDiscard = (): (() => Promise<boolean>) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
      }),
    [confirm, t],
  );
};
