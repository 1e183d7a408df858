import type { Services } from "../device";
import { createFileName } from "./createFileName";
import { renderDocument, type ReportDocument } from "./renderDocument";

/**
 * Prints `report`, keeps it as the only file in `directoryUri` and opens the share sheet.
 * If printing fails, the directory is unchanged.
 */
export const sharePdf = async (
  { fileSystem, printer, sharing }: Pick<Services, "fileSystem" | "printer" | "sharing">,
  report: ReportDocument,
  directoryUri: string,
): Promise<void> => {
  const temporaryUri = await printer.printToFile(renderDocument(report), report.pageLayout);
  const uri = `${directoryUri}/${encodeURIComponent(createFileName(report.title, "pdf"))}`;

  fileSystem.deleteDirectory(directoryUri);
  await fileSystem.moveFile(temporaryUri, uri);
  await sharing.shareFile(uri, "application/pdf");
};
