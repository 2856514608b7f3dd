import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "components/ui/Text";
import type { ForegroundColor } from "config/theme";
import { type LineType, formatReplyLines } from "redis/cli/formatReply";
import type { ReplyOutput } from "redis/cli/replyOutput";

const LINE_COLORS: Record<LineType, ForegroundColor> = {
  string: "green",
  integer: "amber",
  status: "primary",
  error: "red",
  empty: "secondary",
  heading: "blue",
};

/** Text layout trims ordinary spaces, which would lose the indentation. */
const NO_BREAK_SPACE = "\u00a0";

interface ReplyLinesProps {
  output: ReplyOutput;
  startIndex: number;
  endIndex: number;
}

/** A long value wraps under its own first character, so that the nesting stays readable. */
export const ReplyLines = ({ output, startIndex, endIndex }: ReplyLinesProps): ReactElement => (
  <>
    {formatReplyLines(output, startIndex, endIndex).map(({ prefix, text, type }, index) => (
      <View key={index} className="flex-row">
        {prefix !== "" && (
          <Text
            variant="data"
            color="secondary"
            numberOfLines={1}
            ellipsizeMode="head"
            className="max-w-[70%]"
          >
            {prefix.replace(/ /g, NO_BREAK_SPACE)}
          </Text>
        )}
        <Text variant="data" color={LINE_COLORS[type]} className="flex-1">
          {text || NO_BREAK_SPACE}
        </Text>
      </View>
    ))}
  </>
);
