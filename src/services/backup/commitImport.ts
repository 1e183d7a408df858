import {
  attemptCleanup,
  COLLECTION_NAMES,
  type Database,
  deleteObsoleteGenerations,
  getRecordKey,
  getSingletonKey,
  planGenerationSwitch,
} from "../storage";
import { guardWrite } from "./backupError";
import type { ReportProgress } from "./createProgressReporter";
import type { StagedImport } from "./stageImport";

const WRITES_PER_STEP = 200;

type StorageEntry = { key: string; value: unknown };

const listStorageEntries = ({ generation, content }: StagedImport): StorageEntry[] => {
  const { solverDraft, records } = content;

  return [
    { key: getSingletonKey(generation, "solverDraft"), value: solverDraft },
    ...COLLECTION_NAMES.flatMap((name) =>
      [...records[name]].map(([id, value]) => ({ key: getRecordKey(generation, name, id), value })),
    ),
  ].filter(({ value }) => value !== undefined);
};

/**
 * Writes the records of `stagedImport` beside the data in use, and then switches to them in one
 * write. If it rejects, the old data is still in use. The app lock keeps its setting.
 */
export const commitImport = async (
  database: Database,
  stagedImport: StagedImport,
  reportProgress: ReportProgress,
): Promise<void> => {
  const { generation, content } = stagedImport;
  const preferences = { ...content.preferences, lastExportAt: content.exportedAt };
  const entries = listStorageEntries(stagedImport);

  try {
    for (let index = 0; index < entries.length; index += WRITES_PER_STEP) {
      await reportProgress(index / entries.length);
      const batch = entries.slice(index, index + WRITES_PER_STEP);
      const changes = new Map(batch.map(({ key, value }) => [key, JSON.stringify(value)]));
      guardWrite(() => database.journal.commitChanges(changes));
    }
    guardWrite(() =>
      database.journal.commitChanges(planGenerationSwitch(database, generation, preferences)),
    );
    database.reloadState();
  } finally {
    attemptCleanup(() => deleteObsoleteGenerations(database));
  }
};
