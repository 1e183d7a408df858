import { convertQuantity, convertValue, formatTrimmedDecimal } from "../../../units";
import {
  getRangeInUnit,
  type SolverDraft,
  WIND_SPEED_RULE,
  type WindSpeed,
} from "../../../validation";

export type WindBracket = [low: WindSpeed, high: WindSpeed];

const DEFAULT_MARGINS: Record<WindSpeed["unit"], number> = { "m/s": 1, mph: 2, "km/h": 4 };

/** The solver's `windSpeed` minus and plus `marginMps`, within the limits of a wind speed. */
export const createWindBracket = (
  windSpeed: WindSpeed,
  marginMps: number | undefined,
): WindBracket => {
  const { unit } = windSpeed;
  const { maximum } = getRangeInUnit(WIND_SPEED_RULE, unit);
  const speed = Number(windSpeed.text);
  const margin =
    marginMps === undefined ? DEFAULT_MARGINS[unit] : convertValue(marginMps, "m/s", unit);

  return [
    { text: formatTrimmedDecimal(Math.max(0, speed - margin), 1), unit },
    { text: formatTrimmedDecimal(Math.min(Math.floor(maximum), speed + margin), 1), unit },
  ];
};

/** The inverse of `createWindBracket`, in `unit`. The bounds may be in either order. */
export const decomposeWindBracket = (
  bracket: WindBracket,
  unit: WindSpeed["unit"],
): Pick<SolverDraft, "windSpeed" | "windMarginMps"> => {
  const [first, second] = bracket.map((speed) => convertQuantity(speed, unit));

  return {
    windSpeed: { text: formatTrimmedDecimal((first + second) / 2, 2), unit },
    windMarginMps: convertValue(Math.abs(second - first) / 2, unit, "m/s"),
  };
};
