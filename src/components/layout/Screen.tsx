import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** Fills the window, and keeps `children` inside the safe area. */
export const SafeArea = ({ children }: { children: ReactNode }): ReactElement => {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
};

/**
 * The root of a full screen. It shrinks to the area above the keyboard. A tab needs none, because
 * Connection home provides it.
 */
export const Screen = ({ children }: { children: ReactNode }): ReactElement => {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <SafeArea>{children}</SafeArea>
    </KeyboardAvoidingView>
  );
};
