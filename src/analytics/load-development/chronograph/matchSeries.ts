import { sum } from "d3-array";

import { type ChargeResult, getWeightGr } from "../../../validation";
import type { VelocitySeries } from "./readings";

/** A number with a fraction or a unit of grains that is not part of a word, as in "D073.4". */
const WEIGHT_PATTERN = /(?:^|[^a-z\d.])(\d+[.,]\d{1,2}(?!\d|\.\d)|\d+(?=\s*gr))/gi;

const listNamedCharges = (name: string, charges: readonly ChargeResult[]): ChargeResult[] => {
  const weightsGr = Array.from(name.matchAll(WEIGHT_PATTERN), ([, text]) =>
    Number(text.replace(",", ".")),
  );
  return charges.filter(({ weight }) => weightsGr.includes(getWeightGr(weight)));
};

/**
 * For each of `series`, the index of the one charge that its name states. A number in the name of
 * every one of several series is a bullet weight or a calibre, unless they all fit that charge.
 */
export const findNamedChargeIndexes = (
  series: readonly VelocitySeries[],
  charges: readonly ChargeResult[],
): (number | undefined)[] => {
  const chargesBySeries = series.map(({ name = "" }) => listNamedCharges(name, charges));
  const readingCount = sum(series, ({ velocities }) => velocities.length);
  const sharedCharges = charges.filter(
    (charge) =>
      series.length > 1 &&
      readingCount > charge.shots.length &&
      chargesBySeries.every((namedCharges) => namedCharges.includes(charge)),
  );

  return chargesBySeries.map((namedCharges) => {
    const candidates = namedCharges.filter((charge) => !sharedCharges.includes(charge));
    return candidates.length === 1 ? candidates[0].index : undefined;
  });
};

/**
 * The charge index of each series: its entry of `namedIndexes` if that is among `selectedIndexes`,
 * else the first selected index that is still free, else `undefined`.
 */
export const assignSeries = (
  namedIndexes: readonly (number | undefined)[],
  selectedIndexes: readonly number[],
): (number | undefined)[] => {
  const freeIndexes = selectedIndexes.filter((index) => !namedIndexes.includes(index));
  // Unnamed series take theirs first, so that deselecting a named charge shifts none of them.
  return namedIndexes
    .map((index) => index ?? freeIndexes.shift())
    .map((index) => selectedIndexes.find((selected) => selected === index) ?? freeIndexes.shift());
};
