import { createTestDatabase } from "../../../../test/factories/database";
import { addFieldEntry, createFieldEntry } from "../../../../test/factories/log";
import { attachCoordinates } from "./logOperations";

const FIX = { latitude: "51.23620", longitude: "-0.57040" };

describe("a late fix", () => {
  it("keeps coordinates that were typed in the meantime", () => {
    const database = createTestDatabase();
    const coordinates = { latitude: "57.1", longitude: "-3.6" };
    addFieldEntry(database, { coordinates });

    attachCoordinates(database, "fieldEntries", createFieldEntry(), FIX);

    expect(database.getRecords("fieldEntries").get("entry-1").coordinates).toEqual(coordinates);
  });

  it("does not restore a deleted entry", () => {
    const database = createTestDatabase();

    attachCoordinates(database, "fieldEntries", createFieldEntry(), FIX);

    expect(database.getRecords("fieldEntries").size).toBe(0);
  });
});
