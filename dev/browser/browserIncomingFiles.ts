import type { FileSystem, IncomingFiles } from "../../src/services/device";
import { createFakeIncomingFiles } from "../fakes/fakeIncomingFiles";

/** A file that is dropped on the page counts as sent from another app. */
export const createBrowserIncomingFiles = (fileSystem: FileSystem): IncomingFiles => {
  const incomingFiles = createFakeIncomingFiles(fileSystem);
  document.addEventListener("dragover", (event) => event.preventDefault());
  document.addEventListener("drop", async (event) => {
    event.preventDefault();
    const file = event.dataTransfer?.files[0];
    if (file) incomingFiles.sendFile(file.name, new Uint8Array(await file.arrayBuffer()));
  });
  return incomingFiles;
};
