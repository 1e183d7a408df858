import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFileExport, useServices } from "../../hooks";
import { type CsvTable, shareCsv } from "../../services/spreadsheet";
import { Button } from "../button/Button";

type Props = { createTable: () => CsvTable; className?: string };

export const ExportCsvButton = ({ createTable, className }: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const { isExporting, runExport } = useFileExport(t("tables.csv.failed"));

  return (
    <Button
      className={className}
      variant="subtle"
      icon={FileSpreadsheet}
      label={t("tables.csv.export")}
      isBusy={isExporting}
      onPress={() => runExport(() => shareCsv(services, createTable()))}
    />
  );
};
