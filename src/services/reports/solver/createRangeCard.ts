import type { SolverSetup } from "../../../analytics";
import { type FlightLimits, integrateFlight, listDistances } from "../../../ballistics";
import { i18n } from "../../../i18n";
import {
  convertValue,
  type CorrectionUnit,
  formatCorrection,
  formatDistance,
  formatQuantity,
  joinSummary,
} from "../../../units";
import type { DisplayUnits, DistanceUnit } from "../../../units/unitSystem";
import type { SolverInput, TableRange } from "../../../validation";
import { describeIncludedCorrections } from "./describeCorrections";
import { describeLoad } from "./describeLoad";
import { describeSolverInput } from "./describeSolverInput";
import { type ColumnHeading, formatDropTableRow, listDropTableHeadings } from "./dropTableFormat";

/** A panel is one A6 face of the folded page. */
export const RANGE_CARD_PANEL_ROW_COUNT = 25;
export const MAXIMUM_RANGE_CARD_ROW_COUNT = 4 * RANGE_CARD_PANEL_ROW_COUNT;

const WIND_COLUMN_SPEEDS: Record<SolverInput["windSpeed"]["unit"], number[]> = {
  "m/s": [2, 4, 6],
  mph: [5, 10, 15],
  "km/h": [10, 20, 30],
};

export type RangeCardRow = { dropTableCells: string[]; windCells: string[] };

export type RangeCard = {
  title: string;
  loadSummary: string;
  conditionsSummary: string;
  notes: string[];
  pageSize: "A6" | "A5" | "A4";
  /** The smallest multiple of the table's step whose rows fit the page. */
  step: number;
  dropTableHeadings: ColumnHeading[];
  windHeadings: ColumnHeading[];
  rows: RangeCardRow[];
};

type RangeCardOptions = TableRange & { correctionUnit: CorrectionUnit; units: DisplayUnits };

const selectPageSize = (rowCount: number): RangeCard["pageSize"] => {
  if (rowCount <= RANGE_CARD_PANEL_ROW_COUNT) return "A6";
  return rowCount <= 2 * RANGE_CARD_PANEL_ROW_COUNT ? "A5" : "A4";
};

const describeLimits = (
  { transonicDistanceM = 0, subsonicDistanceM = 0, reachM }: FlightLimits,
  maximumM: number,
  unit: DistanceUnit,
): string => {
  const describeLimit = (
    marker: "transonic" | "subsonic" | "reach",
    distanceM: number,
  ): string | false =>
    distanceM > 0 &&
    distanceM < maximumM &&
    i18n.t(`solver.table.markers.${marker}`, { distance: formatDistance(distanceM, unit) });

  return joinSummary([
    describeLimit("transonic", transonicDistanceM),
    describeLimit("subsonic", subsonicDistanceM),
    describeLimit("reach", reachM),
  ]);
};

/** The texts of the card, for its preview and its PDF. */
export const createRangeCard = (
  { profile, input, trajectoryInput, boreAngleRad }: SolverSetup,
  limits: FlightLimits,
  { step: tableStep, maximum, correctionUnit, units }: RangeCardOptions,
): RangeCard => {
  const { rifle, load, zero } = profile;
  const distanceUnit = input.distance.unit;
  const windUnit = input.windSpeed.unit;
  const format = { rifle, distanceUnit, correctionUnit, units };

  const lastDistance = Math.min(maximum, convertValue(limits.reachM, "m", distanceUnit));
  const tableRowCount = Math.max(1, Math.floor(lastDistance / tableStep));
  const step = tableStep * Math.ceil(tableRowCount / MAXIMUM_RANGE_CARD_ROW_COUNT);
  const distancesM = listDistances(lastDistance, step)
    .slice(1)
    .map((distance) => convertValue(distance, distanceUnit, "m"));

  // Lag drift is proportional to the crosswind, so one flight at 1 m/s fills every wind column.
  const unitWindInput = { ...trajectoryInput, windSpeedMps: 1, windDirectionDeg: 90 };
  const unitWindRows = integrateFlight(unitWindInput, boreAngleRad, distancesM);
  const rows = integrateFlight(
    trajectoryInput,
    boreAngleRad,
    distancesM.slice(0, unitWindRows.length),
  ).map((row, index) => ({
    dropTableCells: formatDropTableRow(row, format),
    windCells: WIND_COLUMN_SPEEDS[windUnit].map((speed) => {
      const offsetMm = unitWindRows[index].windDriftMm * convertValue(speed, windUnit, "m/s");
      const correction = { offsetMm, distanceM: row.distanceM, clickValue: rifle.clickValue };
      return formatCorrection(correction, correctionUnit).magnitudeText;
    }),
  }));

  return {
    title: rifle.name,
    loadSummary: joinSummary([
      describeLoad(load, zero, load.name),
      correctionUnit === "clicks" &&
        i18n.t("rifles.clickSummary", { clickValue: formatQuantity(rifle.clickValue) }),
    ]),
    conditionsSummary: describeSolverInput(input),
    notes: [
      i18n.t("solver.rangeCard.windNote", {
        unit: i18n.t(`solver.correctionUnits.${correctionUnit}`),
      }),
      describeLimits(limits, convertValue(maximum, distanceUnit, "m"), distanceUnit),
      describeIncludedCorrections(trajectoryInput) ?? "",
    ].filter(Boolean),
    pageSize: selectPageSize(rows.length),
    step,
    dropTableHeadings: listDropTableHeadings(format),
    windHeadings: WIND_COLUMN_SPEEDS[windUnit].map((speed) => ({
      title: i18n.t("solver.wind.title"),
      unit: `${speed} ${windUnit}`,
    })),
    rows,
  };
};
