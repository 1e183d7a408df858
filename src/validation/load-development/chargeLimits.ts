import { type ChargeWeight, getWeightGr } from "./chargeWeights";
import type { TestLimits } from "./testLimits";

/** `sourceTest` is absent if the limit comes from the test to which it is applied. */
export type ChargeLimit = { weight: ChargeWeight; sourceTest?: TestLimits };

export type ChargeLimits = {
  /** The lightest charge with pressure signs. */
  pressure?: ChargeLimit;
  /** The lowest maximum from the user's manual. */
  maximum?: ChargeLimit;
  /** A charge whose record is unreadable, and may have had pressure signs. */
  unreadable?: ChargeLimit;
};

export type ExceededLimit = ChargeLimit & { kind: "pressure" | "maximum" };

/** A charge may equal the maximum, but not the charge that showed pressure signs. */
export const listExceededLimits = (
  weight: ChargeWeight | undefined,
  { pressure, maximum }: ChargeLimits,
): ExceededLimit[] => {
  if (!weight) return [];

  const weightGr = getWeightGr(weight);
  const exceededLimits: ExceededLimit[] = [];
  if (pressure && weightGr >= getWeightGr(pressure.weight)) {
    exceededLimits.push({ ...pressure, kind: "pressure" });
  }
  if (maximum && weightGr > getWeightGr(maximum.weight)) {
    exceededLimits.push({ ...maximum, kind: "maximum" });
  }
  return exceededLimits;
};

export const isWithinLimits = (weight: ChargeWeight | undefined, limits: ChargeLimits): boolean =>
  listExceededLimits(weight, limits).length === 0;
