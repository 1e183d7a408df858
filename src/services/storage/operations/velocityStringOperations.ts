import { findRestorableVelocity, pickLoadVelocity } from "../../../analytics";
import type { Load, LoadVelocity, VelocityString } from "../../../validation";
import { type Database, defineTransaction } from "../database";
import { saveRecord } from "../saveRecords";

/** A string that moves to another load can no longer undo its update of the first. */
export const saveVelocityString = (
  database: Database,
  values: Omit<VelocityString, "loadUpdate">,
): void => {
  const storedString = database.getRecords("velocityStrings").get(values.id);
  const loadUpdate = storedString?.loadId === values.loadId ? storedString.loadUpdate : undefined;
  saveRecord(database, "velocityStrings", { ...values, loadUpdate });
};

/** Successive updates from one string are undone together. */
export const updateLoadFromString = defineTransaction(
  (database, load: Load, velocityString: VelocityString, applied: LoadVelocity): void => {
    const previous = findRestorableVelocity(load, velocityString) ?? pickLoadVelocity(load);
    saveRecord(database, "loads", { ...load, ...pickLoadVelocity(applied) });
    saveRecord(database, "velocityStrings", {
      ...velocityString,
      loadUpdate: { previous, applied },
    });
  },
);

export const undoLoadUpdate = defineTransaction(
  (database, load: Load, velocityString: VelocityString): void => {
    const previous = findRestorableVelocity(load, velocityString);
    if (!previous) return;

    saveRecord(database, "loads", { ...load, ...pickLoadVelocity(previous) });
    saveRecord(database, "velocityStrings", { ...velocityString, loadUpdate: undefined });
  },
);
