import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { View } from "react-native";

import { useConnection, useIsConnected, useSessionStores } from "hooks/useSession";

import { FeedList } from "./components/FeedList";
import { FeedToolbar } from "./components/FeedToolbar";
import { PublishPanel, ReadOnlyNote } from "./components/PublishPanel";
import { SubscribeBox } from "./components/SubscribeBox";
import { SubscriberBanners } from "./components/SubscriberBanners";
import { SubscriptionChips } from "./components/SubscriptionChips";

/** Below this height in points, as above a keyboard, both forms would leave no room for the feed. */
const MIN_HEIGHT_FOR_BOTH_FORMS = 400;

type Form = "subscribe" | "publish";

export const PubSubScreen = (): ReactElement => {
  const { setFeedVisible } = useSessionStores().pubSub.getState();
  const { isReadOnly } = useConnection();
  const [isShort, setIsShort] = useState(false);
  const [focusedForm, setFocusedForm] = useState<Form>();
  const isConnected = useIsConnected();
  const isTypingInShortArea = isShort && isConnected && focusedForm !== undefined;
  // A short area omits a form that cannot be sent, or while the other one has the focus.
  const isFormShown = (form: Form): boolean =>
    !isShort || (isConnected && (focusedForm ?? form) === form);
  const clearFocusedForm = (): void => setFocusedForm(undefined);

  useFocusEffect(
    useCallback(() => {
      setFeedVisible(true);
      return () => setFeedVisible(false);
    }, [setFeedVisible]),
  );

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) =>
        setIsShort(nativeEvent.layout.height < MIN_HEIGHT_FOR_BOTH_FORMS)
      }
    >
      <View className="flex-1 overflow-hidden">
        {isFormShown("subscribe") && (
          <>
            <SubscribeBox onFocus={() => setFocusedForm("subscribe")} onBlur={clearFocusedForm} />
            <SubscriptionChips />
          </>
        )}
        <SubscriberBanners />
        {!isTypingInShortArea && <FeedToolbar />}
        <FeedList />
      </View>
      {isFormShown("publish") &&
        (isReadOnly ? (
          <ReadOnlyNote />
        ) : (
          <PublishPanel onFocus={() => setFocusedForm("publish")} onBlur={clearFocusedForm} />
        ))}
    </View>
  );
};
