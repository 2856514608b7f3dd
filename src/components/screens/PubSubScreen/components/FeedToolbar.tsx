import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Chip } from "components/ui/Chip";
import { Text } from "components/ui/Text";
import { useSessionStores } from "hooks/useSession";
import { i18n } from "i18n/i18n";
import type { FeedSnapshot } from "services/pubSub/MessageFeed";

const describeFeed = (feed: FeedSnapshot): string => {
  const { messages, receivedCount, pendingCount, isPaused } = feed;
  if (isPaused) {
    return pendingCount > 0
      ? i18n.t("pubSub.feed.pendingCount", { count: pendingCount })
      : i18n.t("pubSub.feed.paused");
  }
  return receivedCount > messages.length
    ? i18n.t("pubSub.feed.cappedCount", { shownCount: messages.length, count: receivedCount })
    : i18n.t("pubSub.feed.count", { count: receivedCount });
};

export const FeedToolbar = (): ReactElement | null => {
  const { t } = useTranslation();
  const { pubSub } = useSessionStores();
  const { setFeedPaused, clearFeed } = pubSub.getState();
  const feed = useStore(pubSub, (state) => state.feed);
  const hasSubscriptions = useStore(pubSub, (state) => state.subscriptions.length > 0);
  const { isPaused } = feed;
  const isEmpty = feed.receivedCount + feed.pendingCount === 0;

  if (isEmpty && !hasSubscriptions) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-2 px-page">
      <Text
        variant="small"
        color={isPaused ? "amber" : "secondary"}
        figures="tabular"
        numberOfLines={2}
        className="flex-1"
      >
        {describeFeed(feed)}
      </Text>
      <Chip
        icon={isPaused ? Play : Pause}
        tone={isPaused ? "amber" : undefined}
        label={t(isPaused ? "pubSub.feed.resume" : "pubSub.feed.pause")}
        onPress={() => setFeedPaused(!isPaused)}
      />
      <Chip label={t("pubSub.feed.clear")} isDisabled={isEmpty} onPress={clearFeed} />
    </View>
  );
};
