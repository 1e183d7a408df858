import type { ChargeResult, Load, LoadTest, Rifle } from "../../validation";

/** A test with the records that its screens and its report show. */
export type LoadTestRecords = { test: LoadTest; charges: ChargeResult[]; load: Load; rifle: Rifle };
