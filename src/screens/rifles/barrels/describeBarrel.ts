import { type BarrelHistory, convertToLocalDateTime } from "../../../analytics";
import { i18n } from "../../../i18n";
import { formatDay } from "../../../units";
import type { Barrel, Cleaning } from "../../../validation";

const formatRecordDay = (record: Barrel | Cleaning | undefined): string | undefined =>
  record?.date && formatDay(convertToLocalDateTime(record.date, record.utcOffsetMinutes));

export const describeCleaning = (cleaning: Cleaning | undefined): string => {
  const day = formatRecordDay(cleaning);
  return day ? i18n.t("barrels.cleanedOn", { day }) : i18n.t("barrels.neverCleaned");
};

/** Absent for the only barrel that a rifle has had. */
export const describeServicePeriod = ({ barrel, successor }: BarrelHistory): string | undefined => {
  const start = formatRecordDay(barrel);
  const end = formatRecordDay(successor);
  if (start && end) return i18n.t("barrels.period.closed", { start, end });
  if (start) return i18n.t("barrels.period.since", { start });
  return end && i18n.t("barrels.period.until", { end });
};
