import {
  findNode,
  hasEnteredShot,
  isChargeSaved,
  type LimitedCharges,
  listEligibleCharges,
  type LoadTestRecords,
} from "../../../analytics";
import type { DisplayUnits } from "../../../units/unitSystem";
import {
  CHARGE_COUNT_RULE,
  createBlankPlanForm,
  createPlanForm,
  getWeightGr,
  MAXIMUM_CHARGE_FRACTION_DIGITS,
  type PlanForm,
  TEST_PROCEDURES,
  type WeighedCharge,
} from "../../../validation";

const INCREMENTS_PER_GR = 10 ** MAXIMUM_CHARGE_FRACTION_DIGITS;

/**
 * The eligible charges from the lightest fired to the heaviest fired. A charge that was saved empty
 * counts as fired only in a Ladder that has no shots at all.
 */
const listFiredSpan = (ladder: LimitedCharges): WeighedCharge[] => {
  const isFired = ladder.charges.some(hasEnteredShot) ? hasEnteredShot : isChargeSaved;
  const charges = listEligibleCharges(ladder);
  return charges.slice(charges.findIndex(isFired), charges.findLastIndex(isFired) + 1);
};

/** The step is rounded down, so the series never ends above the last of `charges`. */
const createSeriesFields = (charges: readonly WeighedCharge[]): Partial<PlanForm> => {
  const [first, last] = [charges.at(0), charges.at(-1)];
  if (!first || !last) return {};

  const chargeCount = Math.max(CHARGE_COUNT_RULE.minimum, charges.length);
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
export const createOcwPlanForm = (ladder: LoadTestRecords, units: DisplayUnits): PlanForm => {
  const { powder, maximumCharge } = createPlanForm(ladder.test, units);
  return {
    ...createBlankPlanForm(ladder.test.loadId, units),
    ...createSeriesFields(findNode(ladder)?.charges ?? listFiredSpan(ladder)),
    type: "ocw",
    shotsPerCharge: TEST_PROCEDURES.ocw.defaultShotCount,
    powder,
    maximumCharge,
  };
};
