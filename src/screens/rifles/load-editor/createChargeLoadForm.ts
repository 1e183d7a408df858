import { measureMuzzleVelocity, type TestedCharge } from "../../../analytics";
import { i18n } from "../../../i18n";
import { formatQuantity } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import {
  type AirConditions,
  createLoadForm,
  type LoadForm,
  truncateName,
} from "../../../validation";

/**
 * A new load with the tested projectile and the measured velocity. The zero height is blank, which
 * blocks saving until the user states it. The zero's air and the powder-temperature values of the
 * tested load were measured with another charge, so they are not copied.
 */
export const createChargeLoadForm = (
  { charge, test, load, zero }: TestedCharge,
  currentAir: AirConditions | undefined,
  units: DisplayUnits,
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
      muzzleVelocity: measureMuzzleVelocity(charge, units.velocity),
      powderSensitivity: undefined,
      powderTemperature: undefined,
    },
    currentAir,
    units,
  });
  const distance = zero?.distance ?? form.zero.distance;
  return { ...form, zero: { ...form.zero, distance, height: { ...form.zero.height, text: "" } } };
};
