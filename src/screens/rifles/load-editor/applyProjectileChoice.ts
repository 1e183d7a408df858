import { getProjectile, type Projectile } from "../../../services/projectile-library";
import type { ProjectileChoice } from "../../../types/routes/projectiles";
import { formatQuantity } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import {
  type AdvertisedVelocity,
  BC_FIELD_NAMES,
  isBlank,
  isVelocityAdvertised,
  type LoadForm,
  truncateName,
} from "../../../validation";
import { createAdvertisedVelocity } from "../createAdvertisedVelocity";

/** Without `advertised`, a typed velocity stays and the previous cartridge's is cleared. */
const applyVelocity = (form: LoadForm, advertised: AdvertisedVelocity | undefined): LoadForm => {
  if (!advertised) {
    const text = isVelocityAdvertised(form) ? "" : form.muzzleVelocity.text;
    return {
      ...form,
      muzzleVelocity: { ...form.muzzleVelocity, text },
      advertisedVelocity: undefined,
    };
  }
  return {
    ...form,
    muzzleVelocity: advertised.velocity,
    advertisedVelocity: advertised,
    // These described the velocity that is being replaced.
    powderSensitivity: { ...form.powderSensitivity, text: "" },
    powderTemperature: { ...form.powderTemperature, text: "" },
  };
};

const applyProjectile = (form: LoadForm, projectile: Projectile, units: DisplayUnits): LoadForm => {
  const type = projectile.kind === "pellet" ? "pellet" : "bullet";
  const weight = { text: projectile.weightGr, unit: "gr" } as const;

  return {
    ...applyVelocity(form, createAdvertisedVelocity(projectile, units.velocity)),
    name: truncateName(`${formatQuantity(weight)} ${projectile.maker} ${projectile.productLine}`),
    projectile: type,
    weight,
    diameter: { text: projectile.diameterIn, unit: "in" },
    bulletLength: { text: projectile.lengthIn ?? "", unit: "in" },
    dragModel: projectile.dragModel,
    bc: "",
    pelletBc: "",
    [BC_FIELD_NAMES[type]]: projectile.bc,
    bcBands: projectile.bcBands.map(({ minimumVelocityFps, bc }) => ({
      bc,
      threshold: { text: minimumVelocityFps, unit: "fps" },
    })),
  };
};

export const applyProjectileChoice = (
  form: LoadForm,
  choice: ProjectileChoice,
  units: DisplayUnits,
): LoadForm => {
  if (choice.source === "library")
    return applyProjectile(form, getProjectile(choice.projectileId), units);

  const hasTypedVelocity = !isBlank(form.muzzleVelocity.text) && !isVelocityAdvertised(form);
  return {
    ...applyVelocity(form, hasTypedVelocity ? undefined : { velocity: choice.muzzleVelocity }),
    dragModel: choice.dragModel,
    [BC_FIELD_NAMES[form.projectile]]: choice.bc,
    bcBands: [],
  };
};
