import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import type { ChartGeometry, ChartPoint } from "../../charts";
import { useAppTheme } from "../../hooks";

export type ChartSeries = {
  points: readonly ChartPoint[];
  tone: "accent" | "wind";
  isDashed?: boolean;
  /** Shades the area between the line and y = 0. */
  hasArea?: boolean;
  marker?: "square" | "circle";
};

type Props = { series: ChartSeries; geometry: ChartGeometry };

const MARKER_RADIUS = 4;

export const ChartSeriesPath = ({ series, geometry }: Props): ReactElement => {
  const { points, tone, isDashed, hasArea, marker } = series;
  const { xScale, yScale, createAreaPath, createLinePath } = geometry;
  const color = useAppTheme().colors[tone];

  return (
    <G fill={color}>
      {hasArea && <Path d={createAreaPath(points)} opacity={0.1} />}
      <Path
        d={createLinePath(points)}
        stroke={color}
        strokeWidth={2.5}
        strokeDasharray={isDashed ? "4 4" : undefined}
        fill="none"
      />
      {marker === "circle" &&
        points.map(({ x, y }, index) => (
          <Circle key={index} cx={xScale(x)} cy={yScale(y)} r={MARKER_RADIUS} />
        ))}
      {marker === "square" &&
        points.map(({ x, y }, index) => (
          <Rect
            key={index}
            x={xScale(x) - MARKER_RADIUS}
            y={yScale(y) - MARKER_RADIUS}
            width={2 * MARKER_RADIUS}
            height={2 * MARKER_RADIUS}
          />
        ))}
    </G>
  );
};
