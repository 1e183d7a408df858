import type { FileSystem, Services } from "../device";
import { EXPORT_DIRECTORY_NAME } from "../storage";
import { createFileName } from "./createFileName";

/** Within the export directory, which is emptied at launch and by "Delete all data". */
const PICTURE_DIRECTORY_SEGMENTS = [EXPORT_DIRECTORY_NAME, "picture"];

/**
 * Writes a PNG into the cache and opens the share sheet. On Android the receiving app reads the file
 * after the sheet has closed, so the caller deletes it later, with `deleteSharedPictures`.
 */
export const sharePicture = async (
  { fileSystem, sharing }: Pick<Services, "fileSystem" | "sharing">,
  base64: string,
  title: string,
): Promise<void> => {
  const uri = fileSystem.getCacheUri(...PICTURE_DIRECTORY_SEGMENTS, createFileName(title, "png"));
  fileSystem.writeBase64(uri, base64);
  await sharing.shareFile(uri, "image/png");
};

export const deleteSharedPictures = (fileSystem: FileSystem): void =>
  fileSystem.deleteDirectory(fileSystem.getCacheUri(...PICTURE_DIRECTORY_SEGMENTS));
