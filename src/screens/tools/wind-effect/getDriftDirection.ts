import { calculateCrosswindMps } from "../../../ballistics";

type DriftDirection = "left" | "right" | "none";

/** The side to which the wind alone moves the impact. */
export const getDriftDirection = (windDirectionDeg: number): DriftDirection => {
  const crosswindFraction = calculateCrosswindMps(1, windDirectionDeg);
  if (crosswindFraction === 0) return "none";
  return crosswindFraction > 0 ? "left" : "right";
};
