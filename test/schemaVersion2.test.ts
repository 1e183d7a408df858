// The fixtures are what version 1.1 stores and exports. Once it is released, they never change.
import { readUserData } from "./factories/backup";
import { createFixtureOpeners } from "./factories/schemaFixtures";
import backup from "./fixtures/schema-version-2/backup.json";
import snapshot from "./fixtures/schema-version-2/snapshot.json";
import store from "./fixtures/schema-version-2/store.json";

const VERSION_2_OPENERS = createFixtureOpeners({ store, snapshot, backup });
const VERSION_2_COLLECTIONS = Object.keys(backup).filter(
  (key) => key !== "photos" && Array.isArray(backup[key]),
);

describe.each(Object.entries(VERSION_2_OPENERS))("a schema version 2 %s", (_, openData) => {
  it.each(VERSION_2_COLLECTIONS)("opens with all of its %s", async (collection) => {
    const records = [...(await openData()).getRecords(collection).values()];

    expect(records).not.toHaveLength(0);
    expect(records).toEqual(backup[collection]);
  });

  it("opens with its photos", async () => {
    const { services } = await openData();

    expect(readUserData(services).photos).toEqual(
      Object.fromEntries(backup.photos.map(({ name, base64 }) => [name, base64])),
    );
  });

  it("opens with its settings and solver inputs", async () => {
    const { preferences, solverDraft } = backup;

    expect((await openData()).store.getState()).toMatchObject({ preferences, solverDraft });
  });
});
