import { z } from "zod";

import { DRAG_MODELS, type DragModel } from "../../ballistics";
import { convertQuantity, type Quantity } from "../../units";
import { createDecimalSchema, createQuantitySchema } from "../fields";
import { BC_RULE, VELOCITY_RULE } from "./rules";

export const velocityTruingSchema = z.object({
  measured: createQuantitySchema(VELOCITY_RULE),
  trued: createQuantitySchema(VELOCITY_RULE),
});

export const bcTruingSchema = z.object({
  dragModel: z.enum(DRAG_MODELS),
  /** One entry for each band of `listActiveBcBands`. */
  bands: z.array(
    z.object({ measured: createDecimalSchema(BC_RULE), trued: createDecimalSchema(BC_RULE) }),
  ),
});

type TruedFields = {
  muzzleVelocity: Quantity;
  dragModel: DragModel;
  velocityTruing?: z.infer<typeof velocityTruingSchema>;
  bcTruing?: z.infer<typeof bcTruingSchema>;
};

/** Covers the rounding of a conversion to whole fps. */
const VELOCITY_TOLERANCE_MPS = 0.16;

/** Removes each truing whose trued value `load` no longer uses: the new value counts as measured. */
export const removeOutdatedTruing = <Fields extends TruedFields>(
  load: Fields,
  activeBands: readonly { bc: string }[],
): Fields => {
  const { muzzleVelocity, dragModel, velocityTruing, bcTruing } = load;
  const isVelocityTrued =
    velocityTruing &&
    Math.abs(
      convertQuantity(velocityTruing.trued, "m/s") - convertQuantity(muzzleVelocity, "m/s"),
    ) < VELOCITY_TOLERANCE_MPS;
  const isBcTrued =
    bcTruing?.dragModel === dragModel &&
    bcTruing.bands.length === activeBands.length &&
    bcTruing.bands.every(({ trued }, index) => Number(trued) === Number(activeBands[index].bc));

  const result = { ...load };
  if (!isVelocityTrued) delete result.velocityTruing;
  if (!isBcTrued) delete result.bcTruing;
  return result;
};
