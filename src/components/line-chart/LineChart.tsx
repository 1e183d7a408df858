import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";

import {
  type ChartAxes,
  type ChartBand,
  type ChartGeometry,
  type ChartPoint,
  createChartGeometry,
} from "../../charts";
import { useAppTheme, useMeasuredWidth } from "../../hooks";
import { ChartCursorDetector } from "./ChartCursorDetector";
import { ChartGrid } from "./ChartGrid";
import { type ChartSeries, ChartSeriesPath } from "./ChartSeriesPath";

type Props = ChartAxes & {
  /** What the chart shows, for screen readers. */
  summary: string;
  series: readonly ChartSeries[];
  height: number;
  /** Undrawn points that the axes cover in addition to those of `series`. */
  domainPoints?: readonly ChartPoint[];
  band?: ChartBand;
  /** A point of the first series, marked with a vertical line. */
  cursor?: ChartPoint;
  /** Receives the x value under a tap or a horizontal drag. */
  onCursorChange?: (x: number) => void;
  /** SVG elements to draw over the series. */
  renderOverlay?: (geometry: ChartGeometry) => ReactNode;
  /** Identifies the pan gesture in tests. */
  gestureTestId?: string;
};

export const LineChart = ({
  summary,
  series,
  height,
  domainPoints,
  band,
  cursor,
  onCursorChange,
  renderOverlay,
  gestureTestId = "chart",
  xTickValues,
  formatXTick,
  formatYTick,
  includesZeroY,
  longestYLabel,
}: Props): ReactElement => {
  const { colors } = useAppTheme();
  const { width, onLayout } = useMeasuredWidth();
  // The React Compiler would calculate it again for each position of the cursor.
  const geometry = useMemo(
    () =>
      createChartGeometry(
        series.flatMap(({ points }) => points).concat(domainPoints ?? []),
        { width, height },
        { xTickValues, formatXTick, formatYTick, includesZeroY, longestYLabel },
      ),
    [
      series,
      domainPoints,
      width,
      height,
      xTickValues,
      formatXTick,
      formatYTick,
      includesZeroY,
      longestYLabel,
    ],
  );
  const { plot, xScale } = geometry;

  const chart = (
    <View accessible role="img" aria-label={summary} collapsable={false} onLayout={onLayout}>
      <Svg width={width} height={height}>
        {band && <Path d={geometry.createBandPath(band)} fill={colors.muted} opacity={0.16} />}
        <ChartGrid geometry={geometry} />
        {series.map((entry, index) => (
          <ChartSeriesPath key={index} series={entry} geometry={geometry} />
        ))}
        {cursor && (
          <>
            <Line
              x1={xScale(cursor.x)}
              x2={xScale(cursor.x)}
              y1={plot.top}
              y2={plot.bottom}
              stroke={colors.text}
            />
            <ChartSeriesPath
              series={{ points: [cursor], tone: series[0].tone, marker: "square" }}
              geometry={geometry}
            />
          </>
        )}
        {renderOverlay?.(geometry)}
      </Svg>
    </View>
  );
  if (!onCursorChange) return chart;

  return (
    <ChartCursorDetector
      gestureTestId={gestureTestId}
      onMove={(position) => onCursorChange(xScale.invert(position))}
    >
      {chart}
    </ChartCursorDetector>
  );
};
