import type { TrajectoryRow } from "../../../ballistics";
import { i18n } from "../../../i18n";
import {
  convertValue,
  type CorrectionUnit,
  formatDirectedCorrection,
  formatEnergy,
  formatTrimmedDecimal,
  formatTurretTurns,
  formatVelocityFigure,
} from "../../../units";
import type { DisplayUnits, DistanceUnit } from "../../../units/unitSystem";
import type { Rifle } from "../../../validation";
import { calculateCorrections } from "../../../analytics/solver/calculateCorrections";
import type { ColumnHeading } from "../elements";

type DropTableFormat = {
  rifle: Rifle;
  distanceUnit: DistanceUnit;
  correctionUnit: CorrectionUnit;
  units: DisplayUnits;
};

export const listDropTableHeadings = ({
  distanceUnit,
  correctionUnit,
  units,
}: DropTableFormat): ColumnHeading[] => {
  const correctionUnitLabel = i18n.t(`solver.correctionUnits.${correctionUnit}`);
  return [
    { title: i18n.t("solver.range"), unit: distanceUnit },
    { title: i18n.t("solver.axes.elevation"), unit: correctionUnitLabel },
    { title: i18n.t("solver.axes.windage"), unit: correctionUnitLabel },
    { title: i18n.t("solver.table.velocity"), unit: units.velocity },
    { title: i18n.t("solver.energy"), unit: units.energy },
  ];
};

/** One cell for each heading of `listDropTableHeadings`. */
export const formatDropTableRow = (
  row: TrajectoryRow,
  { rifle, distanceUnit, correctionUnit, units }: DropTableFormat,
): string[] => {
  const { elevation, windage } = calculateCorrections(row, rifle);
  return [
    formatTrimmedDecimal(convertValue(row.distanceM, "m", distanceUnit), 1),
    formatDirectedCorrection(elevation, "elevation", correctionUnit),
    formatDirectedCorrection(windage, "windage", correctionUnit),
    formatVelocityFigure(row.velocityMps, units.velocity),
    formatEnergy(row.energyJ, units.energy),
  ];
};

/** "1 turn + 1.7 MIL", for a row whose cells may be in another unit. `undefined` below one turn. */
export const describeRowTurns = (row: TrajectoryRow, rifle: Rifle): string | undefined => {
  const turns = formatTurretTurns(calculateCorrections(row, rifle).elevation, rifle.travelPerTurn);
  return turns && `${turns} ${rifle.clickValue.unit}`;
};
