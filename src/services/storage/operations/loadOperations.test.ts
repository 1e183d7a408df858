import { createTestDatabase, listStoredRecords } from "../../../../test/factories/database";
import { addProfile } from "../../../../test/factories/profile";
import { findLastZero } from "../../../analytics";

const ZERO_AT_200_M = { distance: { text: "200", unit: "m" } };

it("marks only the newest zero of a load as the last", () => {
  const database = createTestDatabase();
  addProfile(database);

  addProfile(database, { zero: ZERO_AT_200_M });

  expect(listStoredRecords(database.services, "zeros")).toMatchObject([
    { isLast: false },
    { ...ZERO_AT_200_M, isLast: true },
  ]);
});

it("adds no zero when its values are unchanged", () => {
  const database = createTestDatabase();
  addProfile(database);

  addProfile(database, { load: { name: "Renamed" } });

  expect(listStoredRecords(database.services, "zeros")).toHaveLength(1);
});

it("adds a zero when the BC changes", () => {
  const database = createTestDatabase();
  addProfile(database);

  addProfile(database, { load: { bc: ".243" } });

  expect(listStoredRecords(database.services, "zeros")).toMatchObject([
    { bc: "0.250" },
    { bc: ".243" },
  ]);
});

it("prefers the newer of two zeros marked as the last", () => {
  const olderZero = { loadId: "load-1", isLast: true, savedAt: "2027-01-01T10:00:00.000Z" };
  const newerZero = { ...olderZero, savedAt: "2027-01-02T10:00:00.000Z" };

  expect(findLastZero([olderZero, newerZero], "load-1")).toBe(newerZero);
});

it("keeps the stored values that the editor has no field for", () => {
  const database = createTestDatabase();
  const importSource = { rifleName: "Club rifle", hasRecipe: false };
  addProfile(database, { load: { importSource } });

  addProfile(database, { load: { name: "Renamed" } });

  expect(listStoredRecords(database.services, "loads")).toMatchObject([{ importSource }]);
});
