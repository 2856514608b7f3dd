import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Timer from "lucide-react-native/icons/timer";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, View } from "react-native";

import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import { useIsConnected } from "hooks/useSession";
import { useColors } from "hooks/useTheme";

interface ActionButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: "primary" | "red";
  isLoading?: boolean;
  isDisabled?: boolean;
}

const ActionButton = (props: ActionButtonProps): ReactElement => {
  const { icon, label, onPress, color = "primary", isLoading = false, isDisabled = false } = props;
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx("flex-1 items-center gap-1 active:opacity-60", isDisabled && "opacity-40")}
    >
      <View className="size-11 items-center justify-center rounded-full bg-card">
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon icon={icon} size={18} color={color} />
        )}
      </View>
      <Text variant="caption" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
};

interface KeyActionsProps {
  isRefreshing: boolean;
  isDeleting: boolean;
  onRename: () => void;
  onEditTtl: () => void;
  onRefresh: () => void;
  onDelete: () => void;
}

export const KeyActions = (props: KeyActionsProps): ReactElement => {
  const { t } = useTranslation();
  const isDisabled = !useIsConnected();
  return (
    <View className="flex-row">
      <ActionButton
        icon={Pencil}
        label={t("keyDetail.rename.action")}
        isDisabled={isDisabled}
        onPress={props.onRename}
      />
      <ActionButton
        icon={Timer}
        label={t("keyDetail.ttl.action")}
        isDisabled={isDisabled}
        onPress={props.onEditTtl}
      />
      <ActionButton
        icon={RefreshCw}
        label={t("keyDetail.refresh")}
        isLoading={props.isRefreshing}
        onPress={props.onRefresh}
      />
      <ActionButton
        icon={Trash2}
        label={t("common.delete")}
        color="red"
        isLoading={props.isDeleting}
        isDisabled={isDisabled}
        onPress={props.onDelete}
      />
    </View>
  );
};
