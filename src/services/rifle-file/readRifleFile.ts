import { z } from "zod";

import type { PickedDocument } from "../../types/pickedDocument";
import { type SharedRifle, sharedRifleSchema } from "../../validation";
import { BACKUP_FORMAT_NAME } from "../backup/backupFormat";
import type { FileSystem } from "../device";
import { attemptCleanup } from "../storage";
import { parseStoredValue } from "../storage/readStoredValue";
import {
  MAXIMUM_RIFLE_FILE_BYTE_COUNT,
  RIFLE_FILE_FORMAT_NAME,
  RIFLE_FILE_VERSION,
} from "./rifleFileFormat";

export type RifleFileRefusal =
  "backup" | "damaged" | "newer" | "otherFormat" | "tooLarge" | "unreadable";

export type RifleFileResult =
  | { content: SharedRifle; refusal?: undefined }
  | { content?: undefined; refusal: RifleFileRefusal };

const headerSchema = z.looseObject({ format: z.string(), version: z.int().positive().optional() });

export const parseRifleFile = (bytes: Uint8Array): RifleFileResult => {
  const text = new TextDecoder().decode(bytes);
  const file = parseStoredValue(text, headerSchema);
  if (!file) return { refusal: text.includes(RIFLE_FILE_FORMAT_NAME) ? "damaged" : "otherFormat" };
  if (file.format === BACKUP_FORMAT_NAME) return { refusal: "backup" };
  if (file.format !== RIFLE_FILE_FORMAT_NAME) return { refusal: "otherFormat" };
  if (file.version === undefined) return { refusal: "damaged" };
  if (file.version > RIFLE_FILE_VERSION) return { refusal: "newer" };

  const { data: content } = sharedRifleSchema.safeParse(file);
  return content ? { content } : { refusal: "damaged" };
};

/** Does not reject. Deletes the temporary file, also if it is refused. */
export const readRifleFile = async (
  fileSystem: FileSystem,
  { temporaryUri }: PickedDocument,
): Promise<RifleFileResult> => {
  try {
    const byteCount = fileSystem.getByteCount(temporaryUri) ?? 0;
    if (byteCount > MAXIMUM_RIFLE_FILE_BYTE_COUNT) return { refusal: "tooLarge" };
    return parseRifleFile(await fileSystem.readBytes(temporaryUri));
  } catch {
    return { refusal: "unreadable" };
  } finally {
    attemptCleanup(() => fileSystem.deleteFile(temporaryUri));
  }
};
