import { range } from "d3-array";

import { type Database, saveRecords } from "../../src/services/storage";
import {
  MAXIMUM_STRING_READING_COUNT,
  type StringReading,
  type VelocityString,
} from "../../src/validation";
import type { DataSet } from "./dataSet";
import { createTimestamp } from "./sampleLogRecords";

const createReadings = (velocitiesMps: number[], excludedIndex?: number): StringReading[] =>
  velocitiesMps.map((velocityMps, index) => ({
    velocity: { text: velocityMps.toFixed(1), unit: "m/s" },
    isExcluded: index === excludedIndex,
  }));

const SAMPLE_STRINGS: VelocityString[] = [
  {
    id: "winter-string",
    loadId: "match-load",
    date: createTimestamp(1, 10, 15),
    temperature: { text: "5", unit: "°C" },
    note: "",
    readings: createReadings([
      845.3, 841.6, 844.9, 844.5, 846.1, 845.1, 845.9, 839.1, 844.3, 840, 843.1, 842, 847.3, 841.9,
      844.8, 846.1, 842.8, 843.4, 846.7, 842.7,
    ]),
  },
  {
    id: "autumn-string",
    loadId: "match-load",
    date: createTimestamp(96, 11, 0),
    temperature: { text: "17", unit: "°C" },
    note: "The first shot was from a clean barrel.",
    readings: createReadings(
      [836.2, 847.1, 850.4, 845.6, 848.9, 846.3, 851.2, 847.8, 844.9, 849.5, 848.2],
      0,
    ),
  },
  {
    id: "summer-string",
    loadId: "match-load",
    date: createTimestamp(170, 14, 30),
    temperature: { text: "30", unit: "°C" },
    note: "",
    readings: createReadings([
      851.3, 854.6, 849.2, 852.8, 855.1, 850.4, 853.3, 848.7, 852.1, 851.6,
    ]),
  },
  {
    id: "pellet-string",
    loadId: "air-load",
    date: createTimestamp(24, 9, 30),
    note: "From a full fill.",
    readings: createReadings([239.4, 240.1, 240.6, 239.8, 240.9, 240.3, 239.6, 240.2]),
  },
];

const LARGE_STRING_COUNT = 1000;

const generateStrings = (): VelocityString[] => [
  {
    id: "longest-string",
    loadId: "air-load",
    date: createTimestamp(30, 9, 0),
    note: "",
    readings: createReadings(
      range(MAXIMUM_STRING_READING_COUNT).map((index) => 240 + Math.sin(index ** 2)),
    ),
  },
  ...range(LARGE_STRING_COUNT).map((index) => ({
    ...SAMPLE_STRINGS[index % SAMPLE_STRINGS.length],
    id: `generated-string-${index}`,
    date: createTimestamp(200 + 3 * index, 10, 0),
  })),
];

/** Needs the sample rifles. */
export const addSampleVelocityStrings = (database: Database, dataSet: DataSet): void =>
  saveRecords(database, "velocityStrings", [
    ...SAMPLE_STRINGS,
    ...(dataSet === "large" ? generateStrings() : []),
  ]);
