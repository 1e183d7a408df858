import type { Services } from "../device";
import { EXPORT_DIRECTORY_NAME } from "../storage/temporaryFiles";

type TextFile = {
  /** Within the export directory, which is emptied at launch and by "Delete all data". */
  directoryName: string;
  fileName: string;
  mimeType: string;
  text: string;
};

/**
 * Writes the only file of its directory and opens the share sheet. The file stays until the next
 * export or launch, because Android reads it after the sheet closes.
 */
export const shareTextFile = async (
  { fileSystem, sharing }: Pick<Services, "fileSystem" | "sharing">,
  { directoryName, fileName, mimeType, text }: TextFile,
): Promise<void> => {
  const uri = fileSystem.getCacheUri(EXPORT_DIRECTORY_NAME, directoryName, fileName);
  fileSystem.deleteDirectory(fileSystem.getCacheUri(EXPORT_DIRECTORY_NAME, directoryName));
  fileSystem.appendText(uri, text);
  await sharing.shareFile(uri, mimeType);
};
