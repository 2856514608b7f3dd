import { FlashList } from "@shopify/flash-list";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { RecordFallback } from "components/RecordFallback";
import { Screen } from "components/layout/Screen";
import { ScreenHeader } from "components/layout/ScreenHeader";
import { EmptyState } from "components/ui/EmptyState";
import { Text } from "components/ui/Text";
import { formatAddress } from "helpers/format";
import { useAppStores } from "hooks/useAppStores";

import { TrustedHostCard } from "./components/TrustedHostCard";

const TrustedHostList = (): ReactElement => {
  const { t } = useTranslation();
  const { value: trustedHosts, isLoading, loadError, load } = useStore(useAppStores().hostKeys);

  if (isLoading || loadError) {
    return <RecordFallback loadError={loadError} load={load} />;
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
