import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LoadTestRecords } from "../../../analytics";
import { Button } from "../../../components";
import { useDatabase, useDisplayUnits, usePdfExport } from "../../../hooks";
import { createLoadTestReport } from "../../../services/reports";

export const ExportPdfButton = (records: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const database = useDatabase();
  const units = useDisplayUnits();
  const { isExporting, exportPdf } = usePdfExport(records.test.id);

  return (
    <Button
      className="shrink grow"
      variant="primary"
      label={t("loadDevelopment.result.exportPdf")}
      isBusy={isExporting}
      onPress={() => exportPdf(() => createLoadTestReport(database, records, units))}
    />
  );
};
