import { bisectRight, sort } from "d3-array";

import { type Barrel, type Cleaning, createFirstBarrel } from "../../../validation";
import { sumRounds } from "../../log/sumRounds";
import { findDuplicateBatches } from "./findDuplicateBatches";
import { SHOT_SOURCES, type ShotBatch, type ShotSource } from "./listShotBatches";

/** `roundCount` is since the previous cleaning or, for the first, since the barrel was new. */
export type CleaningInterval = { cleaning: Cleaning; roundCount: number };

export type BarrelHistory = {
  barrel: Barrel;
  /** 1 for the rifle's first barrel. */
  ordinal: number;
  /** Absent for the current barrel. */
  successor: Barrel | undefined;
  /** The sum of `parts`. */
  roundCount: number;
  parts: {
    source: ShotSource | "startingCount";
    roundCount: number;
    duplicateRoundCount: number;
  }[];
  /** Newest first. */
  cleaningIntervals: CleaningInterval[];
  /** Absent without a cleaning. */
  roundCountSinceCleaning: number | undefined;
};

type MaintenanceRecords = {
  barrels: ReadonlyMap<string, Barrel>;
  cleanings: ReadonlyMap<string, Cleaning>;
};

/** One more group than `ascendingDates`. An item at one of those dates is in the later group. */
const splitAtDates = <Item extends { date: string }>(
  items: readonly Item[],
  ascendingDates: readonly string[],
): Item[][] => {
  const groups = Array.from({ length: ascendingDates.length + 1 }, (): Item[] => []);
  for (const item of items) groups[bisectRight(ascendingDates, item.date)].push(item);
  return groups;
};

const countBetweenCleanings = (
  barrel: Barrel,
  batches: readonly ShotBatch[],
  ascendingCleanings: readonly Cleaning[],
): Pick<BarrelHistory, "cleaningIntervals" | "roundCountSinceCleaning"> => {
  const dates = ascendingCleanings.map(({ date }) => date);
  const roundCounts = splitAtDates(batches, dates).map(sumRounds);
  roundCounts[0] += barrel.startingRoundCount;

  return {
    cleaningIntervals: ascendingCleanings
      .map((cleaning, index) => ({ cleaning, roundCount: roundCounts[index] }))
      .reverse(),
    roundCountSinceCleaning: dates.length === 0 ? undefined : roundCounts.at(-1),
  };
};

const listParts = (
  barrel: Barrel,
  countedBatches: readonly ShotBatch[],
  duplicateBatches: readonly ShotBatch[],
): BarrelHistory["parts"] => [
  { source: "startingCount", roundCount: barrel.startingRoundCount, duplicateRoundCount: 0 },
  ...SHOT_SOURCES.map((source) => ({
    source,
    roundCount: sumRounds(countedBatches.filter((batch) => batch.source === source)),
    duplicateRoundCount: sumRounds(duplicateBatches.filter((batch) => batch.source === source)),
  })),
];

/** The barrels of a rifle, from the current to the first. `batches` are the shots of that rifle. */
export const listBarrelHistories = (
  rifleId: string,
  batches: readonly ShotBatch[],
  records: MaintenanceRecords,
): BarrelHistory[] => {
  const listOldestFirst = <Item extends Barrel | Cleaning>(
    items: ReadonlyMap<string, Item>,
  ): Item[] =>
    sort(
      [...items.values()].filter((item) => item.rifleId === rifleId && item.date),
      ({ date }) => date,
    );

  const barrels = [
    records.barrels.get(rifleId) ?? createFirstBarrel(rifleId),
    ...listOldestFirst(records.barrels),
  ];
  const replacementDates = barrels.flatMap(({ date }) => date ?? []);
  const duplicates = findDuplicateBatches(batches);
  const countedBatches = splitAtDates(
    batches.filter((batch) => !duplicates.has(batch)),
    replacementDates,
  );
  const duplicateBatches = splitAtDates([...duplicates], replacementDates);
  const cleanings = splitAtDates(listOldestFirst(records.cleanings), replacementDates);

  return barrels
    .map((barrel, index) => {
      const parts = listParts(barrel, countedBatches[index], duplicateBatches[index]);
      return {
        barrel,
        ordinal: index + 1,
        successor: barrels.at(index + 1),
        roundCount: sumRounds(parts),
        parts,
        ...countBetweenCleanings(barrel, countedBatches[index], cleanings[index]),
      };
    })
    .reverse();
};
