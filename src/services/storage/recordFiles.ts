import { type CollectionName, listPhotoNames } from "./collections";
import type { Database } from "./database";

const COLLECTIONS_WITH_PHOTOS: CollectionName[] = [
  "loadTests",
  "chargeResults",
  "shootingSessions",
];

/** Each generation has its own directory, so that an import can replace the files with the records. */
const getGenerationUri = (database: Database, ...segments: string[]): string =>
  database.services.fileSystem.getDocumentUri(
    "generations",
    String(database.store.getState().generation),
    ...segments,
  );

export const getPhotoUri = (database: Database, photoName: string): string =>
  getGenerationUri(database, "photos", photoName);

/** Holds the PDF report of one load test, and is deleted with that test. */
export const getReportDirectoryUri = (database: Database, testId: string): string =>
  getGenerationUri(database, "reports", testId);

/** Moves a temporary image into the documents directory and returns its photo name. */
export const storePhoto = async (database: Database, temporaryUri: string): Promise<string> => {
  const { createId, fileSystem } = database.services;
  const photoName = `${createId()}.${/\.png$/i.test(temporaryUri) ? "png" : "jpg"}`;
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
