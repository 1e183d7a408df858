import { getShotVelocityMps } from "../../../analytics";
import { formatVelocityFigure } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { parseQuantity, type Shot, VELOCITY_RULE } from "../../../validation";

/** No chronograph resolves more. */
const MAXIMUM_FRACTION_DIGITS = 2;

/** The number of decimal places that were typed. 0 if the velocity is absent or invalid. */
export const countVelocityFractionDigits = ({ velocity }: Shot): number => {
  const result = velocity && parseQuantity(velocity, VELOCITY_RULE);
  if (result?.status !== "parsed") return 0;
  return Math.min(MAXIMUM_FRACTION_DIGITS, result.text.split(".").at(1)?.length ?? 0);
};

export const formatShotVelocity = (shot: Shot, unit: DisplayUnits["velocity"]): string =>
  formatVelocityFigure(getShotVelocityMps(shot), unit, countVelocityFractionDigits(shot));
