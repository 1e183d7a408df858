import { convertQuantity } from "../../../units";
import type { VelocityString } from "../../../validation";

/** The readings that are not excluded. A stored string has at least two. */
export const listCountedVelocitiesMps = ({
  readings,
}: Pick<VelocityString, "readings">): number[] =>
  readings
    .filter(({ isExcluded }) => !isExcluded)
    .map(({ velocity }) => convertQuantity(velocity, "m/s"));
