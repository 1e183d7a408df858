import { assert, asyncProperty, nat } from "fast-check";

import { MATCH_LOAD } from "../../../dev/sample-data/sampleRifles";
import {
  createPopulatedDatabase,
  createServicesFromDump,
  dumpStorage,
  readUserData,
  runAppLifeCycle,
} from "../../../test/factories/backup";
import { failWritesAfter, observeWrites } from "../../../test/factories/database";
import { createFieldEntry, createSession } from "../../../test/factories/log";
import { createRifleFile } from "../../../test/factories/rifleFile";
import { setTruedBcs } from "../../analytics";
import { COLLECTION_NAMES } from "./collections";
import { Database } from "./database";
import { deleteAllData } from "./deleteAllData";
import { deleteRecord } from "./deleteRecord";
import { StorageError } from "./journal";
import { saveImportedVelocities } from "./operations/chronographOperations";
import { importSharedRifle } from "./operations/importSharedRifle";
import { duplicateLoad, saveLoad, saveZero } from "./operations/loadOperations";
import { correctTestDetails, saveAllCharges, saveCharge } from "./operations/loadTestOperations";
import { saveFieldEntry, saveShootingSession } from "./operations/logOperations";
import { duplicateRifle } from "./operations/rifleOperations";
import { saveStage } from "./operations/stageOperations";
import { saveImportedLog } from "./operations/sessionImportOperations";
import {
  addScoredStrings,
  deleteScoredString,
  saveScoredString,
} from "./operations/scoreBookOperations";
import { saveTruedLoad } from "./operations/truingOperations";
import { undoLoadUpdate, updateLoadFromString } from "./operations/velocityStringOperations";
import { updateSnapshot } from "./snapshot/updateSnapshot";

const listRecords = (database, collection) => [...database.getRecords(collection).values()];

const STRING_VELOCITY = { muzzleVelocity: { text: "844", unit: "m/s" } };

const listStringRecords = (database) => [
  database.getRecords("loads").get("match-load"),
  database.getRecords("velocityStrings").get("winter-string"),
];

