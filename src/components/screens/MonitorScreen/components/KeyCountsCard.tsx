import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "components/ui/Text";
import { formatCount } from "helpers/format";
import type { ServerSummary } from "services/monitor/metrics";

export const KeyCountsCard = ({ keyCounts }: Pick<ServerSummary, "keyCounts">): ReactElement => {
  const { t } = useTranslation();
  const maxKeyCount = Math.max(1, ...keyCounts.values());
  return (
    <View className="gap-3 rounded-card bg-card p-4">
      <Text variant="caption" color="secondary" role="heading">
        {t("monitor.keysPerDb")}
      </Text>
      {keyCounts.size === 0 && <Text variant="small">{t("monitor.noKeys")}</Text>}
      {[...keyCounts].map(([index, keyCount]) => {
        const label = t("common.database", { index });
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${label}: ${t("monitor.keyCount", { count: keyCount })}`}
            className="gap-1.5"
          >
            <View className="flex-row justify-between">
              <Text variant="label">{label}</Text>
              <Text variant="label" figures="tabular">
                {formatCount(keyCount)}
              </Text>
            </View>
            <View className="h-1.5 rounded-full bg-pressed">
              <View
                className="h-1.5 min-w-1.5 rounded-full bg-accent"
                style={{ width: `${(100 * keyCount) / maxKeyCount}%` }}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
};
