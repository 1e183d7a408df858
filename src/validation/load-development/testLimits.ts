import { z } from "zod";

import { createQuantitySchema, idSchema, nameSchema, timestampSchema } from "../fields";
import { LOAD_TEST_TYPES } from "./loadTest";
import { CHARGE_RULE } from "./rules";

/** The limits that one test sets for its powder. They are stored only once the test is deleted. */
export const testLimitsSchema = z.object({
  testId: idSchema,
  type: z.enum(LOAD_TEST_TYPES),
  timestamp: timestampSchema,
  powder: nameSchema,
  pressure: createQuantitySchema(CHARGE_RULE).optional(),
  maximum: createQuantitySchema(CHARGE_RULE).optional(),
});

export type TestLimits = z.infer<typeof testLimitsSchema> & { isDeleted?: boolean };

export const hasLimit = ({ pressure, maximum }: TestLimits): boolean =>
  Boolean(pressure ?? maximum);
