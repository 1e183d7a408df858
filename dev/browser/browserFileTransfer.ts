import { fromByteArray } from "base64-js";

import type { DocumentPicker, FileSaver, FileSystem, Sharing } from "../../src/services/device";
import type { PickedDocument } from "../../src/types/pickedDocument";

/** Downloads the file. */
export const createBrowserSharing = (fileSystem: FileSystem): Sharing => ({
  shareFile: async (uri, mimeType) => {
    const bytes = new Uint8Array(await fileSystem.readBytes(uri));
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
    link.click();
  },
});

/** Downloads the file. */
export const createBrowserFileSaver = (fileSystem: FileSystem): FileSaver => ({
  saveFile: async (uri) => {
    await createBrowserSharing(fileSystem).shareFile(uri, "application/octet-stream");
    return true;
  },
});

const chooseFiles = (isMultiple: boolean): Promise<File[]> =>
  new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.multiple = isMultiple;
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });

/** Opens the browser's file chooser. */
export const createBrowserDocumentPicker = (fileSystem: FileSystem): DocumentPicker => {
  const copyFile = async (file: File): Promise<PickedDocument> => {
    const temporaryUri = fileSystem.getCacheUri("DocumentPicker", file.name);
    fileSystem.writeBase64(temporaryUri, fromByteArray(new Uint8Array(await file.arrayBuffer())));
    return { temporaryUri, fileName: file.name };
  };

  return {
    pickDocument: async () => (await chooseFiles(false)).map(copyFile).at(0),
    pickDocuments: async () => Promise.all((await chooseFiles(true)).map(copyFile)),
  };
};
