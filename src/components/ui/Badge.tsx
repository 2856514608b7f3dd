import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import type { Tone } from "config/theme";

interface BadgeProps {
  label: string;
  icon?: LucideIcon | undefined;
  tone?: Tone;
}

export const Badge = ({ label, icon, tone = "gray" }: BadgeProps): ReactElement => (
  <View
    className={clsx(
      "max-w-full flex-row items-center gap-1 rounded-full px-2 py-[3px]",
      `bg-${tone}-tint`,
    )}
  >
    {icon && <Icon icon={icon} size={12} color={tone} />}
    <Text
      variant="captionStrong"
      color={tone}
      figures={/\d/.test(label) ? "tabular" : "proportional"}
      numberOfLines={1}
      className="shrink"
    >
      {label}
    </Text>
  </View>
);
