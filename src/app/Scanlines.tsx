import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { useAppTheme } from "../hooks";

/** One dashed vertical stroke as wide as the window: each dash is a scanline. */
export const Scanlines = (): ReactElement => {
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();

  return (
    <View testID="scanlines" aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Line
          x1="50%"
          x2="50%"
          y1={0}
          y2="100%"
          stroke={colors.border}
          strokeOpacity={0.16}
          strokeWidth={width}
          strokeDasharray="1 2"
        />
      </Svg>
    </View>
  );
};
