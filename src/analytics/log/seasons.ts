import { descending, sort } from "d3-array";

import type { FieldEntry } from "../../validation";
import { getLocalMonthIndex } from "./logRecord";
import { sortNewestFirst } from "./sortNewestFirst";

/** The year in which the season of `entry` starts. A `startMonth` of 1 is January. */
export const getSeasonYear = (entry: FieldEntry, startMonth: number): number =>
  Math.floor((getLocalMonthIndex(entry) - (startMonth - 1)) / 12);

type SeasonEntries = {
  /** Of the seasons that have entries, latest first. */
  seasonYears: number[];
  /** `undefined` for all seasons. */
  year: number | undefined;
  /** Newest first. */
  entries: FieldEntry[];
};

/** Selects the latest season that has entries, unless that of `requestedYear` has any. */
export const selectSeason = (
  allEntries: readonly FieldEntry[],
  startMonth: number,
  requestedYear?: number | "all",
): SeasonEntries => {
  const entryYears = allEntries.map((entry) => getSeasonYear(entry, startMonth));
  const seasonYears = sort(new Set(entryYears), descending);
  if (requestedYear === "all")
    return { seasonYears, year: undefined, entries: sortNewestFirst(allEntries) };

  const year = seasonYears.find((seasonYear) => seasonYear === requestedYear) ?? seasonYears[0];
  const entries = allEntries.filter((_entry, index) => entryYears[index] === year);
  return { seasonYears, year, entries: sortNewestFirst(entries) };
};
