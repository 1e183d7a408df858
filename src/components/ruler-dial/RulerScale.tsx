import { range } from "d3-array";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useAppTheme } from "../../hooks";
import { SvgLabel } from "../svg-label/SvgLabel";

export const TICK_SPACING = 9;
export const TICKS_PER_LABEL = 5;

/** Ticks on each side of `centreTickIndex`: the visible ones, and more for a fast drag. */
const TICK_RADIUS = 40;
const SCALE_HEIGHT = 48;

type Props = {
  centreTickIndex: number;
  /** Only the ticks in this index range have a label. */
  firstLabelIndex: number;
  lastLabelIndex: number;
  tickInterval: number;
  minimum: number;
  maximum: number;
  formatLabel: (value: number) => string;
};

/** The ticks around `centreTickIndex`, positioned so that the value 0 is at x = 0. */
export const RulerScale = ({
  centreTickIndex,
  firstLabelIndex,
  lastLabelIndex,
  tickInterval,
  minimum,
  maximum,
  formatLabel,
}: Props): ReactElement => {
  const { colors } = useAppTheme();
  const firstIndex = centreTickIndex - TICK_RADIUS;
  const ticks = range(firstIndex + 1, centreTickIndex + TICK_RADIUS)
    .map((index) => ({
      index,
      value: index * tickInterval,
      x: (index - firstIndex) * TICK_SPACING,
      isMajor: index % TICKS_PER_LABEL === 0,
    }))
    .filter(({ value }) => value > minimum - tickInterval && value <= maximum);

  return (
    <View className="absolute" style={{ left: firstIndex * TICK_SPACING }} aria-hidden>
      <Svg width={2 * TICK_RADIUS * TICK_SPACING} height={SCALE_HEIGHT}>
        <Path
          d={ticks.map(({ x, isMajor }) => `M${x} 4v${isMajor ? 20 : 10}`).join("")}
          stroke={colors.muted}
        />
        {ticks
          .filter(
            ({ index, isMajor }) => isMajor && index >= firstLabelIndex && index <= lastLabelIndex,
          )
          .map(({ value, x }, labelIndex) => (
            <SvgLabel key={labelIndex} x={x} y={44}>
              {formatLabel(value)}
            </SvgLabel>
          ))}
      </Svg>
    </View>
  );
};
