import type { SolverDraft, UserPreferences } from "../../validation";
import {
  COLLECTION_NAMES,
  type CollectionName,
  countSkippedRecords,
  type Database,
  getPhotoUri,
  listPhotoNames,
  mapCollections,
  type StoredRecord,
} from "../storage";
import { MAXIMUM_PHOTO_BYTE_COUNT } from "./backupFormat";
import type { ReportProgress } from "./createProgressReporter";

type PhotoFile = { name: string; uri: string; byteCount: number };

/** The content of an export. It has no reference to anything that is omitted. */
export type ExportPlan = {
  preferences: Partial<UserPreferences>;
  solverDraft: SolverDraft | undefined;
  records: Record<CollectionName, StoredRecord[]>;
  photos: PhotoFile[];
  omittedRecordCount: number;
  omittedPhotoCount: number;
};

const omitPhotos = (record: StoredRecord, omittedNames: ReadonlySet<string>): StoredRecord =>
  "photoNames" in record
    ? { ...record, photoNames: listPhotoNames(record).filter((name) => !omittedNames.has(name)) }
    : record;

/** The app lock and the export status belong to the device. */
const getExportedPreferences = (database: Database): Partial<UserPreferences> => {
  const { preferences } = database.store.getState();
  return {
    ...preferences,
    isAppLockEnabled: undefined,
    lastExportAt: undefined,
    unexportedSince: undefined,
    lastZeroId:
      preferences.lastZeroId && database.getRecords("zeros").get(preferences.lastZeroId)?.id,
  };
};

/** Reads every collection and checks the file of every photo. */
export const planExport = async (
  database: Database,
  reportProgress: ReportProgress,
): Promise<ExportPlan> => {
  const photoNames = new Set<string>();
  for (const [index, collection] of COLLECTION_NAMES.entries()) {
    await reportProgress(index / COLLECTION_NAMES.length);
    for (const record of database.getRecords(collection).values()) {
      for (const name of listPhotoNames(record)) photoNames.add(name);
    }
  }

  const photos: PhotoFile[] = [];
  const omittedNames = new Set<string>();
  for (const name of photoNames) {
    const uri = getPhotoUri(database, name);
    const byteCount = database.services.fileSystem.getByteCount(uri);
    if (byteCount && byteCount <= MAXIMUM_PHOTO_BYTE_COUNT) photos.push({ name, uri, byteCount });
    else omittedNames.add(name);
    await reportProgress(1);
  }

  return {
    preferences: getExportedPreferences(database),
    solverDraft: database.store.getState().solverDraft,
    records: mapCollections((name) =>
      [...database.getRecords(name).values()].map((record) => omitPhotos(record, omittedNames)),
    ),
    photos,
    omittedRecordCount: countSkippedRecords(database),
    omittedPhotoCount: omittedNames.size,
  };
};
