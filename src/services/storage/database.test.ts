import { createTestDatabase, failWritesAfter } from "../../../test/factories/database";
import { addProfile } from "../../../test/factories/profile";
import { Database } from "./database";
import { deleteRecord } from "./deleteRecord";
import { saveRecord } from "./saveRecords";

const createProfileDatabase = () => {
  const database = createTestDatabase();
  addProfile(database);
  return database;
};

it("stores the schema version with the first write", () => {
  expect(createProfileDatabase().services.keyValueStore.getString("1/schemaVersion")).toBe("1");
});

it.each(["{not json", '{"id":"rifle-1"}'])("skips the rifle %s with its dependants", (json) => {
  const { services } = createProfileDatabase();
  services.keyValueStore.set("1/rifles/rifle-1", json);

  expect(new Database(services).getCollection("loads")).toEqual({
    records: new Map(),
    skippedKeys: ["1/loads/load-1"],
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
    database.services.keyValueStore.getAllKeys().filter((key) => /rifles|loads|zeros/.test(key)),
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

it("keeps a change whose revision cannot be written", () => {
  const database = createProfileDatabase();
  failWritesAfter(database.services.keyValueStore, 1);

  database.updatePreferences({ theme: "night" });

  expect(database.store.getState().preferences.theme).toBe("night");
});
