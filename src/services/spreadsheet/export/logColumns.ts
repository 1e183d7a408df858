import { getLocalDateTime, type LogRecord } from "../../../analytics";
import { i18n } from "../../../i18n";
import { type Database, findRecordName } from "../../storage";
import type { CsvColumn } from "./csvTable";

/** The local date and time, the venue and the rifle of a session or a field entry. */
export const listLogColumns = (database: Database): CsvColumn<LogRecord>[] => [
  {
    title: i18n.t("log.fields.date"),
    getCell: (record) => ({ isoText: getLocalDateTime(record).split("T")[0] }),
  },
  {
    title: i18n.t("log.fields.time"),
    getCell: (record) => ({ isoText: getLocalDateTime(record).split("T")[1] }),
  },
  {
    title: i18n.t("log.fields.venue"),
    getCell: ({ venueId }) => findRecordName(database, "venues", venueId),
  },
  {
    title: i18n.t("log.fields.rifle"),
    getCell: ({ rifleId }) => findRecordName(database, "rifles", rifleId),
  },
];
