import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { ChartGeometry, ChartPoint } from "../../charts";
import { useAppTheme } from "../../hooks";

/** Outlines 8 points wide, relative to the centre. One path holds all markers of a series. */
const MARKER_PATHS = {
  square: "m-4 -4h8v8h-8z",
  circle: "m-4 0a4 4 0 1 0 8 0a4 4 0 1 0 -8 0z",
};

export type ChartSeries = {
  points: readonly ChartPoint[];
  tone: "accent" | "wind" | "text";
  isDashed?: boolean;
  /** Shades the area between the line and y = 0. */
  hasArea?: boolean;
  marker?: keyof typeof MARKER_PATHS;
};

type Props = { series: ChartSeries; geometry: ChartGeometry };

export const ChartSeriesPath = ({ series, geometry }: Props): ReactElement => {
  const { points, tone, isDashed, hasArea, marker } = series;
  const { xScale, yScale, createAreaPath, createLinePath } = geometry;
  const color = useAppTheme().colors[tone];

  return (
    <>
      {hasArea && <Path d={createAreaPath(points)} fill={color} fillOpacity={0.1} />}
      <Path
        d={createLinePath(points)}
        stroke={color}
        strokeWidth={2.5}
        strokeDasharray={isDashed ? "4 4" : undefined}
        fill="none"
      />
      {marker && (
        <Path
          d={points.map(({ x, y }) => `M${xScale(x)} ${yScale(y)}${MARKER_PATHS[marker]}`).join("")}
          fill={color}
        />
      )}
    </>
  );
};
