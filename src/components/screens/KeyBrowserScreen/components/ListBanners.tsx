import Network from "lucide-react-native/icons/network";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  useKeyBrowser,
  useKeyBrowserState,
} from "components/screens/KeyBrowserScreen/hooks/useKeyBrowser";
import { Banner, ErrorBanner } from "components/ui/Banner";
import { hasErrorCode } from "helpers/AppError";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useIsConnected, useSessionStatus } from "hooks/useSession";

const BANNER_CLASSES = "mx-page my-1";

/** Says why the rows below may not be all the keys. */
export const ListBanners = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isConnected = useIsConnected();
  const isCluster = useSessionStatus((status) => status.serverDetails?.isCluster);
  const { error, loadMore } = useKeyBrowserState("error", "loadMore");
  const hasKeys = useKeyBrowser((state) => state.keyCount > 0);
  const omittedNameCount = useKeyBrowser((state) => state.progress.omittedNameCount);

  const errorAction = hasErrorCode(error, "busy")
    ? { label: t("home.tabs.Terminal"), onPress: () => navigation.navigate("Terminal") }
    : { label: t("common.retry"), onPress: () => void loadMore() };

  return (
    <>
      {isCluster && (
        <Banner
          tone="blue"
          icon={Network}
          title={t("keyBrowser.cluster.title")}
          message={t("keyBrowser.cluster.message")}
          className={BANNER_CLASSES}
        />
      )}
      {omittedNameCount > 0 && (
        <Banner
          tone="amber"
          title={t("keyBrowser.omittedNames", { count: omittedNameCount })}
          className={BANNER_CLASSES}
        />
      )}
      {hasKeys && isConnected && (
        <ErrorBanner error={error} action={errorAction} className={BANNER_CLASSES} />
      )}
    </>
  );
};
