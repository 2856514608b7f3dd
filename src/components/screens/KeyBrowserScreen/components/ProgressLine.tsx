import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "components/ui/Text";
import type { ScanProgress } from "services/keys/KeyScanner";

/** An unfinished scan's percentage is an estimate, so it stays below 100. */
const MAX_ESTIMATED_PERCENT = 99;

/** Returns undefined when the size of the DB is unknown. */
export const getScanPercent = (progress: ScanProgress): number | undefined => {
  const { examinedKeyCount, totalKeyCount } = progress;
  return totalKeyCount
    ? Math.min(MAX_ESTIMATED_PERCENT, Math.floor((100 * examinedKeyCount) / totalKeyCount))
    : undefined;
};

interface ProgressLineProps {
  title: string;
  detail: string;
  percent: number | undefined;
  tone: "violet" | "red";
  /** A control at the end of the line, such as Stop. */
  children?: ReactNode;
}

export const ProgressLine = (props: ProgressLineProps): ReactElement => {
  const { title, detail, percent, tone, children } = props;
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="secondary" figures="tabular">
            {detail}
          </Text>
        </View>
        {percent !== undefined && (
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.floor(percent)}
            className="h-1 overflow-hidden rounded-full bg-pressed"
          >
            <View
              className={`h-1 rounded-full bg-${tone}-solid`}
              style={{ width: `${percent}%` }}
            />
          </View>
        )}
      </View>
      {children}
    </View>
  );
};
