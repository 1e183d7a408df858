import { i18n } from "../i18n";
import { formatTrimmedDecimal } from "./format";

export const DEGREES_PER_CLOCK_HOUR = 30;

/** "3 o'clock" on the hour, "1:30" on the half hour, and degrees otherwise. */
export const formatClockDirection = (directionDeg: number): string => {
  const hour = Math.floor(directionDeg / DEGREES_PER_CLOCK_HOUR) % 12 || 12;
  const remainderDeg = directionDeg % DEGREES_PER_CLOCK_HOUR;

  if (remainderDeg === 0) return i18n.t("solver.wind.clockHour", { hour });
  if (remainderDeg === DEGREES_PER_CLOCK_HOUR / 2)
    return i18n.t("solver.wind.clockHalfHour", { hour });
  return `${formatTrimmedDecimal(directionDeg, 1)}°`;
};
