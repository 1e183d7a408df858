import {
  applyChargeMeasurement,
  findCyclicIndex,
  isChargeSaved,
  listCharges,
  replaceShotValues,
} from "../../../analytics";
import type { MeasurementChanges } from "../../../types";
import {
  type ChargeResult,
  type ExceededLimit,
  getVariant,
  hasLimit,
  type LoadTest,
  type PlanValues,
  replaceVariant,
  type Shot,
  type TestDetails,
} from "../../../validation";
import { type Database, defineTransaction } from "../database";
import { saveRecord, saveRecords } from "../saveRecords";

// Each operation reads the current records, because its caller may have waited for the camera.

export type ChargeKey = Pick<ChargeResult, "testId" | "index">;

/** Without `index`, the owner is the test itself. */
export type PhotoOwner = { testId: string; index?: number };

const getLoadTest = (database: Database, testId: string): LoadTest => {
  const test = database.getRecords("loadTests").get(testId);
  if (!test) throw new Error(`testId ${testId} is not in loadTests`);
  return test;
};

const listCurrentCharges = (database: Database, testId: string): ChargeResult[] => {
  const { records, skippedIds } = database.getCollection("chargeResults");
  return listCharges(getLoadTest(database, testId), records, skippedIds);
};

const getCurrentCharge = (database: Database, { testId, index }: ChargeKey): ChargeResult =>
  listCurrentCharges(database, testId)[index];

const updateLoadTest = (
  database: Database,
  testId: string,
  changes: Partial<Omit<LoadTest, "type">>,
): void => saveRecord(database, "loadTests", { ...getLoadTest(database, testId), ...changes });

export const saveTestPlan = (
  database: Database,
  identity: Pick<LoadTest, "id" | "sourceLadderId">,
  values: PlanValues,
): void => {
  const existingTest = database.getRecords("loadTests").get(identity.id);
  if (existingTest && existingTest.status !== "planned") {
    throw new Error(
      `loadTests/${identity.id}: expected status planned, got ${existingTest.status}`,
    );
  }
  saveRecord(database, "loadTests", {
    ...values,
    ...identity,
    status: "planned",
    currentChargeIndex: 0,
    photoNames: [],
    createdAt: existingTest?.createdAt ?? new Date().toISOString(),
  });
};

/** Does nothing to a test that has already started. */
export const startRecording = (database: Database, testId: string): void => {
  if (getLoadTest(database, testId).status !== "planned") return;
  updateLoadTest(database, testId, { status: "recording", startedAt: new Date().toISOString() });
};

export const selectCharge = (database: Database, { testId, index }: ChargeKey): void =>
  updateLoadTest(database, testId, { currentChargeIndex: index });

export const finishRecording = (database: Database, testId: string): void =>
  updateLoadTest(database, testId, { status: "recorded" });

export const updateCharge = (
  database: Database,
  key: ChargeKey,
  changes: Partial<Omit<ChargeResult, "weight" | "variant">>,
): void =>
  saveRecord(database, "chargeResults", { ...getCurrentCharge(database, key), ...changes });

export const updateShot = (
  database: Database,
  key: ChargeKey,
  shotIndex: number,
  changes: Partial<Shot>,
): void =>
  updateCharge(database, key, {
    shots: replaceShotValues(getCurrentCharge(database, key).shots, shotIndex, changes),
  });

/** Marks a charge as saved, then selects the next unsaved charge or, if none is left, finishes. */
export const saveCharge = defineTransaction((database, key: ChargeKey): void => {
  const { testId } = key;
  updateCharge(database, key, { recordedAt: new Date().toISOString() });

  const charges = listCurrentCharges(database, testId);
  const index = findCyclicIndex(charges, key.index, (charge) => !isChargeSaved(charge));
  if (index === undefined) finishRecording(database, testId);
  else selectCharge(database, { testId, index });
});

/** Saving the last unsaved charge finishes the test. */
export const saveAllCharges = defineTransaction((database, testId: string): void => {
  for (const charge of listCurrentCharges(database, testId)) {
    if (!isChargeSaved(charge)) saveCharge(database, charge);
  }
});

export const correctTestDetails = defineTransaction(
  (database, testId: string, { variants, ...testChanges }: TestDetails): void => {
    // Saving the blank substitute of an unreadable charge would hide that its shots are missing.
    const charges = listCurrentCharges(database, testId).filter(
      (charge) => !charge.isUnreadable || getVariant(charge).text !== variants[charge.index].text,
    );
    saveRecords(
      database,
      "chargeResults",
      charges.map((charge) =>
        replaceVariant(charge, variants[charge.index], testChanges.fixedCharge),
      ),
    );
    updateLoadTest(database, testId, testChanges);
  },
);

const updateTestPhotos = (
  database: Database,
  { testId, index }: PhotoOwner,
  updateNames: (photoNames: string[]) => string[],
): void => {
  if (index === undefined) {
    const { photoNames } = getLoadTest(database, testId);
    updateLoadTest(database, testId, { photoNames: updateNames(photoNames) });
  } else {
    const { photoNames } = getCurrentCharge(database, { testId, index });
    updateCharge(database, { testId, index }, { photoNames: updateNames(photoNames) });
  }
};

export const addTestPhotos = (database: Database, owner: PhotoOwner, addedNames: string[]): void =>
  updateTestPhotos(database, owner, (names) => [...names, ...addedNames]);

export const removeTestPhoto = (database: Database, owner: PhotoOwner, photoName: string): void =>
  updateTestPhotos(database, owner, (names) => names.filter((name) => name !== photoName));

/** Rewrites every measured charge, which also stores the result of `reconcileAlignments`. */
export const saveChargeMeasurements = (
  database: Database,
  testId: string,
  changes: MeasurementChanges,
): void => {
  const charges = listCurrentCharges(database, testId);
  saveRecords(
    database,
    "chargeResults",
    charges
      .map((charge) => {
        const measurement = changes[charge.index];
        return measurement ? applyChargeMeasurement(charge, measurement) : charge;
      })
      .filter((charge) => charge.photoAlignment),
  );
};

export const removeRetainedLimit = (
  database: Database,
  testId: string,
  kind: ExceededLimit["kind"],
): void => {
  const changedLoads = [...database.getRecords("loads").values()]
    .filter((load) => load.retainedLimits?.some((limits) => limits.testId === testId))
    .map((load) => ({
      ...load,
      retainedLimits: load.retainedLimits
        ?.map((limits) => (limits.testId === testId ? { ...limits, [kind]: undefined } : limits))
        .filter(hasLimit),
    }));
  saveRecords(database, "loads", changedLoads);
};
