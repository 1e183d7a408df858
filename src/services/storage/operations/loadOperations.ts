import { findLastZero, listZeros } from "../../../analytics";
import {
  getOriginLoadId,
  type Load,
  type LoadValues,
  type Zero,
  type ZeroSetting,
  zeroValuesSchema,
} from "../../../validation";
import { defineTransaction } from "../database";
import { getSelectedZero, selectLoad } from "../loadSelection";
import { saveRecord, saveRecords } from "../saveRecords";

/** Parsing orders the keys, so that equal values serialise to equal text. */
const serialiseZeroValues = (zero: Zero): string => JSON.stringify(zeroValuesSchema.parse(zero));

/** Makes `values` the last zero of `load`. Values equal to the last zero's add no record. */
export const saveZero = defineTransaction((database, load: Load, values: ZeroSetting): void => {
  const { bc, pelletBc, bcBands, bulletLength } = load;
  const zero: Zero = {
    ...values,
    bc,
    pelletBc,
    bcBands,
    bulletLength,
    id: database.services.createId(),
    loadId: load.id,
    isLast: true,
    savedAt: new Date().toISOString(),
  };

  const earlierZeros = listZeros(database.getRecords("zeros").values(), load.id);
  const lastZero = findLastZero(earlierZeros, load.id);
  if (lastZero && serialiseZeroValues(lastZero) === serialiseZeroValues(zero)) return;

  const replacedZeros = earlierZeros
    .filter((earlierZero) => earlierZero.isLast)
    .map((earlierZero) => ({ ...earlierZero, isLast: false }));
  const selectedZero = getSelectedZero(database);
  saveRecords(database, "zeros", [zero, ...replacedZeros]);

  // The same load stays selected, also where only having the newest zero had selected it.
  if (!selectedZero) return;
  database.updatePreferences({
    lastZeroId: selectedZero.loadId === load.id ? zero.id : selectedZero.id,
  });
});

/** Saves a load with its zero. It selects a new load, and one whose zero replaces the unreadable selected zero. */
export const saveLoad = defineTransaction(
  (database, identity: Pick<Load, "id" | "rifleId">, { zero, ...loadValues }: LoadValues): void => {
    const storedLoad = database.getRecords("loads").get(identity.id);
    const isZeroRepair =
      !getSelectedZero(database) &&
      !findLastZero(database.getRecords("zeros").values(), identity.id);

    // Stored values that the form lacks, such as truing, stay. `advertisedVelocity` is in the form.
    const load = { ...storedLoad, advertisedVelocity: undefined, ...loadValues, ...identity };
    saveRecord(database, "loads", load);
    saveZero(database, load, zero);
    if (!storedLoad || isZeroRepair) selectLoad(database, load.id);
  },
);

/** Copies a load with its last zero and returns the id of the copy. */
export const duplicateLoad = defineTransaction(
  (database, load: Load, changes: Partial<Load>): string => {
    const copy = {
      ...load,
      ...changes,
      id: database.services.createId(),
      originLoadId: getOriginLoadId(load),
      // The copy inherits them through its origin, until it gets a lighter projectile.
      retainedLimits: undefined,
    };
    saveRecord(database, "loads", copy);

    const lastZero = findLastZero(database.getRecords("zeros").values(), load.id);
    if (lastZero) saveZero(database, copy, lastZero);
    return copy.id;
  },
);
