import { getShotVelocityMps, MAXIMUM_READING_FRACTION_DIGITS } from "../../../analytics";
import { formatVelocityFigure } from "../../../units";
import type { VelocityUnit } from "../../../units/unitSystem";
import {
  countTypedFractionDigits,
  parseQuantity,
  type Shot,
  VELOCITY_RULE,
} from "../../../validation";

/** The number of decimal places that were typed. 0 if the velocity is absent or invalid. */
export const countVelocityFractionDigits = ({ velocity }: Shot): number => {
  const result = velocity && parseQuantity(velocity, VELOCITY_RULE);
  if (result?.status !== "parsed") return 0;
  return Math.min(MAXIMUM_READING_FRACTION_DIGITS, countTypedFractionDigits(result));
};

export const formatShotVelocity = (shot: Shot, unit: VelocityUnit): string =>
  formatVelocityFigure(getShotVelocityMps(shot), unit, countVelocityFractionDigits(shot));
