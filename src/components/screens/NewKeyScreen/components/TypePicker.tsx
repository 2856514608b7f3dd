import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import { getKeyTypeAppearance } from "components/ui/keyTypeAppearance";
import { KEY_TYPES, type KeyType } from "redis/commands/keyTypes";

interface TypePickerProps {
  value: KeyType;
  onChange: (type: KeyType) => void;
}

export const TypePicker = ({ value, onChange }: TypePickerProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t("keyDetail.newKey.type")}
      className="-m-1 flex-row flex-wrap"
    >
      {KEY_TYPES.map((type) => {
        const { icon, tone, label } = getKeyTypeAppearance(type);
        const isSelected = type === value;
        return (
          <View key={type} className="w-1/3 p-1">
            <Pressable
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              className={clsx(
                "grow items-center gap-1 rounded-input border px-1 py-2.5 active:opacity-60",
                isSelected ? `bg-${tone}-tint border-primary` : "border-card bg-card",
              )}
            >
              <Icon icon={icon} color={tone} />
              <Text variant="label" className="text-center">
                {label}
              </Text>
            </Pressable>
          </View>
        );
      })}
    </View>
  );
};
