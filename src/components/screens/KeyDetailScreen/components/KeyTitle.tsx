import Copy from "lucide-react-native/icons/copy";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatKeyName } from "components/keyEditing/keyNameText";
import { Chip } from "components/ui/Chip";
import { IconTile } from "components/ui/Icon";
import { IconButton } from "components/ui/IconButton";
import { Text } from "components/ui/Text";
import { getKeyTypeAppearance } from "components/ui/keyTypeAppearance";
import type { ByteString } from "helpers/bytes";
import { toClipboardText } from "helpers/value/editableText";
import { useCopyText } from "hooks/useCopyText";

/** A longer name starts collapsed, so that the value stays within reach. */
const COLLAPSED_BYTE_COUNT = 80;
/** A longer name takes the smaller font, with which more of it fits on a line. */
const MAX_LARGE_NAME_LENGTH = 18;

interface KeyTitleProps {
  name: ByteString;
  typeName: string | undefined;
  /** Further icon buttons. */
  children?: ReactNode;
}

export const KeyTitle = ({ name, typeName, children }: KeyTitleProps): ReactElement => {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [isExpanded, setIsExpanded] = useState(false);
  const appearance = typeName === undefined ? undefined : getKeyTypeAppearance(typeName);

  return (
    <View className="flex-row items-start">
      <IconTile
        icon={appearance?.icon ?? KeyRound}
        tone={appearance?.tone ?? "gray"}
        size="large"
      />
      <View className="ml-3 min-h-11 flex-1 justify-center">
        <Text variant={name.length > MAX_LARGE_NAME_LENGTH ? "data" : "dataLarge"} role="heading">
          {formatKeyName(name, isExpanded ? Infinity : COLLAPSED_BYTE_COUNT)}
        </Text>
        {appearance && (
          <Text variant="label" color={appearance.tone}>
            {appearance.label}
          </Text>
        )}
        {name.length > COLLAPSED_BYTE_COUNT && (
          <Chip
            label={t(isExpanded ? "keyDetail.showShortName" : "keyDetail.showFullName")}
            onPress={() => setIsExpanded(!isExpanded)}
            className="self-start"
          />
        )}
      </View>
      {children}
      <IconButton
        icon={Copy}
        label={t("keyDetail.copyName")}
        onPress={() => copyText(toClipboardText(name))}
      />
    </View>
  );
};
