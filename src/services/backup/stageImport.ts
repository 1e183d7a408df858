import {
  attemptCleanup,
  type ContentCounts,
  type Database,
  deleteObsoleteGenerations,
  findUnusedGeneration,
  getPhotoUri,
  mapCollections,
  markGenerationObsolete,
} from "../storage";
import { assertAvailableSpace, BackupError, guardWrite } from "./backupError";
import { BASE64_LENGTH_PER_BYTE, MAXIMUM_FILE_BYTE_COUNT } from "./backupFormat";
import { BackupReader } from "./backupReader";
import type { BackupContent } from "./contentBuilder";
import type { ReportProgress } from "./createProgressReporter";

const CHUNK_BYTE_COUNT = 256 * 1024;

/** A valid backup whose photos are in the directory of the inactive `generation`. */
export type StagedImport = { generation: number; content: BackupContent; byteCount: number };

export const countStagedContent = ({ content }: StagedImport): ContentCounts => ({
  ...mapCollections((name) => content.records[name].size),
  photos: content.photoCount,
});

export const discardStagedImport = (database: Database): void =>
  attemptCleanup(() => deleteObsoleteGenerations(database));

/** Validates the whole file at `uri` in one pass. The data in use is not changed. */
export const stageImport = async (
  database: Database,
  uri: string,
  reportProgress: ReportProgress,
): Promise<StagedImport> => {
  const { fileSystem } = database.services;
  const byteCount = fileSystem.getByteCount(uri);
  if (byteCount === undefined) throw new BackupError({ reason: "readFailed" });
  if (byteCount === 0) throw new BackupError({ reason: "emptyFile" });
  if (byteCount > MAXIMUM_FILE_BYTE_COUNT) {
    throw new BackupError({ reason: "fileTooLarge", byteCount: MAXIMUM_FILE_BYTE_COUNT });
  }

  discardStagedImport(database);
  assertAvailableSpace(fileSystem, byteCount / BASE64_LENGTH_PER_BYTE);
  // The mark stays until the switch, so that a clean-up deletes an unfinished import.
  const generation = findUnusedGeneration(database);
  guardWrite(() => markGenerationObsolete(database, generation));
  const backupReader = new BackupReader((name, base64) =>
    guardWrite(() => fileSystem.writeBase64(getPhotoUri(database, name, generation), base64)),
  );

  const fileReader = fileSystem.openReader(uri);
  try {
    let offset = 0;
    let chunk: Uint8Array;
    do {
      await reportProgress(offset / byteCount);
      chunk = fileReader.readBytes(CHUNK_BYTE_COUNT);
      backupReader.readChunk(chunk);
      offset += chunk.length;
    } while (chunk.length > 0);
    return { generation, content: backupReader.getContent(), byteCount };
  } catch (error) {
    discardStagedImport(database);
    throw error;
  } finally {
    fileReader.close();
  }
};
