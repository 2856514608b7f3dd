import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { clsx } from "clsx";
import Activity from "lucide-react-native/icons/activity";
import KeyRound from "lucide-react-native/icons/key-round";
import Radio from "lucide-react-native/icons/radio";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import type { HomeTabParams } from "config/routes";

const TAB_ICONS = { Keys: KeyRound, Terminal: SquareTerminal, PubSub: Radio, Monitor: Activity };

export const HomeTabBar = ({
  state,
  navigation,
}: Pick<BottomTabBarProps, "state" | "navigation">): ReactElement | null => {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View role="tablist" className="flex-row border-t border-divider bg-page">
      {state.routes.map(({ key, name }, index) => {
        const tab = name as keyof HomeTabParams;
        const isSelected = index === state.index;
        const selectTab = (): void => {
          // A stack listens for this event, and returns to its first screen on a repeated press.
          navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Pressable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
          >
            <View
              className={clsx(
                "h-8 w-[60px] items-center justify-center rounded-full",
                isSelected ? "bg-violet-tint" : "bg-page",
              )}
            >
              <Icon icon={TAB_ICONS[tab]} color={isSelected ? "violet" : "secondary"} />
            </View>
            <Text
              variant="captionStrong"
              color={isSelected ? "primary" : "secondary"}
              numberOfLines={1}
            >
              {t(`home.tabs.${tab}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
};
