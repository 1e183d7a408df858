import type { TruingParameter } from "../../ballistics";
import { formatQuantity } from "../../units";
import { listActiveBcBands, type Load } from "../../validation";

/** The muzzle velocity with its unit, or the BC of each band in use, joined by `separator`. */
export const formatTruingValue = (
  load: Load,
  parameter: TruingParameter,
  separator: string = " / ",
): string =>
  parameter === "velocity"
    ? formatQuantity(load.muzzleVelocity)
    : listActiveBcBands(load)
        .map((band) => band.bc)
        .join(separator);
