import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "../../../components";
import { useDisplayUnits, useMeasuredWidth } from "../../../hooks";
import { CHARACTER_WIDTH_RATIOS, NARROW_COLUMN_FONT_SCALE } from "../../../theme";
import {
  bindSummaryParts,
  type Correction,
  type CorrectionAxis,
  formatCorrection,
  formatScopeAngle,
  getCorrectionDirection,
  joinSummary,
} from "../../../units";

const ARROWS = { up: ArrowUp, down: ArrowDown, left: ArrowLeft, right: ArrowRight };
const MAXIMUM_FONT_SIZE = 50;
const ARROW_SIZE = 30;
const UNIT_WIDTH = 30;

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
  const { width, onLayout } = useMeasuredWidth();
  const tone = axis === "elevation" ? "accent" : "wind";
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

  const characterWidth = (width - ARROW_SIZE - UNIT_WIDTH) / characterCount;
  const fontSize = Math.min(MAXIMUM_FONT_SIZE, characterWidth / CHARACTER_WIDTH_RATIOS.mono);

  return (
    <View
      accessible
      aria-label={`${label}: ${valueTexts.filter(Boolean).join(", ")}`}
      onLayout={onLayout}
      className="flex-1"
    >
      <Text variant="label" tone="muted" maxFontSizeMultiplier={NARROW_COLUMN_FONT_SCALE}>
        {label}
      </Text>
      <View className="h-[68px] flex-row items-center">
        {direction && <Icon icon={ARROWS[direction]} tone={tone} size={ARROW_SIZE} />}
        <View className="flex-row items-baseline gap-1">
          <Text variant="readout" tone={tone} allowFontScaling={false} style={{ fontSize }}>
            {angle.magnitudeText}
          </Text>
          <Text variant="caption" tone={tone} allowFontScaling={false}>
            {scopeUnit}
          </Text>
        </View>
      </View>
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
