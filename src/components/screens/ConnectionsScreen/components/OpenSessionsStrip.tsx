import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Chip } from "components/ui/Chip";
import { StatusDot } from "components/ui/StatusDot";
import { Text } from "components/ui/Text";
import { useOpenConnections } from "hooks/useOpenConnections";
import { useOpenSession } from "hooks/useOpenSession";

export const OpenSessionsStrip = (): ReactElement | null => {
  const { t } = useTranslation();
  const openConnections = useOpenConnections();
  const openSession = useOpenSession();

  if (openConnections.length === 0) {
    return null;
  }
  return (
    <View className="gap-2 pb-4">
      <Text variant="label" color="secondary" role="heading" className="px-page">
        {t("connections.openSessions")}
      </Text>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-page"
      >
        {openConnections.map(({ connection: { id, name }, state }) => (
          <Chip
            key={id}
            label={name}
            accessibleName={t("connections.switchTo", { name })}
            leading={<StatusDot state={state} />}
            onPress={() => openSession(id)}
          />
        ))}
      </ScrollView>
    </View>
  );
};
