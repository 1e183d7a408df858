import { z } from "zod";

import {
  type BallisticCoefficientResult,
  DRAG_MODELS,
  findBallisticCoefficient,
} from "../../ballistics";
import { convertQuantity, formatDecimal } from "../../units";
import type { DisplayUnits } from "../../units/unitSystem";
import { createFieldQuantity, createQuantityField } from "../fields";
import { DISTANCE_RULE } from "../solver";
import type { Load } from "./load";
import { VELOCITY_RULE } from "./rules";

/** Two columns of a maker's velocity table: the muzzle, and `velocity` at `distance`. */
export const boxFormSchema = z.object({
  muzzleVelocity: createQuantityField(VELOCITY_RULE),
  velocity: createQuantityField(VELOCITY_RULE),
  distance: createQuantityField(DISTANCE_RULE),
  dragModel: z.enum(DRAG_MODELS),
});

type BoxForm = z.input<typeof boxFormSchema>;

/** The BC is derived for the drag model, so a default cannot mismatch the two. */
export const createBoxForm = (units: DisplayUnits): BoxForm => ({
  muzzleVelocity: createFieldQuantity(VELOCITY_RULE, units),
  velocity: createFieldQuantity(VELOCITY_RULE, units),
  distance: createFieldQuantity(DISTANCE_RULE, units),
  dragModel: "G1",
});

export type BoxResult =
  | { status: "solved"; values: Required<Pick<Load, "bc" | "dragModel" | "muzzleVelocity">> }
  | { status: "incomplete" | Exclude<BallisticCoefficientResult["status"], "solved"> };

export const solveBoxForm = (form: BoxForm): BoxResult => {
  const { data } = boxFormSchema.safeParse(form);
  if (!data) return { status: "incomplete" };

  const { muzzleVelocity, velocity, distance, dragModel } = data;
  const result = findBallisticCoefficient({
    dragModel,
    muzzleVelocityMps: convertQuantity(muzzleVelocity, "m/s"),
    velocityMps: convertQuantity(velocity, "m/s"),
    distanceM: convertQuantity(distance, "m"),
  });
  if (result.status !== "solved") return result;

  const bc = formatDecimal(result.ballisticCoefficient, result.ballisticCoefficient < 0.1 ? 4 : 3);
  return { status: "solved", values: { bc, dragModel, muzzleVelocity } };
};
