import Unplug from "lucide-react-native/icons/unplug";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { formatChannel } from "components/screens/PubSubScreen/messageText";
import { Banner } from "components/ui/Banner";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useSessionStores } from "hooks/useSession";
import { describeError } from "i18n/describeError";

const BANNER_CLASSES = "mx-page mt-2";

/** Reports a dropped subscriber connection, or else the last change that failed. */
export const SubscriberBanners = (): ReactElement | null => {
  const { t } = useTranslation();
  const { pubSub } = useSessionStores();
  const { restoreSubscriptions, clearFailure } = pubSub.getState();
  const connectionError = useStore(pubSub, (state) => state.connectionError);
  const failure = useStore(pubSub, (state) => state.failure);
  const restoration = useAsyncAction(restoreSubscriptions);

  if (restoration.isRunning) {
    return <Banner tone="amber" title={t("home.reconnecting")} className={BANNER_CLASSES} />;
  }
  if (connectionError) {
    return (
      <Banner
        tone="red"
        icon={Unplug}
        title={t("pubSub.subscribe.dropped.title")}
        message={t("pubSub.subscribe.dropped.message", {
          cause: describeError(connectionError).title,
        })}
        action={{ label: t("common.retry"), onPress: restoration.run }}
        className={BANNER_CLASSES}
      />
    );
  }
  if (failure) {
    return (
      <Banner
        tone="red"
        title={t(`pubSub.subscribe.failures.${failure.action}`, {
          name: formatChannel(failure.subscription.name),
        })}
        message={describeError(failure.error).message}
        action={{ label: t("pubSub.subscribe.dismiss"), onPress: clearFailure }}
        className={BANNER_CLASSES}
      />
    );
  }
  return null;
};
