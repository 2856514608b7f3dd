import RefreshCw from "lucide-react-native/icons/refresh-cw";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Footer } from "components/layout/Footer";
import { useOpenTerminal } from "components/screens/KeyDetailScreen/hooks/useOpenTerminal";
import { Button } from "components/ui/Button";
import { ButtonRow } from "components/ui/ButtonRow";
import { EmptyState, ErrorState } from "components/ui/EmptyState";
import { SkeletonRows } from "components/ui/SkeletonRows";
import { hasErrorCode } from "helpers/AppError";
import { useAppNavigation } from "hooks/useAppNavigation";
import type { OpenKey } from "stores/OpenKey";

import { KeyTitle } from "./KeyTitle";

interface UnloadedKeyViewProps {
  openKey: OpenKey;
  onRefresh: () => void;
}

/** A key that is loading, that failed to load, or that no longer exists. */
export const UnloadedKeyView = ({ openKey, onRefresh }: UnloadedKeyViewProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTerminal = useOpenTerminal();
  const { name, typeName, key, loadError, runningLoad } = useStore(openKey.state);
  const title = <KeyTitle name={name} typeName={key === null ? undefined : typeName} />;

  if (key === undefined && !loadError) {
    return (
      <View className="flex-1 gap-3.5 overflow-hidden px-page">
        {title}
        <View className="h-[66px] rounded-card bg-card" />
        <SkeletonRows rowCount={6} />
      </View>
    );
  }
  return (
    <>
      <View className="max-h-40 overflow-hidden px-page">{title}</View>
      {loadError ? (
        <ErrorState error={loadError} />
      ) : (
        <EmptyState
          icon={SearchX}
          tone="gray"
          title={t("keyDetail.missing.title")}
          message={t("keyDetail.missing.message")}
        />
      )}
      <Footer>
        <ButtonRow>
          <Button
            variant="secondary"
            icon={RefreshCw}
            label={t("keyDetail.refresh")}
            isLoading={runningLoad === "key"}
            onPress={onRefresh}
          />
          {hasErrorCode(loadError, "busy") ? (
            <Button label={t("keyDetail.terminal")} onPress={openTerminal} />
          ) : (
            <Button label={t("common.back")} onPress={() => navigation.popTo("KeyBrowser")} />
          )}
        </ButtonRow>
      </Footer>
    </>
  );
};
