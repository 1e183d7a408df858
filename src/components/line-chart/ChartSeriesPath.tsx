import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import {
  type ChartGeometry,
  type ChartPoint,
  formatCirclePath,
  formatRectanglePath,
} from "../../charts";
import { useAppTheme } from "../../hooks";

const MARKER_FORMATTERS = {
  square: (centre: ChartPoint) => formatRectanglePath(centre, 8),
  circle: (centre: ChartPoint) => formatCirclePath(centre, 4),
};

export type ChartSeries = {
  points: readonly ChartPoint[];
  tone: "accent" | "wind" | "text";
  isDashed?: boolean;
  /** Shades the area between the line and y = 0. */
  hasArea?: boolean;
  marker?: keyof typeof MARKER_FORMATTERS;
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
          d={points
            .map(({ x, y }) => MARKER_FORMATTERS[marker]({ x: xScale(x), y: yScale(y) }))
            .join("")}
          fill={color}
        />
      )}
    </>
  );
};
