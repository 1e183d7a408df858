import type { SharedRifle } from "../../validation";
import type { Services } from "../device";
import { createFileName } from "../reports";
import { shareTextFile } from "../reports/shareTextFile";
import { RIFLE_FILE_FORMAT_NAME, RIFLE_FILE_VERSION } from "./rifleFileFormat";

export const serialiseRifleFile = (content: SharedRifle): string =>
  JSON.stringify({ format: RIFLE_FILE_FORMAT_NAME, version: RIFLE_FILE_VERSION, ...content });

/** Replaces the previous rifle file in the cache and opens the share sheet. */
export const shareRifleFile = async (
  services: Pick<Services, "fileSystem" | "sharing">,
  content: SharedRifle,
  title: string,
): Promise<void> =>
  shareTextFile(services, {
    directoryName: "rifle",
    fileName: createFileName(title, "boreline.json"),
    mimeType: "application/json",
    text: serialiseRifleFile(content),
  });
