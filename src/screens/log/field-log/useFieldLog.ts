import { descending, group, sort } from "d3-array";

import {
  type FieldEntryFilter,
  filterFieldEntries,
  getSeasonYear,
  getSpeciesKey,
  listSpecies,
} from "../../../analytics";
import { useFieldEntries, usePreference, useRecord } from "../../../hooks";
import type { SeasonSelection } from "../../../services/reports/log";

/** Without `seasonYear`, the latest season that has entries is shown. */
export type FieldLogQuery = FieldEntryFilter & { seasonYear?: number | "all" };

export type FieldLog = SeasonSelection & {
  /** Of the whole log, latest first. */
  seasonYears: number[];
  speciesNames: string[];
};

/** A season, species or venue of `query` that no longer exists does not apply. */
export const useFieldLog = (query: FieldLogQuery): FieldLog => {
  const allEntries = useFieldEntries();
  const startMonth = usePreference("seasonStartMonth");
  const venueId = useRecord("venues", query.venueId)?.id;

  const entriesBySeason = group(allEntries, (entry) => getSeasonYear(entry, startMonth));
  const seasonYears = sort(entriesBySeason.keys(), descending);
  const year =
    query.seasonYear === "all"
      ? undefined
      : (seasonYears.find((seasonYear) => seasonYear === query.seasonYear) ?? seasonYears.at(0));
  const seasonEntries = year === undefined ? allEntries : (entriesBySeason.get(year) ?? []);

  const speciesNames = listSpecies(allEntries);
  const species = speciesNames.find((name) => getSpeciesKey(name) === getSpeciesKey(query.species));
  const filter = { species, venueId, outcome: query.outcome };

  return {
    season: { year, startMonth },
    filter,
    entries: filterFieldEntries(seasonEntries, filter),
    seasonYears,
    speciesNames,
  };
};
