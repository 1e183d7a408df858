// The fixtures are what version 1.0 stored and exported. They never change; a later schema version
// adds a migration and its own fixtures.
import { COLLECTION_NAMES, Database } from "../src/services/storage";
import { createInspectableServices, importContent, readUserData } from "./factories/backup";
import backup from "./fixtures/schema-version-1/backup.json";
import store from "./fixtures/schema-version-1/store.json";

const openStore = async () => {
  const services = createInspectableServices();
  const { keyValueStore, fileSystem } = services;
  for (const [key, value] of Object.entries(store.values)) keyValueStore.set(key, value);
  for (const [path, base64] of Object.entries(store.documents)) {
    fileSystem.writeBase64(fileSystem.getDocumentUri(...path.split("/")), base64);
  }
  return services;
};

const importBackup = async () => {
  const services = createInspectableServices();
  await importContent(new Database(services), JSON.stringify(backup));
  return services;
};

describe.each([
  ["store", openStore],
  ["backup", importBackup],
])("a schema version 1 %s", (_, openFixture) => {
  it.each(COLLECTION_NAMES)("opens with all of its %s", async (collection) => {
    const records = Object.values(readUserData(await openFixture())[collection]);

    expect(records).not.toHaveLength(0);
    expect(records).toEqual(backup[collection]);
  });

  it("opens with its photos", async () => {
    const expectedPhotos = Object.fromEntries(
      backup.photos.map(({ name, base64 }) => [name, base64]),
    );

    expect(readUserData(await openFixture()).photos).toEqual(expectedPhotos);
  });

  it("opens with its settings and solver inputs", async () => {
    const { preferences, solverDraft } = backup;

    expect(new Database(await openFixture()).store.getState()).toMatchObject({
      preferences: { ...preferences, lastExportAt: expect.any(String) },
      solverDraft,
    });
  });
});
