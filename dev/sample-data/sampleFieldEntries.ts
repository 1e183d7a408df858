import type { FieldEntry } from "../../src/validation";
import { createDistance, createTimestamp } from "./sampleLogRecords";

const STALKING_DETAILS = { rifleId: "stalking-rifle", venueId: "wood-venue" };

/** Age in days, hour, species, sex, age class, carcass weight in kg and distance in m. */
const EARLIER_CULLS = [
  [6, 8, "Fallow", "female", "adult", "31", 96],
  [27, 15, "Muntjac", "male", "adult", "11.5", 64],
  [41, 7, "Roe", "female", "young", "9.5", 118],
  [55, 16, "Fallow", "male", "yearling", "36", 152],
  [62, 7, "Roe", "female", "old", "14", 105],
  [160, 20, "Roe", "male", "adult", "18.5", 126],
  [235, 5, "Roe", "male", "yearling", "13", 88],
  [330, 17, "Fallow", "female", "young", "19", 134],
] as const;

export const SAMPLE_FIELD_ENTRIES: FieldEntry[] = [
  {
    ...STALKING_DETAILS,
    id: "roe-entry",
    time: createTimestamp(1, 16, 5),
    outcome: "hit",
    species: "Roe",
    sex: "female",
    ageClass: "adult",
    carcassWeight: { text: "16", unit: "kg" },
    tag: "0412",
    distance: createDistance(140),
    coordinates: { latitude: "51.18342", longitude: "-0.70418" },
    note: "Broadside, off sticks.",
  },
  {
    id: "fallow-entry",
    time: createTimestamp(1, 15, 20),
    outcome: "observation",
    species: "Fallow",
    venueId: "wood-venue",
    distance: createDistance(320),
    note: "Five on the far edge, no safe backstop.",
  },
  {
    id: "squirrel-miss-entry",
    time: createTimestamp(20, 8, 40),
    outcome: "miss",
    species: "Grey squirrel",
    rifleId: "air-rifle",
    distance: createDistance(32),
    note: "Gust from the left.",
  },
  ...EARLIER_CULLS.map(
    ([ageDays, hour, species, sex, ageClass, weightText, distanceM], index): FieldEntry => ({
      ...STALKING_DETAILS,
      id: `cull-entry-${index}`,
      time: createTimestamp(ageDays, hour, 10 + 5 * index),
      outcome: "hit",
      species,
      sex,
      ageClass,
      carcassWeight: { text: weightText, unit: "kg" },
      tag: `0${411 - index}`,
      distance: createDistance(distanceM),
      note: "",
    }),
  ),
];
