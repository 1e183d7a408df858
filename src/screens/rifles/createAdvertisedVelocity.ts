import type { Projectile } from "../../services/projectile-library";
import { convertValue, formatDecimal } from "../../units";
import type { VelocityUnit } from "../../units/unitSystem";
import type { AdvertisedVelocity } from "../../validation";

/** In whole units, as a box prints it. `undefined` unless `projectile` is a cartridge. */
export const createAdvertisedVelocity = (
  { muzzleVelocityFps, barrelLengthIn }: Projectile,
  unit: VelocityUnit,
): AdvertisedVelocity | undefined =>
  muzzleVelocityFps === undefined
    ? undefined
    : {
        velocity: { text: formatDecimal(convertValue(muzzleVelocityFps, "fps", unit), 0), unit },
        barrelLengthIn,
      };
