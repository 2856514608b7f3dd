import Unplug from "lucide-react-native/icons/unplug";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "components/ui/Banner";
import { useReconnect, useSessionStatus } from "hooks/useSession";

/** Says that the session is not connected and offers to connect it. Empty while it is connected. */
export const SessionBanner = ({ className }: { className?: string }): ReactElement | null => {
  const { t } = useTranslation();
  const { state, error } = useSessionStatus((status) => status);
  const reconnect = useReconnect();

  switch (state) {
    case "connected":
      return null;
    case "connecting":
      return <Banner tone="amber" title={t("home.reconnecting")} className={className} />;
    case "disconnected":
      return (
        <Banner
          icon={Unplug}
          title={t("common.sessionStates.disconnected")}
          action={{ label: t("home.reconnect"), onPress: reconnect }}
          className={className}
        />
      );
    case "error":
      return (
        <ErrorBanner
          error={error}
          action={{ label: t("common.retry"), onPress: reconnect }}
          className={className}
        />
      );
  }
};
