import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "components/ui/Icon";
import type { ForegroundColor } from "config/theme";

const VARIANTS = {
  plain: { className: "size-11", iconSize: 20, color: "secondary" },
  filled: { className: "size-9 bg-card", iconSize: 16, color: "primary" },
  selected: { className: "size-9 bg-violet-tint", iconSize: 16, color: "violet" },
  accent: { className: "size-12 bg-accent", iconSize: 22, color: "on-accent" },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ForegroundColor;
  isDisabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = "plain",
  color = VARIANTS[variant].color,
  isDisabled = false,
}: IconButtonProps): ReactElement => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    className={clsx(
      "min-h-11 min-w-11 items-center justify-center active:opacity-60",
      isDisabled && "opacity-40",
    )}
  >
    <View className={clsx("items-center justify-center rounded-full", VARIANTS[variant].className)}>
      <Icon icon={icon} size={VARIANTS[variant].iconSize} color={color} />
    </View>
  </Pressable>
);
