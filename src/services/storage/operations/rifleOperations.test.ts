import { createTestDatabase } from "../../../../test/factories/database";
import { addProfile } from "../../../../test/factories/profile";
import { createFirstBarrel } from "../../../validation";
import { deleteRecord } from "../deleteRecord";
import { saveRecord } from "../saveRecords";
import { duplicateRifle } from "./rifleOperations";

it("deletes barrels and cleanings with their rifle, and leaves its copy none", () => {
  const database = createTestDatabase();
  const { rifleId } = addProfile(database);
  const date = "2024-03-01T18:00:00.000Z";
  saveRecord(database, "barrels", createFirstBarrel(rifleId));
  saveRecord(database, "cleanings", { id: "cleaning-1", rifleId, date, notes: "" });
  duplicateRifle(database, database.getRecords("rifles").get(rifleId));

  deleteRecord(database, "rifles", rifleId);

  expect([...database.getRecords("barrels"), ...database.getRecords("cleanings")]).toEqual([]);
});
