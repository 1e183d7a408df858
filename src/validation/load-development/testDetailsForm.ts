import { z } from "zod";

import { createOptionalQuantityField, createQuantityField, nameField } from "../fields";
import { DISTANCE_RULE } from "../solver";
import type { ChargeResult } from "./chargeResult";
import { BLANK_WEIGHT, createChargeWeightField } from "./chargeWeights";
import type { LoadTest } from "./loadTest";
import { CHARGE_RULE } from "./rules";

/** `weights` record what was loaded, so they can be out of order and beyond the test's limits. */
export const testDetailsFormSchema = z.object({
  distance: createQuantityField(DISTANCE_RULE),
  powder: nameField,
  maximumCharge: createOptionalQuantityField(CHARGE_RULE),
  weights: z.array(createChargeWeightField(CHARGE_RULE)),
});

export type TestDetailsForm = z.input<typeof testDetailsFormSchema>;
export type TestDetails = z.output<typeof testDetailsFormSchema>;

export const createTestDetailsForm = (
  { distance, powder, maximumCharge = BLANK_WEIGHT }: LoadTest,
  charges: readonly ChargeResult[],
): TestDetailsForm => ({
  distance,
  powder,
  maximumCharge,
  weights: charges.map(({ weight }) => weight),
});
