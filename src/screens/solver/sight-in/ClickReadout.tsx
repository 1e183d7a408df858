import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SightInCorrection } from "../../../analytics";
import { AXIS_TONES, DirectedFigure, Text } from "../../../components";
import { NARROW_COLUMN_FONT_SCALE } from "../../../theme";
import {
  type CorrectionAxis,
  formatQuantity,
  formatScopeAngle,
  getCorrectionDirection,
  NO_VALUE,
} from "../../../units";

type Props = {
  axis: CorrectionAxis;
  correction?: SightInCorrection;
  clickValue: SightInCorrection["clickValue"];
  characterCount: number;
};

export const ClickReadout = ({
  axis,
  correction,
  clickValue,
  characterCount,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { clickCount = 0, isWithinScatter = false } = correction ?? {};
  const direction = clickCount === 0 ? undefined : getCorrectionDirection(axis, clickCount);
  const label = t(
    direction ? `solver.sightIn.dial.${direction}` : `solver.shotDetails.axes.${axis}`,
  );
  const value = correction ? String(Math.abs(clickCount)) : NO_VALUE;
  const unit = t("solver.sightIn.clicks", { count: Math.abs(clickCount) });
  const angleText = correction
    ? formatQuantity({ ...clickValue, text: formatScopeAngle(correction).magnitudeText })
    : t("solver.sightIn.clickValue", { clickValue: formatQuantity(clickValue) });
  const caption = isWithinScatter ? t("solver.sightIn.withinScatter") : angleText;

  return (
    <View accessible aria-label={`${label}: ${value} ${unit}, ${caption}`} className="flex-1">
      <Text variant="label" tone="muted" maxFontSizeMultiplier={NARROW_COLUMN_FONT_SCALE}>
        {label}
      </Text>
      <DirectedFigure
        direction={direction}
        value={value}
        unit={unit}
        tone={correction && !isWithinScatter ? AXIS_TONES[axis] : "muted"}
        characterCount={characterCount}
      />
      <Text
        variant={isWithinScatter ? "strongCaption" : "caption"}
        tone={isWithinScatter ? "text" : "muted"}
        maxFontSizeMultiplier={NARROW_COLUMN_FONT_SCALE}
      >
        {caption}
      </Text>
    </View>
  );
};
