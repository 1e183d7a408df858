import { type LoadMeasurement, type LoadShotRecords, measureLoad } from "../analytics";
import type { Load } from "../validation";
import { useRecords } from "./useDatabase";

export const useLoadShotRecords = (): LoadShotRecords => ({
  sessions: useRecords("shootingSessions"),
  strings: useRecords("velocityStrings"),
  tests: useRecords("loadTests"),
  storedCharges: useRecords("chargeResults"),
});

export const useLoadMeasurement = (load: Load): LoadMeasurement =>
  measureLoad(load, useLoadShotRecords());
