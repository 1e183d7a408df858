import type { ReactElement } from "react";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import type { TargetFrame } from "../../../analytics";
import { useAppTheme } from "../../../hooks";
import { OVERLAY_SIZE, OVERLAY_STYLE } from "./overlayStyle";
import type { ScoredShot } from "./useSimulatedShot";

const SVG_PROPS = { width: OVERLAY_SIZE, height: OVERLAY_SIZE, viewBox: "-14 -14 28 28" };
const RIGHT_ARROW_PATH = "M13 0L-1 -13V-6H-13V6H-1V13Z";

type Props = { sharedShot: DerivedValue<ScoredShot>; pointsPerMm: number; frame: TargetFrame };

/** A dot at the impact or, for a miss, an arrow at the edge of the frame that points to it. */
export const ImpactMarker = ({ sharedShot, pointsPerMm, frame }: Props): ReactElement => {
  const { colors } = useAppTheme();
  const paintProps = { fill: colors.wind, stroke: colors.background, strokeWidth: 1.5 };
  const arrowLimitX = (frame.widthMm * pointsPerMm - OVERLAY_SIZE) / 2;
  const arrowLimitY = (frame.heightMm * pointsPerMm - OVERLAY_SIZE) / 2;

  const dotStyle = useAnimatedStyle(() => {
    const { impact, score } = sharedShot.get();
    return {
      opacity: score === "0" ? 0 : 1,
      transform: [
        { translateX: impact.xMm * pointsPerMm },
        { translateY: -impact.yMm * pointsPerMm },
      ],
    };
  });

  const arrowStyle = useAnimatedStyle(() => {
    const { impact, score } = sharedShot.get();
    if (score !== "0") return { opacity: 0, transform: [] };

    const scale = Math.min(arrowLimitX / Math.abs(impact.xMm), arrowLimitY / Math.abs(impact.yMm));
    return {
      opacity: 1,
      transform: [
        { translateX: impact.xMm * scale },
        { translateY: -impact.yMm * scale },
        { rotate: `${Math.atan2(-impact.yMm, impact.xMm).toFixed(3)}rad` },
      ],
    };
  });

  return (
    <>
      <Animated.View testID="impact-marker" style={[OVERLAY_STYLE, dotStyle]}>
        <Svg {...SVG_PROPS}>
          <Circle r={12} fill={colors.wind} opacity={0.3} />
          <Circle r={5.5} {...paintProps} />
        </Svg>
      </Animated.View>
      <Animated.View testID="miss-arrow" style={[OVERLAY_STYLE, arrowStyle]}>
        <Svg {...SVG_PROPS}>
          <Path d={RIGHT_ARROW_PATH} {...paintProps} />
        </Svg>
      </Animated.View>
    </>
  );
};
