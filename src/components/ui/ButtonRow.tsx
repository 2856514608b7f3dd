import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

/** Lays buttons side by side at the full width, and stacks them where their labels do not fit. */
export const ButtonRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View className="flex-row flex-wrap gap-2">
    {Children.map(children, (child) => child && <View className="min-w-[36%] grow">{child}</View>)}
  </View>
);
