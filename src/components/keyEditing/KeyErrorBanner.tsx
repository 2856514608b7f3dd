import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "components/ui/Banner";
import { hasErrorCode } from "helpers/AppError";

type KeyErrorBannerProps = ComponentProps<typeof ErrorBanner> & { onOpenTerminal: () => void };

/** An `ErrorBanner` that offers the terminal, in place of `action`, while a script blocks the server. */
export const KeyErrorBanner = ({
  error,
  action,
  onOpenTerminal,
}: KeyErrorBannerProps): ReactElement => {
  const { t } = useTranslation();
  const terminalAction = { label: t("keyDetail.terminal"), onPress: onOpenTerminal };
  return (
    <ErrorBanner error={error} action={hasErrorCode(error, "busy") ? terminalAction : action} />
  );
};
