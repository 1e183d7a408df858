import type { ReactElement } from "react";
import Svg, { Circle, Line, Path, Rect } from "react-native-svg";

import { useAppTheme } from "../../hooks";

const RING_RADII = [14, 29, 44];

/** The trajectory arc over a dashed sight line. */
export const BrandMark = (): ReactElement => {
  const { colors } = useAppTheme();

  return (
    <Svg width={280} height={104} viewBox="0 0 296 110" aria-hidden>
      {RING_RADII.map((radius) => (
        <Circle
          key={radius}
          cx={250}
          cy={62}
          r={radius}
          stroke={colors.border}
          strokeWidth={2}
          fill="none"
        />
      ))}
      <Line x1={0} y1={62} x2={250} y2={62} stroke={colors.muted} strokeDasharray="3 4" />
      <Path d="M1 76 Q165 -58 250 62" stroke={colors.accent} strokeWidth={3} fill="none" />
      <Rect x={245} y={57} width={10} height={10} fill={colors.accent} />
    </Svg>
  );
};
