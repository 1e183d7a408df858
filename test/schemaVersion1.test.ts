// The fixtures are what version 1.0 stored and exported. They never change; a later schema version
// adds a migration and its own fixtures.
import { Database } from "../src/services/storage";
import { readUserData, runAppLifeCycle } from "./factories/backup";
import backup from "./fixtures/schema-version-1/backup.json";
import { createVersion1Services, VERSION_1_OPENERS } from "./factories/schemaVersion1";

const VERSION_1_COLLECTIONS = [
  "rifles",
  "loads",
  "zeros",
  "loadTests",
  "chargeResults",
  "venues",
  "shootingSessions",
  "fieldEntries",
];

describe.each(Object.entries(VERSION_1_OPENERS))("a schema version 1 %s", (_, openData) => {
  const openFixture = async () => (await openData()).services;

  it.each(VERSION_1_COLLECTIONS)("opens with all of its %s", async (collection) => {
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

it("does not restore a record that was deleted in version 1 after its last snapshot", async () => {
  const services = createVersion1Services({ hasSnapshot: true });
  const [{ id }] = backup.fieldEntries;
  services.keyValueStore.remove(`1/fieldEntries/${id}`);
  services.keyValueStore.set("revision", "27");

  const database = await runAppLifeCycle(services);

  expect(database.getRecords("fieldEntries").has(id)).toBe(false);
});
