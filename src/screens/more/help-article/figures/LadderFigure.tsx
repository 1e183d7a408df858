import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Circle, G, Line, Rect } from "react-native-svg";

import { useAppTheme } from "../../../../hooks";
import { FigureFrame, FigureLabel } from "./FigureFrame";

const SHOTS = [
  { x: 24, y: 88, isInNode: false },
  { x: 60, y: 76, isInNode: false },
  { x: 96, y: 62, isInNode: false },
  { x: 132, y: 45, isInNode: true },
  { x: 168, y: 43, isInNode: true },
  { x: 204, y: 42, isInNode: true },
  { x: 240, y: 23, isInNode: false },
  { x: 276, y: 8, isInNode: false },
];

export const LadderFigure = (): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <FigureFrame caption={t("more.figures.ladder")}>
      <Line x1={0} x2={300} y1={100} y2={100} stroke={colors.border} strokeWidth={2} />
      <Rect x={116} y={30} width={104} height={27} fill="none" stroke={colors.accent} />
      {SHOTS.map(({ x, y, isInNode }, index) => {
        const color = isInNode ? colors.accent : colors.muted;
        return (
          <G key={x}>
            <Circle cx={x} cy={y} r={5} fill={color} />
            <FigureLabel x={x} y={117} color={color} text={String(index + 1)} />
          </G>
        );
      })}
    </FigureFrame>
  );
};
