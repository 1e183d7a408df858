import { least, pairs, range, sum } from "d3-array";

import type { WeighedCharge } from "../../validation";
import { findGroupCentre, measureSeparationMm } from "../statistics/measureGroup";
import { type LimitedCharges, listEligibleCharges } from "./chargeLimits";
import { listGroupImpacts } from "./shots";

export const NODE_CHARGE_COUNT = 3;

/** Sums are compared at this resolution, so that floating-point error cannot break a tie. */
const TIE_RESOLUTION_MM = 1e-6;

type ChargeNode = { charges: WeighedCharge[]; centreShiftMm: number };

const measureWindow = (charges: WeighedCharge[]): ChargeNode | undefined => {
  const centres = charges.flatMap(({ shots }) => findGroupCentre(listGroupImpacts(shots)) ?? []);
  if (centres.length < NODE_CHARGE_COUNT) return undefined;
  return { charges, centreShiftMm: sum(pairs(centres, measureSeparationMm)) };
};

/**
 * The three eligible charges, adjacent by weight, with the smallest sum of centre-to-centre
 * shifts. A tie goes to the lighter charges.
 */
export const findNode = (records: LimitedCharges): ChargeNode | undefined => {
  const candidates = listEligibleCharges(records);
  const windows = range(candidates.length).flatMap(
    (index) => measureWindow(candidates.slice(index, index + NODE_CHARGE_COUNT)) ?? [],
  );
  return least(windows, ({ centreShiftMm }) => Math.round(centreShiftMm / TIE_RESOLUTION_MM));
};
