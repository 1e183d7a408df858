import { fromByteArray } from "base64-js";

import type { DocumentPicker, FileSaver, FileSystem, Sharing } from "../../src/services/device";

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

const chooseFile = (): Promise<File | undefined> =>
  new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });

/** Opens the browser's file chooser. */
export const createBrowserDocumentPicker = (fileSystem: FileSystem): DocumentPicker => ({
  pickDocument: async () => {
    const file = await chooseFile();
    if (!file) return undefined;

    const temporaryUri = fileSystem.getCacheUri("DocumentPicker", file.name);
    fileSystem.writeBase64(temporaryUri, fromByteArray(new Uint8Array(await file.arrayBuffer())));
    return { temporaryUri, fileName: file.name };
  },
});
