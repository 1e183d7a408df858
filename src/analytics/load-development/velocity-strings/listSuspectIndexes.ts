import { convertQuantity } from "../../../units";
import type { StringReading } from "../../../validation";
import { markSuspectReadings } from "../chronograph/markSuspectReadings";

/** The indexes of the counted readings that are out of range or far from the others. */
export const listSuspectIndexes = (readings: readonly StringReading[]): number[] =>
  markSuspectReadings(
    readings.map(({ velocity, isExcluded }) =>
      isExcluded ? null : convertQuantity(velocity, "m/s"),
    ),
  ).flatMap((reason, index) => (reason ? index : []));
