import type { LimitedCharges } from "../../../analytics";
import { listExcessNotes } from "../../../services/reports";
import { hasWeight, listExceededLimits } from "../../../validation";

/** The excess notes of the charges that a correction reweighs or puts beyond a further limit. */
export const listNewExcessNotes = (stored: LimitedCharges, corrected: LimitedCharges): string[] => {
  const { limits } = corrected;
  const charges = corrected.charges
    .filter(hasWeight)
    .filter(
      ({ index, weight }) =>
        Number(weight.text) !== Number(stored.charges[index].weight?.text) ||
        listExceededLimits(weight, limits).length >
          listExceededLimits(weight, stored.limits).length,
    );
  return listExcessNotes({ charges, limits });
};
