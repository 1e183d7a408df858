import type { PointBlankRange } from "../../ballistics";
import { i18n } from "../../i18n";
import { convertValue } from "../../units";
import type { DistanceUnit } from "../../units/unitSystem";

/** Rounds down, so that the displayed distance is still within the limit. */
export const formatRangeLimit = (distanceM: number, unit: DistanceUnit): string =>
  String(Math.floor(convertValue(distanceM, "m", unit)));

/** "12–187", rounded inwards. */
export const formatRangeInterval = (
  { nearM, farM }: PointBlankRange,
  unit: DistanceUnit,
): string => {
  const far = formatRangeLimit(farM, unit);
  const near = Math.min(Math.ceil(convertValue(nearM, "m", unit)), Number(far));
  return i18n.t("solver.huntingRange.interval", { near, far });
};
