import { type LoadMeasurement, measureLoad } from "../analytics";
import type { Load } from "../validation";
import { useRecords } from "./useDatabase";

export const useLoadMeasurement = (load: Load): LoadMeasurement =>
  measureLoad(load, {
    sessions: useRecords("shootingSessions"),
    tests: useRecords("loadTests"),
    storedCharges: useRecords("chargeResults"),
  });
