import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useMeasuredWidth } from "../../hooks";
import { CHARACTER_WIDTH_RATIOS } from "../../theme";
import { Icon } from "../icon/Icon";
import { Text, type Tone } from "../text/Text";

const ARROWS = { up: ArrowUp, down: ArrowDown, left: ArrowLeft, right: ArrowRight };

/** In points. */
const MAXIMUM_FONT_SIZE = 50;
const ARROW_SIZE = 30;
const UNIT_FONT_SIZE = 12;
const UNIT_MARGIN = 8;

type Props = {
  direction: keyof typeof ARROWS | undefined;
  value: string;
  unit: string;
  tone: Tone;
  /** The length of the longest `value` in a row of figures, so that they have one font size. */
  characterCount: number;
};

/** The main read-out of a correction: an arrow, the largest figure that fits, and its unit. */
export const DirectedFigure = ({
  direction,
  value,
  unit,
  tone,
  characterCount,
}: Props): ReactElement => {
  const { width, onLayout } = useMeasuredWidth();
  const unitWidth = unit.length * UNIT_FONT_SIZE * CHARACTER_WIDTH_RATIOS.mono + UNIT_MARGIN;
  const characterWidth = (width - ARROW_SIZE - unitWidth) / characterCount;
  const fontSize = Math.min(MAXIMUM_FONT_SIZE, characterWidth / CHARACTER_WIDTH_RATIOS.mono);

  return (
    <View className="h-[68px] flex-row items-center" onLayout={onLayout}>
      {direction && <Icon icon={ARROWS[direction]} tone={tone} size={ARROW_SIZE} />}
      <View className="flex-row items-baseline gap-1">
        <Text variant="readout" tone={tone} allowFontScaling={false} style={{ fontSize }}>
          {value}
        </Text>
        <Text variant="caption" tone={tone} allowFontScaling={false}>
          {unit}
        </Text>
      </View>
    </View>
  );
};
