import { calculateCorrections, type SolverSetup } from "../../../analytics";
import type { TrajectoryRow } from "../../../ballistics";
import { i18n } from "../../../i18n";
import {
  convertValue,
  type CorrectionAxis,
  type CorrectionUnit,
  formatCorrection,
  formatEnergy,
  NO_VALUE,
} from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { createCsvTable, type CsvColumn, type CsvTable, roundFigure } from "./csvTable";

const ANGLE_FRACTION_DIGITS = 2;

/** Corrections are signed numbers, so that a spreadsheet can calculate with them. */
export const createDropTableCsv = (
  { profile: { rifle, load }, input }: SolverSetup,
  rows: readonly TrajectoryRow[],
  { correctionUnit, units }: { correctionUnit: CorrectionUnit; units: DisplayUnits },
): CsvTable => {
  const distanceUnit = input.distance.unit;
  const createCorrectionColumn = (axis: CorrectionAxis): CsvColumn<TrajectoryRow> => ({
    title: i18n.t(`tables.csv.${axis}`),
    unit: correctionUnit,
    getCell: (row) => {
      const correction = calculateCorrections(row, rifle)[axis];
      const { magnitudeText, sign } = formatCorrection(
        correction,
        correctionUnit,
        ANGLE_FRACTION_DIGITS,
      );
      return magnitudeText === NO_VALUE ? undefined : sign * Number(magnitudeText);
    },
  });

  return createCsvTable(`${i18n.t("solver.table.title")} ${load.name} ${rifle.name}`, rows, [
    {
      title: i18n.t("solver.range"),
      unit: distanceUnit,
      getCell: ({ distanceM }) => roundFigure(convertValue(distanceM, "m", distanceUnit), 1),
    },
    createCorrectionColumn("elevation"),
    createCorrectionColumn("windage"),
    {
      title: i18n.t("tables.csv.velocity"),
      unit: units.velocity,
      getCell: ({ velocityMps }) =>
        roundFigure(convertValue(velocityMps, "m/s", units.velocity), 0),
    },
    {
      title: i18n.t("solver.energy"),
      unit: units.energy,
      getCell: ({ energyJ }) => Number(formatEnergy(energyJ, units.energy)),
    },
  ]);
};
