import { type Database, saveRecord, saveReticle } from "../../src/services/storage";

/** Needs the sample rifles. */
export const addSampleTruingAndReticle = (database: Database): void => {
  const rifle = database.getRecords("rifles").get("stalking-rifle");
  const load = database.getRecords("loads").get("stalking-load");
  if (!rifle || !load) throw new Error("stalking-rifle or stalking-load is not stored");

  saveReticle(database, rifle, {
    unit: "MOA",
    focalPlane: "second",
    calibratedMagnification: "12",
  });
  saveRecord(database, "loads", {
    ...load,
    velocityTruing: { measured: { text: "2960", unit: "fps" }, trued: load.muzzleVelocity },
  });
};
