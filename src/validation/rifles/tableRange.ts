import { z } from "zod";

import { convertQuantity } from "../../units";
import type { NumberRule } from "../fields";
import type { Load, ProjectileType } from "./load";

/** Both numbers are in the unit of the solver's distance. */
const tableRangeSchema = z.object({ step: z.int().positive(), maximum: z.number().positive() });

export type TableRange = z.infer<typeof tableRangeSchema>;

const VERSION_1_DEFAULTS: Record<ProjectileType, TableRange> = {
  bullet: { step: 100, maximum: 1000 },
  pellet: { step: 5, maximum: 100 },
};

/** Schema version 1 stored one range for each projectile type. Nothing writes these now. */
export const tableRangesSchema = z.object({
  bullet: tableRangeSchema.default(VERSION_1_DEFAULTS.bullet),
  pellet: tableRangeSchema.default(VERSION_1_DEFAULTS.pellet),
});

/** The range that the user chose for `projectile` in schema version 1, if any. */
export const findVersion1TableRange = (
  tableRanges: z.infer<typeof tableRangesSchema>,
  projectile: ProjectileType,
): TableRange | undefined => {
  const range = tableRanges[projectile];
  const { step, maximum } = VERSION_1_DEFAULTS[projectile];
  return range.step === step && range.maximum === maximum ? undefined : range;
};

/** Below it are pellets, .22 rimfire and subsonic loads, whose drop changes within a few metres. */
const FINE_STEP_VELOCITY_MPS = 600;

export const getTableStepRule = ({ muzzleVelocity }: Load): NumberRule => ({
  subjectKey: "solver.subjects.step",
  minimum: convertQuantity(muzzleVelocity, "m/s") < FINE_STEP_VELOCITY_MPS ? 1 : 10,
  maximum: 100,
});
