import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

/** Holds a screen's primary action at its bottom. */
export const Footer = ({ children }: { children: ReactNode }): ReactElement => (
  <View className="gap-3 bg-page px-page py-3">{children}</View>
);
