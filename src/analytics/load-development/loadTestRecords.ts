import type { ChargeLimits, ChargeResult, Load, LoadTest, Rifle } from "../../validation";

/** A test with the records that its screens and its report show. */
export type LoadTestRecords = {
  test: LoadTest;
  charges: ChargeResult[];
  limits: ChargeLimits;
  load: Load;
  rifle: Rifle;
};
