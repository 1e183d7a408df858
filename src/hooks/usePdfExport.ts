import { useTranslation } from "react-i18next";

import { type ReportDocument, sharePdf } from "../services/reports";
import { useFileExport } from "./useFileExport";
import { useServices } from "./useServices";

type PdfExport = {
  isExporting: boolean;
  /** The PDF replaces the content of `directoryUri`. A failure shows a toast and does not reject. */
  exportPdf: (
    createReport: () => ReportDocument | Promise<ReportDocument>,
    directoryUri: string,
  ) => Promise<void>;
};

export const usePdfExport = (): PdfExport => {
  const { t } = useTranslation();
  const services = useServices();
  const { isExporting, runExport } = useFileExport(t("common.pdfFailed"));

  return {
    isExporting,
    exportPdf: (createReport, directoryUri) =>
      runExport(async () => sharePdf(services, await createReport(), directoryUri)),
  };
};
