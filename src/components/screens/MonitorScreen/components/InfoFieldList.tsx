import { FlashList, type FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { EmptyState } from "components/ui/EmptyState";
import { SearchField } from "components/ui/SearchField";
import { Text } from "components/ui/Text";
import { useCopyText } from "hooks/useCopyText";
import type { InfoField, ServerInfo } from "redis/serverInfo";
import { searchInfo } from "services/monitor/searchInfo";

const InfoFieldRow = ({ field: { name, value } }: { field: InfoField }): ReactElement => {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <Pressable
      role="button"
      accessibilityHint={t("monitor.info.copyHint")}
      onPress={() => copyText(`${name}:${value}`)}
      className="min-h-11 flex-row flex-wrap justify-between gap-x-4 border-b border-divider py-[11px] active:opacity-60"
    >
      <Text variant="data" color="secondary" className="max-w-full">
        {name}
      </Text>
      <Text variant="data" className="max-w-full">
        {value}
      </Text>
    </Pressable>
  );
};

/** Lists the fields of `info` under their sections, with a search field. */
export const InfoFieldList = ({ info }: { info: ServerInfo }): ReactElement => {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<InfoField>>(null);
  const [query, setQuery] = useState("");
  const fields = searchInfo(info, query);

  return (
    <View className="flex-1">
      <SearchField
        label={t("monitor.info.search")}
        value={query}
        onChangeText={(text) => {
          setQuery(text);
          listRef.current?.scrollToOffset({ offset: 0, animated: false });
        }}
      />
      {fields.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="gray"
          title={t("monitor.info.noMatches.title")}
          message={t("monitor.info.noMatches.message")}
        />
      ) : (
        <FlashList
          ref={listRef}
          data={fields}
          keyExtractor={({ name }) => name}
          renderItem={({ item, index }) => (
            <>
              {item.section !== fields[index - 1]?.section && (
                <Text variant="label" color="violet" role="heading" className="pt-5">
                  {item.section}
                </Text>
              )}
              <InfoFieldRow field={item} />
            </>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </View>
  );
};
