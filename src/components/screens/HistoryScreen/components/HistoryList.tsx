import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useClearHistory } from "components/screens/HistoryScreen/hooks/useClearHistory";
import { Button } from "components/ui/Button";
import { Chip } from "components/ui/Chip";
import { EmptyState } from "components/ui/EmptyState";
import { SearchField } from "components/ui/SearchField";
import { Text } from "components/ui/Text";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useSessionStores } from "hooks/useSession";
import { useToast } from "hooks/useToast";
import { type HistoryEntry, searchHistory } from "services/terminal/history";

import { HistoryRow } from "./HistoryRow";

export const HistoryList = ({ entries }: { entries: HistoryEntry[] }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { history, terminal } = useSessionStores();
  const clearHistory = useClearHistory();
  const toast = useToast();
  const [query, setQuery] = useState("");
  const matches = useMemo(() => searchHistory(entries, query), [entries, query]);

  const recallEntry = (entry: HistoryEntry): void => {
    terminal.getState().setDraft(entry.command);
    navigation.popTo("Home", { screen: "Terminal" });
  };

  const deleteEntry = (entry: HistoryEntry): void => {
    history
      .removeEntry(entry)
      .then(() => toast.showSuccess(t("terminal.historyScreen.deleted")), toast.showError);
  };

  return (
    <>
      <View className="gap-1 px-page pt-1">
        <SearchField
          label={t("terminal.historyScreen.search")}
          value={query}
          onChangeText={setQuery}
        />
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="small" color="secondary" figures="tabular" aria-live="polite">
            {t("terminal.historyScreen.count", { count: matches.length })}
          </Text>
          <Chip icon={Trash2} label={t("terminal.historyScreen.clearAll")} onPress={clearHistory} />
        </View>
      </View>
      {matches.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="gray"
          title={t("terminal.historyScreen.noMatch.title")}
          message={t("terminal.historyScreen.noMatch.message")}
        >
          <Button
            variant="secondary"
            label={t("terminal.historyScreen.noMatch.action")}
            onPress={() => setQuery("")}
          />
        </EmptyState>
      ) : (
        <FlashList
          data={matches}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => (
            <HistoryRow
              entry={item}
              onPress={() => recallEntry(item)}
              onDelete={() => deleteEntry(item)}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </>
  );
};
