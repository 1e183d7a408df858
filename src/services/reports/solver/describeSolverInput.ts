import { i18n } from "../../../i18n";
import { formatClockDirection, formatQuantity, joinSummary } from "../../../units";
import type { AirConditions, SolverInput } from "../../../validation";

/** The magnitude and direction of a shot angle: "25°" and "uphill". */
export const describeSlope = (angleDeg: number): { angle: string; direction: string } => {
  const direction = angleDeg > 0 ? "uphill" : "downhill";
  return {
    angle: formatQuantity({ text: String(Math.abs(angleDeg)), unit: "°" }),
    direction: i18n.t(`solver.angle.directions.${angleDeg === 0 ? "level" : direction}`),
  };
};

/** "25° uphill", or `undefined` for a level shot. */
export const describeShotAngle = (shotAngle: SolverInput["shotAngle"]): string | undefined => {
  const angleDeg = Number(shotAngle.text);
  return angleDeg === 0
    ? undefined
    : i18n.t("solver.conditions.shotAngle", describeSlope(angleDeg));
};

/** "15 °C · 1013 hPa · 50%". */
export const describeAir = ({ temperature, pressure, humidity }: AirConditions): string =>
  joinSummary([temperature, pressure, humidity].map(formatQuantity));

/** "15 °C · 1013 hPa · 50% · wind 4 m/s from 3 o'clock", then the shot angle unless it is 0. */
export const describeSolverInput = (input: SolverInput): string => {
  const { windSpeed, windDirection, shotAngle } = input;

  return joinSummary([
    describeAir(input),
    Number(windSpeed.text) === 0
      ? i18n.t("solver.conditions.noWind")
      : i18n.t("solver.conditions.wind", {
          speed: formatQuantity(windSpeed),
          direction: formatClockDirection(Number(windDirection.text)),
        }),
    describeShotAngle(shotAngle),
  ]);
};
