import { range } from "d3-array";

import { exportText, importContent } from "../../../test/factories/backup";
import { createTestDatabase } from "../../../test/factories/database";
import { createVenue } from "../../../test/factories/log";
import { Database } from "./database";
import { deleteAllData } from "./deleteAllData";
import { areCollectionsPreloaded, preloadCollections } from "./preloadCollections";
import { saveRecord, saveRecords } from "./saveRecords";

const openDatabaseWithVenues = (venueCount) => {
  const database = createTestDatabase();
  saveRecords(
    database,
    "venues",
    range(venueCount).map((index) => createVenue({ id: `venue-${index}` })),
  );
  return new Database(database.services);
};

it("reads every collection in the background", () => {
  jest.useFakeTimers();
  const database = openDatabaseWithVenues(250);

  preloadCollections(database);
  jest.runAllTimers();

  expect(database.store.getState().collections.get("venues").records.size).toBe(250);
});

it("reads every collection again after an import", async () => {
  const backupText = await exportText(openDatabaseWithVenues(250));
  jest.useFakeTimers();
  const database = openDatabaseWithVenues(1);
  preloadCollections(database);
  jest.runAllTimers();

  await importContent(database, backupText);
  jest.runAllTimers();

  expect(database.store.getState().collections.get("venues").records.size).toBe(250);
});

it("keeps every record when a save interrupts a partial read", () => {
  const database = openDatabaseWithVenues(250);
  database.readNextBatch("venues");

  saveRecord(database, "venues", createVenue({ id: "added" }));

  expect(database.getRecords("venues").size).toBe(251);
});

it("discards a partial read when all data is replaced", () => {
  const database = openDatabaseWithVenues(250);
  database.readNextBatch("venues");

  deleteAllData(database);

  expect(database.getRecords("venues").size).toBe(0);
});

it("calls onPreloaded once, after the last collection", () => {
  jest.useFakeTimers();
  const database = openDatabaseWithVenues(250);
  const preloadStates = [];

  preloadCollections(database, () => preloadStates.push(areCollectionsPreloaded(database)));
  jest.runAllTimers();

  expect(preloadStates).toEqual([true]);
});
