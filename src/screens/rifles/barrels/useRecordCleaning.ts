import { isToday } from "date-fns/isToday";
import { useTranslation } from "react-i18next";

import type { BarrelHistory } from "../../../analytics";
import { useOverlays, useWriteOperation } from "../../../hooks";
import { type Database, saveRecord } from "../../../services/storage";
import { getDeviceUtcOffsetMinutes } from "../../../validation";

/** A cleaning of today, without a round since, is moved to now instead of being repeated. */
const saveCleaning = (database: Database, history: BarrelHistory): void => {
  const lastCleaning = history.cleaningIntervals.at(0)?.cleaning;
  const isRepeat =
    lastCleaning && isToday(lastCleaning.date) && history.roundCountSinceCleaning === 0;
  const cleaning = isRepeat
    ? lastCleaning
    : { id: database.services.createId(), rifleId: history.barrel.rifleId, notes: "" };
  const date = new Date().toISOString();
  saveRecord(database, "cleanings", {
    ...cleaning,
    date,
    utcOffsetMinutes: getDeviceUtcOffsetMinutes(date),
  });
};

export const useRecordCleaning = (): ((history: BarrelHistory) => void) => {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const runWrite = useWriteOperation();

  return (history) =>
    runWrite(
      (database) => saveCleaning(database, history),
      () => showToast(t("barrels.cleaningSaved")),
    );
};
