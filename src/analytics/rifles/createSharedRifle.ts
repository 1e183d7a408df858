import {
  type Load,
  type Rifle,
  type SharedRifle,
  sharedRifleSchema,
  type Zero,
} from "../../validation";
import { findLastZero } from "./listZeros";

type SharedRecords = { rifle: Rifle; loads: readonly Load[]; zeros: readonly Zero[] };

/** Parsing removes every field that is not shared. A load without a readable zero is omitted. */
export const createSharedRifle = (
  { rifle, loads, zeros }: SharedRecords,
  includesRecipes: boolean,
): SharedRifle =>
  sharedRifleSchema.parse({
    rifle,
    loads: loads.flatMap((load) => {
      const zero = findLastZero(zeros, load.id);
      return zero ? { ...load, zero, recipe: includesRecipes ? load.recipe : undefined } : [];
    }),
  });
