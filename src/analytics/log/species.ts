import { groups } from "d3-array";

import { type FieldEntry, normaliseName } from "../../validation";

/** "Red deer" and "red  Deer" are one species. No species gives "". */
export const getSpeciesKey = (species: string = ""): string => normaliseName(species);

/** Each species once, in the order and the spelling of its first entry. */
export const listSpecies = (entries: readonly FieldEntry[]): string[] =>
  groups(new Set(entries.flatMap((entry) => entry.species ?? [])), (species) =>
    getSpeciesKey(species),
  ).map(([, [species]]) => species);
