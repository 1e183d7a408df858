import { createTestDatabase } from "../../../../test/factories/database";
import { addProfile } from "../../../../test/factories/profile";
import { createRifleFile } from "../../../../test/factories/rifleFile";
import { getSelectedProfile } from "../loadSelection";
import { importSharedRifle } from "./importSharedRifle";

const listRecords = (database, ...collections) =>
  collections.flatMap((name) => [...database.getRecords(name).values()]);
const listNames = (database, collection) =>
  listRecords(database, collection).map(({ name }) => name);

const createDatabaseWithProfile = () => {
  const database = createTestDatabase();
  addProfile(database);
  return database;
};

it("changes neither a stored record nor the selected load", () => {
  const database = createDatabaseWithProfile();
  const storedRecords = listRecords(database, "rifles", "loads", "zeros");

  importSharedRifle(database, createRifleFile());
  importSharedRifle(database, createRifleFile(), "rifle-1");

  expect(listRecords(database, "rifles", "loads", "zeros")).toEqual(
    expect.arrayContaining(storedRecords),
  );
  expect(getSelectedProfile(database).load.id).toBe("load-1");
});

it("numbers a rifle whose name is in use", () => {
  const database = createDatabaseWithProfile();

  importSharedRifle(database, createRifleFile());
  importSharedRifle(database, createRifleFile());

  expect(listNames(database, "rifles")).toEqual([
    "Match rifle .308",
    "Match rifle .308 (2)",
    "Match rifle .308 (3)",
  ]);
});

it("adds only the loads to a stored rifle", () => {
  const database = createDatabaseWithProfile();

  importSharedRifle(database, createRifleFile(), "rifle-1");

  expect(listNames(database, "rifles")).toEqual(["Match rifle .308"]);
  expect(listNames(database, "loads")).toEqual(["175 gr match", "175 gr match (2)"]);
});

it("selects the first load of an empty database, and keeps it after a second import", () => {
  const database = createTestDatabase();
  jest.useFakeTimers();

  const { loadIds } = importSharedRifle(database, createRifleFile());
  jest.advanceTimersByTime(1000);
  importSharedRifle(database, createRifleFile());
  jest.useRealTimers();

  expect(getSelectedProfile(database).load.id).toBe(loadIds[0]);
});
