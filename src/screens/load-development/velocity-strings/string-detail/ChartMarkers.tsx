import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { ChartGeometry, ChartPoint } from "../../../../charts";
import { useAppTheme } from "../../../../hooks";

const MARKER_SIZES = { regular: 8, dense: 4 };
const MINIMUM_DENSE_POINT_COUNT = 60;

type Props = { points: readonly ChartPoint[]; geometry: ChartGeometry; isHollow?: boolean };

/** Squares without a connecting line. */
export const ChartMarkers = ({
  points,
  geometry: { xScale, yScale },
  isHollow,
}: Props): ReactElement | null => {
  const { colors } = useAppTheme();
  if (points.length === 0) return null;

  const size = MARKER_SIZES[points.length < MINIMUM_DENSE_POINT_COUNT ? "regular" : "dense"];
  const square = `m${-size / 2} ${-size / 2}h${size}v${size}h${-size}z`;
  return (
    <Path
      d={points.map(({ x, y }) => `M${xScale(x)} ${yScale(y)}${square}`).join("")}
      fill={isHollow ? "none" : colors.accent}
      stroke={isHollow ? colors.muted : "none"}
    />
  );
};
