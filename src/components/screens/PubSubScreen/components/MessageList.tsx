import { FlashList } from "@shopify/flash-list";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactElement, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "components/ui/IconButton";
import { useSessionStores } from "hooks/useSession";
import type { FeedMessage } from "services/pubSub/MessageFeed";

import { MessageRow } from "./MessageRow";

/** Past this offset in points the user is reading, and new messages must not move the rows. */
const SCROLLED_OFFSET = 24;

export const MessageList = ({
  onOpen,
}: {
  onOpen: (message: FeedMessage) => void;
}): ReactElement => {
  const { t } = useTranslation();
  const { pubSub } = useSessionStores();
  const messages = useStore(pubSub, (state) => state.feed.messages);
  const [isScrolled, setIsScrolled] = useState(false);
  const [listKey, setListKey] = useState(0);

  // A new list starts at the top. A scroll would compete with the messages that keep arriving.
  const showNewest = useCallback(() => {
    setIsScrolled(false);
    setListKey((key) => key + 1);
  }, []);

  useEffect(
    () =>
      pubSub.subscribe(({ feed }, previous) => {
        if (previous.feed.isPaused && !feed.isPaused) {
          showNewest();
        }
      }),
    [pubSub, showNewest],
  );

  return (
    <>
      <FlashList
        key={listKey}
        data={messages}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <MessageRow message={item} onPress={onOpen} />}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
        maintainVisibleContentPosition={{ disabled: !isScrolled }}
        keyboardDismissMode="on-drag"
      />
      {isScrolled && (
        <View className="absolute top-2 self-center">
          <IconButton
            variant="selected"
            icon={ArrowUp}
            label={t("pubSub.feed.showNewest")}
            onPress={showNewest}
          />
        </View>
      )}
    </>
  );
};
