import type { Services } from "../src/services/device";
import { Database } from "../src/services/storage";
import { THEME_NAMES } from "../src/theme";
import {
  createBrowserDocumentPicker,
  createBrowserFileSaver,
  createBrowserSharing,
} from "./browser/browserFileTransfer";
import { createBrowserIncomingFiles } from "./browser/browserIncomingFiles";
import { createBrowserKeyValueStore } from "./browser/browserKeyValueStore";
import { createFakeServices } from "./fakes/createFakeServices";
import { createFakeFileSystem } from "./fakes/fakeFileSystem";
import { createMemoryKeyValueStore } from "./fakes/memoryKeyValueStore";
import { addSampleData } from "./sample-data/addSampleData";

/** The large data set exceeds the quota of Web Storage. The sample lasts as long as its tab. */
const createStore = (dataSet: string | null, namespace: string): Services["keyValueStore"] => {
  if (dataSet === "large") return createMemoryKeyValueStore();
  return createBrowserKeyValueStore(
    dataSet === "sample" ? sessionStorage : localStorage,
    namespace,
  );
};

/** `query` selects the data set and the simulated failures; docs/development.md lists them. */
export const createPreviewServices = (query: URLSearchParams): Services => {
  const dataSet = query.get("data");
  const fileSystem = createFakeFileSystem(createStore(dataSet, "files"));
  const services: Services = {
    ...createFakeServices({
      keyValueStore: createStore(dataSet, "records"),
      fileSystem,
      failures: Object.fromEntries(query),
    }),
    documentPicker: createBrowserDocumentPicker(fileSystem),
    fileSaver: createBrowserFileSaver(fileSystem),
    incomingFiles: createBrowserIncomingFiles(fileSystem),
    sharing: createBrowserSharing(fileSystem),
  };

  const isEmpty = services.keyValueStore.getAllKeys().length === 0;
  const database = new Database(services);
  if (isEmpty && (dataSet === "sample" || dataSet === "large")) addSampleData(database, dataSet);

  const theme = THEME_NAMES.find((name) => name === query.get("theme"));
  if (theme) database.updatePreferences({ theme });
  if (query.get("units") === "imperial") database.updatePreferences({ unitSystem: "imperial" });
  return services;
};
