import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import type { TargetPoint } from "../../../analytics";
import { OVERLAY_STYLE } from "./overlayStyle";

const LINE_ROTATIONS = ["0deg", "90deg"];

type Props = {
  sharedAim: SharedValue<TargetPoint>;
  pointsPerMm: number;
  /** From the centre to the outer end of a post. */
  armLength: number;
  wireLength: number;
};

/** A duplex reticle: thick posts, thin wires and an open centre. */
export const Crosshair = ({
  sharedAim,
  pointsPerMm,
  armLength,
  wireLength,
}: Props): ReactElement => {
  const positionStyle = useAnimatedStyle(() => {
    const { xMm, yMm } = sharedAim.get();
    return { transform: [{ translateX: xMm * pointsPerMm }, { translateY: -yMm * pointsPerMm }] };
  });

  return (
    <Animated.View testID="crosshair" style={[OVERLAY_STYLE, positionStyle]}>
      {LINE_ROTATIONS.map((rotate) => (
        <View
          key={rotate}
          className="absolute flex-row items-center"
          style={{ width: 2 * armLength, transform: [{ rotate }] }}
        >
          <View className="h-[5px] flex-1 bg-accent" />
          <View className="h-[1.5px] bg-accent" style={{ width: wireLength }} />
          <View className="w-4" />
          <View className="h-[1.5px] bg-accent" style={{ width: wireLength }} />
          <View className="h-[5px] flex-1 bg-accent" />
        </View>
      ))}
    </Animated.View>
  );
};
