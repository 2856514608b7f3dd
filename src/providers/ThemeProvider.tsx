import { colorScheme, vars } from "nativewind";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { StatusBar, View, useColorScheme } from "react-native";

import { COLORS } from "config/theme";
import { ColorSchemeContext } from "providers/contexts";
import type { Settings } from "services/storage/settingsRecord";

const THEME_VARIABLES = { dark: vars(COLORS.dark), light: vars(COLORS.light) };

interface ThemeProviderProps {
  appearance: Settings["appearance"];
  children: ReactNode;
}

export const ThemeProvider = ({ appearance, children }: ThemeProviderProps): ReactElement => {
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = appearance === "system" ? systemScheme : appearance;

  // The native menus, share sheet and text selection controls then follow the app's setting.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === "dark" ? "light-content" : "dark-content"} />
      <View className="flex-1 bg-page" style={THEME_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
};
