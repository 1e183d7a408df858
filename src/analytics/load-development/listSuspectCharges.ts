import type { ChargeResult } from "../../validation";
import { sortChargesByWeight } from "./charges";
import { markSuspectReadings } from "./chronograph/markSuspectReadings";
import { getShotVelocityMps } from "./shots";

const listOutlierCharges = (charges: readonly ChargeResult[]): ChargeResult[] => {
  const shotOwners = charges.flatMap((charge) => charge.shots.map(() => charge));
  const velocitiesMps = charges.flatMap(({ shots }) =>
    shots.map((shot) => getShotVelocityMps(shot) ?? null),
  );
  const reasons = markSuspectReadings(velocitiesMps);

  return [...new Set(shotOwners.filter((_charge, index) => reasons[index]))];
};

/**
 * The charges with a valid velocity far from the trend of the test, as when a digit is dropped.
 * Variants have no trend and can differ by any amount, so each is checked alone.
 */
export const listSuspectCharges = (charges: readonly ChargeResult[]): ChargeResult[] =>
  charges[0].variant
    ? charges.flatMap((charge) => listOutlierCharges([charge]))
    : listOutlierCharges(sortChargesByWeight(charges));
