import { FlashList } from "@shopify/flash-list";
import Database from "lucide-react-native/icons/database";
import Plus from "lucide-react-native/icons/plus";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Footer } from "components/layout/Footer";
import { SafeArea } from "components/layout/Screen";
import { Button } from "components/ui/Button";
import { EmptyState, ErrorState } from "components/ui/EmptyState";
import { IconButton } from "components/ui/IconButton";
import { Text } from "components/ui/Text";
import { hasErrorCode } from "helpers/AppError";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useAppStores } from "hooks/useAppStores";

import { ConnectionCard } from "./components/ConnectionCard";
import { ExportConnectionsButton } from "./components/ExportConnectionsButton";
import { OpenSessionsStrip } from "./components/OpenSessionsStrip";

const ConnectionList = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { value: connections, loadError, load } = useStore(useAppStores().connections);
  const addButton = (
    <Button
      icon={Plus}
      label={t("connections.add")}
      onPress={() => navigation.navigate("ConnectionEditor")}
    />
  );

  if (loadError) {
    return (
      <ErrorState error={loadError}>
        {hasErrorCode(loadError, "corruptRecord") ? (
          <Button
            label={t("connections.openSettings")}
            onPress={() => navigation.navigate("Settings")}
          />
        ) : (
          <Button label={t("common.retry")} onPress={() => void load()} />
        )}
      </ErrorState>
    );
  }
  if (connections.length === 0) {
    return (
      <EmptyState
        icon={Database}
        title={t("connections.empty.title")}
        message={t("connections.empty.message")}
      >
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      <FlashList
        data={connections}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ConnectionCard connection={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <OpenSessionsStrip />
            <Text variant="label" color="secondary" role="heading" className="px-page pb-3">
              {t("connections.saved")}
            </Text>
          </>
        }
      />
      <Footer>{addButton}</Footer>
    </>
  );
};

export const ConnectionsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasConnections = useStore(useAppStores().connections, (state) => state.value.length > 0);
  return (
    <SafeArea>
      <View className="flex-row items-center gap-1 pb-3 pl-page pr-2 pt-2">
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          className="flex-1"
        >
          {t("connections.title")}
        </Text>
        {hasConnections && <ExportConnectionsButton />}
        <IconButton
          icon={Settings}
          label={t("connections.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
      <ConnectionList />
    </SafeArea>
  );
};
