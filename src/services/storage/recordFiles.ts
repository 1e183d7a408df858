import { COLLECTION_NAMES, COLLECTIONS } from "./collections";
import type { Database } from "./database";
import { removeGpsTags } from "./removeGpsTags";
import { getCollectionPrefix, getUnusedPhotoPrefix } from "./storageKeys";

const PHOTO_LIST_PATTERN = /"photoNames":\[[^\]]+/;

/** Each generation has its own directory, so that an import can replace the files with the records. */
export const getGenerationsUri = (database: Database, ...segments: string[]): string =>
  database.services.fileSystem.getDocumentUri("generations", ...segments);

const getActiveGeneration = (database: Database): number => database.store.getState().generation;

export const getPhotoUri = (
  database: Database,
  photoName: string,
  generation: number = getActiveGeneration(database),
): string => getGenerationsUri(database, String(generation), "photos", photoName);

/** The names of the photo files, whether or not a record names them. */
export const listPhotoFileNames = (database: Database): string[] =>
  database.services.fileSystem.listEntryNames(
    getGenerationsUri(database, String(getActiveGeneration(database)), "photos"),
  );

/** Holds one PDF report. If `reportId` is the id of a record, it is deleted with that record. */
export const getReportDirectoryUri = (database: Database, reportId: string): string =>
  getGenerationsUri(database, String(getActiveGeneration(database)), "reports", reportId);

/** In the directory of the generation, so that an import and Delete all data remove it. */
export const getFormDraftUri = (database: Database): string =>
  getGenerationsUri(database, String(getActiveGeneration(database)), "form-draft.json");

export const hasFormDraft = (database: Database): boolean =>
  database.services.fileSystem.getByteCount(getFormDraftUri(database)) !== undefined;

/** Deletes the reports of `recordIds` after the current transaction. */
export const releaseReports = (database: Database, recordIds: readonly string[]): void =>
  database.runTransaction(({ cleanups }) => {
    for (const id of recordIds) {
      cleanups.push(() =>
        database.services.fileSystem.deleteDirectory(getReportDirectoryUri(database, id)),
      );
    }
  });

const getUnusedPhotoKey = (database: Database, photoName: string): string =>
  getUnusedPhotoPrefix(getActiveGeneration(database)) + photoName;

/** Moves a temporary image into the documents directory and returns its photo name. */
export const storePhoto = async (database: Database, temporaryUri: string): Promise<string> => {
  const { createId, fileSystem } = database.services;
  const photoName = `${createId()}.${/\.png$/i.test(temporaryUri) ? "png" : "jpg"}`;
  database.newPhotoNames.add(photoName);
  database.journal.commitChanges(new Map([[getUnusedPhotoKey(database, photoName), "true"]]));
  await fileSystem.moveFile(temporaryUri, getPhotoUri(database, photoName));
  await removeGpsTags(fileSystem, getPhotoUri(database, photoName));
  return photoName;
};

/**
 * Returns the names of the images that could be stored. For an iCloud photo that it cannot download,
 * the iOS picker returns the URI of a file that it never wrote.
 */
export const storePhotos = async (
  database: Database,
  temporaryUris: readonly string[],
): Promise<string[]> => {
  const results = await Promise.allSettled(temporaryUris.map((uri) => storePhoto(database, uri)));
  return results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
};

/**
 * Deletes the file of each of `photoNames` that no record names. It searches the stored text, so
 * that an unreadable record keeps its photos. While a form draft may name them, it deletes none.
 */
export const deleteUnreferencedPhotos = (
  database: Database,
  photoNames: readonly string[],
): void => {
  if (photoNames.length === 0 || hasFormDraft(database)) return;

  const { journal } = database;
  const photoListText = COLLECTION_NAMES.filter((name) => COLLECTIONS[name].hasPhotos)
    .flatMap((name) => journal.listKeys(getCollectionPrefix(getActiveGeneration(database), name)))
    .map((key) => journal.getString(key)?.match(PHOTO_LIST_PATTERN))
    .join("");

  for (const photoName of photoNames) {
    if (photoListText.includes(`"${photoName}"`)) continue;
    database.services.fileSystem.deleteFile(getPhotoUri(database, photoName));
  }
  journal.commitChanges(
    new Map(photoNames.map((name) => [getUnusedPhotoKey(database, name), null])),
  );
};

/** Marks photos as named by a record of the current transaction. */
export const retainPhotos = (database: Database, photoNames: readonly string[]): void =>
  database.runTransaction(({ changes }) => {
    for (const name of photoNames) changes.set(getUnusedPhotoKey(database, name), null);
  });

/** Deletes photos after the current transaction, except those that a record still names. */
export const releasePhotos = (database: Database, photoNames: readonly string[]): void =>
  database.runTransaction(({ changes, cleanups }) => {
    for (const name of photoNames) changes.set(getUnusedPhotoKey(database, name), "true");
    cleanups.push(() => deleteUnreferencedPhotos(database, photoNames));
  });

/** Deletes the photos that an earlier run left in an unsaved form, or released and did not delete. */
export const deleteAbandonedPhotos = (database: Database): void => {
  const prefix = getUnusedPhotoPrefix(getActiveGeneration(database));
  const photoNames = database.journal.listKeys(prefix).map((key) => key.slice(prefix.length));
  deleteUnreferencedPhotos(
    database,
    photoNames.filter((name) => !database.newPhotoNames.has(name)),
  );
};
