import { openTab, pressButton } from "../actions";
import { createInspectableServices, writePickedFile } from "../factories/backup";
import { addProfile } from "../factories/profile";
import { renderApp } from "../renderApp";

export const openBackup = async () => {
  await openTab("More");
  await pressButton(/^Backup/);
};

/** Renders the Backup screen, by default with one rifle and load. */
export const renderBackup = async (addRecords = addProfile) => {
  const { services } = await renderApp({ addRecords, services: createInspectableServices() });
  await openBackup();
  return {
    services,
    saveFile: jest.spyOn(services.fileSaver, "saveFile"),
    shareFile: jest.spyOn(services.sharing, "shareFile"),
  };
};

/** Presses Import and picks a file with `content`. */
export const pickBackupFile = async ({ documentPicker, fileSystem }, content) => {
  jest.spyOn(documentPicker, "pickDocument").mockResolvedValueOnce({
    temporaryUri: writePickedFile(fileSystem, content),
    fileName: "my-backup.json",
  });
  await pressButton("Import");
};
