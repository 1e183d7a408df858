import { groups, sort } from "d3-array";

import { i18n } from "../../../i18n";
import { formatQuantity } from "../../../units";
import { type ChargeResult, formatChargeName, getVariant } from "../../../validation";

const MINIMUM_RANGE_CHARGE_COUNT = 4;

const listVariantTexts = (charges: readonly ChargeResult[]): string[] =>
  charges.map((charge) => getVariant(charge).text);

/** "41.0–42.8", without the unit. `charges` must be one or more weights or seating depths. */
export const formatChargeRange = (charges: readonly ChargeResult[]): string => {
  const texts = sort(listVariantTexts(charges), (text) => Number(text));
  return `${texts[0]}–${texts.at(-1)}`;
};

/** "41.0–42.8 gr", "2.188–2.200 in" or "4 variants", for all the `charges` of a test. */
export const formatChargeSummary = (charges: readonly ChargeResult[]): string => {
  const { unit } = getVariant(charges[0]);
  return unit
    ? formatQuantity({ text: formatChargeRange(charges), unit })
    : i18n.t("comparison.variantCount", { total: charges.length });
};

/** "41.0, 41.6–42.5 gr": a long run of adjacent values becomes a range. `charges` must not be empty. */
export const formatChargeList = (charges: readonly ChargeResult[]): string => {
  const { unit } = getVariant(charges[0]);
  if (!unit) return charges.map(formatChargeName).join(", ");

  const texts = groups(charges, (charge, listIndex) => charge.index - listIndex).flatMap(
    ([, run]) =>
      run.length < MINIMUM_RANGE_CHARGE_COUNT ? listVariantTexts(run) : formatChargeRange(run),
  );
  return formatQuantity({ text: texts.join(", "), unit });
};
