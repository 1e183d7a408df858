import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { type ReportDocument, sharePdf } from "../services/reports";
import { useOverlays } from "./useOverlays";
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
  const { showErrorToast } = useOverlays();
  const [isExporting, setIsExporting] = useState(false);
  // A second tap can arrive before the next render, and Android rejects concurrent shares.
  const isLocked = useRef(false);

  const exportPdf: PdfExport["exportPdf"] = async (createReport, directoryUri) => {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsExporting(true);
    try {
      await sharePdf(services, await createReport(), directoryUri);
    } catch {
      showErrorToast(t("common.pdfFailed"));
    } finally {
      isLocked.current = false;
      setIsExporting(false);
    }
  };

  return { isExporting, exportPdf };
};
