import { calculateCorrections, isCorrectionIncluded } from "../../../analytics";
import {
  calculateLateralOffsetMil,
  type TrajectoryInput,
  type TrajectoryRow,
} from "../../../ballistics";
import { i18n } from "../../../i18n";
import {
  convertValue,
  type CorrectionUnit,
  formatCorrection,
  formatDirectedCorrection,
} from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import type { Rifle } from "../../../validation";

export const WIND_COLUMN_SPEEDS: Record<DisplayUnits["wind"], number[]> = {
  "m/s": [2, 4, 6],
  mph: [5, 10, 15],
  "km/h": [10, 20, 30],
};

/** Drift and jump are proportional to the crosswind, so one flight in this wind fills the card. */
export const UNIT_CROSSWIND = { windSpeedMps: 1, windDirectionDeg: 90 };

/** Converts a row of a flight in `UNIT_CROSSWIND`. A positive `crosswindMps` is from the right. */
export const scaleCrosswind = (row: TrajectoryRow, crosswindMps: number): TrajectoryRow => ({
  ...row,
  windDriftMm: row.windDriftMm * crosswindMps,
  crosswindJumpMm: row.crosswindJumpMm * crosswindMps,
  totalDriftMm: row.totalDriftMm + row.windDriftMm * (crosswindMps - 1),
  totalPathMm: row.totalPathMm + row.crosswindJumpMm * (crosswindMps - 1),
});

export type WindColumnGroup = {
  side: "either" | "calm" | "left" | "right";
  title: string;
  columns: { speed: number; crosswindMps: number }[];
};

/** Names, for a sentence, whatever needs windage in still air. */
export const listLateralCorrections = (input: TrajectoryInput): string[] => [
  ...(["spinDrift", "coriolis"] as const)
    .filter((name) => isCorrectionIncluded(input, name))
    .map((name) => i18n.t(`solver.corrections.inSentence.${name}`)),
  ...(calculateLateralOffsetMil(input) === 0 ? [] : [i18n.t("solver.offsets.lateralInSentence")]),
];

/** A lateral correction makes the windage differ between the sides, so each gets its columns. */
export const listWindColumnGroups = (
  input: TrajectoryInput,
  unit: DisplayUnits["wind"],
): WindColumnGroup[] => {
  const isAsymmetric = listLateralCorrections(input).length > 0;
  const sides: WindColumnGroup["side"][] = isAsymmetric ? ["left", "calm", "right"] : ["either"];

  return sides.map((side) => ({
    side,
    title: i18n.t(`solver.rangeCard.windSides.${side}`, { unit }),
    columns: (side === "calm" ? [0] : WIND_COLUMN_SPEEDS[unit]).map((speed) => ({
      speed,
      crosswindMps: convertValue(side === "left" ? -speed : speed, unit, "m/s"),
    })),
  }));
};

/** One cell for each column of `group`. `row` is of a flight in `UNIT_CROSSWIND`. */
export const formatWindCells = (
  row: TrajectoryRow,
  group: WindColumnGroup,
  { rifle, correctionUnit }: { rifle: Rifle; correctionUnit: CorrectionUnit },
): string[] =>
  group.columns.map(({ crosswindMps }) => {
    const { windage } = calculateCorrections(scaleCrosswind(row, crosswindMps), rifle);
    return group.side === "either"
      ? formatCorrection(windage, correctionUnit).magnitudeText
      : formatDirectedCorrection(windage, "windage", correctionUnit);
  });
