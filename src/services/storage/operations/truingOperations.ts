import { findLastZero } from "../../../analytics";
import type { Load } from "../../../validation";
import { defineTransaction } from "../database";
import { saveRecord } from "../saveRecords";
import { saveZero } from "./loadOperations";

/** Saves a load whose truing changed. A changed BC adds a copy of the last zero to its history. */
export const saveTruedLoad = defineTransaction((database, load: Load): void => {
  saveRecord(database, "loads", load);

  const lastZero = findLastZero(database.getRecords("zeros").values(), load.id);
  if (lastZero) saveZero(database, load, lastZero);
});
