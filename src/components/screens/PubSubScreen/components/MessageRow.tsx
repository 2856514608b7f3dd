import Scissors from "lucide-react-native/icons/scissors";
import { type ReactElement, memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { formatChannel, formatPayloadPreview } from "components/screens/PubSubScreen/messageText";
import { Badge } from "components/ui/Badge";
import { Text } from "components/ui/Text";
import { formatClockTime } from "helpers/formatClockTime";
import { TruncatedString, getRetainedBytes } from "redis/reply";
import type { FeedMessage } from "services/pubSub/MessageFeed";

interface MessageRowProps {
  message: FeedMessage;
  onPress: (message: FeedMessage) => void;
}

export const MessageRow = memo(({ message, onPress }: MessageRowProps): ReactElement => {
  const { t } = useTranslation();
  const { channel, payload, receivedAt } = message;
  const isEmpty = payload.length === 0;
  return (
    <View className="px-page pb-2">
      <Pressable
        role="button"
        accessibilityHint={t("pubSub.feed.openHint")}
        onPress={() => onPress(message)}
        className="gap-1 rounded-card bg-card px-4 py-3 active:bg-pressed"
      >
        <View className="flex-row items-center gap-3">
          <Text
            variant="data"
            color="violet"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="flex-1"
          >
            {formatChannel(channel)}
          </Text>
          <Text variant="caption" color="secondary" figures="tabular">
            {formatClockTime(receivedAt)}
          </Text>
        </View>
        <View className="min-h-[22px] flex-row items-center gap-2">
          <Text
            variant="data"
            color={isEmpty ? "secondary" : "primary"}
            numberOfLines={1}
            className="flex-1"
          >
            {isEmpty
              ? t("pubSub.feed.emptyPayload")
              : formatPayloadPreview(getRetainedBytes(payload))}
          </Text>
          {payload instanceof TruncatedString && (
            <Badge icon={Scissors} tone="amber" label={t("pubSub.feed.truncated")} />
          )}
        </View>
      </Pressable>
    </View>
  );
});
