import type { TrajectoryInput } from "./types";

/** The muzzle velocity with the powder at the temperature of `atmosphere`. */
export const calculateMuzzleVelocityMps = ({
  muzzleVelocityMps,
  powder,
  atmosphere,
}: Pick<TrajectoryInput, "muzzleVelocityMps" | "powder" | "atmosphere">): number => {
  if (!powder) return muzzleVelocityMps;

  const temperatureChangeC = atmosphere.temperatureC - powder.referenceTemperatureC;
  return muzzleVelocityMps + powder.sensitivityMpsPerC * temperatureChangeC;
};
