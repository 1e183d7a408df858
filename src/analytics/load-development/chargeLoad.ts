import { mean } from "d3-array";

import { i18n } from "../../i18n";
import {
  convertValue,
  DISPLAY_UNITS,
  type DisplayUnits,
  formatQuantity,
  formatTrimmedDecimal,
  type Quantity,
  type UnitSystem,
} from "../../units";
import {
  type AirConditions,
  type ChargeResult,
  createLoadForm,
  type Load,
  type LoadForm,
  type LoadTest,
  truncateName,
  type Zero,
} from "../../validation";
import { listChargesBelowPressureLimit } from "./charges";
import { listVelocitiesMps } from "./shots";

/** A charge with its test, the load that was tested and that load's last zero. */
export type TestedCharge = { charge: ChargeResult; test: LoadTest; load: Load; zero?: Zero };

/** Why no load can be created from `charge`, one of `charges`, or `undefined` if one can. */
export const findChargeRestriction = (
  charges: readonly ChargeResult[],
  charge: ChargeResult,
): "pressure" | "noVelocity" | undefined => {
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

/**
 * A new load with the tested projectile and the measured velocity. The zero height is blank, which
 * blocks saving until the user states it. The zero's air and the powder-temperature values of the
 * tested load were measured with another charge, so they are not copied.
 */
export const createChargeLoadForm = (
  { charge, test, load, zero }: TestedCharge,
  currentAir: AirConditions | undefined,
  unitSystem: UnitSystem,
): LoadForm => {
  const name = i18n.t("loadDevelopment.useCharge.loadName", {
    charge: formatQuantity(charge.weight),
    powder: test.powder,
    load: load.name,
  });
  const form = createLoadForm({
    load: {
      ...load,
      name: truncateName(name),
      muzzleVelocity: measureMuzzleVelocity(charge, DISPLAY_UNITS[unitSystem].velocity),
      powderSensitivity: undefined,
      powderTemperature: undefined,
    },
    currentAir,
    unitSystem,
  });
  const distance = zero?.distance ?? form.zero.distance;
  return { ...form, zero: { ...form.zero, distance, height: { ...form.zero.height, text: "" } } };
};
