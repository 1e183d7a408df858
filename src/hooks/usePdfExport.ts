import { useTranslation } from "react-i18next";

import { type ReportDocument, sharePdf } from "../services/reports";
import { getReportDirectoryUri } from "../services/storage";
import { useDatabase } from "./useDatabase";
import { useFileExport } from "./useFileExport";
import { useServices } from "./useServices";

type PdfExport = {
  isExporting: boolean;
  /** A failure shows a toast and does not reject. */
  exportPdf: (createReport: () => ReportDocument | Promise<ReportDocument>) => Promise<void>;
};

/** A PDF replaces the last one of `reportId`, and is deleted with the record of that id. */
export const usePdfExport = (reportId: string): PdfExport => {
  const { t } = useTranslation();
  const services = useServices();
  const database = useDatabase();
  const { isExporting, runExport } = useFileExport(t("common.pdfFailed"));

  return {
    isExporting,
    exportPdf: (createReport) => {
      const directoryUri = getReportDirectoryUri(database, reportId);
      return runExport(async () => sharePdf(services, await createReport(), directoryUri));
    },
  };
};
