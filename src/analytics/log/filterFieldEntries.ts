import type { FieldEntry } from "../../validation";
import { getSpeciesKey } from "./species";

/** An absent value matches every entry. */
export type FieldEntryFilter = Partial<Pick<FieldEntry, "species" | "venueId" | "outcome">>;

export const filterFieldEntries = (
  entries: readonly FieldEntry[],
  { species, venueId, outcome }: FieldEntryFilter,
): FieldEntry[] =>
  entries.filter(
    (entry) =>
      (outcome === undefined || entry.outcome === outcome) &&
      (venueId === undefined || entry.venueId === venueId) &&
      (species === undefined || getSpeciesKey(entry.species) === getSpeciesKey(species)),
  );
