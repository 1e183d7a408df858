import type { SharedRifle } from "../../validation";
import type { Services } from "../device";
import { createFileName } from "../reports";
import { EXPORT_DIRECTORY_NAME } from "../storage";
import { RIFLE_FILE_FORMAT_NAME, RIFLE_FILE_VERSION } from "./rifleFileFormat";

/** Within the export directory, which is emptied at launch and by "Delete all data". */
const DIRECTORY_SEGMENTS = [EXPORT_DIRECTORY_NAME, "rifle"];

export const serialiseRifleFile = (content: SharedRifle): string =>
  JSON.stringify({ format: RIFLE_FILE_FORMAT_NAME, version: RIFLE_FILE_VERSION, ...content });

/** Replaces the previous rifle file in the cache and opens the share sheet. */
export const shareRifleFile = async (
  { fileSystem, sharing }: Pick<Services, "fileSystem" | "sharing">,
  content: SharedRifle,
  title: string,
): Promise<void> => {
  const uri = fileSystem.getCacheUri(...DIRECTORY_SEGMENTS, createFileName(title, "boreline.json"));
  fileSystem.deleteDirectory(fileSystem.getCacheUri(...DIRECTORY_SEGMENTS));
  fileSystem.appendText(uri, serialiseRifleFile(content));
  await sharing.shareFile(uri, "application/json");
};
