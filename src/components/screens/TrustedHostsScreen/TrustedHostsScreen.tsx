import { FlashList } from "@shopify/flash-list";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Screen } from "components/layout/Screen";
import { ScreenHeader } from "components/layout/ScreenHeader";
import { Button } from "components/ui/Button";
import { EmptyState, ErrorState } from "components/ui/EmptyState";
import { SkeletonRows } from "components/ui/SkeletonRows";
import { Text } from "components/ui/Text";
import { formatAddress } from "helpers/format";
import { useAppStores } from "hooks/useAppStores";

import { TrustedHostCard } from "./components/TrustedHostCard";

const TrustedHostList = (): ReactElement => {
  const { t } = useTranslation();
  const { value: trustedHosts, isLoading, loadError, load } = useStore(useAppStores().hostKeys);

  if (isLoading) {
    return (
      <View className="shrink px-page">
        <SkeletonRows rowCount={3} />
      </View>
    );
  }
  if (loadError) {
    return (
      <ErrorState error={loadError}>
        <Button label={t("common.retry")} onPress={() => void load()} />
      </ErrorState>
    );
  }
  if (trustedHosts.length === 0) {
    return (
      <EmptyState
        icon={ShieldCheck}
        title={t("ssh.trustedHosts.empty.title")}
        message={t("ssh.trustedHosts.empty.message")}
      />
    );
  }
  return (
    <FlashList
      data={trustedHosts}
      keyExtractor={({ host, port }) => formatAddress(host, port)}
      renderItem={({ item }) => <TrustedHostCard trustedHost={item} />}
      ListHeaderComponent={
        <Text variant="small" color="secondary" className="px-page pb-4">
          {t("ssh.trustedHosts.introduction")}
        </Text>
      }
    />
  );
};

export const TrustedHostsScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("ssh.trustedHosts.title")} />
      <TrustedHostList />
    </Screen>
  );
};
