import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Footer } from "components/layout/Footer";
import { SafeArea } from "components/layout/Screen";

/** The gap between the focused input and the footer. It leaves room for the field's error. */
const FOCUSED_INPUT_MARGIN = 48;

interface FormScreenProps {
  header: ReactNode;
  /** The form's result and buttons. They stay above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** A full screen whose fields scroll, and which keeps the focused one above the keyboard. */
export const FormScreen = ({ header, footer, children }: FormScreenProps): ReactElement => {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SafeArea>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 px-page pb-6 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          className="border-t border-divider"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </View>
      </KeyboardStickyView>
    </SafeArea>
  );
};
