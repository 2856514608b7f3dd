import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ForegroundColor, Tone } from "config/theme";
import { useColors } from "hooks/useTheme";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ForegroundColor;
}

export const Icon = ({ icon: Glyph, size = 20, color = "primary" }: IconProps): ReactElement => (
  <View aria-hidden>
    <Glyph size={size} color={useColors()[color]} />
  </View>
);

const TILE_SIZES = {
  small: { className: "size-8 rounded-[9px]", iconSize: 16 },
  medium: { className: "size-9 rounded-[10px]", iconSize: 18 },
  large: { className: "size-11 rounded-input", iconSize: 22 },
  hero: { className: "size-16 rounded-[18px]", iconSize: 30 },
};

export interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: keyof typeof TILE_SIZES;
}

/** An icon on a tinted, rounded square. */
export const IconTile = ({ icon, tone, size = "medium" }: IconTileProps): ReactElement => (
  <View
    className={clsx("items-center justify-center", `bg-${tone}-tint`, TILE_SIZES[size].className)}
  >
    <Icon icon={icon} size={TILE_SIZES[size].iconSize} color={tone} />
  </View>
);
