import { groups, sort, sum } from "d3-array";

import { convertQuantity } from "../../units";
import type { FieldEntry } from "../../validation";
import { calculateMedian } from "../statistics/calculateMedian";
import { getSpeciesKey } from "./species";

export type AnimalTotals = {
  takenCount: number;
  maleCount: number;
  femaleCount: number;
  /** The animals that have a carcass weight, and the sum of those weights. */
  weighedCount: number;
  carcassWeightKg: number;
};

export type SpeciesTotals = AnimalTotals & { species: string | undefined };

export type CullTotals = AnimalTotals & {
  /** Hits and misses. */
  shotCount: number;
  /** Of the hits and misses that have a distance. */
  medianDistanceM: number | undefined;
  /** Largest first, then the hits without a species. */
  speciesTotals: SpeciesTotals[];
};

const sumAnimals = (hits: readonly FieldEntry[]): AnimalTotals => {
  const weightsKg = hits.flatMap(({ carcassWeight }) =>
    carcassWeight ? convertQuantity(carcassWeight, "kg") : [],
  );
  return {
    takenCount: hits.length,
    maleCount: hits.filter(({ sex }) => sex === "male").length,
    femaleCount: hits.filter(({ sex }) => sex === "female").length,
    weighedCount: weightsKg.length,
    carcassWeightKg: sum(weightsKg),
  };
};

/** Each hit is one animal taken. Observations count towards nothing. */
export const calculateCullTotals = (entries: readonly FieldEntry[]): CullTotals => {
  const shots = entries.filter(({ outcome }) => outcome !== "observation");
  const hits = shots.filter(({ outcome }) => outcome === "hit");
  const distancesM = shots.flatMap(({ distance }) =>
    distance ? convertQuantity(distance, "m") : [],
  );
  const speciesTotals = groups(hits, ({ species }) => getSpeciesKey(species)).map(
    ([, speciesHits]) => ({ species: speciesHits[0].species, ...sumAnimals(speciesHits) }),
  );

  return {
    ...sumAnimals(hits),
    shotCount: shots.length,
    medianDistanceM: distancesM.length > 0 ? calculateMedian(distancesM) : undefined,
    speciesTotals: sort(speciesTotals, ({ species, takenCount }) => (species ? -takenCount : 0)),
  };
};
