import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { formatChannel } from "components/screens/PubSubScreen/messageText";
import { Chip } from "components/ui/Chip";
import { Text } from "components/ui/Text";
import { useSessionStores } from "hooks/useSession";

/** The chips are gray while their subscriptions receive nothing. */
export const SubscriptionChips = (): ReactElement | null => {
  const { t } = useTranslation();
  const { pubSub } = useSessionStores();
  const subscriptions = useStore(pubSub, (state) => state.subscriptions);
  const isListening = useStore(pubSub, (state) => state.isListening);

  if (subscriptions.length === 0) {
    return null;
  }
  // The newest comes first, so that it is on screen when it is added.
  const chips = [...subscriptions].reverse().map((subscription) => {
    const { isPattern } = subscription;
    const name = formatChannel(subscription.name);
    return (
      <View key={`${String(isPattern)}:${subscription.name}`} className="max-w-60">
        <Chip
          label={name}
          accessibleName={t(`pubSub.subscribe.${isPattern ? "removePattern" : "removeChannel"}`, {
            name,
          })}
          textVariant="data"
          tone={isListening ? "violet" : "gray"}
          leading={
            isPattern && <Text variant="captionStrong">{t("pubSub.subscribe.pattern")}</Text>
          }
          trailingIcon={X}
          onPress={() => void pubSub.getState().unsubscribe(subscription)}
        />
      </View>
    );
  });

  return (
    <View className="pt-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-page"
      >
        {chips}
      </ScrollView>
    </View>
  );
};
