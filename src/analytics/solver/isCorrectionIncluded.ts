import type { TrajectoryInput } from "../../ballistics";
import type { OptionalCorrection } from "../../validation";

export const isCorrectionIncluded = (input: TrajectoryInput, name: OptionalCorrection): boolean => {
  if (name === "coriolis") return input.coriolis !== undefined;

  const isEnabled = name === "spinDrift" ? input.includesSpinDrift : input.includesCrosswindJump;
  return Boolean(isEnabled && input.spin);
};
