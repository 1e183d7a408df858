import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useOverlays, useSkippedRecordCount } from "../../hooks";

/** Reports unreadable records when their collection is first read. */
export const useSkippedRecordsToast = (): void => {
  const { t } = useTranslation();
  const { showErrorToast } = useOverlays();
  const count = useSkippedRecordCount();

  useEffect(() => {
    if (count > 0) showErrorToast(t("backup.unreadable.toast", { count }));
  }, [count, showErrorToast, t]);
};
