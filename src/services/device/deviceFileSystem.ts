import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileSystem } from "./interfaces";

const createFileIfMissing = (uri: string): File => {
  const file = new File(uri);
  if (!file.exists) file.create({ intermediates: true });
  return file;
};

const deleteIfPresent = (entry: File | Directory): void => {
  if (entry.exists) entry.delete();
};

/**
 * On iOS, `File.write` appends with `FileHandle.write(_:)`, which raises an Objective-C exception
 * on a full disk. `writeBytes` throws an ordinary error.
 */
const appendText = (uri: string, text: string): void => {
  const handle = createFileIfMissing(uri).open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
};

export const deviceFileSystem: FileSystem = {
  getDocumentUri: (...segments) => Paths.join(Paths.document, ...segments),
  getCacheUri: (...segments) => Paths.join(Paths.cache, ...segments),
  getImageSource: (uri) => ({ uri }),
  getByteCount: (uri) => {
    const file = new File(uri);
    return file.exists ? file.size : undefined;
  },
  // iOS returns null if it cannot read the attributes of the volume.
  getAvailableByteCount: () => Paths.availableDiskSpace ?? Infinity,
  listEntryNames: (directoryUri) => {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readBytes: (uri) => new File(uri).bytes(),
  readBase64: (uri) => new File(uri).base64(),
  openReader: (uri) => new File(uri).open(FileMode.ReadOnly),
  appendText,
  writeBase64: (uri, base64) => createFileIfMissing(uri).write(base64, { encoding: "base64" }),
  moveFile: async (sourceUri, destinationUri) => {
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination, { overwrite: true });
  },
  deleteFile: (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: (directoryUri) => deleteIfPresent(new Directory(directoryUri)),
};
