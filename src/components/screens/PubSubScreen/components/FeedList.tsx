import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useAppNavigation } from "hooks/useAppNavigation";
import { useSessionStores } from "hooks/useSession";
import type { FeedMessage } from "services/pubSub/MessageFeed";

import { EmptyFeed } from "./EmptyFeed";
import { MessageList } from "./MessageList";
import { MessageSheet } from "./MessageSheet";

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
