import type { PickedDocument } from "../../types/pickedDocument";
import type { FileSystem } from "../device";
import { attemptCleanup } from "./attemptCleanup";

export const EXPORT_DIRECTORY_NAME = "exports";
export const INCOMING_DIRECTORY_NAME = "incoming";

/** expo-document-picker and expo-print choose the last two names. */
const DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, INCOMING_DIRECTORY_NAME, "DocumentPicker", "Print"];

/** Android keeps such a file if it kills the app while the camera is open. */
const IMAGE_PICKER_PREFIX = "rn_image_picker_lib_temp_";

export const listImagePickerUris = (fileSystem: FileSystem): string[] =>
  fileSystem
    .listEntryNames(fileSystem.getCacheUri())
    .filter((name) => name.startsWith(IMAGE_PICKER_PREFIX))
    .map((name) => fileSystem.getCacheUri(name));

/** Deletes the user data in the cache directory, which also holds files of the system. */
export const deleteTemporaryFiles = (fileSystem: FileSystem): void => {
  for (const name of fileSystem.listEntryNames(fileSystem.getCacheUri())) {
    if (DIRECTORY_NAMES.includes(name)) fileSystem.deleteDirectory(fileSystem.getCacheUri(name));
  }
  for (const uri of listImagePickerUris(fileSystem)) fileSystem.deleteFile(uri);
};

/** Deletes `documents` once `readDocuments` settles, also if it rejects. */
export const consumeDocuments = <Content>(
  fileSystem: FileSystem,
  documents: readonly PickedDocument[],
  readDocuments: () => Promise<Content>,
): Promise<Content> =>
  readDocuments().finally(() => {
    for (const { temporaryUri } of documents)
      attemptCleanup(() => fileSystem.deleteFile(temporaryUri));
  });
