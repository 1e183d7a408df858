import { Database } from "../../src/services/storage";
import {
  createInspectableServices,
  createServicesFromDump,
  importContent,
  runAppLifeCycle,
} from "./backup";

/** Services with the keys and photos of a store fixture, and the files of a snapshot fixture. */
export const createFixtureServices = ({ values, documents }, snapshot = {}) => {
  const services = createServicesFromDump({ values, files: {} });
  const { fileSystem } = services;
  const getUri = (path) => fileSystem.getDocumentUri(...path.split("/"));

  for (const [path, base64] of Object.entries(documents)) {
    fileSystem.writeBase64(getUri(path), base64);
  }
  for (const [path, text] of Object.entries(snapshot)) fileSystem.appendText(getUri(path), text);
  return services;
};

/** Each function opens one form of a version's data, and resolves to the database. */
export const createFixtureOpeners = ({ store, snapshot, backup }) => ({
  store: () => runAppLifeCycle(createFixtureServices(store)),
  snapshot: () => runAppLifeCycle(createFixtureServices({ ...store, values: {} }, snapshot)),
  backup: async () => {
    const database = new Database(createInspectableServices());
    await importContent(database, JSON.stringify(backup));
    return database;
  },
});
