import {
  createTestDatabase,
  failWritesAfter,
  listStoredRecords,
} from "../../../test/factories/database";
import { addVenue } from "../../../test/factories/log";
import { addProfile, setSolverFields } from "../../../test/factories/profile";
import { Database } from "./database";
import { deleteRecord } from "./deleteRecord";
import { saveRecord } from "./saveRecords";
import { deleteSkippedRecords } from "./skippedRecords";

const createProfileDatabase = () => {
  const database = createTestDatabase();
  addProfile(database);
  return database;
};

it("stores the schema version with the first write", () => {
  expect(createProfileDatabase().services.keyValueStore.getString("1/schemaVersion")).toBe("2");
});

it.each(["{not json", '{"id":"rifle-1"}'])("skips the rifle %s with its dependants", (json) => {
  const { services } = createProfileDatabase();
  services.keyValueStore.set("1/rifles/rifle-1", json);

  expect(new Database(services).getCollection("loads")).toEqual({
    records: new Map(),
    skippedIds: ["load-1"],
  });
});

it("leaves the store unchanged when a write fails", () => {
  const database = createProfileDatabase();
  const rifle = database.getRecords("rifles").get("rifle-1");
  failWritesAfter(database.services.keyValueStore, 0);

  expect(() => saveRecord(database, "rifles", { ...rifle, name: "Renamed" })).toThrow(
    "Simulated write failure",
  );
  expect(database.getRecords("rifles").get("rifle-1")).toBe(rifle);
});

it("refuses a record whose parent does not exist", () => {
  const database = createProfileDatabase();
  const load = { ...database.getRecords("loads").get("load-1"), rifleId: "rifle-9" };

  expect(() => saveRecord(database, "loads", load)).toThrow("rifleId rifle-9 is not in rifles");
});

it("deletes the loads and zeros of a rifle", () => {
  const database = createProfileDatabase();

  deleteRecord(database, "rifles", "rifle-1");

  expect(
    database.services.keyValueStore
      .getAllKeys()
      .filter((key) => /^1\/(rifles|loads|zeros)/.test(key)),
  ).toEqual([]);
});

it("clears the selection when its load is deleted", () => {
  const database = createProfileDatabase();

  deleteRecord(database, "loads", "load-1");

  expect(database.store.getState().preferences.lastZeroId).toBeUndefined();
});

it("advances the stored revision with a change", () => {
  const database = createTestDatabase();

  database.updatePreferences({ theme: "night" });
  database.updatePreferences({ theme: "daylight" });

  expect(new Database(database.services).store.getState().revision).toBe(2);
});

it("discards the earlier writes of a transaction that throws", () => {
  const database = createProfileDatabase();
  const deleteAndThrow = () => {
    deleteRecord(database, "rifles", "rifle-1");
    throw new Error("Simulated defect");
  };

  expect(() => database.runTransaction(deleteAndThrow)).toThrow("Simulated defect");

  expect([...database.getRecords("loads").keys()]).toEqual(["load-1"]);
  expect(listStoredRecords(database.services, "loads")).toHaveLength(1);
});

it("stores a solver draft from a full disk with the next successful write", () => {
  const database = createProfileDatabase();
  const { restoreWrites } = failWritesAfter(database.services.keyValueStore, 0);
  setSolverFields(database, { distance: "725" });

  restoreWrites();
  database.updatePreferences({ theme: "night" });

  expect(new Database(database.services).store.getState().solverDraft.distance.text).toBe("725");
});

it("keeps a record that was saved again when the unreadable records are deleted", () => {
  const { services } = createTestDatabase();
  services.keyValueStore.set("1/venues/venue-1", "{");
  const database = new Database(services);
  addVenue(database);

  deleteSkippedRecords(database);

  expect(listStoredRecords(services, "venues")).toMatchObject([{ id: "venue-1" }]);
});
