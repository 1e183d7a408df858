import { range } from "d3-array";

import { type Database, saveRecords } from "../../src/services/storage";
import { type Barrel, type Cleaning, createFirstBarrel } from "../../src/validation";
import type { DataSet } from "./dataSet";
import { createTimestamp } from "./sampleLogRecords";

const RIFLE_ID = "match-rifle";
const LARGE_CLEANING_COUNT = 1000;

const SAMPLE_BARRELS: Barrel[] = [
  { ...createFirstBarrel(RIFLE_ID), startingRoundCount: 4350, notes: "Factory barrel." },
  {
    id: "match-barrel",
    rifleId: RIFLE_ID,
    date: createTimestamp(240, 12, 0),
    startingRoundCount: 120,
    notes: "Stainless, 30 in, heavy Palma profile.",
  },
];

const createCleaning = (ageDays: number, notes: string = ""): Cleaning => ({
  id: `cleaning-${ageDays}`,
  rifleId: RIFLE_ID,
  date: createTimestamp(ageDays, 19, 30),
  notes,
});

/** Needs the sample rifles. */
export const addSampleBarrels = (database: Database, dataSet: DataSet): void => {
  saveRecords(database, "barrels", SAMPLE_BARRELS);
  saveRecords(database, "cleanings", [
    createCleaning(5),
    createCleaning(90, "Copper solvent, left overnight."),
    createCleaning(250),
    ...range(dataSet === "large" ? LARGE_CLEANING_COUNT : 0).map((index) =>
      createCleaning(260 + 3 * index),
    ),
  ]);
};
