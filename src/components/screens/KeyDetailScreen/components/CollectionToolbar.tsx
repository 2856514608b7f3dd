import ArrowDownNarrowWide from "lucide-react-native/icons/arrow-down-narrow-wide";
import ArrowDownWideNarrow from "lucide-react-native/icons/arrow-down-wide-narrow";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";

import { Chip } from "components/ui/Chip";
import { IconButton } from "components/ui/IconButton";
import { SearchField } from "components/ui/SearchField";
import { Text } from "components/ui/Text";
import { useColors } from "hooks/useTheme";
import type { CollectionType } from "redis/commands/keyTypes";
import { toFilterPattern } from "services/keyEditing/inputRules";
import type { OpenKey } from "stores/OpenKey";

const FILTER_DEBOUNCE_MS = 250;

const FilterField = ({ openKey, label }: { openKey: OpenKey; label: string }): ReactElement => {
  const { t } = useTranslation();
  const colors = useColors();
  const isLoading = useStore(openKey.state, ({ runningLoad }) => runningLoad === "query");
  const [text, setText] = useState("");

  useEffect(() => {
    const pattern = toFilterPattern(text);
    if (pattern === openKey.state.getState().query.pattern) {
      return undefined;
    }
    const timer = setTimeout(() => void openKey.changeQuery({ pattern }), FILTER_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [openKey, text]);

  return (
    <SearchField
      label={label}
      font={text === "" ? "text" : "data"}
      value={text}
      onChangeText={setText}
      className="flex-1"
      trailing={
        text !== "" && (
          <>
            {isLoading && <ActivityIndicator aria-hidden color={colors.secondary} />}
            <IconButton icon={X} label={t("keyDetail.clearFilter")} onPress={() => setText("")} />
          </>
        )
      }
    />
  );
};

interface CollectionToolbarProps {
  openKey: OpenKey;
  type: CollectionType;
}

/** The filter and the order control, for the types that have them. */
export const CollectionToolbar = ({
  openKey,
  type,
}: CollectionToolbarProps): ReactElement | null => {
  const { t } = useTranslation();
  const isReversed = useStore(openKey.state, ({ query }) => query.isReversed ?? false);
  if (type === "stream") {
    return null;
  }
  if (type === "hash" || type === "set") {
    return (
      <View className="flex-row pb-3">
        <FilterField openKey={openKey} label={t(`keyDetail.types.${type}.filter`)} />
      </View>
    );
  }

  const order = t(`keyDetail.types.${type}.${isReversed ? "reversedOrder" : "order"}`);
  const accessibleName = t("keyDetail.reverseOrder", { order });
  const icon = isReversed ? ArrowDownWideNarrow : ArrowDownNarrowWide;
  const reverseOrder = (): void => void openKey.changeQuery({ isReversed: !isReversed });

  return type === "list" ? (
    <View className="flex-row items-center justify-between pb-2">
      <Text variant="label" color="secondary">
        {t("keyDetail.types.list.length")}
      </Text>
      <Chip icon={icon} label={order} accessibleName={accessibleName} onPress={reverseOrder} />
    </View>
  ) : (
    <View className="flex-row items-center gap-1 pb-3">
      <FilterField openKey={openKey} label={t("keyDetail.types.zset.filter")} />
      <IconButton
        icon={icon}
        variant={isReversed ? "selected" : "filled"}
        label={accessibleName}
        onPress={reverseOrder}
      />
    </View>
  );
};
