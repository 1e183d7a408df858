import { nat, sample } from "fast-check";

import {
  createPopulatedDatabase,
  createServicesFromDump,
  dumpStorage,
  exportText,
  importContent,
  readUserData,
  runAppLifeCycle,
} from "../../../test/factories/backup";
import { addVenue } from "../../../test/factories/log";
import { Database } from "./database";
import { deleteRecord } from "./deleteRecord";
import { updateSnapshot } from "./snapshot/updateSnapshot";

const [RANDOM_OFFSET] = sample(nat(), 1);

/** Each returns the damaged form of a stored text. `undefined` removes the key. */
const DAMAGE_FUNCTIONS = {
  lost: () => undefined,
  truncated: (text) => text.slice(0, RANDOM_OFFSET % text.length),
  "given a NUL byte": (text) => [...text].with(RANDOM_OFFSET % text.length, "\0").join(""),
};

/** Imported sample data, so in generation 2, with the app lock on and a current snapshot. */
const createImportedDatabase = async () => {
  const database = createPopulatedDatabase();
  await importContent(database, await exportText(database));
  database.updatePreferences({ isAppLockEnabled: true, theme: "night" });
  await updateSnapshot(database);
  return database;
};

const readAllData = (services) => {
  const { preferences, solverDraft } = new Database(services).store.getState();
  return {
    ...readUserData(services),
    solverDraft,
    preferences: { ...preferences, unexportedSince: undefined },
  };
};

const readDataAfterDamage = async ({ values, files }, key, damagedText) => {
  const services = createServicesFromDump({ values, files });
  if (damagedText === undefined) services.keyValueStore.remove(key);
  else services.keyValueStore.set(key, damagedText);

  const database = await runAppLifeCycle(services);
  // A change makes the next snapshot due, which replaces the one that predates the damage.
  database.updatePreferences({});
  await updateSnapshot(database);
  return readAllData(services);
};

const expectRecoveryOfEachKey = async (services, damageText, exemptKey) => {
  const dump = dumpStorage(services);
  const expectedData = readAllData(services);

  for (const [key, text] of Object.entries(dump.values)) {
    if (key === exemptKey) continue;
    expect({ key, ...(await readDataAfterDamage(dump, key, damageText(text))) }).toEqual({
      key,
      ...expectedData,
    });
  }
};

describe.each(Object.entries(DAMAGE_FUNCTIONS))("when any one key is %s", (_, damageText) => {
  it("recovers all data from a current snapshot", async () => {
    await expectRecoveryOfEachKey((await createImportedDatabase()).services, damageText);
  });

  it("keeps an addition and a deletion that are newer than the snapshot", async () => {
    const database = await createImportedDatabase();
    addVenue(database, { id: "new-venue" });
    deleteRecord(database, "fieldEntries", [...database.getRecords("fieldEntries").keys()][0]);

    await expectRecoveryOfEachKey(database.services, damageText, "2/venues/new-venue");
  });
});

it.each([
  ["generation", "7"],
  ["generation", "1"],
  ["revision", "1"],
  ["2/recordCount", "9999"],
  ["2/schemaVersion", "0"],
])("keeps all data when %s reads %s", async (key, text) => {
  const database = await createImportedDatabase();
  addVenue(database, { id: [...database.getRecords("venues").keys()][0], name: "Renamed" });
  deleteRecord(database, "loadTests", "recorded-ocw");

  expect(await readDataAfterDamage(dumpStorage(database.services), key, text)).toEqual(
    readAllData(database.services),
  );
});

it.each(["lost", "truncated"])(
  "keeps the photos of a session that is %s before any snapshot",
  async (damageName) => {
    const database = createPopulatedDatabase();
    const session = [...database.getRecords("shootingSessions").values()].find(
      ({ photoNames }) => photoNames.length > 0,
    );
    const dump = dumpStorage(database.services);
    const key = `1/shootingSessions/${session.id}`;

    const { photos } = await readDataAfterDamage(
      dump,
      key,
      DAMAGE_FUNCTIONS[damageName](dump.values[key]),
    );

    expect(photos).toEqual(readUserData(database.services).photos);
  },
);
