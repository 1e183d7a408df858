import { calculateStabilityFactor } from "../../ballistics";
import { i18n } from "../../i18n";
import { convertQuantity } from "../../units";
import { type FieldResult, parseQuantityField } from "../fields";
import { HUMIDITY_RULE, PRESSURE_RULE, TEMPERATURE_RULE } from "../solver";
import { createBulletSpin, describeMissingSpin } from "./bulletSpin";
import { createAtmosphere } from "./createTrajectoryInput";
import type { LoadForm } from "./loadForm";
import type { Rifle } from "./rifle";
import {
  PROJECTILE_DIAMETER_RULE,
  PROJECTILE_LENGTH_RULE,
  PROJECTILE_WEIGHT_RULE,
  VELOCITY_RULE,
} from "./rules";

type StabilityFields = Pick<
  LoadForm,
  "projectile" | "weight" | "diameter" | "bulletLength" | "muzzleVelocity" | "zero"
>;

/** The stability factor of an unsaved load in the air of its zero, or what the form lacks for it. */
export const parseFormStability = (rifle: Rifle, fields: StabilityFields): FieldResult<number> => {
  const projectile = {
    projectile: fields.projectile,
    diameter: parseQuantityField(fields.diameter, PROJECTILE_DIAMETER_RULE).value,
    bulletLength: parseQuantityField(fields.bulletLength, PROJECTILE_LENGTH_RULE).value,
  };
  const spin = createBulletSpin(rifle, projectile);
  if (!spin) return { error: describeMissingSpin(rifle, projectile) };

  const weight = parseQuantityField(fields.weight, PROJECTILE_WEIGHT_RULE).value;
  const velocity = parseQuantityField(fields.muzzleVelocity, VELOCITY_RULE).value;
  const temperature = parseQuantityField(fields.zero.temperature, TEMPERATURE_RULE).value;
  const pressure = parseQuantityField(fields.zero.pressure, PRESSURE_RULE).value;
  const humidity = parseQuantityField(fields.zero.humidity, HUMIDITY_RULE).value;
  if (!weight || !velocity || !temperature || !pressure || !humidity) {
    return { error: i18n.t("rifles.stability.incomplete") };
  }

  return {
    value: calculateStabilityFactor(spin, {
      massGrains: convertQuantity(weight, "gr"),
      muzzleVelocityMps: convertQuantity(velocity, "m/s"),
      atmosphere: createAtmosphere({ temperature, pressure, humidity }),
    }),
  };
};
