import { groups } from "d3-array";

import { type FieldEntry, normaliseName } from "../../validation";
import { sortNewestFirst } from "./sortNewestFirst";

/** "Red deer" and "red  Deer" are one species. No species gives "". */
export const getSpeciesKey = (species: string = ""): string => normaliseName(species);

/** Each species once, in the spelling of its latest entry, latest first. */
export const listSpecies = (entries: Iterable<FieldEntry>): string[] => {
  const latestEntries = new Map<string | undefined, FieldEntry>();
  for (const entry of entries) {
    if (entry.time > (latestEntries.get(entry.species)?.time ?? ""))
      latestEntries.set(entry.species, entry);
  }

  const names = sortNewestFirst(latestEntries.values()).flatMap(({ species }) => species ?? []);
  return groups(names, normaliseName).map(([, [name]]) => name);
};
