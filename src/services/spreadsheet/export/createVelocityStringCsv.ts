import { convertToLocalDateTime } from "../../../analytics";
import { i18n } from "../../../i18n";
import type { DisplayUnits } from "../../../units/unitSystem";
import type { VelocityString } from "../../../validation";
import { createCsvTable, createQuantityColumn, type CsvTable, formatFlag } from "./csvTable";

export const createVelocityStringCsv = (
  { date, utcOffsetMinutes, readings }: VelocityString,
  loadName: string,
  units: DisplayUnits,
): CsvTable => {
  const [day] = convertToLocalDateTime(date, utcOffsetMinutes).split("T");

  return createCsvTable(
    i18n.t("tables.csv.stringTitle", { day, loadName }),
    readings.map((reading, index) => ({ ...reading, shotNumber: index + 1 })),
    [
      { title: i18n.t("tables.csv.shot"), getCell: ({ shotNumber }) => shotNumber },
      createQuantityColumn(
        i18n.t("tables.csv.velocity"),
        units.velocity,
        ({ velocity }) => velocity,
      ),
      { title: i18n.t("tables.csv.excluded"), getCell: ({ isExcluded }) => formatFlag(isExcluded) },
    ],
  );
};
