import { convertValue } from "../units";
import type { CoriolisInput } from "./types";

const EARTH_ROTATION_MIL_PER_S = 0.072921159;

type CoriolisRates = { horizontalMilPerS: number; verticalMilPerS: number };

/**
 * The rates at which the Coriolis force turns a flat-fire velocity to the right and upward. Drag
 * does not turn the velocity, so a rate times `∫ t dx` is the deflection in millimetres.
 */
export const calculateCoriolisRates = (coriolis: CoriolisInput | undefined): CoriolisRates => {
  if (!coriolis) return { horizontalMilPerS: 0, verticalMilPerS: 0 };

  const latitudeRad = convertValue(coriolis.latitudeDeg, "°", "rad");
  const azimuthRad = convertValue(coriolis.azimuthDeg, "°", "rad");
  return {
    horizontalMilPerS: 2 * EARTH_ROTATION_MIL_PER_S * Math.sin(latitudeRad),
    verticalMilPerS: 2 * EARTH_ROTATION_MIL_PER_S * Math.cos(latitudeRad) * Math.sin(azimuthRad),
  };
};
