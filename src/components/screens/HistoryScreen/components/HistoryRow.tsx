import { useRecyclingState } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import Trash2 from "lucide-react-native/icons/trash-2";
import X from "lucide-react-native/icons/x";
import moment from "moment";
import { type ReactElement, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { CommandText } from "components/CommandText";
import { Icon, IconTile } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import { formatLatency } from "helpers/format";
import type { HistoryEntry } from "services/terminal/history";

interface HistoryRowProps {
  entry: HistoryEntry;
  onPress: () => void;
  onDelete: () => void;
}

export const HistoryRow = ({ entry, onPress, onDelete }: HistoryRowProps): ReactElement => {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The release that ends a swipe must not count as a tap.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [entry.id]);

  // FlashList reuses a row for another entry, which must not inherit the swipe.
  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [entry.id]);

  const details = [
    t(entry.ok ? "terminal.historyScreen.ok" : "terminal.historyScreen.error"),
    moment(entry.executedAt).calendar(t("terminal.historyScreen.time", { returnObjects: true })),
    formatLatency(entry.durationMs),
  ];

  const renderDeleteButton = (): ReactElement => (
    <Pressable
      role="button"
      aria-hidden={!isSwiped}
      onPress={onDelete}
      className="w-20 items-center justify-center gap-0.5 bg-danger active:opacity-70"
    >
      <Icon icon={Trash2} size={18} color="on-accent" />
      <Text variant="captionStrong" color="on-accent">
        {t("common.delete")}
      </Text>
    </Pressable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <Pressable
        role="button"
        accessibilityHint={t("terminal.historyScreen.recallHint")}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "delete" && onDelete()
        }
        onPress={() => (isSwiped ? undefined : onPress())}
        className="flex-row items-center gap-3 bg-page pl-page active:bg-card"
      >
        <IconTile size="small" icon={entry.ok ? Check : X} tone={entry.ok ? "green" : "red"} />
        <View className="mr-page flex-1 gap-0.5 border-b border-divider py-2.5">
          <CommandText text={entry.command} numberOfLines={2} />
          <Text variant="caption" color="secondary" figures="tabular">
            {details.join(" · ")}
          </Text>
        </View>
      </Pressable>
    </Swipeable>
  );
};
