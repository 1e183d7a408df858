import { type Database, saveOffset } from "../../src/services/storage";
import type { NamedOffset } from "../../src/validation";

export const SUPPRESSOR_OFFSET: NamedOffset = {
  id: "suppressor",
  name: "Suppressor",
  vertical: { text: "-0.3", unit: "MIL" },
  horizontal: { text: "0.2", unit: "MIL" },
  isActive: false,
};

/** Gives each load on a MIL scope a suppressor offset, switched off. */
export const addSampleOffsets = (database: Database): void => {
  const rifles = database.getRecords("rifles");
  const loads = [...database.getRecords("loads").values()];

  for (const load of loads) {
    if (rifles.get(load.rifleId)?.clickValue.unit === "MIL") {
      saveOffset(database, load, SUPPRESSOR_OFFSET);
    }
  }
};
