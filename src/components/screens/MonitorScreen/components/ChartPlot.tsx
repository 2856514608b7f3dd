import { Fragment, type ReactElement, useId } from "react";
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from "react-native-svg";

import type {
  ChartLayout,
  PlotBounds,
  PlottedPoint,
} from "components/screens/MonitorScreen/chartLayout";
import type { Tone } from "config/theme";
import { useColors } from "hooks/useTheme";

/** The margin around `bounds` in points, which keeps a marker at an edge whole. */
export const PLOT_MARGIN = 8;

interface ChartPlotProps {
  layout: ChartLayout;
  bounds: PlotBounds;
  tone: Tone;
  selectedPoint: PlottedPoint | undefined;
}

export const ChartPlot = (props: ChartPlotProps): ReactElement => {
  const { layout, bounds, tone, selectedPoint } = props;
  const { left, right, top, bottom } = bounds;
  const colors = useColors();
  const gradientId = useId();
  const markedPoint = selectedPoint ?? layout.points.at(-1);

  return (
    <Svg width={right + PLOT_MARGIN} height={bottom + PLOT_MARGIN}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors[`${tone}-solid`]} stopOpacity={0.35} />
          <Stop offset={1} stopColor={colors[`${tone}-solid`]} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {layout.valueTicks.map(({ value, y }) => (
        <Line key={value} x1={left} x2={right} y1={y} y2={y} stroke={colors.border} opacity={0.6} />
      ))}
      {layout.segments.map(({ points: [firstPoint, secondPoint], linePath, areaPath }, index) =>
        secondPoint ? (
          <Fragment key={index}>
            <Path d={areaPath} fill={`url(#${gradientId})`} />
            <Path
              d={linePath}
              fill="none"
              stroke={colors[tone]}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Fragment>
        ) : (
          <Circle key={index} cx={firstPoint?.x} cy={firstPoint?.y} r={2} fill={colors[tone]} />
        ),
      )}
      {selectedPoint && (
        <Line
          x1={selectedPoint.x}
          x2={selectedPoint.x}
          y1={top}
          y2={bottom}
          stroke={colors.secondary}
          strokeDasharray="3 3"
        />
      )}
      {markedPoint && (
        <Circle
          cx={markedPoint.x}
          cy={markedPoint.y}
          r={selectedPoint ? 5.5 : 4.5}
          fill={colors[tone]}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
};
