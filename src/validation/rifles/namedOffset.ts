import { z } from "zod";

import { ANGULAR_UNITS, type AngularUnit } from "../../units";
import { createQuantitySchema, idSchema, nameSchema, type QuantityRule } from "../fields";

/** These limits keep the line that names the active offsets short enough for an arm card. */
export const MAXIMUM_OFFSET_COUNT = 6;
export const MAXIMUM_OFFSET_NAME_LENGTH = 24;

export const OFFSET_ANGLE_RULE: QuantityRule<AngularUnit> = {
  subjectKey: "solver.offsets.subject",
  minimum: -20,
  maximum: 20,
  limitUnit: "MIL",
  units: ANGULAR_UNITS,
};

export const offsetAnglesSchema = z.object({
  /** Positive if the impact moves up. */
  vertical: createQuantitySchema(OFFSET_ANGLE_RULE),
  /** Positive if the impact moves right. */
  horizontal: createQuantitySchema(OFFSET_ANGLE_RULE),
});

/** A constant angle by which something, such as a suppressor, moves the impact from the zero. */
const namedOffsetSchema = offsetAnglesSchema.extend({
  id: idSchema,
  name: nameSchema.max(MAXIMUM_OFFSET_NAME_LENGTH),
  isActive: z.boolean(),
});

export type NamedOffset = z.infer<typeof namedOffsetSchema>;

export const namedOffsetsSchema = z.array(namedOffsetSchema).max(MAXIMUM_OFFSET_COUNT);

export const listActiveOffsets = ({ offsets = [] }: { offsets?: NamedOffset[] }): NamedOffset[] =>
  offsets.filter((offset) => offset.isActive);
