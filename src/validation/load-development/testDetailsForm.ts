import { z } from "zod";

import { createOptionalQuantityField, createQuantityField, nameField, notesField } from "../fields";
import { DISTANCE_RULE } from "../solver";
import type { ChargeResult } from "./chargeResult";
import { BLANK_WEIGHT, createChargeWeightField } from "./chargeWeights";
import { checkFixedChargePowder, fixedChargeShape, namedVariantsField } from "./comparisonFields";
import type { LoadTest } from "./loadTest";
import { CHARGE_RULE, SEATING_DEPTH_RULE } from "./rules";
import { createSeatingDepthField } from "./seatingDepths";
import { getFixedCharge, getVariant, type TestVariable, type Variant } from "./variants";

/** `variants` record what was loaded, so they can be out of order and beyond the test's limits. */
const createDetailsSchema = (
  variants: z.ZodType<Variant[], Variant[]>,
  powder: z.ZodString = fixedChargeShape.powder,
) =>
  z
    .object({
      ...fixedChargeShape,
      distance: createQuantityField(DISTANCE_RULE),
      powder,
      maximumCharge: createOptionalQuantityField(CHARGE_RULE),
      variants,
      notes: notesField,
    })
    .superRefine(checkFixedChargePowder);

type DetailsSchema = ReturnType<typeof createDetailsSchema>;
export type TestDetailsForm = z.input<DetailsSchema>;
export type TestDetails = z.output<DetailsSchema>;

export const TEST_DETAILS_FORM_SCHEMAS: Record<TestVariable, DetailsSchema> = {
  charge: createDetailsSchema(z.array(createChargeWeightField(CHARGE_RULE)), nameField),
  seatingDepth: createDetailsSchema(z.array(createSeatingDepthField(SEATING_DEPTH_RULE))),
  name: createDetailsSchema(namedVariantsField),
};

export const createTestDetailsForm = (
  test: LoadTest,
  charges: readonly ChargeResult[],
): TestDetailsForm => ({
  distance: test.distance,
  powder: test.powder,
  fixedCharge: getFixedCharge(test) ?? BLANK_WEIGHT,
  maximumCharge: test.maximumCharge ?? BLANK_WEIGHT,
  variants: charges.map(getVariant),
  notes: test.notes ?? "",
});
