import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { createFakeFileSystem } from "../../dev/fakes/fakeFileSystem";
import { createMemoryKeyValueStore } from "../../dev/fakes/memoryKeyValueStore";
import { addSampleData } from "../../dev/sample-data/addSampleData";
import { commitImport, planExport, stageImport, writeBackup } from "../../src/services/backup";
import {
  completeStartUp,
  Database,
  findRestorableSnapshot,
  getPhotoUri,
  mapCollections,
  openDatabase,
  repairStore,
  updateSnapshot,
} from "../../src/services/storage";
import { listPhotoFileNames } from "../../src/services/storage/recordFiles";

export const ignoreProgress = async () => undefined;

/** Fake services, plus `fileStore`, the key-value store behind their file system. */
export const createInspectableServices = () => {
  const fileStore = createMemoryKeyValueStore();
  return { ...createFakeServices({ fileSystem: createFakeFileSystem(fileStore) }), fileStore };
};

export const addSample = (database) => addSampleData(database, "sample");

export const createPopulatedDatabase = (addRecords = addSample) => {
  const database = new Database(createInspectableServices());
  addRecords(database);
  return database;
};

const readEntries = (store) =>
  Object.fromEntries(store.getAllKeys().map((key) => [key, store.getString(key)]));

/** Every key and every file. */
export const dumpStorage = ({ keyValueStore, fileStore }) => ({
  values: readEntries(keyValueStore),
  files: readEntries(fileStore),
});

/** New services that hold the result of `dumpStorage`. */
export const createServicesFromDump = ({ values, files }) => {
  const services = createInspectableServices();
  for (const [key, value] of Object.entries(values)) services.keyValueStore.set(key, value);
  for (const [uri, base64] of Object.entries(files)) services.fileStore.set(uri, base64);
  return services;
};

/** Does what the app does from its start, with a restore accepted, until it is in the background. */
export const runAppLifeCycle = async (services) => {
  const database = openDatabase(services);
  if (findRestorableSnapshot(database)) repairStore(database);
  completeStartUp(database);
  await updateSnapshot(database);
  return database;
};

/** The records and the base64 photos that a fresh start of the app would read. */
export const readUserData = (services) => {
  const database = new Database(services);
  const photoEntries = listPhotoFileNames(database).map((name) => [
    name,
    services.fileStore.getString(getPhotoUri(database, name)),
  ]);
  return {
    ...mapCollections((name) => Object.fromEntries(database.getRecords(name))),
    photos: Object.fromEntries(photoEntries),
  };
};

export const readText = async (fileSystem, uri) =>
  Buffer.from(await fileSystem.readBytes(uri)).toString();

export const exportText = async (database) => {
  const { fileSystem } = database.services;
  const plan = await planExport(database, ignoreProgress);
  return readText(fileSystem, (await writeBackup(fileSystem, plan, ignoreProgress)).uri);
};

/** Stores `content`, a string or a Buffer, as the document picker does, and returns its URI. */
export const writePickedFile = (fileSystem, content) => {
  const uri = fileSystem.getCacheUri("DocumentPicker", "picked.json");
  fileSystem.writeBase64(uri, Buffer.from(content).toString("base64"));
  return uri;
};

export const importContent = async (database, content) => {
  const { fileSystem } = database.services;
  const uri = writePickedFile(fileSystem, content);
  const stagedImport = await stageImport(database, uri, ignoreProgress).finally(() =>
    fileSystem.deleteFile(uri),
  );
  await commitImport(database, stagedImport, ignoreProgress);
};

/** Returns a function that applies `mutate` to the parsed form of a backup text. */
export const createMutation = (mutate) => (text) => {
  const backup = JSON.parse(text);
  mutate(backup);
  return JSON.stringify(backup);
};
