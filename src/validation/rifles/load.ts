import { z } from "zod";

import { DRAG_MODELS } from "../../ballistics";
import {
  createDecimalSchema,
  createQuantitySchema,
  idSchema,
  nameSchema,
  notesSchema,
} from "../fields";
import { testLimitsSchema } from "../load-development/testLimits";
import { TEMPERATURE_RULE } from "../solver";
import { advertisedVelocitySchema } from "./advertisedVelocity";
import { namedOffsetsSchema } from "./namedOffset";
import { confirmationsSchema } from "./plausibility";
import { recipeSchema } from "./recipe";
import {
  BAND_THRESHOLD_RULE,
  BC_RULE,
  MAXIMUM_BAND_COUNT,
  POWDER_SENSITIVITY_RULE,
  PROJECTILE_DIAMETER_RULE,
  PROJECTILE_LENGTH_RULE,
  PROJECTILE_TYPES,
  PROJECTILE_WEIGHT_RULE,
  VELOCITY_RULE,
} from "./rules";
import { tableSettingsSchema } from "./tableSettings";
import { bcTruingSchema, removeOutdatedTruing, velocityTruingSchema } from "./truing";
import { typedSpreadSchema } from "./typedSpread";

export type ProjectileType = (typeof PROJECTILE_TYPES)[number];

const bcBandSchema = z.object({
  /** The lowest velocity of the band. Absent means 0. */
  threshold: createQuantitySchema(BAND_THRESHOLD_RULE).optional(),
  bc: createDecimalSchema(BC_RULE),
});

export type BcBand = z.infer<typeof bcBandSchema>;

export const loadSchema = z
  .object({
    id: idSchema,
    rifleId: idSchema,
    /** The first load in a chain of copies. Not a reference: it outlives that load. */
    originLoadId: idSchema.optional(),
    /** The tested charge from which it was created. Not a reference: it outlives the test. */
    sourceChargeId: idSchema.optional(),
    name: nameSchema,
    projectile: z.enum(PROJECTILE_TYPES),
    weight: createQuantitySchema(PROJECTILE_WEIGHT_RULE),
    diameter: createQuantitySchema(PROJECTILE_DIAMETER_RULE).optional(),
    bulletLength: createQuantitySchema(PROJECTILE_LENGTH_RULE).optional(),
    dragModel: z.enum(DRAG_MODELS),
    bc: createDecimalSchema(BC_RULE).optional(),
    pelletBc: createDecimalSchema(BC_RULE).optional(),
    bcBands: z.array(bcBandSchema).max(MAXIMUM_BAND_COUNT),
    muzzleVelocity: createQuantitySchema(VELOCITY_RULE),
    advertisedVelocity: advertisedVelocitySchema.optional(),
    /** Change of `muzzleVelocity` per degree above `powderTemperature`. */
    powderSensitivity: createQuantitySchema(POWDER_SENSITIVITY_RULE).optional(),
    /** The temperature at which `muzzleVelocity` was measured. */
    powderTemperature: createQuantitySchema(TEMPERATURE_RULE).optional(),
    /** Present while `muzzleVelocity` is a trued value. */
    velocityTruing: velocityTruingSchema.optional(),
    /** Present while the BC in use is a trued value. */
    bcTruing: bcTruingSchema.optional(),
    tableSettings: tableSettingsSchema.optional(),
    typedSpread: typedSpreadSchema.optional(),
    offsets: namedOffsetsSchema.optional(),
    recipe: recipeSchema.optional(),
    /** The charge limits of this load's deleted tests, and of deleted loads that limited it. */
    retainedLimits: z.array(testLimitsSchema).optional(),
    /** Present from the import of a shared file until the user has checked the load. */
    importSource: z.object({ rifleName: nameSchema, hasRecipe: z.boolean() }).optional(),
    notes: notesSchema.optional(),
    confirmations: confirmationsSchema,
  })
  .refine((load) => !load.powderSensitivity || load.powderTemperature, {
    path: ["powderTemperature"],
    error: "expected powderTemperature together with powderSensitivity",
  })
  .refine((load) => listActiveBcBands(load).length > 0, {
    path: ["bc"],
    error: "expected a BC that applies to the projectile type",
  })
  .overwrite((load) => removeOutdatedTruing(load, listActiveBcBands(load)));

export type Load = z.infer<typeof loadSchema>;

/** Equal for a load, its duplicates and the loads made from its tested charges. */
export const getOriginLoadId = (load: Load): string => load.originLoadId ?? load.id;

export const BC_FIELD_NAMES = { bullet: "bc", pellet: "pelletBc" } as const;

type BcFields = { projectile: ProjectileType; bc?: string; pelletBc?: string; bcBands: BcBand[] };

/** A pellet uses its pellet BC and a bullet its bands, if it has any; otherwise the BC applies. */
export const selectBcSource = ({
  projectile,
  pelletBc,
  bcBands,
}: BcFields): "bc" | "pelletBc" | "bcBands" => {
  if (projectile === "pellet") return pelletBc ? "pelletBc" : "bc";
  return bcBands.length > 0 ? "bcBands" : "bc";
};

/** The BC in use, as bands. A single BC is one band without a threshold. */
export const listActiveBcBands = (fields: BcFields): BcBand[] => {
  const source = selectBcSource(fields);
  if (source === "bcBands") return fields.bcBands;

  const bc = fields[source];
  return bc ? [{ bc }] : [];
};
