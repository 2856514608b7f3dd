import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";

const INDENT_WIDTH = 14;
const MAX_INDENT_DEPTH = 4;

interface RowFrameProps extends PressableProps {
  depth: number;
  children: ReactNode;
}

/** The pressable, indented line that holds a key or a group. */
export const RowFrame = ({ depth, children, ...props }: RowFrameProps): ReactElement => (
  <Pressable className="px-page active:bg-pressed" {...props}>
    <View
      className="min-h-[58px] flex-row items-center gap-3 border-b border-divider py-2"
      style={{ marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
    >
      {children}
    </View>
  </Pressable>
);
