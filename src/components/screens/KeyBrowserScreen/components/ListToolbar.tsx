import ListChecks from "lucide-react-native/icons/list-checks";
import ListTree from "lucide-react-native/icons/list-tree";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  useKeyBrowser,
  useKeyBrowserState,
} from "components/screens/KeyBrowserScreen/hooks/useKeyBrowser";
import { Chip } from "components/ui/Chip";
import { IconButton } from "components/ui/IconButton";
import { Text } from "components/ui/Text";
import { useIsCompactWidth } from "hooks/useIsCompactWidth";
import { useConnection } from "hooks/useSession";
import { selectIsFiltered } from "stores/keyBrowserStore";

import { TypeFilter } from "./TypeFilter";

const KeyCount = (): ReactElement => {
  const { t } = useTranslation();
  const { keyCount, totalKeyCount } = useKeyBrowserState("keyCount", "totalKeyCount");
  const isComplete = useKeyBrowser((state) => state.progress.isComplete);
  const isFiltered = useKeyBrowser(selectIsFiltered);

  const getText = (): string => {
    if (totalKeyCount !== undefined && (isFiltered || !isComplete)) {
      const count = Math.max(totalKeyCount, keyCount);
      return t("keyBrowser.keyCountOfTotal", { loadedCount: keyCount, count });
    }
    return keyCount > 0 || isComplete ? t("keyBrowser.keyCount", { count: keyCount }) : "";
  };

  return (
    <Text variant="caption" color="secondary" numberOfLines={2} className="ml-2 flex-1">
      {getText()}
    </Text>
  );
};

const BrowsingControls = (): ReactElement => {
  const { t } = useTranslation();
  const isCompactWidth = useIsCompactWidth();
  const { isReadOnly } = useConnection();
  const state = useKeyBrowserState("isGrouped", "setGrouped", "setSelection");
  const hasKeys = useKeyBrowser(({ keyCount }) => keyCount > 0);
  const selectProps = {
    label: t("keyBrowser.selection.start"),
    isDisabled: !hasKeys,
    onPress: () => state.setSelection([]),
  };
  const selectButton = isCompactWidth ? (
    <IconButton variant="filled" icon={ListChecks} {...selectProps} />
  ) : (
    <Chip className="ml-1" {...selectProps} />
  );

  return (
    <>
      <TypeFilter />
      <KeyCount />
      <IconButton
        variant={state.isGrouped ? "selected" : "filled"}
        icon={ListTree}
        label={t(state.isGrouped ? "keyBrowser.ungroup" : "keyBrowser.groupByPrefix")}
        onPress={() => state.setGrouped(!state.isGrouped)}
      />
      {!isReadOnly && selectButton}
    </>
  );
};

const SelectionControls = ({ selectedCount }: { selectedCount: number }): ReactElement => {
  const { t } = useTranslation();
  const state = useKeyBrowserState("keyCount", "setSelection", "getLoadedKeyNames");
  const isAllSelected = selectedCount >= state.keyCount;

  return (
    <>
      <Chip
        label={t(isAllSelected ? "keyBrowser.selection.none" : "keyBrowser.selection.all")}
        onPress={() => state.setSelection(isAllSelected ? [] : state.getLoadedKeyNames())}
      />
      <Text variant="label" figures="tabular" role="status" className="flex-1 px-2 text-center">
        {t("keyBrowser.selection.count", { count: selectedCount })}
      </Text>
      <Chip label={t("common.cancel")} onPress={() => state.setSelection(undefined)} />
    </>
  );
};

export const ListToolbar = (): ReactElement => {
  const selectedCount = useKeyBrowser((state) => state.selectedNames?.size);
  return (
    <View className="flex-row items-center px-page pt-2">
      {selectedCount === undefined ? (
        <BrowsingControls />
      ) : (
        <SelectionControls selectedCount={selectedCount} />
      )}
    </View>
  );
};
