import type { ReactElement } from "react";
import { Circle, Text as SvgText } from "react-native-svg";

import type { CanvasPoint } from "../../charts/marks";
import { useAppTheme } from "../../hooks";
import { FONT_FAMILIES } from "../../theme";

const RADIUS = 10;
const FONT_SIZE = 12;

type Props = { label: string; centre: CanvasPoint; isSighter: boolean; isSelected: boolean };

export const ShotMark = ({ label, centre, isSighter, isSelected }: Props): ReactElement => {
  const { colors } = useAppTheme();
  const color = isSighter ? colors.wind : colors.accent;

  return (
    <>
      <Circle
        cx={centre.x}
        cy={centre.y}
        r={RADIUS}
        fill={isSelected ? color : colors.background}
        fillOpacity={isSelected ? 1 : 0.8}
        stroke={color}
        strokeWidth={2}
        strokeDasharray={isSighter ? "3 2" : undefined}
      />
      <SvgText
        x={centre.x}
        y={centre.y + FONT_SIZE / 3}
        textAnchor="middle"
        fill={isSelected ? colors.background : color}
        fontFamily={FONT_FAMILIES.mono}
        fontSize={FONT_SIZE}
      >
        {label}
      </SvgText>
    </>
  );
};
