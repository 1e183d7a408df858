import { Database } from "../../src/services/storage";
import backup from "../fixtures/schema-version-1/backup.json";
import snapshot from "../fixtures/schema-version-1/snapshot.json";
import store from "../fixtures/schema-version-1/store.json";
import {
  createInspectableServices,
  createServicesFromDump,
  importContent,
  runAppLifeCycle,
} from "./backup";

/** Services with the keys and photos of the version 1 store, and optionally its snapshot. */
export const createVersion1Services = ({ values = store.values, hasSnapshot = false } = {}) => {
  const services = createServicesFromDump({ values, files: {} });
  const { fileSystem } = services;
  const getUri = (path) => fileSystem.getDocumentUri(...path.split("/"));

  for (const [path, base64] of Object.entries(store.documents))
    fileSystem.writeBase64(getUri(path), base64);
  for (const [path, text] of Object.entries(hasSnapshot ? snapshot : {}))
    fileSystem.appendText(getUri(path), text);
  return services;
};

/** Each opens one form of the version 1 data, and resolves to the database. */
export const VERSION_1_OPENERS = {
  store: () => runAppLifeCycle(createVersion1Services()),
  snapshot: () => runAppLifeCycle(createVersion1Services({ values: {}, hasSnapshot: true })),
  backup: async () => {
    const database = new Database(createInspectableServices());
    await importContent(database, JSON.stringify(backup));
    return database;
  },
};
