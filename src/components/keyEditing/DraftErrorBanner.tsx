import { type ComponentProps, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "components/ui/Banner";
import { hasErrorCode } from "helpers/AppError";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useConfirm } from "hooks/useConfirm";
import { useSessionStores } from "hooks/useSession";
import { useToast } from "hooks/useToast";
import { describeError } from "i18n/describeError";

interface DraftErrorBannerProps {
  error: Error | undefined;
  action?: ComponentProps<typeof ErrorBanner>["action"];
}

/**
 * Shows why the write of a form failed. For BUSY it offers to stop the script, because
 * opening the terminal would close the form and discard its draft.
 */
export const DraftErrorBanner = ({ error, action }: DraftErrorBannerProps): ReactElement | null => {
  const { t } = useTranslation();
  const { keyDetail } = useSessionStores();
  const confirm = useConfirm();
  const toast = useToast();
  const [resolvedError, setResolvedError] = useState<Error>();

  const scriptKill = useAsyncAction(async (busyError: Error) => {
    const isConfirmed = await confirm({
      title: t("keyDetail.busy.confirmTitle"),
      message: t("keyDetail.busy.confirmMessage"),
      confirmLabel: t("keyDetail.busy.stop"),
    });
    if (isConfirmed) {
      await keyDetail.getState().killScript(busyError);
      setResolvedError(busyError);
      toast.showSuccess(t("keyDetail.busy.stopped"));
    }
  }, toast.showError);

  if (!error || error === resolvedError) {
    return null;
  }
  return hasErrorCode(error, "busy") ? (
    <Banner
      tone="red"
      title={describeError(error).title}
      message={t("keyDetail.busy.message")}
      action={{ label: t("keyDetail.busy.stop"), onPress: () => scriptKill.run(error) }}
    />
  ) : (
    <ErrorBanner error={error} action={action} />
  );
};
