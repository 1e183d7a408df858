import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { type ChartGeometry, type ChartPoint, formatRectanglePath } from "../../../../charts";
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

  return (
    <Path
      d={points
        .map(({ x, y }) => formatRectanglePath({ x: xScale(x), y: yScale(y) }, size))
        .join("")}
      fill={isHollow ? "none" : colors.accent}
      stroke={isHollow ? colors.muted : "none"}
    />
  );
};
