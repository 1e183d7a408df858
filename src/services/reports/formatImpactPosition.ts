import { i18n } from "../../i18n";
import { convertValue, formatDecimal, NO_VALUE, type Quantity } from "../../units";
import type { LengthUnit } from "../../units/unitSystem";
import type { Impact } from "../../validation";
import { describePosition, listPositionTexts, type Position } from "./describePosition";

const OFFSET_FRACTION_DIGITS: Record<LengthUnit, number> = { mm: 0, in: 2 };

const roundOffset = (offsetMm: number, unit: LengthUnit): Quantity => ({
  text: formatDecimal(convertValue(offsetMm, "mm", unit), OFFSET_FRACTION_DIGITS[unit]),
  unit,
});

/** To 1 mm or 0.01 in. */
export const roundImpactPosition = ({ x, y }: Impact, unit: LengthUnit): Position => ({
  vertical: roundOffset(y, unit),
  horizontal: roundOffset(x, unit),
});

/** "5 high, 3 right", for a table or read-out that names the unit. */
export const formatImpactPosition = (
  impact: Impact | undefined,
  unit: LengthUnit,
  separator: string = ", ",
): string => {
  if (!impact) return NO_VALUE;

  const texts = listPositionTexts(roundImpactPosition(impact, unit));
  return texts.join(separator) || i18n.t("solver.offsets.onAim");
};

/** "5 mm high, 3 right". */
export const describeImpactPosition = (impact: Impact | undefined, unit: LengthUnit): string =>
  impact
    ? (describePosition(roundImpactPosition(impact, unit)) ?? i18n.t("solver.offsets.onAim"))
    : NO_VALUE;
