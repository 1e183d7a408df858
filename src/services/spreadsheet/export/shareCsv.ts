import type { Services } from "../../device";
import { createFileName } from "../../reports/createFileName";
import { EXPORT_DIRECTORY_NAME } from "../../storage/temporaryFiles";
import type { CsvTable } from "./csvTable";
import { formatCsv } from "./formatCsv";

const CSV_DIRECTORY_SEGMENTS = [EXPORT_DIRECTORY_NAME, "csv"];

/** The file stays until the next export or launch, because Android reads it after the sheet closes. */
export const shareCsv = async (
  { fileSystem, locale, sharing }: Pick<Services, "fileSystem" | "locale" | "sharing">,
  table: CsvTable,
): Promise<void> => {
  const uri = fileSystem.getCacheUri(...CSV_DIRECTORY_SEGMENTS, createFileName(table.title, "csv"));
  fileSystem.deleteDirectory(fileSystem.getCacheUri(...CSV_DIRECTORY_SEGMENTS));
  fileSystem.appendText(uri, formatCsv(table, locale.getDecimalSeparator()));
  await sharing.shareFile(uri, "text/csv");
};
