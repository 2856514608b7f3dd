import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const LINE_WIDTHS = ["58%", "42%", "70%", "50%", "64%"] as const;
const PULSE_DURATION_MS = 800;

/** Pulsing rows that stand for a list while it loads. They add no horizontal padding. */
export const SkeletonRows = ({ rowCount = 8 }: { rowCount?: number }): ReactElement => {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      className="shrink overflow-hidden"
    >
      <Animated.View style={pulseStyle}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-[58px] flex-row items-center gap-3">
            <View className="size-9 rounded-[10px] bg-pressed" />
            <View className="flex-1 gap-2">
              <View
                className="h-3 rounded-full bg-pressed"
                style={{ width: LINE_WIDTHS[index % LINE_WIDTHS.length] }}
              />
              <View className="h-2.5 w-14 rounded-full bg-card" />
            </View>
          </View>
        ))}
      </Animated.View>
    </View>
  );
};
