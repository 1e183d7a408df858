import type { Services } from "../../device";
import { createFileName } from "../../reports/createFileName";
import { shareTextFile } from "../../reports/shareTextFile";
import type { CsvTable } from "./csvTable";
import { formatCsv } from "./formatCsv";

export const shareCsv = async (
  services: Pick<Services, "fileSystem" | "locale" | "sharing">,
  table: CsvTable,
): Promise<void> =>
  shareTextFile(services, {
    directoryName: "csv",
    fileName: createFileName(table.title, "csv"),
    mimeType: "text/csv",
    text: formatCsv(table, services.locale.getDecimalSeparator()),
  });
