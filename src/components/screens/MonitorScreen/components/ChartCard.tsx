import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";

import {
  type ChartLayout,
  type ChartUnit,
  MINUTE_MS,
  layOutChart,
} from "components/screens/MonitorScreen/chartLayout";
import { usePointSelection } from "components/screens/MonitorScreen/hooks/usePointSelection";
import {
  formatOptional,
  formatTick,
  formatValue,
  summarizeChart,
} from "components/screens/MonitorScreen/metricText";
import { Badge } from "components/ui/Badge";
import { Text } from "components/ui/Text";
import type { Tone } from "config/theme";
import { formatClockTime } from "helpers/formatClockTime";
import { useIsConnected, useSessionStores } from "hooks/useSession";

import { ChartPlot, PLOT_MARGIN } from "./ChartPlot";

const PLOT_HEIGHT = 80;
const VALUE_AXIS_WIDTH = 56;
const TICK_LABEL_HEIGHT = 16;
const MAX_AXIS_FONT_SCALE = 1.15;

const AxisLabel = ({ children }: { children: string }): ReactElement => (
  <Text
    variant="caption"
    color="secondary"
    figures="tabular"
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
  >
    {children}
  </Text>
);

/** Shows clock times when sampling has stopped, because the axis then no longer ends "now". */
const TimeAxis = ({ layout }: { layout: ChartLayout }): ReactElement => {
  const { t } = useTranslation();
  const isSampling = useStore(
    useSessionStores().monitor,
    (state) => !state.isPaused && !state.error,
  );
  const isLive = useIsConnected() && isSampling;
  const endTime = layout.points.at(-1)?.time;
  const [startLabel, endLabel] =
    isLive || endTime === undefined
      ? [
          t("monitor.chart.minutesAgo", { count: layout.durationMs / MINUTE_MS }),
          t("monitor.chart.now"),
        ]
      : [formatClockTime(endTime - layout.durationMs), formatClockTime(endTime)];

  return (
    <View
      className="flex-row justify-between"
      style={{ marginLeft: PLOT_MARGIN, marginRight: VALUE_AXIS_WIDTH + PLOT_MARGIN }}
    >
      <AxisLabel>{startLabel}</AxisLabel>
      <AxisLabel>{endLabel}</AxisLabel>
    </View>
  );
};

interface ChartCardProps {
  title: string;
  metric: "opsPerSec" | "usedMemory";
  unit: ChartUnit;
  tone: Tone;
  /** Follows the figure, as in "of 512 MB". */
  suffix?: string | undefined;
}

export const ChartCard = ({ title, metric, unit, tone, suffix }: ChartCardProps): ReactElement => {
  const { t } = useTranslation();
  const { monitor } = useSessionStores();
  const samples = useStore(monitor, (state) => state.samples);
  const [width, setWidth] = useState(0);

  const points = samples.flatMap(({ takenAt, [metric]: value }) =>
    value === undefined ? [] : [{ time: takenAt, value }],
  );
  const bounds = {
    left: PLOT_MARGIN,
    right: Math.max(PLOT_MARGIN, width - VALUE_AXIS_WIDTH - PLOT_MARGIN),
    top: PLOT_MARGIN,
    bottom: PLOT_MARGIN + PLOT_HEIGHT,
  };
  const layout = layOutChart(points, unit, bounds);
  const { selectedPoint, gesture } = usePointSelection(layout.points);
  const shownValue = selectedPoint?.value ?? samples.at(-1)?.[metric];

  return (
    <View className="rounded-card bg-card px-2 pb-3 pt-3">
      <View className="px-2">
        <View className="min-h-6 flex-row items-center gap-2">
          <Text variant="caption" color="secondary" role="heading" className="flex-1">
            {title}
          </Text>
          {selectedPoint && <Badge tone={tone} label={formatClockTime(selectedPoint.time)} />}
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="figure" figures="tabular">
            {formatOptional(shownValue, (value) => formatValue(value, unit))}
          </Text>
          {suffix !== undefined && (
            <Text variant="small" color="secondary">
              {suffix}
            </Text>
          )}
        </View>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={summarizeChart(title, points, unit)}
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <ChartPlot layout={layout} bounds={bounds} tone={tone} selectedPoint={selectedPoint} />
          {points.length === 0 ? (
            <View
              className="absolute items-center justify-center"
              style={{
                top: bounds.top,
                left: bounds.left,
                width: bounds.right - bounds.left,
                height: PLOT_HEIGHT,
              }}
            >
              <Text variant="caption" color="secondary" className="bg-card px-2">
                {t(samples.length === 0 ? "monitor.chart.noSamples" : "monitor.chart.notReported")}
              </Text>
            </View>
          ) : (
            layout.valueTicks.map(({ value, y }) => (
              <View
                key={value}
                className="absolute right-0"
                style={{ top: y - TICK_LABEL_HEIGHT / 2, width: VALUE_AXIS_WIDTH }}
              >
                <AxisLabel>{formatTick(value, unit)}</AxisLabel>
              </View>
            ))
          )}
          <TimeAxis layout={layout} />
        </View>
      </GestureDetector>
    </View>
  );
};
