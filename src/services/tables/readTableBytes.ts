import type { FileSystem } from "../device";
import { assertTableFileSize } from "./readTableFile";

/** Refuses a file by its size, with a `TableFileError`, before reading it into memory. */
export const readTableBytes = async (fileSystem: FileSystem, uri: string): Promise<Uint8Array> => {
  assertTableFileSize(fileSystem.getByteCount(uri) ?? 0);
  return await fileSystem.readBytes(uri);
};