/** Each one that changes several keys. `pickRecord(collection)` returns an arbitrary record. */
const OPERATIONS = {
  "add a load": (database, pickRecord) =>
    saveLoad(database, { id: "new-load", rifleId: pickRecord("rifles").id }, MATCH_LOAD),
  "edit a BC and a zero": (database, pickRecord) => {
    const { id, rifleId } = pickRecord("loads");
    const zero = { ...MATCH_LOAD.zero, distance: { text: "200", unit: "m" } };
    saveLoad(database, { id, rifleId }, { ...MATCH_LOAD, bc: "0.300", zero });
  },
  "save a zero": (database, pickRecord) =>
    saveZero(database, pickRecord("loads"), {
      ...MATCH_LOAD.zero,
      lateralOffset: { text: "9", unit: "mm" },
    }),
  "true a BC": (database) =>
    saveTruedLoad(database, setTruedBcs(database.getRecords("loads").get("match-load"), ["0.240"])),
  "use a string as the muzzle velocity": (database) =>
    updateLoadFromString(database, ...listStringRecords(database), STRING_VELOCITY),
  "undo the use of a string": (database) => {
    const [load, velocityString] = listStringRecords(database);
    const loadUpdate = { previous: STRING_VELOCITY, applied: load };
    undoLoadUpdate(database, load, { ...velocityString, loadUpdate });
  },
  "duplicate a load": (database, pickRecord) => duplicateLoad(database, pickRecord("loads"), {}),
  "duplicate a rifle": (database, pickRecord) => duplicateRifle(database, pickRecord("rifles")),
  "import a rifle": (database) => importSharedRifle(database, createRifleFile()),
  "save a charge": (database) => saveCharge(database, { testId: "recording-ocw", index: 2 }),
  "finish a test": (database) => saveAllCharges(database, "recording-ocw"),
  "correct details": (database) =>
    correctTestDetails(database, "recorded-ocw", {
      distance: { text: "200", unit: "m" },
      variants: Array.from({ length: 20 }, (_, index) => ({
        text: String(20 + index),
        unit: "gr",
      })),
    }),
  "import velocities": (database) =>
    saveImportedVelocities(database, {
      updatedCharges: listRecords(database, "chargeResults")
        .slice(0, 3)
        .map((charge) => ({
          ...charge,
          shots: charge.shots.map((shot) => ({ ...shot, velocity: { text: "777", unit: "m/s" } })),
        })),
    }),
  "move a session to a new venue": (database, pickRecord) =>
    saveShootingSession(database, pickRecord("shootingSessions").id, {
      ...createSession(),
      venue: { isNew: true, name: "New venue" },
    }),
  "move a field entry to a new venue": (database, pickRecord) =>
    saveFieldEntry(database, pickRecord("fieldEntries").id, {
      ...createFieldEntry(),
      venue: { isNew: true, name: "New venue" },
    }),
  "move a stage to a new venue": (database, pickRecord) => {
    const { id, name, targets } = pickRecord("stages");
    saveStage(database, id, { name, targets, venue: { isNew: true, name: "New venue" } });
  },
  "import sessions": (database) =>
    saveImportedLog(database, {
      rifles: [{ id: "new-rifle", name: "New rifle" }],
      venues: [{ id: "new-venue", name: "New venue" }],
      sessions: [createSession({ rifleId: "new-rifle" }), createSession({ venueId: "new-venue" })],
    }),
  "add a scored string with its session": (database, pickRecord) =>
    addScoredStrings(
      database,
      { ...createSession(), sessionId: "", venue: { isNew: true, name: "New venue" } },
      [{ ...pickRecord("scoredStrings"), id: "new-string" }],
    ),
  "add a scored string's rounds": (database, pickRecord) =>
    saveScoredString(database, { ...pickRecord("scoredStrings"), isAlreadyCounted: false }),
  "delete a scored string with its rounds": (database, pickRecord) =>
    deleteScoredString(database, pickRecord("scoredStrings")),
  "delete all data": deleteAllData,
  ...Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      `delete one of ${name}`,
      (database, pickRecord) => deleteRecord(database, name, pickRecord(name).id),
    ]),
  ),
};

let sampleDump;

beforeAll(async () => {
  const database = createPopulatedDatabase();
  database.updatePreferences({ isAppLockEnabled: true });
  await updateSnapshot(database);
  sampleDump = dumpStorage(database.services);
});

const runOperation = (name, database, recordIndex) =>
  OPERATIONS[name](database, (collection) => {
    const records = listRecords(database, collection);
    return records[recordIndex % records.length];
  });

const readDataAfterRestart = async (dump) => {
  const { services, store } = await runAppLifeCycle(createServicesFromDump(dump));
  return { ...readUserData(services), preferences: store.getState().preferences };
};

describe.each(Object.keys(OPERATIONS))("%s", (name) => {
  it("restarts with the old data or the new data after a kill at any write", async () => {
    const oldData = await readDataAfterRestart(sampleDump);

    await assert(
      asyncProperty(nat(50), async (recordIndex) => {
        const services = createServicesFromDump(sampleDump);
        const dumps = [];
        observeWrites(services, () => dumps.push(dumpStorage(services)));
        runOperation(name, new Database(services), recordIndex);
        const newData = await readDataAfterRestart(dumps.at(-1));

        expect(newData).not.toEqual(oldData);
        for (const dump of dumps)
          expect([oldData, newData]).toContainEqual(await readDataAfterRestart(dump));
      }),
      { numRuns: 2 },
    );
  });

  it("changes nothing when it reports a full disk", () => {
    const services = createServicesFromDump(sampleDump);
    failWritesAfter(services.keyValueStore, 0);

    expect(() => runOperation(name, new Database(services), 0)).toThrow(StorageError);

    expect(dumpStorage(services)).toEqual(sampleDump);
  });
});
