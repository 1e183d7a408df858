import { findBestSessionGroup, getSessionGroupAngle } from "../../../analytics";
import { i18n, type TranslationKey } from "../../../i18n";
import { convertQuantity, type Quantity } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import {
  DISTANCE_RULE,
  getDefaultUnit,
  getThousandsPolicy,
  type QuantityRule,
  SESSION_CONDITION_FIELDS,
  SESSION_GROUP_SIZE_RULE,
  type ShootingSession,
} from "../../../validation";
import { type Database, findRecordName } from "../../storage";
import {
  createCsvTable,
  createQuantityColumn,
  type CsvColumn,
  type CsvTable,
  roundFigure,
} from "./csvTable";
import { listLogColumns } from "./logColumns";

/** `listDetailReaders` reads the columns after the notes back. */
export const createSessionCsv = (
  database: Database,
  sessions: readonly ShootingSession[],
  units: DisplayUnits,
): CsvTable => {
  const createListColumn = (
    labelKey: TranslationKey,
    rule: QuantityRule,
    listQuantities: (session: ShootingSession) => Quantity[],
  ): CsvColumn<ShootingSession> => {
    const unit = getDefaultUnit(rule, units);
    // The import would read an altitude of 3.048 m as 3048 m.
    const fractionDigits = getThousandsPolicy(rule) === "always" ? 2 : undefined;
    return {
      title: i18n.t(labelKey),
      unit,
      getCell: (session) =>
        listQuantities(session).map((quantity) =>
          roundFigure(convertQuantity(quantity, unit), fractionDigits),
        ),
    };
  };

  return createCsvTable<ShootingSession>(i18n.t("tables.csv.sessionsTitle"), sessions, [
    ...listLogColumns(database),
    {
      title: i18n.t("log.fields.load"),
      getCell: ({ loadId }) => findRecordName(database, "loads", loadId),
    },
    { title: i18n.t("log.fields.rounds"), getCell: ({ roundCount }) => roundCount },
    { title: i18n.t("log.fields.notes"), getCell: ({ notes }) => notes },
    createListColumn("log.fields.distances", DISTANCE_RULE, ({ distances }) => distances),
    createListColumn("tables.csv.groupDistances", DISTANCE_RULE, ({ groups }) =>
      groups.map(({ distance }) => distance),
    ),
    {
      title: i18n.t("tables.csv.groupShots"),
      getCell: ({ groups }) => groups.map(({ shotCount }) => shotCount),
    },
    createListColumn("tables.csv.groupSizes", SESSION_GROUP_SIZE_RULE, ({ groups }) =>
      groups.map(({ size }) => size),
    ),
    createQuantityColumn(i18n.t("log.fields.bestGroup"), "MOA", (session) => {
      const bestGroup = findBestSessionGroup([session])?.group;
      return bestGroup && getSessionGroupAngle(bestGroup, "MOA");
    }),
    ...SESSION_CONDITION_FIELDS.map(({ name, labelKey, rule }) =>
      createListColumn(labelKey, rule, ({ conditions }) => {
        const quantity = conditions[name];
        return quantity ? [quantity] : [];
      }),
    ),
  ]);
};
