import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import Database from "lucide-react-native/icons/database";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useConnectionForm } from "components/screens/ConnectionEditorScreen/hooks/useConnectionForm";
import { IconTile } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import { CONNECTION_COLORS } from "services/connections/connection";

export const ColorPicker = (): ReactElement => {
  const { t } = useTranslation();
  const { control } = useConnectionForm();
  const { value, onChange } = useController({ control, name: "color" }).field;
  const label = t("editor.fields.color");
  return (
    <View className="gap-1.5">
      <Text variant="label" color="secondary" aria-hidden>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row justify-between">
        {CONNECTION_COLORS.map((color) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={t(`editor.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className={clsx(
              "size-11 items-center justify-center rounded-[14px] border-2 active:opacity-60",
              color === value ? "border-primary" : "border-transparent",
            )}
          >
            <IconTile icon={color === value ? Check : Database} tone={color} />
          </Pressable>
        ))}
      </View>
    </View>
  );
};
