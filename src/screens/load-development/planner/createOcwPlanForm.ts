import type { DisplayUnits } from "../../../units/unitSystem";
import {
  CHARGE_COUNT_RULE,
  type ChargeResult,
  createBlankPlanForm,
  createPlanForm,
  DEFAULT_SHOTS_PER_CHARGE,
  getWeightGr,
  type LoadTest,
  MAXIMUM_CHARGE_FRACTION_DIGITS,
  type PlanForm,
} from "../../../validation";
import {
  hasEnteredShot,
  isChargeSaved,
  listChargesBelowPressureLimit,
} from "../../../analytics/load-development/charges";
import { findNode } from "../../../analytics/load-development/findNode";

const INCREMENTS_PER_GR = 10 ** MAXIMUM_CHARGE_FRACTION_DIGITS;

/** A charge that was saved empty counts as fired only in a Ladder that has no shots at all. */
const listFiredCharges = (charges: readonly ChargeResult[]): ChargeResult[] =>
  listChargesBelowPressureLimit(charges).filter(
    charges.some(hasEnteredShot) ? hasEnteredShot : isChargeSaved,
  );

/** The step is rounded down, so the series never ends above the last of `charges`. */
const createSeriesFields = (charges: readonly ChargeResult[]): Partial<PlanForm> => {
  const [first, last] = [charges.at(0), charges.at(-1)];
  if (!first || !last) return {};

  const chargeCount = Math.max(CHARGE_COUNT_RULE.minimum, last.index - first.index + 1);
  const spanGr = getWeightGr(last.weight) - getWeightGr(first.weight);
  const stepIncrements = Math.floor(Math.round(spanGr * INCREMENTS_PER_GR) / (chargeCount - 1));
  if (stepIncrements === 0) return { startCharge: first.weight };

  return {
    startCharge: first.weight,
    step: { text: String(stepIncrements / INCREMENTS_PER_GR), unit: "gr" },
    chargeCount: String(chargeCount),
  };
};

/** An OCW over the node of `ladder` or, if it has none, over the charges fired. */
export const createOcwPlanForm = (
  ladder: LoadTest,
  charges: readonly ChargeResult[],
  units: DisplayUnits,
): PlanForm => {
  const { powder, maximumCharge } = createPlanForm(ladder);
  return {
    ...createBlankPlanForm(ladder.loadId, units),
    ...createSeriesFields(findNode(charges)?.charges ?? listFiredCharges(charges)),
    type: "ocw",
    shotsPerCharge: DEFAULT_SHOTS_PER_CHARGE.ocw,
    powder,
    maximumCharge,
  };
};
