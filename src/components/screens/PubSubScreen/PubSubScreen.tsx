import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { View } from "react-native";

import { useConnection, useSessionStores } from "hooks/useSession";

import { FeedList } from "./components/FeedList";
import { FeedToolbar } from "./components/FeedToolbar";
import { PublishPanel, ReadOnlyNote } from "./components/PublishPanel";
import { SubscribeBox } from "./components/SubscribeBox";
import { SubscriberBanners } from "./components/SubscriberBanners";
import { SubscriptionChips } from "./components/SubscriptionChips";

/** Below this height in points, as above a keyboard, only the form that has the focus is shown. */
const MIN_HEIGHT_FOR_BOTH_FORMS = 400;

export const PubSubScreen = (): ReactElement => {
  const { setFeedVisible } = useSessionStores().pubSub.getState();
  const { isReadOnly } = useConnection();
  const [isShort, setIsShort] = useState(false);
  const [focusedForm, setFocusedForm] = useState<"subscribe" | "publish">();
  const onlyForm = isShort ? focusedForm : undefined;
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
        {onlyForm !== "publish" && (
          <>
            <SubscribeBox onFocus={() => setFocusedForm("subscribe")} onBlur={clearFocusedForm} />
            <SubscriptionChips />
          </>
        )}
        <SubscriberBanners />
        {onlyForm === undefined && <FeedToolbar />}
        <FeedList />
      </View>
      {onlyForm !== "subscribe" &&
        (isReadOnly ? (
          <ReadOnlyNote />
        ) : (
          <PublishPanel onFocus={() => setFocusedForm("publish")} onBlur={clearFocusedForm} />
        ))}
    </View>
  );
};
