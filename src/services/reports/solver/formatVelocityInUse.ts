import { calculateMuzzleVelocityMps, type TrajectoryInput } from "../../../ballistics";
import { formatQuantity, formatVelocityFigure } from "../../../units";
import type { VelocityUnit } from "../../../units/unitSystem";

/** The muzzle velocity with the powder at the air's temperature: "839 m/s". */
export const formatVelocityInUse = (input: TrajectoryInput, unit: VelocityUnit): string =>
  formatQuantity({ text: formatVelocityFigure(calculateMuzzleVelocityMps(input), unit), unit });
