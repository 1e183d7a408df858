import { sum } from "d3-array";
import { format } from "date-fns/format";

import type { FileSystem } from "../device";
import {
  attemptCleanup,
  COLLECTION_NAMES,
  EXPORT_DIRECTORY_NAME,
  SCHEMA_VERSION,
} from "../storage";
import { assertAvailableSpace, BackupError, guardWrite } from "./backupError";
import {
  BACKUP_FORMAT_NAME,
  BASE64_LENGTH_PER_BYTE,
  MAXIMUM_FILE_BYTE_COUNT,
} from "./backupFormat";
import type { ReportProgress } from "./createProgressReporter";
import type { ExportPlan } from "./planExport";

const RECORDS_PER_WRITE = 200;

export type BackupFile = { uri: string; exportedAt: string };

/** Each array element has its own line. */
const getSeparator = (index: number): string => (index === 0 ? "\n" : ",\n");

const writeContent = async (
  fileSystem: FileSystem,
  { uri, exportedAt }: BackupFile,
  { preferences, solverDraft, records, photos }: ExportPlan,
  reportProgress: ReportProgress,
): Promise<void> => {
  const batchCount = sum(Object.values(records), ({ length }) =>
    Math.ceil(length / RECORDS_PER_WRITE),
  );
  let completedStepCount = 0;
  const completeStep = (): Promise<void> => {
    completedStepCount += 1;
    return reportProgress(completedStepCount / (batchCount + photos.length));
  };
  const appendText = (text: string): void => guardWrite(() => fileSystem.appendText(uri, text));

  const header = { format: BACKUP_FORMAT_NAME, schemaVersion: SCHEMA_VERSION, exportedAt };
  appendText(JSON.stringify({ ...header, preferences, solverDraft }).slice(0, -"}".length));

  for (const name of COLLECTION_NAMES) {
    appendText(`,\n"${name}":[`);
    for (let index = 0; index < records[name].length; index += RECORDS_PER_WRITE) {
      const batch = records[name].slice(index, index + RECORDS_PER_WRITE);
      appendText(getSeparator(index) + batch.map((record) => JSON.stringify(record)).join(",\n"));
      await completeStep();
    }
    appendText("]");
  }

  appendText(',\n"photos":[');
  for (const [index, photo] of photos.entries()) {
    // Neither a photo name nor base64 has a character that JSON escapes.
    const base64 = await fileSystem.readBase64(photo.uri);
    appendText(`${getSeparator(index)}{"name":"${photo.name}","base64":"${base64}"}`);
    await completeStep();
  }
  appendText("]}\n");
};

/**
 * Writes `plan` to the cache directory, replacing the previous export. The file outlives the share
 * sheet, because an Android app may read it after the sheet has closed.
 */
export const writeBackup = async (
  fileSystem: FileSystem,
  plan: ExportPlan,
  reportProgress: ReportProgress,
): Promise<BackupFile> => {
  const exportedAt = new Date().toISOString();
  const fileName = `${BACKUP_FORMAT_NAME}-${format(exportedAt, "yyyy-MM-dd-HHmmss")}.json`;
  const file = { uri: fileSystem.getCacheUri(EXPORT_DIRECTORY_NAME, fileName), exportedAt };
  const deleteExports = (): void =>
    fileSystem.deleteDirectory(fileSystem.getCacheUri(EXPORT_DIRECTORY_NAME));

  guardWrite(deleteExports);
  const base64Length = sum(plan.photos, (photo) => photo.byteCount) * BASE64_LENGTH_PER_BYTE;
  assertAvailableSpace(fileSystem, base64Length);

  try {
    await writeContent(fileSystem, file, plan, reportProgress);
    if ((fileSystem.getByteCount(file.uri) ?? 0) > MAXIMUM_FILE_BYTE_COUNT) {
      throw new BackupError({ reason: "fileTooLarge", byteCount: MAXIMUM_FILE_BYTE_COUNT });
    }
    return file;
  } catch (error) {
    attemptCleanup(deleteExports);
    throw error;
  }
};
