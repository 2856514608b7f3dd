import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { formatOptional, formatPercent } from "components/screens/MonitorScreen/metricText";
import { Text } from "components/ui/Text";
import { formatByteSize, formatCount } from "helpers/format";
import { useSessionStores } from "hooks/useSession";
import { type ServerSummary, getHitRatio } from "services/monitor/metrics";

const MetricCard = ({ label, value }: { label: string; value: string }): ReactElement => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    className="flex-1 justify-between gap-0.5 rounded-card bg-card py-3 pl-4 pr-2"
  >
    <Text variant="caption" color="secondary">
      {label}
    </Text>
    <Text variant="heading" figures="tabular" numberOfLines={1} adjustsFontSizeToFit>
      {value}
    </Text>
  </View>
);

export const MetricCards = ({ summary }: { summary: ServerSummary }): ReactElement => {
  const { t } = useTranslation();
  const sample = useStore(useSessionStores().monitor, (state) => state.samples.at(-1));
  return (
    <>
      <View className="flex-row gap-3">
        <MetricCard
          label={t("monitor.clients")}
          value={formatOptional(sample?.clients, formatCount)}
        />
        <MetricCard
          label={t("monitor.hitRatio")}
          value={formatOptional(sample && getHitRatio(sample), formatPercent)}
        />
      </View>
      <View className="flex-row gap-3">
        <MetricCard
          label={t("monitor.peakMemory")}
          value={formatOptional(summary.peakMemory, formatByteSize)}
        />
        <MetricCard
          label={t("monitor.evictedKeys")}
          value={formatOptional(summary.evictedKeyCount, formatCount)}
        />
      </View>
    </>
  );
};
