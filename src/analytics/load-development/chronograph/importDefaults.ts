import {
  type ChargeResult,
  isWithinLimits,
  type LoadTest,
  TEST_PROCEDURES,
} from "../../../validation";
import { calculateMedian } from "../../statistics/calculateMedian";
import { findPressureCharge, hasImpact, isChargeSaved, isChargeUnfired } from "../charges";
import { listVelocitiesMps } from "../shots";
import { findNamedChargeIndexes } from "./matchSeries";
import type { ImportMapping } from "./planImport";
import type { VelocitySeries } from "./readings";

/**
 * The charges that may have been fired. An empty one was not if it lies above the pressure limit,
 * or if the test ended with other charges saved or marked. Velocities alone may come from the
 * import of an earlier file.
 */
const listCandidateCharges = (test: LoadTest, charges: readonly ChargeResult[]): ChargeResult[] => {
  const isComplete =
    test.status === "recorded" &&
    charges.some((charge) => isChargeSaved(charge) || hasImpact(charge));
  const limits = { pressure: findPressureCharge(charges) };
  return charges.filter(
    (charge) => !isChargeUnfired(charge) || (!isComplete && isWithinLimits(charge.weight, limits)),
  );
};

/** `chargeCount` adjacent charges, from the open one or else the first without a velocity. */
const selectNextCharges = (
  test: LoadTest,
  charges: readonly ChargeResult[],
  chargeCount: number,
): ChargeResult[] => {
  const emptyCharges = charges.filter(({ shots }) => listVelocitiesMps(shots).length === 0);
  const openCharge = emptyCharges.find(
    ({ index }) =>
      chargeCount === 1 && test.status === "recording" && index === test.currentChargeIndex,
  );
  const firstIndex = charges.indexOf(openCharge ?? emptyCharges[0]);
  const startIndex = Math.max(0, Math.min(firstIndex, charges.length - chargeCount));
  return charges.slice(startIndex, startIndex + chargeCount);
};

/** A charge's series can include sighters, but not as many readings as a second charge has. */
const hasSeriesPerCharge = (
  { shotsPerCharge }: LoadTest,
  chargeCount: number,
  series: readonly VelocitySeries[],
): boolean => {
  const readingCount = calculateMedian(series.map(({ velocities }) => velocities.length));
  if (readingCount <= shotsPerCharge || series.length === chargeCount) return true;

  const hasSeriesPerRound = series.length > 1 && readingCount === chargeCount;
  return readingCount < 2 * shotsPerCharge && !hasSeriesPerRound;
};

/** The mapping that the preview starts with. */
export const createDefaultMapping = (
  test: LoadTest,
  charges: readonly ChargeResult[],
  series: readonly VelocitySeries[],
): ImportMapping => {
  const candidateCharges = listCandidateCharges(test, charges);
  const namedChargeIndexes = findNamedChargeIndexes(series, charges);
  const namedCharges = charges.filter(({ index }) => namedChargeIndexes.includes(index));

  if (namedCharges.length < 2 && !hasSeriesPerCharge(test, candidateCharges.length, series)) {
    return {
      mode: test.shotsPerCharge > 1 ? TEST_PROCEDURES[test.type].firingOrder : "sequential",
      chargeIndexes: candidateCharges.map(({ index }) => index),
      namedChargeIndexes,
    };
  }

  const otherCharges = selectNextCharges(
    test,
    candidateCharges.filter((charge) => !namedCharges.includes(charge)),
    namedChargeIndexes.filter((index) => index === undefined).length,
  );
  return {
    mode: series.length > 1 ? "per-series" : "sequential",
    chargeIndexes: [...namedCharges, ...otherCharges].map(({ index }) => index),
    namedChargeIndexes,
  };
};
