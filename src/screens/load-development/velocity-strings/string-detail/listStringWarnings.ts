import { listSuspectIndexes, measureString } from "../../../../analytics";
import { i18n } from "../../../../i18n";
import { convertQuantity, formatQuantity } from "../../../../units";
import type { StringRecords } from "./stringRecords";

/** A short barrel or a cold day changes a velocity by less. A wrong unit or load changes it by more. */
const MAXIMUM_VELOCITY_CHANGE_FRACTION = 0.3;

/** The reasons to doubt that the average of a string is the velocity of its load. */
export const listStringWarnings = ({ velocityString, load }: StringRecords): string[] => {
  const warnings: string[] = [];

  const count = listSuspectIndexes(velocityString.readings).length;
  if (count > 0) warnings.push(i18n.t("velocityStrings.warnings.suspect", { count }));

  const ratio = measureString(velocityString).meanMps / convertQuantity(load.muzzleVelocity, "m/s");
  if (Math.abs(ratio - 1) > MAXIMUM_VELOCITY_CHANGE_FRACTION) {
    const velocity = formatQuantity(load.muzzleVelocity);
    warnings.push(i18n.t("velocityStrings.warnings.farFromLoad", { velocity }));
  }
  return warnings;
};
