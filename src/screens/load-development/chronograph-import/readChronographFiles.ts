import { i18n } from "../../../i18n";
import { type ChronographFile, parseChronographFile } from "../../../services/chronograph";
import type { FileSystem } from "../../../services/device";
import { describeFileError, readTableBytes, RefusedFileError } from "../../../services/tables";
import type { PickedDocument } from "../../../types/pickedDocument";

const MAXIMUM_FILE_COUNT = 50;

export type PickedFile = ChronographFile & { fileName: string };

export type ReadResult = {
  files: PickedFile[];
  /** A translated message for each file that was refused. */
  refusals: string[];
};

/** Rejects with a `RefusedFileError` unless at least one of `documents` is readable. */
export const readChronographFiles = async (
  fileSystem: FileSystem,
  documents: readonly PickedDocument[],
): Promise<ReadResult> => {
  if (documents.length > MAXIMUM_FILE_COUNT) {
    const refusal = i18n.t("chronograph.file.tooMany", { maximum: MAXIMUM_FILE_COUNT });
    throw new RefusedFileError("tooManyFiles", refusal);
  }

  const result: ReadResult = { files: [], refusals: [] };
  for (const { temporaryUri, fileName } of documents) {
    try {
      const file = await parseChronographFile(await readTableBytes(fileSystem, temporaryUri));
      result.files.push({ ...file, fileName });
    } catch (error) {
      const message = describeFileError(error);
      const values = { fileName, message };
      result.refusals.push(
        documents.length > 1 ? i18n.t("chronograph.file.namedRefusal", values) : message,
      );
    }
  }
  if (result.files.length === 0)
    throw new RefusedFileError("noReadableFile", result.refusals.join("\n\n"));
  return result;
};
