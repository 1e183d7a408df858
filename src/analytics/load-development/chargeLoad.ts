import { mean } from "d3-array";

import { convertValue, formatTrimmedDecimal, type Quantity } from "../../units";
import type { VelocityUnit } from "../../units/unitSystem";
import {
  type ChargeLimits,
  type ChargeResult,
  listExceededLimits,
  type Load,
  type LoadTest,
  type WeighedCharge,
  type Zero,
} from "../../validation";
import { listVelocitiesMps } from "./shots";

/** A charge with its test, the load that was tested and that load's last zero. */
export type TestedCharge = { charge: WeighedCharge; test: LoadTest; load: Load; zero?: Zero };

/** Why no load can be created from `charge`, or `undefined` if one can. */
export const findChargeRestriction = (
  charge: ChargeResult,
  limits: ChargeLimits,
): keyof ChargeLimits | "noVelocity" | undefined => {
  if (limits.unreadable) return "unreadable";
  const exceededLimit = listExceededLimits(charge.weight, limits).at(0);
  if (exceededLimit) return exceededLimit.kind;
  return listVelocitiesMps(charge.shots).length === 0 ? "noVelocity" : undefined;
};

/** The average of the valid velocities. Its text is blank if there is none. */
export const measureMuzzleVelocity = (
  { shots }: ChargeResult,
  unit: VelocityUnit,
): Quantity<VelocityUnit> => {
  const meanMps = mean(listVelocitiesMps(shots));
  if (meanMps === undefined) return { text: "", unit };
  return { text: formatTrimmedDecimal(convertValue(meanMps, "m/s", unit), 1), unit };
};
