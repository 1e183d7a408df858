import { i18n } from "../../../i18n";
import type { DisplayUnits } from "../../../units/unitSystem";
import type { FieldEntry } from "../../../validation";
import type { SeasonSelection } from "../../reports/log";
import { formatSeason } from "../../reports/log/describeCull";
import type { Database } from "../../storage";
import { createCsvTable, createQuantityColumn, type CsvColumn, type CsvTable } from "./csvTable";
import { listLogColumns } from "./logColumns";

const listCoordinateColumns = (): CsvColumn<FieldEntry>[] =>
  (["latitude", "longitude"] as const).map((axis) => ({
    title: i18n.t(`tables.csv.${axis}`),
    unit: "°",
    getCell: ({ coordinates }) => coordinates && Number(coordinates[axis]),
  }));

export const createFieldLogCsv = (
  database: Database,
  { season, entries }: SeasonSelection,
  { units, includesCoordinates }: { units: DisplayUnits; includesCoordinates: boolean },
): CsvTable =>
  createCsvTable<FieldEntry>(
    `${i18n.t("log.sections.fieldLog")} ${formatSeason(season)}`,
    entries,
    [
      ...listLogColumns(database),
      {
        title: i18n.t("log.fields.outcome"),
        getCell: ({ outcome }) => i18n.t(`log.outcomes.${outcome}`),
      },
      createQuantityColumn(
        i18n.t("log.fields.distance"),
        units.distance,
        ({ distance }) => distance,
      ),
      { title: i18n.t("log.animal.species"), getCell: ({ species }) => species },
      {
        title: i18n.t("log.animal.sex"),
        getCell: ({ sex }) => sex && i18n.t(`log.animal.sexes.${sex}`),
      },
      {
        title: i18n.t("log.report.columns.age"),
        getCell: ({ ageClass }) => ageClass && i18n.t(`log.animal.ageClasses.${ageClass}`),
      },
      createQuantityColumn(
        i18n.t("log.report.columns.weight"),
        units.carcassWeight,
        ({ carcassWeight }) => carcassWeight,
      ),
      { title: i18n.t("log.animal.tag"), getCell: ({ tag }) => tag },
      { title: i18n.t("log.fields.note"), getCell: ({ note }) => note },
      ...(includesCoordinates ? listCoordinateColumns() : []),
    ],
  );
