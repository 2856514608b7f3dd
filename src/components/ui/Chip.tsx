import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import type { Tone } from "config/theme";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibleName?: string;
  icon?: LucideIcon | undefined;
  /** Shown before the label, in place of an icon. */
  leading?: ReactNode;
  trailingIcon?: LucideIcon | undefined;
  /** Tints the chip. Without it, the chip is neutral. */
  tone?: Tone | undefined;
  textVariant?: "label" | "data";
  isDisabled?: boolean;
  className?: string;
}

/** A compact pill button: 36 points to the eye and 44 to the thumb. */
export const Chip = ({
  label,
  onPress,
  accessibleName = label,
  icon,
  leading,
  trailingIcon,
  tone,
  textVariant = "label",
  isDisabled = false,
  className,
}: ChipProps): ReactElement => (
  <Pressable
    role="button"
    aria-label={accessibleName}
    disabled={isDisabled}
    onPress={() => onPress()}
    className={clsx(
      "min-h-11 min-w-11 max-w-full justify-center active:opacity-60",
      isDisabled && "opacity-40",
      className,
    )}
  >
    <View
      className={clsx(
        "min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3",
        tone ? `bg-${tone}-tint` : "bg-card",
      )}
    >
      {leading}
      {icon && <Icon icon={icon} size={15} color={tone} />}
      <Text variant={textVariant} color={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={15} color={tone} />}
    </View>
  </Pressable>
);
