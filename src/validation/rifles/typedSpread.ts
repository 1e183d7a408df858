import { z } from "zod";

import type { AngularUnit } from "../../units";
import type { DisplayUnits, VelocityUnit } from "../../units/unitSystem";
import { createDraftQuantitySchema, createFieldQuantity, type QuantityRule } from "../fields";
import { type OptionalNumberResult, parseOptionalQuantity } from "../solver/parseOptionalQuantity";

export const TYPED_GROUP_SHOT_COUNT = 5;

export const TYPED_GROUP_ANGLE_RULE: QuantityRule<AngularUnit> = {
  subjectKey: "log.subjects.groupSize",
  minimum: 0.05,
  maximum: 20,
  limitUnit: "MOA",
  units: ["MOA", "MIL"],
};

export const TYPED_VELOCITY_DEVIATION_RULE: QuantityRule<VelocityUnit> = {
  subjectKey: "solver.hitChance.subjects.velocityDeviation",
  minimum: 0,
  maximum: 30,
  limitUnit: "m/s",
  units: ["m/s", "fps"],
  kind: "velocity",
};

/** The user's estimates for a load without recorded shots, as left in the fields, valid or not. */
export const typedSpreadSchema = z.object({
  groupSize: createDraftQuantitySchema(TYPED_GROUP_ANGLE_RULE),
  velocityDeviation: createDraftQuantitySchema(TYPED_VELOCITY_DEVIATION_RULE),
});

export type TypedSpread = z.infer<typeof typedSpreadSchema>;

export const createTypedSpread = (units: DisplayUnits): TypedSpread => ({
  groupSize: createFieldQuantity(TYPED_GROUP_ANGLE_RULE, units),
  velocityDeviation: createFieldQuantity(TYPED_VELOCITY_DEVIATION_RULE, units),
});

export const parseTypedSpread = ({
  groupSize,
  velocityDeviation,
}: TypedSpread): Record<"groupSizeMil" | "velocityDeviationMps", OptionalNumberResult> => ({
  groupSizeMil: parseOptionalQuantity(groupSize, TYPED_GROUP_ANGLE_RULE, "MIL"),
  velocityDeviationMps: parseOptionalQuantity(
    velocityDeviation,
    TYPED_VELOCITY_DEVIATION_RULE,
    "m/s",
  ),
});
