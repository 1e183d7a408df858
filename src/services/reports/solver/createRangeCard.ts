import { calculateCorrections, listTableDistances, type SolverSetup } from "../../../analytics";
import { type FlightLimits, integrateFlight } from "../../../ballistics";
import { i18n } from "../../../i18n";
import {
  convertValue,
  type CorrectionUnit,
  formatDistance,
  formatQuantity,
  formatTurretTurns,
  joinSummary,
} from "../../../units";
import type { DisplayUnits, DistanceUnit } from "../../../units/unitSystem";
import type { TableRange } from "../../../validation";
import type { ColumnHeading } from "../elements";
import { describeLoad } from "./describeLoad";
import { describeSolverInput } from "./describeSolverInput";
import { formatDropTableRow, listDropTableHeadings } from "./dropTableFormat";
import { listRangeCardNotes } from "./listRangeCardNotes";
import {
  formatWindCells,
  listWindColumnGroups,
  scaleCrosswind,
  UNIT_CROSSWIND,
  type WindColumnGroup,
} from "./rangeCardWind";

/** A panel is one A6 face of the folded page. */
export const RANGE_CARD_PANEL_ROW_COUNT = 25;
export const MAXIMUM_RANGE_CARD_ROW_COUNT = 4 * RANGE_CARD_PANEL_ROW_COUNT;

export type RangeCardRow = {
  /** Range, drop, velocity and energy, without wind. */
  flightCells: string[];
  /** One array for each of the card's `windGroups`. */
  windCells: string[][];
  /** The drop in turns of the turret, "1+1.7", from one turn up. */
  turnsCell?: string;
};

export type RangeCard = {
  title: string;
  loadSummary: string;
  conditionsSummary: string;
  notes: string[];
  pageSize: "A6" | "A5" | "A4";
  /** The smallest multiple of the table's step whose rows fit the page. */
  step: number;
  flightHeadings: ColumnHeading[];
  /** Present if a row has a `turnsCell`. */
  turnsHeading?: ColumnHeading;
  windGroups: WindColumnGroup[];
  windUnit: DisplayUnits["wind"];
  rows: RangeCardRow[];
};

type RangeCardOptions = TableRange & { correctionUnit: CorrectionUnit; units: DisplayUnits };

const selectPageSize = (rowCount: number): RangeCard["pageSize"] => {
  if (rowCount <= RANGE_CARD_PANEL_ROW_COUNT) return "A6";
  return rowCount <= 2 * RANGE_CARD_PANEL_ROW_COUNT ? "A5" : "A4";
};

const describeFlightLimits = (
  { transonicDistanceM = 0, subsonicDistanceM = 0, reachM }: FlightLimits,
  maximumM: number,
  unit: DistanceUnit,
): string => {
  const describeMarker = (
    marker: "transonic" | "subsonic" | "reach",
    distanceM: number,
  ): string | false =>
    distanceM > 0 &&
    distanceM < maximumM &&
    i18n.t(`solver.table.markers.${marker}`, { distance: formatDistance(distanceM, unit) });

  return joinSummary([
    describeMarker("transonic", transonicDistanceM),
    describeMarker("subsonic", subsonicDistanceM),
    describeMarker("reach", reachM),
  ]);
};

/** The conditions that a card is solved for. */
export const removeWind = (setup: SolverSetup): SolverSetup => ({
  ...setup,
  input: { ...setup.input, windSpeed: { ...setup.input.windSpeed, text: "0" } },
  trajectoryInput: { ...setup.trajectoryInput, windSpeedMps: 0 },
});

/** The wind columns replace the drop table's windage, which holds for one wind only. */
const omitWindage = <Cell>([range, drop, , ...otherCells]: Cell[]): Cell[] => [
  range,
  drop,
  ...otherCells,
];

/** The texts of the card, for its preview and its PDF. The solver's wind has no part in them. */
export const createRangeCard = (
  setup: SolverSetup,
  limits: FlightLimits,
  { step: tableStep, maximum, correctionUnit, units }: RangeCardOptions,
): RangeCard => {
  const { profile, input, trajectoryInput, boreAngleRad } = removeWind(setup);
  const { rifle, load, zero } = profile;
  const distanceUnit = input.distance.unit;
  const format = { rifle, distanceUnit, correctionUnit, units };

  const lastDistance = Math.min(maximum, convertValue(limits.reachM, "m", distanceUnit));
  const tableRowCount = Math.max(1, Math.ceil(lastDistance / tableStep));
  const step = tableStep * Math.ceil(tableRowCount / MAXIMUM_RANGE_CARD_ROW_COUNT);
  const distancesM = listTableDistances({ step, maximum })
    .slice(1, 1 + MAXIMUM_RANGE_CARD_ROW_COUNT)
    .map((distance) => convertValue(distance, distanceUnit, "m"));

  const flightRows = integrateFlight(
    { ...trajectoryInput, ...UNIT_CROSSWIND },
    boreAngleRad,
    distancesM,
  );
  const windGroups = listWindColumnGroups(trajectoryInput, units.wind);
  const rows = flightRows.map((row): RangeCardRow => {
    const calmRow = scaleCrosswind(row, 0);
    const { elevation } = calculateCorrections(calmRow, rifle);
    return {
      flightCells: omitWindage(formatDropTableRow(calmRow, format)),
      windCells: windGroups.map((group) => formatWindCells(row, group, format)),
      turnsCell: formatTurretTurns(elevation, rifle.travelPerTurn, "short"),
    };
  });

  return {
    title: rifle.name,
    loadSummary: joinSummary([
      describeLoad(load, zero, load.name),
      correctionUnit === "clicks" &&
        i18n.t("rifles.clickSummary", { clickValue: formatQuantity(rifle.clickValue) }),
    ]),
    conditionsSummary: describeSolverInput(input),
    notes: [
      ...listRangeCardNotes(setup, flightRows.at(0), format),
      describeFlightLimits(limits, convertValue(maximum, distanceUnit, "m"), distanceUnit),
    ].filter(Boolean),
    pageSize: selectPageSize(flightRows.length),
    step,
    flightHeadings: omitWindage(listDropTableHeadings(format)),
    turnsHeading: rows.some(({ turnsCell }) => turnsCell)
      ? { title: i18n.t("rifles.turns.title"), unit: rifle.clickValue.unit }
      : undefined,
    windGroups,
    windUnit: units.wind,
    rows,
  };
};
