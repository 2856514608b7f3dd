import { useContext } from "react";

import { COLORS, type ColorScheme, type ThemeColors } from "config/theme";
import { ColorSchemeContext } from "providers/contexts";

export const useAppColorScheme = (): ColorScheme => useContext(ColorSchemeContext);

/** Returns the theme's colours, for props that take no class name. */
export const useColors = (): ThemeColors => COLORS[useAppColorScheme()];
