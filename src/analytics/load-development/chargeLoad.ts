import { mean } from "d3-array";

import { convertValue, formatTrimmedDecimal, type Quantity } from "../../units";
import type { DisplayUnits } from "../../units/unitSystem";
import type { ChargeResult, Load, LoadTest, Zero } from "../../validation";
import { listChargesBelowPressureLimit } from "./charges";
import { listVelocitiesMps } from "./shots";

/** A charge with its test, the load that was tested and that load's last zero. */
export type TestedCharge = { charge: ChargeResult; test: LoadTest; load: Load; zero?: Zero };

/** Why no load can be created from `charge`, one of `charges`, or `undefined` if one can. */
export const findChargeRestriction = (
  charges: readonly ChargeResult[],
  charge: ChargeResult,
): "unreadable" | "pressure" | "noVelocity" | undefined => {
  if (charges.some(({ isUnreadable }) => isUnreadable)) return "unreadable";
  if (!listChargesBelowPressureLimit(charges).includes(charge)) return "pressure";
  return listVelocitiesMps(charge.shots).length === 0 ? "noVelocity" : undefined;
};

/** The average of the valid velocities. Its text is blank if there is none. */
export const measureMuzzleVelocity = (
  { shots }: ChargeResult,
  unit: DisplayUnits["velocity"],
): Quantity<DisplayUnits["velocity"]> => {
  const meanMps = mean(listVelocitiesMps(shots));
  if (meanMps === undefined) return { text: "", unit };
  return { text: formatTrimmedDecimal(convertValue(meanMps, "m/s", unit), 1), unit };
};
