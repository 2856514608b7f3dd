import CircleAlert from "lucide-react-native/icons/circle-alert";
import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Screen } from "components/layout/Screen";
import { ScreenHeader } from "components/layout/ScreenHeader";
import { Button } from "components/ui/Button";
import { EmptyState, ErrorState } from "components/ui/EmptyState";
import { SkeletonRows } from "components/ui/SkeletonRows";
import { hasErrorCode } from "helpers/AppError";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useConnection, useSessionStores } from "hooks/useSession";

import { HistoryList } from "./components/HistoryList";
import { useClearHistory } from "./hooks/useClearHistory";

const HistoryContent = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { history, settings } = useSessionStores();
  const {
    value: entries,
    isLoading,
    loadError,
    load,
  } = useStore(history.getEntries(useConnection().id));
  const isTurnedOff = useStore(settings, (state) => state.value.historyLimit === 0);
  const clearHistory = useClearHistory();

  if (isLoading) {
    return (
      <View className="flex-1 px-page">
        <SkeletonRows />
      </View>
    );
  }
  if (hasErrorCode(loadError, "corruptRecord")) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="red"
        title={t("terminal.historyScreen.damaged.title")}
        message={t("terminal.historyScreen.damaged.message")}
      >
        <Button label={t("terminal.historyScreen.clearAll")} onPress={clearHistory} />
      </EmptyState>
    );
  }
  if (loadError) {
    return (
      <ErrorState error={loadError}>
        <Button label={t("common.retry")} onPress={() => void load()} />
      </ErrorState>
    );
  }
  if (entries.length === 0) {
    const reason = isTurnedOff ? "off" : "empty";
    return (
      <EmptyState
        icon={History}
        title={t(`terminal.historyScreen.${reason}.title`)}
        message={t(`terminal.historyScreen.${reason}.message`)}
      >
        <Button
          label={t("terminal.historyScreen.empty.action")}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    );
  }
  return <HistoryList entries={entries} />;
};

export const HistoryScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("terminal.history")} />
      <HistoryContent />
    </Screen>
  );
};
