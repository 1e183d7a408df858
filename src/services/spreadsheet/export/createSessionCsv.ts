import { findBestSessionGroup, getSessionGroupAngle } from "../../../analytics";
import { i18n, type TranslationKey } from "../../../i18n";
import { convertQuantity, type Unit } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import type { SessionConditions, SessionGroup, ShootingSession } from "../../../validation";
import type { Database } from "../../storage";
import {
  createCsvTable,
  createQuantityColumn,
  type CsvColumn,
  type CsvTable,
  roundFigure,
} from "./csvTable";
import { listLogColumns } from "./logColumns";

type SessionItem = ShootingSession & { bestGroup: SessionGroup | undefined };
type Column = CsvColumn<SessionItem>;

const createDistancesColumn = (unit: Unit): Column => ({
  title: i18n.t("log.fields.distances"),
  unit,
  getCell: ({ distances }) => {
    const figures = distances.map((distance) => roundFigure(convertQuantity(distance, unit), 1));
    return figures.length === 1 ? figures[0] : figures.join(" | ");
  },
});

const listGroupColumns = (units: DisplayUnits): Column[] => [
  { title: i18n.t("log.fields.groups"), getCell: ({ groups }) => groups.length },
  createQuantityColumn(
    i18n.t("log.fields.bestGroup"),
    units.length,
    ({ bestGroup }) => bestGroup?.size,
  ),
  createQuantityColumn(
    i18n.t("log.fields.bestGroup"),
    "MOA",
    ({ bestGroup }) => bestGroup && getSessionGroupAngle(bestGroup, "MOA"),
  ),
  createQuantityColumn(
    i18n.t("tables.csv.bestGroupDistance"),
    units.distance,
    ({ bestGroup }) => bestGroup?.distance,
  ),
  { title: i18n.t("tables.csv.bestGroupShots"), getCell: ({ bestGroup }) => bestGroup?.shotCount },
];

const createConditionColumn = (
  name: keyof SessionConditions,
  labelKey: TranslationKey,
  unit: Unit,
): Column => createQuantityColumn(i18n.t(labelKey), unit, ({ conditions }) => conditions[name]);

export const createSessionCsv = (
  database: Database,
  sessions: readonly ShootingSession[],
  units: DisplayUnits,
): CsvTable =>
  createCsvTable<SessionItem>(
    i18n.t("tables.csv.sessionsTitle"),
    sessions.map((session) => ({ ...session, bestGroup: findBestSessionGroup([session])?.group })),
    [
      ...listLogColumns(database),
      {
        title: i18n.t("log.fields.load"),
        getCell: ({ loadId }) => loadId && database.getRecords("loads").get(loadId)?.name,
      },
      { title: i18n.t("log.fields.rounds"), getCell: ({ roundCount }) => roundCount },
      { title: i18n.t("log.fields.notes"), getCell: ({ notes }) => notes },
      createDistancesColumn(units.distance),
      ...listGroupColumns(units),
      createConditionColumn("windSpeed", "solver.wind.speed", units.wind),
      createConditionColumn("windDirection", "solver.wind.direction", "°"),
      createConditionColumn("temperature", "solver.air.temperature", units.temperature),
      createConditionColumn("humidity", "solver.air.humidity", "%"),
      createConditionColumn("altitude", "solver.air.altitude", units.altitude),
      createConditionColumn("shotAngle", "solver.air.shotAngle", "°"),
      createConditionColumn("pressure", "solver.air.pressure", units.pressure),
    ],
  );
