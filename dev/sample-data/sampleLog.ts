import { range } from "d3-array";
import { daysInYear, millisecondsInDay } from "date-fns/constants";

import { type Database, getPhotoUri, saveRecords } from "../../src/services/storage";
import { TARGET_PHOTO_BASE64 } from "../fakes/targetPhoto";
import type { DataSet } from "./dataSet";
import { SAMPLE_FIELD_ENTRIES } from "./sampleFieldEntries";
import { SAMPLE_SESSIONS, SAMPLE_VENUES } from "./sampleLogRecords";
import { addSampleScoredStrings } from "./sampleScoredStrings";

type LogSize = { venueCount: number; sessionCount: number; fieldEntryCount: number };

export const LARGE_LOG_SIZE: LogSize = {
  venueCount: 200,
  sessionCount: 5000,
  fieldEntryCount: 20_000,
};

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Evenly spread over [0, 1) but not ordered by `index`, as MMKV lists its keys in no order. */
const getScatteredFraction = (index: number): number => (index * GOLDEN_RATIO) % 1;

/** A time in the ten years before the sample records. */
const generateTimestamp = (index: number): string => {
  const ageDays = 40 + getScatteredFraction(index) * 10 * daysInYear;
  return new Date(Date.now() - ageDays * millisecondsInDay).toISOString();
};

/** `samples`, followed by changed copies of them up to `totalCount` records. */
const extendSamples = <Sample>(
  samples: Sample[],
  totalCount: number | undefined,
  getChanges: (index: number) => Partial<Sample>,
): Sample[] => [
  ...samples,
  ...range(samples.length, totalCount ?? samples.length).map((index) => ({
    ...samples[index % samples.length],
    ...getChanges(index),
  })),
];

/** Needs the sample rifles. Each collection is written as one batch. */
export const addLogRecords = (database: Database, size?: LogSize): void => {
  const venues = extendSamples(SAMPLE_VENUES, size?.venueCount, (index) => ({
    id: `generated-venue-${index}`,
    name: `Shooting ground ${index}`,
    coordinates: {
      latitude: (50 + 8 * getScatteredFraction(index)).toFixed(4),
      longitude: (-1 - (index % 40) / 10).toFixed(4),
    },
  }));
  const sessions = extendSamples(SAMPLE_SESSIONS, size?.sessionCount, (index) => ({
    id: `generated-session-${index}`,
    date: generateTimestamp(index),
    venueId: venues[Math.floor(index / SAMPLE_SESSIONS.length) % venues.length].id,
    photoNames: [],
  }));
  const fieldEntries = extendSamples(SAMPLE_FIELD_ENTRIES, size?.fieldEntryCount, (index) => ({
    id: `generated-entry-${index}`,
    time: generateTimestamp(index),
  }));

  for (const photoName of sessions.flatMap((session) => session.photoNames)) {
    database.services.fileSystem.writeBase64(getPhotoUri(database, photoName), TARGET_PHOTO_BASE64);
  }
  saveRecords(database, "venues", venues);
  saveRecords(database, "shootingSessions", sessions);
  saveRecords(database, "fieldEntries", fieldEntries);
};

export const addSampleLog = (database: Database, dataSet: DataSet): void => {
  addLogRecords(database, dataSet === "large" ? LARGE_LOG_SIZE : undefined);
  addSampleScoredStrings(database);
};
