import { clsx } from "clsx";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "components/ui/Icon";

interface CardRowProps {
  index: number;
  rowCount: number;
  onPress: () => void;
  children: ReactNode;
}

/** A row of a virtualized list that looks like one rounded card. */
export const CardRow = ({ index, rowCount, onPress, children }: CardRowProps): ReactElement => (
  <Pressable
    role="button"
    onPress={() => onPress()}
    className={clsx(
      "bg-card px-4 active:bg-pressed",
      index === 0 && "rounded-t-card",
      index === rowCount - 1 && "rounded-b-card",
    )}
  >
    <View className={clsx("h-px", index > 0 ? "bg-divider" : "bg-transparent")} />
    <View className="min-h-12 flex-row items-center gap-2 py-2.5">
      <View className="flex-1">{children}</View>
      <Icon icon={ChevronRight} size={16} color="secondary" />
    </View>
  </Pressable>
);
