import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import { useAppStores } from "hooks/useAppStores";

const KINDS = {
  success: { icon: CircleCheck, color: "green", durationMs: 2000 },
  error: { icon: CircleAlert, color: "red", durationMs: 6000 },
} as const;

/** Shows the latest toast below the header, so that it never hides which connection is open. */
export const ToastHost = (): ReactElement | null => {
  const { toasts } = useAppStores();
  const toast = useStore(toasts, (state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.message ?? ""}`);
    const timer = setTimeout(
      () => toasts.setState({ toast: undefined }),
      KINDS[toast.kind].durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) {
    return null;
  }
  return (
    <View pointerEvents="none" className="absolute inset-x-page" style={{ top: insets.top + 60 }}>
      <Animated.View entering={FadeInUp.duration(150)}>
        <View
          role="status"
          className="max-w-full flex-row items-center gap-2.5 self-center rounded-[22px] border border-border bg-pressed px-4 py-3"
        >
          <Icon icon={KINDS[toast.kind].icon} size={18} color={KINDS[toast.kind].color} />
          <View className="shrink">
            <Text variant="label" numberOfLines={2}>
              {toast.title}
            </Text>
            {toast.message !== undefined && (
              <Text variant="small" color="secondary" numberOfLines={4}>
                {toast.message}
              </Text>
            )}
          </View>
        </View>
      </Animated.View>
    </View>
  );
};
