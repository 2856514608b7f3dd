import Pause from "lucide-react-native/icons/pause";
import Radio from "lucide-react-native/icons/radio";
import RadioTower from "lucide-react-native/icons/radio-tower";
import Unplug from "lucide-react-native/icons/unplug";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { EmptyState } from "components/ui/EmptyState";
import { Text } from "components/ui/Text";
import { useSessionStores } from "hooks/useSession";
import type { PubSubState } from "stores/pubSubStore";

/** Below this height in points, an `EmptyState` would be cut off, so only its title is shown. */
const MIN_HEIGHT_FOR_EMPTY_STATE = 240;

const APPEARANCES = {
  unsubscribed: { icon: Radio, tone: "violet" },
  listening: { icon: RadioTower, tone: "green" },
  paused: { icon: Pause, tone: "amber" },
  stopped: { icon: Unplug, tone: "gray" },
} as const;

const getReason = ({ subscriptions, isListening, feed }: PubSubState): keyof typeof APPEARANCES => {
  if (subscriptions.length === 0) {
    return "unsubscribed";
  }
  if (!isListening) {
    return "stopped";
  }
  return feed.isPaused ? "paused" : "listening";
};

export const EmptyFeed = (): ReactElement => {
  const { t } = useTranslation();
  const reason = useStore(useSessionStores().pubSub, getReason);
  const [height, setHeight] = useState(Infinity);
  const title = t(`pubSub.feed.empty.${reason}.title`);

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {height < MIN_HEIGHT_FOR_EMPTY_STATE ? (
        // A tap on a scroll view dismisses the keyboard.
        <ScrollView contentContainerClassName="grow justify-center px-page">
          <Text color="secondary" className="text-center">
            {title}
          </Text>
        </ScrollView>
      ) : (
        <EmptyState
          {...APPEARANCES[reason]}
          title={title}
          message={t(`pubSub.feed.empty.${reason}.message`)}
        />
      )}
    </View>
  );
};
