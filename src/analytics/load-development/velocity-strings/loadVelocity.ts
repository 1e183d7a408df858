import { convertValue, formatTrimmedDecimal } from "../../../units";
import type { DisplayUnits, VelocityUnit } from "../../../units/unitSystem";
import {
  type Load,
  type LoadVelocity,
  loadVelocitySchema,
  type VelocityString,
} from "../../../validation";
import { measureString } from "./measureString";

export const MEAN_VELOCITY_FRACTION_DIGITS = { "m/s": 1, fps: 0 } as const;
const SENSITIVITY_FRACTION_DIGITS = 2;

/** Every key is present, so that spreading the result over a load also removes values. */
export const pickLoadVelocity = (fields: LoadVelocity): LoadVelocity => ({
  muzzleVelocity: fields.muzzleVelocity,
  advertisedVelocity: fields.advertisedVelocity,
  velocityTruing: fields.velocityTruing,
  powderSensitivity: fields.powderSensitivity,
  powderTemperature: fields.powderTemperature,
});

/** Parsing orders the keys, so that equal values serialise to equal text. */
export const isSameLoadVelocity = (first: LoadVelocity, second: LoadVelocity): boolean =>
  JSON.stringify(loadVelocitySchema.parse(first)) ===
  JSON.stringify(loadVelocitySchema.parse(second));

/**
 * The fields of `load` with the string's mean as a measured velocity. `undefined` if the load has a
 * powder sensitivity and the string no temperature, as the solver would then adjust it wrongly.
 */
export const createMeasuredVelocity = (
  load: Load,
  velocityString: VelocityString,
  unit: VelocityUnit,
): LoadVelocity | undefined => {
  const { powderSensitivity } = load;
  const powderTemperature = load.projectile === "bullet" ? velocityString.temperature : undefined;
  if (powderSensitivity && !powderTemperature) return undefined;

  const mean = convertValue(measureString(velocityString).meanMps, "m/s", unit);
  return {
    muzzleVelocity: { text: formatTrimmedDecimal(mean, MEAN_VELOCITY_FRACTION_DIGITS[unit]), unit },
    advertisedVelocity: undefined,
    velocityTruing: undefined,
    powderSensitivity,
    powderTemperature,
  };
};

export const createPowderSensitivity = (
  sensitivityMpsPerC: number,
  unit: DisplayUnits["powderSensitivity"],
): NonNullable<Load["powderSensitivity"]> => ({
  text: formatTrimmedDecimal(
    convertValue(sensitivityMpsPerC, "m/s/°C", unit),
    SENSITIVITY_FRACTION_DIGITS,
  ),
  unit,
});

/** What an undo restores. `undefined` once something else has changed the velocity of `load`. */
export const findRestorableVelocity = (
  load: Load,
  { loadUpdate }: VelocityString,
): LoadVelocity | undefined =>
  loadUpdate && isSameLoadVelocity(load, loadUpdate.applied) ? loadUpdate.previous : undefined;
