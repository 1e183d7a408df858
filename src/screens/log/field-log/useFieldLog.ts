import {
  type FieldEntryFilter,
  filterFieldEntries,
  getSpeciesKey,
  listSpecies,
  selectSeason,
} from "../../../analytics";
import { usePreference, useRecord, useRecords } from "../../../hooks";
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
  const allEntries = [...useRecords("fieldEntries").values()];
  const startMonth = usePreference("seasonStartMonth");
  const venueId = useRecord("venues", query.venueId)?.id;

  const { seasonYears, year, entries } = selectSeason(allEntries, startMonth, query.seasonYear);
  const speciesNames = listSpecies(allEntries);
  const species = speciesNames.find((name) => getSpeciesKey(name) === getSpeciesKey(query.species));
  const filter = { species, venueId, outcome: query.outcome };

  return {
    season: { year, startMonth },
    filter,
    entries: filterFieldEntries(entries, filter),
    seasonYears,
    speciesNames,
  };
};
