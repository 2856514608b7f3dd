import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useAppNavigation } from "hooks/useAppNavigation";
import { useSessionStores } from "hooks/useSession";
import type { FeedMessage } from "services/pubSub/MessageFeed";

import { EmptyFeed } from "./EmptyFeed";
import { MessageRow } from "./MessageRow";
import { MessageSheet } from "./MessageSheet";

/** Past this offset in points the user is reading, and new messages must not move the rows. */
const SCROLLED_OFFSET = 24;

const MessageList = ({ onOpen }: { onOpen: (message: FeedMessage) => void }): ReactElement => {
  const messages = useStore(useSessionStores().pubSub, (state) => state.feed.messages);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <FlashList
      data={messages}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <MessageRow message={item} onPress={onOpen} />}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
      maintainVisibleContentPosition={{ disabled: !isScrolled }}
      keyboardDismissMode="on-drag"
    />
  );
};

export const FeedList = (): ReactElement => {
  const navigation = useAppNavigation();
  const isEmpty = useStore(useSessionStores().pubSub, (state) => state.feed.messages.length === 0);
  const [openMessage, setOpenMessage] = useState<FeedMessage>();

  return (
    <View className="flex-1 pt-1.5">
      {isEmpty ? <EmptyFeed /> : <MessageList onOpen={setOpenMessage} />}
      {openMessage && (
        <MessageSheet
          message={openMessage}
          onDismissed={() => setOpenMessage(undefined)}
          onSaveAsTemplate={(draft) => navigation.navigate("TemplateEditor", draft)}
        />
      )}
    </View>
  );
};
