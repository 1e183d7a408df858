import type { FieldEntry } from "../../validation";
import { getLocalMonthIndex } from "./logRecord";

/** The year in which the season of `entry` starts. A `startMonth` of 1 is January. */
export const getSeasonYear = (entry: FieldEntry, startMonth: number): number =>
  Math.floor((getLocalMonthIndex(entry) - (startMonth - 1)) / 12);
