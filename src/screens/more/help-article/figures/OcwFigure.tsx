import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Circle, G, Path, Rect } from "react-native-svg";

import { useAppTheme } from "../../../../hooks";
import { FigureFrame, FigureLabel } from "./FigureFrame";

/** `x` and `y` locate the group's centre. `rotationDeg` varies the one three-shot pattern. */
const GROUPS = [
  { aimX: 30, x: 17, y: 72, rotationDeg: 0, isInNode: false },
  { aimX: 90, x: 102, y: 32, rotationDeg: 70, isInNode: true },
  { aimX: 150, x: 162, y: 31, rotationDeg: 160, isInNode: true },
  { aimX: 210, x: 223, y: 32, rotationDeg: 250, isInNode: true },
  { aimX: 270, x: 257, y: 16, rotationDeg: 320, isInNode: false },
];

export const OcwFigure = (): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <FigureFrame caption={t("more.figures.ocw")}>
      <Rect x={61} y={6} width={178} height={88} fill="none" stroke={colors.accent} />
      {GROUPS.map(({ aimX, x, y, rotationDeg, isInNode }, index) => {
        const color = isInNode ? colors.accent : colors.muted;
        return (
          <G key={aimX}>
            <Path
              d={`M${aimX - 22} 50 h44 M${aimX} 28 v44`}
              stroke={colors.border}
              strokeWidth={2}
            />
            <G transform={`translate(${x} ${y}) rotate(${rotationDeg})`} fill={color}>
              <Circle cx={-5} cy={3} r={3} />
              <Circle cx={5} cy={4} r={3} />
              <Circle cx={0} cy={-7} r={3} />
            </G>
            <FigureLabel x={aimX} y={114} color={color} text={String(index + 1)} />
          </G>
        );
      })}
    </FigureFrame>
  );
};
