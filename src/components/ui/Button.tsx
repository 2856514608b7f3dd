import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import { useColors } from "hooks/useTheme";

const VARIANTS = {
  primary: { className: "border-accent bg-accent", color: "on-accent" },
  secondary: { className: "border-border bg-card", color: "primary" },
  danger: { className: "border-danger bg-danger", color: "on-accent" },
  dangerSecondary: { className: "border-border bg-card", color: "red" },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon | undefined;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export const Button = ({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement => {
  const { color, className: variantClassName } = VARIANTS[variant];
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        "min-h-[50px] flex-row items-center justify-center gap-2 rounded-full border px-5 active:opacity-70",
        variantClassName,
        isDisabled && "opacity-40",
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text variant="button" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
};
