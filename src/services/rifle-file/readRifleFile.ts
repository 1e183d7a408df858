import { z } from "zod";

import { i18n } from "../../i18n";
import type { PickedDocument } from "../../types/pickedDocument";
import { formatByteCount } from "../../units";
import { type SharedRifle, sharedRifleSchema } from "../../validation";
import { BACKUP_FORMAT_NAME } from "../backup/backupFormat";
import type { FileSystem } from "../device";
import { parseStoredValue } from "../storage/readStoredValue";
import { RefusedFileError } from "../tables";
import {
  MAXIMUM_RIFLE_FILE_BYTE_COUNT,
  RIFLE_FILE_FORMAT_NAME,
  RIFLE_FILE_VERSION,
} from "./rifleFileFormat";

class RifleFileError extends RefusedFileError<
  "backup" | "damaged" | "newer" | "otherFormat" | "tooLarge"
> {
  constructor(code: RifleFileError["code"]) {
    const limit = formatByteCount(MAXIMUM_RIFLE_FILE_BYTE_COUNT);
    super(code, i18n.t(`rifles.file.import.refusals.${code}`, { limit }));
  }
}

const headerSchema = z.looseObject({ format: z.string(), version: z.int().positive().optional() });

/** Throws a `RefusedFileError` for anything but a whole rifle file of a known version. */
export const parseRifleFile = (bytes: Uint8Array): SharedRifle => {
  const text = new TextDecoder().decode(bytes);
  const file = parseStoredValue(text, headerSchema);
  if (!file)
    throw new RifleFileError(text.includes(RIFLE_FILE_FORMAT_NAME) ? "damaged" : "otherFormat");
  if (file.format === BACKUP_FORMAT_NAME) throw new RifleFileError("backup");
  if (file.format !== RIFLE_FILE_FORMAT_NAME) throw new RifleFileError("otherFormat");
  if (file.version === undefined) throw new RifleFileError("damaged");
  if (file.version > RIFLE_FILE_VERSION) throw new RifleFileError("newer");

  const { data: content } = sharedRifleSchema.safeParse(file);
  if (!content) throw new RifleFileError("damaged");
  return content;
};

/** Refuses a file by its size before reading it into memory. */
export const readRifleFile = async (
  fileSystem: FileSystem,
  { temporaryUri }: PickedDocument,
): Promise<SharedRifle> => {
  const byteCount = fileSystem.getByteCount(temporaryUri) ?? 0;
  if (byteCount > MAXIMUM_RIFLE_FILE_BYTE_COUNT) throw new RifleFileError("tooLarge");
  return parseRifleFile(await fileSystem.readBytes(temporaryUri));
};
