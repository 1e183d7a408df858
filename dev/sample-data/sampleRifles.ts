import { range } from "d3-array";

import { type Database, saveLoad, saveRifle, selectLoad } from "../../src/services/storage";
import { createSolverDraft, type LoadValues, type RifleValues } from "../../src/validation";
import type { DataSet } from "./dataSet";
import { SAMPLE_RECIPE } from "./sampleRecipe";

export const MATCH_RIFLE: RifleValues = {
  name: "Match rifle .308",
  sightHeight: { text: "40", unit: "mm" },
  clickValue: { text: "0.1", unit: "MIL" },
  travelPerTurn: undefined,
  twist: { text: "10", unit: "in" },
  twistDirection: "right",
  notes: undefined,
};

export const MATCH_LOAD: LoadValues = {
  name: "175 gr match",
  projectile: "bullet",
  weight: { text: "175", unit: "gr" },
  diameter: { text: "7.82", unit: "mm" },
  bulletLength: { text: "1.240", unit: "in" },
  dragModel: "G7",
  muzzleVelocity: { text: "850", unit: "m/s" },
  bc: "0.250",
  pelletBc: undefined,
  bcBands: [],
  powderSensitivity: undefined,
  powderTemperature: undefined,
  recipe: undefined,
  notes: undefined,
  zero: {
    distance: { text: "100", unit: "m" },
    height: { text: "0", unit: "mm" },
    lateralOffset: undefined,
    temperature: { text: "15", unit: "°C" },
    pressure: { text: "1013.25", unit: "hPa" },
    humidity: { text: "50", unit: "%" },
  },
};

/** Created from the fourth charge of the sample OCW. */
const HANDLOAD: LoadValues = {
  ...MATCH_LOAD,
  name: "Long-range handload",
  originLoadId: "match-load",
  sourceChargeId: "recorded-ocw_3",
  muzzleVelocity: { text: "806.3", unit: "m/s" },
  recipe: SAMPLE_RECIPE,
  notes: "Neck sized, and annealed after the second firing.",
};

const STALKING_RIFLE: RifleValues = {
  ...MATCH_RIFLE,
  name: "Stalking rifle .243",
  sightHeight: { text: "1.75", unit: "in" },
  clickValue: { text: "0.25", unit: "MOA" },
  notes: "Action screws at 5 Nm.",
};

const STALKING_LOAD: LoadValues = {
  ...MATCH_LOAD,
  name: "100 gr soft point",
  weight: { text: "100", unit: "gr" },
  diameter: { text: ".243", unit: "in" },
  bulletLength: { text: "1.070", unit: "in" },
  dragModel: "G1",
  muzzleVelocity: { text: "2900", unit: "fps" },
  powderSensitivity: { text: "0.8", unit: "fps/°F" },
  powderTemperature: { text: "68", unit: "°F" },
  bc: ".430",
  bcBands: [
    { bc: ".430", threshold: { text: "2800", unit: "fps" } },
    { bc: ".420", threshold: { text: "1700", unit: "fps" } },
    { bc: ".405", threshold: undefined },
  ],
  zero: {
    ...MATCH_LOAD.zero,
    distance: { text: "100", unit: "yd" },
    height: { text: "1", unit: "in" },
  },
};

const AIR_RIFLE: RifleValues = {
  ...MATCH_RIFLE,
  name: "Field target .177",
  sightHeight: { text: "45", unit: "mm" },
  clickValue: { text: "0.125", unit: "MOA" },
  twist: undefined,
};

export const PELLET_LOAD: LoadValues = {
  ...MATCH_LOAD,
  name: "8.44 gr domed",
  projectile: "pellet",
  weight: { text: "8.44", unit: "gr" },
  diameter: { text: "4.52", unit: "mm" },
  bulletLength: undefined,
  dragModel: "G1",
  muzzleVelocity: { text: "240", unit: "m/s" },
  bc: undefined,
  pelletBc: "0.021",
  zero: { ...MATCH_LOAD.zero, distance: { text: "25", unit: "m" } },
};

/** The ids of the records are `${key}-rifle` and `${key}-load`. */
const addProfile = (
  database: Database,
  key: string,
  rifle: RifleValues,
  load: LoadValues,
): void => {
  saveRifle(database, `${key}-rifle`, rifle);
  saveLoad(database, { id: `${key}-load`, rifleId: `${key}-rifle` }, load);
};

const LARGE_RIFLE_COUNT = 100;

export const addSampleRifles = (database: Database, dataSet: DataSet): void => {
  const earlierZero = { ...MATCH_LOAD.zero, height: { text: "12", unit: "mm" } } as const;
  addProfile(database, "match", MATCH_RIFLE, { ...MATCH_LOAD, zero: earlierZero });
  addProfile(database, "match", { ...MATCH_RIFLE, travelPerTurn: "10" }, MATCH_LOAD);
  saveLoad(database, { id: "handload", rifleId: "match-rifle" }, HANDLOAD);
  addProfile(database, "stalking", STALKING_RIFLE, STALKING_LOAD);
  addProfile(database, "air", AIR_RIFLE, PELLET_LOAD);

  for (const index of range(dataSet === "large" ? LARGE_RIFLE_COUNT : 0)) {
    addProfile(
      database,
      `club-${index}`,
      { ...MATCH_RIFLE, name: `Target rifle ${index + 1}` },
      MATCH_LOAD,
    );
  }

  selectLoad(database, "match-load");
  database.saveSolverDraft({
    ...createSolverDraft({ unitSystem: "metric" }),
    distance: { text: "600", unit: "m" },
    windSpeed: { text: "4.0", unit: "m/s" },
  });
};
