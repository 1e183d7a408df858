import { type CollectionName, listPhotoNames } from "./collections";
import type { Database } from "./database";

const COLLECTIONS_WITH_PHOTOS: CollectionName[] = [
  "loadTests",
  "chargeResults",
  "shootingSessions",
];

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

/** Holds one PDF report. If `reportId` is the id of a load test, it is deleted with that test. */
export const getReportDirectoryUri = (database: Database, reportId: string): string =>
  getGenerationsUri(database, String(getActiveGeneration(database)), "reports", reportId);

/** Moves a temporary image into the documents directory and returns its photo name. */
export const storePhoto = async (database: Database, temporaryUri: string): Promise<string> => {
  const { createId, fileSystem } = database.services;
  const photoName = `${createId()}.${/\.png$/i.test(temporaryUri) ? "png" : "jpg"}`;
  database.newPhotoNames.add(photoName);
  await fileSystem.moveFile(temporaryUri, getPhotoUri(database, photoName));
  return photoName;
};

/** Deletes the file of each of `photoNames` that no record names. */
export const deleteUnreferencedPhotos = (
  database: Database,
  photoNames: readonly string[],
): void => {
  if (photoNames.length === 0) return;

  const referencedNames = new Set(
    COLLECTIONS_WITH_PHOTOS.flatMap((name) =>
      [...database.getRecords(name).values()].flatMap(listPhotoNames),
    ),
  );
  for (const photoName of photoNames.filter((name) => !referencedNames.has(name))) {
    database.services.fileSystem.deleteFile(getPhotoUri(database, photoName));
  }
};
