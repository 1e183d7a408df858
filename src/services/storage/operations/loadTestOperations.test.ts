import { createTestDatabase, listStoredRecords } from "../../../../test/factories/database";
import { addLoadTest } from "../../../../test/factories/loadTest";
import { addProfile } from "../../../../test/factories/profile";
import { saveImportedVelocities } from "./chronographOperations";
import { saveCharge, saveTestPlan } from "./loadTestOperations";

const SAVED = { recordedAt: "2027-01-02T12:00:00.000Z" };

const createRecordingDatabase = (options) => {
  const database = createTestDatabase();
  addProfile(database);
  return { database, ...addLoadTest(database, options) };
};

const readStoredTest = (database) => listStoredRecords(database.services, "loadTests")[0];

it("continues at the next unsaved charge, wrapping around", () => {
  const { database, charges } = createRecordingDatabase({ charges: [SAVED] });

  saveCharge(database, charges[2]);

  expect(readStoredTest(database)).toMatchObject({ status: "recording", currentChargeIndex: 1 });
});

it("records the test when its last unsaved charge is saved", () => {
  const { database, charges } = createRecordingDatabase({ charges: [{}, SAVED, SAVED] });

  saveCharge(database, charges[0]);

  expect(readStoredTest(database).status).toBe("recorded");
});

it("refuses a new plan for a test that has started", () => {
  const { database, test } = createRecordingDatabase();

  expect(() => saveTestPlan(database, { id: test.id }, { ...test, chargeCount: 5 })).toThrow(
    "expected status planned, got recording",
  );
});

it("starts a planned test that receives imported velocities", () => {
  const database = createTestDatabase();
  addProfile(database);
  const { test, charges } = addLoadTest(database, { status: "planned" });

  saveImportedVelocities(database, { updatedCharges: charges });

  expect(database.getRecords("loadTests").get(test.id).status).toBe("recording");
});
