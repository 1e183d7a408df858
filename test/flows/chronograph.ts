import { fromByteArray } from "base64-js";

import { pressButton } from "../actions";

export const writeDocument = (fileSystem, fileName, bytes) => {
  const temporaryUri = fileSystem.getCacheUri("DocumentPicker", fileName);
  fileSystem.writeBase64(temporaryUri, fromByteArray(bytes));
  return { temporaryUri, fileName };
};

/** Picks the files on the file step of a chronograph import, and returns the picker's copies. */
export const chooseFiles = async ({ documentPicker, fileSystem }, bytesByFileName) => {
  const documents = Object.entries(bytesByFileName).map(([fileName, bytes]) =>
    writeDocument(fileSystem, fileName, bytes),
  );
  jest.spyOn(documentPicker, "pickDocuments").mockResolvedValueOnce(documents);
  await pressButton("Choose file");
  return documents;
};
