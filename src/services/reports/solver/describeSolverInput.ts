import { i18n } from "../../../i18n";
import { formatClockDirection, formatQuantity, joinSummary } from "../../../units";
import type { SolverInput } from "../../../validation";

/** "15 °C · 1013 hPa · 50% · wind 4 m/s from 3 o'clock", then the shot angle unless it is 0. */
export const describeSolverInput = (input: SolverInput): string => {
  const { temperature, pressure, humidity, windSpeed, windDirection, shotAngle } = input;

  return joinSummary([
    ...[temperature, pressure, humidity].map(formatQuantity),
    Number(windSpeed.text) === 0
      ? i18n.t("solver.conditions.noWind")
      : i18n.t("solver.conditions.wind", {
          speed: formatQuantity(windSpeed),
          direction: formatClockDirection(Number(windDirection.text)),
        }),
    Number(shotAngle.text) !== 0 &&
      i18n.t("solver.conditions.shotAngle", { angle: formatQuantity(shotAngle) }),
  ]);
};
