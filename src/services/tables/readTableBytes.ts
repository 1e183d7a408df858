import type { PickedDocument } from "../../types/pickedDocument";
import type { FileSystem } from "../device";
import { attemptCleanup } from "../storage/attemptCleanup";
import { assertTableFileSize } from "./readTableFile";

/** Refuses a file by its size, with a `TableFileError`, before reading it into memory. */
export const readTableBytes = async (fileSystem: FileSystem, uri: string): Promise<Uint8Array> => {
  assertTableFileSize(fileSystem.getByteCount(uri) ?? 0);
  return await fileSystem.readBytes(uri);
};

/** Deletes the temporary file, also if it is refused. */
export const parseTableDocument = async <Content>(
  fileSystem: FileSystem,
  { temporaryUri }: PickedDocument,
  parseFile: (bytes: Uint8Array) => Promise<Content>,
): Promise<Content> => {
  try {
    return await parseFile(await readTableBytes(fileSystem, temporaryUri));
  } finally {
    attemptCleanup(() => fileSystem.deleteFile(temporaryUri));
  }
};
