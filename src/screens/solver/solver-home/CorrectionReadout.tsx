import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AXIS_TONES, DirectedFigure, Text } from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import { NARROW_COLUMN_FONT_SCALE } from "../../../theme";
import {
  bindSummaryParts,
  type Correction,
  type CorrectionAxis,
  formatCorrection,
  formatScopeAngle,
  getCorrectionDirection,
  joinSummary,
} from "../../../units";

type Props = {
  axis: CorrectionAxis;
  correction: Correction;
  /** The length of the longer figure of both axes, so that they have one font size. */
  characterCount: number;
  turnsText?: string;
};

/** One correction in the scope's unit, then in clicks, the other angular unit and length. */
export const CorrectionReadout = ({
  axis,
  correction,
  characterCount,
  turnsText,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const tone = AXIS_TONES[axis];
  const scopeUnit = correction.clickValue.unit;
  const otherUnits = [scopeUnit === "MIL" ? "MOA" : "MIL", useDisplayUnits().offset] as const;

  const angle = formatScopeAngle(correction);
  const clicks = formatCorrection(correction, "clicks");
  const sign = angle.sign || clicks.sign;
  const direction = sign === 0 ? undefined : getCorrectionDirection(axis, sign);
  const label = joinSummary([
    t(`solver.axes.${axis}`),
    direction && t(`solver.directions.${direction}`),
  ]);
  const clicksText = t("solver.clickCount", { count: Number(clicks.magnitudeText) });
  const otherTexts = otherUnits.map(
    (unit) => `${formatCorrection(correction, unit).magnitudeText} ${unit}`,
  );
  const valueTexts = [`${angle.magnitudeText} ${scopeUnit}`, turnsText, clicksText, ...otherTexts];

  return (
    <View
      accessible
      aria-label={`${label}: ${valueTexts.filter(Boolean).join(", ")}`}
      className="flex-1"
    >
      <Text variant="label" tone="muted" maxFontSizeMultiplier={NARROW_COLUMN_FONT_SCALE}>
        {label}
      </Text>
      <DirectedFigure
        direction={direction}
        value={angle.magnitudeText}
        unit={scopeUnit}
        tone={tone}
        characterCount={characterCount}
      />
      {turnsText !== undefined && (
        <Text variant="strong" tone={tone} maxFontSizeMultiplier={1}>
          {turnsText}
        </Text>
      )}
      <Text variant="strong">{clicksText}</Text>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={NARROW_COLUMN_FONT_SCALE}>
        {bindSummaryParts(joinSummary(otherTexts))}
      </Text>
    </View>
  );
};
