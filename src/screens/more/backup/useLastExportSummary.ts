import { useTranslation } from "react-i18next";

import { usePreference } from "../../../hooks";
import { formatDayAndTime } from "../../../units";

export const useLastExportSummary = (): string => {
  const { t } = useTranslation();
  const lastExportAt = usePreference("lastExportAt");

  return lastExportAt
    ? t("backup.lastExport.summary", { date: formatDayAndTime(lastExportAt) })
    : t("backup.lastExport.neverSummary");
};
