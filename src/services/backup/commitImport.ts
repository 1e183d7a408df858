import {
  attemptCleanup,
  COLLECTION_NAMES,
  type Database,
  deleteInactiveGenerations,
  getRecordKey,
  getSingletonKey,
  SCHEMA_VERSION,
} from "../storage";
import { guardWrite } from "./backupError";
import type { ReportProgress } from "./createProgressReporter";
import type { StagedImport } from "./stageImport";

const WRITES_PER_STEP = 200;

type StorageEntry = { key: string; value: unknown };

const listStorageEntries = (
  { generation, content }: StagedImport,
  isAppLockEnabled: boolean,
): StorageEntry[] => {
  const { exportedAt, solverDraft, records } = content;
  const preferences = { ...content.preferences, isAppLockEnabled, lastExportAt: exportedAt };

  return [
    { key: getSingletonKey(generation, "schemaVersion"), value: SCHEMA_VERSION },
    { key: getSingletonKey(generation, "preferences"), value: preferences },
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
  const { isAppLockEnabled } = database.store.getState().preferences;
  const entries = listStorageEntries(stagedImport, isAppLockEnabled);

  try {
    for (const [index, { key, value }] of entries.entries()) {
      if (index % WRITES_PER_STEP === 0) await reportProgress(index / entries.length);
      guardWrite(() => database.services.keyValueStore.set(key, JSON.stringify(value)));
    }
    guardWrite(() => database.switchGeneration(stagedImport.generation));
  } finally {
    attemptCleanup(() => deleteInactiveGenerations(database));
  }
};
