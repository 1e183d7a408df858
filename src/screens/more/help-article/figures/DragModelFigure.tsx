import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { G, Path } from "react-native-svg";

import { useAppTheme } from "../../../../hooks";
import { FigureFrame, FigureLabel } from "./FigureFrame";

const G1_OUTLINE = "M70 6 H156 Q190 6 214 28 Q190 50 156 50 H70 Z M156 6 V50";
const G7_OUTLINE =
  "M70 74 L96 70 H160 Q212 70 256 92 Q212 114 160 114 H96 L70 110 Z M96 70 V114 M160 70 V114";

export const DragModelFigure = (): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <FigureFrame caption={t("more.figures.dragModels")}>
      <FigureLabel x={40} y={33} color={colors.text} text="G1" />
      <FigureLabel x={40} y={97} color={colors.text} text="G7" />
      <G stroke={colors.accent} strokeWidth={2} fill={colors.accent} fillOpacity={0.15}>
        <Path d={G1_OUTLINE} />
        <Path d={G7_OUTLINE} />
      </G>
    </FigureFrame>
  );
};
