import { isSamePowder, measureMuzzleVelocity, type TestedCharge } from "../../../analytics";
import { i18n } from "../../../i18n";
import { convertQuantity, formatQuantity, isolateDirection } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import {
  type AirConditions,
  createLoadForm,
  getOriginLoadId,
  type Load,
  type LoadForm,
  type Recipe,
  truncateName,
} from "../../../validation";

/** Captures the charge and the rest of a name that "Use this charge" gave. */
const CHARGE_NAME_PATTERN = /^([\d.]+) gr .+? · (.+)$/;

/** The name without an earlier charge and powder. "175 gr match · lot 3" names the projectile. */
const removeChargePrefix = (load: Load): string => {
  const match = CHARGE_NAME_PATTERN.exec(load.name);
  if (!match || Math.abs(Number(match[1]) - convertQuantity(load.weight, "gr")) < 0.1)
    return load.name;
  return removeChargePrefix({ ...load, name: match[2] });
};

/** The recipe of the tested load with the tested powder and charge. Another powder has another lot. */
const createChargeRecipe = ({ charge, test, load: { recipe } }: TestedCharge): Recipe => ({
  ...recipe,
  powder: test.powder,
  powderLot: isSamePowder(test.powder, recipe?.powder ?? "") ? recipe?.powderLot : undefined,
  charge: charge.weight,
});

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
    powder: isolateDirection(test.powder),
    load: removeChargePrefix(load),
  });
  const form = createLoadForm({
    load: {
      ...load,
      name: truncateName(name),
      muzzleVelocity: measureMuzzleVelocity(charge, units.velocity),
      powderSensitivity: undefined,
      powderTemperature: undefined,
      recipe: createChargeRecipe({ charge, test, load }),
      notes: undefined,
    },
    currentAir,
    units,
  });
  const distance = zero?.distance ?? form.zero.distance;
  return {
    ...form,
    originLoadId: getOriginLoadId(load),
    sourceChargeId: charge.id,
    zero: { ...form.zero, distance, height: { ...form.zero.height, text: "" } },
  };
};
