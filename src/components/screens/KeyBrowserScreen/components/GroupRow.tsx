import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Folder from "lucide-react-native/icons/folder";
import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatKeyName } from "components/keyEditing/keyNameText";
import { useKeyBrowser } from "components/screens/KeyBrowserScreen/hooks/useKeyBrowser";
import { Icon, IconTile } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import type { TreeRow } from "services/keys/KeyGroup";

import { KeyName } from "./KeyName";
import { RowFrame } from "./RowFrame";

export const GroupRow = ({ row }: { row: Extract<TreeRow, { kind: "group" }> }): ReactElement => {
  const { t } = useTranslation();
  const toggleGroup = useKeyBrowser((state) => state.toggleGroup);
  const countText = t("keyBrowser.keyCount", { count: row.keyCount });

  return (
    <RowFrame
      role="button"
      aria-label={`${formatKeyName(row.name)}, ${countText}`}
      aria-expanded={row.isExpanded}
      depth={row.depth}
      onPress={() => toggleGroup(row.name)}
    >
      <IconTile icon={row.isExpanded ? FolderOpen : Folder} tone="gray" />
      <View className="flex-1">
        <KeyName name={row.name} />
        <Text variant="captionStrong" color="secondary" figures="tabular">
          {countText}
        </Text>
      </View>
      <Icon icon={row.isExpanded ? ChevronDown : ChevronRight} size={18} color="secondary" />
    </RowFrame>
  );
};
