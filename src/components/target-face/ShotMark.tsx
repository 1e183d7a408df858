import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import { CHART_FONT_SIZE } from "../../charts";
import type { CanvasPoint } from "../../charts/marks";
import { useAppTheme } from "../../hooks";
import { SvgLabel } from "../svg-label/SvgLabel";

const RADIUS = 10;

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
      <SvgLabel
        x={centre.x}
        y={centre.y + CHART_FONT_SIZE / 3}
        fill={isSelected ? colors.background : color}
      >
        {label}
      </SvgLabel>
    </>
  );
};
