import { sum } from "d3-array";

import type { ChargeResult } from "../../../validation";
import { listNamedCharges } from "./listNamedCharges";
import type { VelocitySeries } from "./readings";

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
