import { z } from "zod";

import { convertQuantity, type Quantity } from "../../units";
import type { VelocityUnit } from "../../units/unitSystem";
import { createQuantitySchema, parseQuantityField } from "../fields";
import { VELOCITY_RULE } from "./rules";

/** The maker's muzzle velocity of a factory cartridge, and the length of its test barrel. */
export const advertisedVelocitySchema = z.object({
  velocity: createQuantitySchema(VELOCITY_RULE),
  barrelLengthIn: z.number().positive().optional(),
});

export type AdvertisedVelocity = z.infer<typeof advertisedVelocitySchema>;

/** Covers the rounding of a unit change, and is less than 1 fps. */
const VELOCITY_TOLERANCE_MPS = 0.2;

type VelocityFields = {
  muzzleVelocity: Quantity<VelocityUnit>;
  advertisedVelocity?: AdvertisedVelocity;
};

/** Whether the muzzle velocity of a load or form is still the advertised one. */
export const isVelocityAdvertised = ({
  muzzleVelocity,
  advertisedVelocity,
}: VelocityFields): boolean => {
  const velocity = parseQuantityField(muzzleVelocity, VELOCITY_RULE).value;
  if (!velocity || !advertisedVelocity) return false;

  const differenceMps =
    convertQuantity(velocity, "m/s") - convertQuantity(advertisedVelocity.velocity, "m/s");
  return Math.abs(differenceMps) < VELOCITY_TOLERANCE_MPS;
};
