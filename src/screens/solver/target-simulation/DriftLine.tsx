import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import type { TargetFrame } from "../../../analytics";
import { useAppTheme } from "../../../hooks";
import type { ScoredShot } from "./useSimulatedShot";

const THICKNESS = 3;

const styles = StyleSheet.create({
  clip: { position: "absolute", overflow: "hidden", pointerEvents: "none" },
});

type Props = { sharedShot: DerivedValue<ScoredShot>; pointsPerMm: number; frame: TargetFrame };

/**
 * A dashed line from the aim point to the impact. A line of fixed length slides inside a clipping
 * view, so that a change of length is a transform and needs no layout pass.
 */
export const DriftLine = ({ sharedShot, pointsPerMm, frame }: Props): ReactElement => {
  const { colors } = useAppTheme();
  const maximumLength = Math.hypot(frame.widthMm, frame.heightMm) * pointsPerMm;

  const clipStyle = useAnimatedStyle(() => {
    const { aim, impact } = sharedShot.get();
    return {
      transform: [
        { translateX: aim.xMm * pointsPerMm },
        { translateY: -aim.yMm * pointsPerMm },
        { rotate: `${Math.atan2(aim.yMm - impact.yMm, impact.xMm - aim.xMm).toFixed(3)}rad` },
        { translateX: maximumLength / 2 },
      ],
    };
  });

  const dashStyle = useAnimatedStyle(() => {
    const { aim, impact } = sharedShot.get();
    const length = Math.hypot(impact.xMm - aim.xMm, impact.yMm - aim.yMm) * pointsPerMm;
    return { transform: [{ translateX: Math.min(0, length - maximumLength) }] };
  });

  return (
    <Animated.View testID="drift-line" style={[styles.clip, { width: maximumLength }, clipStyle]}>
      <Animated.View testID="drift-line-dashes" style={dashStyle}>
        <Svg width={maximumLength} height={THICKNESS}>
          <Path
            d={`M0 ${THICKNESS / 2}H${maximumLength}`}
            stroke={colors.wind}
            strokeWidth={THICKNESS}
            strokeDasharray="5 5"
          />
        </Svg>
      </Animated.View>
    </Animated.View>
  );
};
