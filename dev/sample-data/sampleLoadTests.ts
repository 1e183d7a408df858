import { range } from "d3-array";
import { subDays } from "date-fns/subDays";

import { listCharges } from "../../src/analytics";
import { type Database, getPhotoUri, saveRecords } from "../../src/services/storage";
import type { ChargeResult, LoadTest, Shot } from "../../src/validation";
import { TARGET_PHOTO_BASE64 } from "../fakes/targetPhoto";
import type { DataSet } from "./dataSet";
import { OCW_SHEET_PHOTO_BASE64 } from "./ocwSheetPhoto";
import { addSampleComparisons } from "./sampleComparisons";
import { createOcwSheetAlignment, OCW_SHEET_PHOTO_NAME } from "./sampleMeasurements";

// The powders and figures are invented. They are not load data.

type ShotValues = [velocityMps: number, xMm: number, yMm: number];

const LADDER_SHOTS: ShotValues[] = [
  [776, -12, -118],
  [783, 21, -84],
  [789, -25, -47],
  [797, 14, -16],
  [802, -16, 22],
  [805, 8, 30],
  [808, 27, 37],
  [818, -9, 88],
  [826, 18, 131],
];

/** Three shots per charge. */
const OCW_SHOTS: ShotValues[] = [
  [786, -14, -19],
  [795, 2, 3],
  [789, -1, -15],
  [792, -9, -11],
  [799, 6, 8],
  [798, -6, 2],
  [801, -6, 14],
  [804, 11, 4],
  [799, 3, -4],
  [804, -3, 7],
  [808, 10, 2],
  [807, 5, 11],
  [808, -2, 3],
  [813, 12, 6],
  [812, 6, 14],
  [814, 2, 6],
  [822, 17, 26],
  [818, 14, 10],
  [819, 4, 14],
  [829, 24, 35],
  [826, 22, 18],
];

const PHOTO_NAME = "sample-load-test.png";
const LARGE_TEST_COUNT = 500;

export const PLANNED_OCW: LoadTest = {
  id: "planned-ocw",
  loadId: "match-load",
  type: "ocw",
  powder: "Powder A",
  distance: { text: "100", unit: "m" },
  startCharge: { text: "41.0", unit: "gr" },
  step: { text: "0.3", unit: "gr" },
  chargeCount: 7,
  shotsPerCharge: 3,
  status: "planned",
  currentChargeIndex: 0,
  photoNames: [],
  createdAt: "2027-01-02T12:00:00.000Z",
};

const RECORDED_LADDER: LoadTest = {
  ...PLANNED_OCW,
  id: "recorded-ladder",
  type: "ladder",
  distance: { text: "300", unit: "m" },
  startCharge: { text: "40.4", unit: "gr" },
  maximumCharge: { text: "43.5", unit: "gr" },
  chargeCount: 10,
  shotsPerCharge: 1,
  status: "recorded",
  photoNames: [PHOTO_NAME],
  startedAt: "2027-01-02T13:00:00.000Z",
};

const RECORDED_OCW: LoadTest = {
  ...PLANNED_OCW,
  id: "recorded-ocw",
  sourceLadderId: RECORDED_LADDER.id,
  startCharge: { text: "40.7", unit: "gr" },
  status: "recorded",
  photoNames: [OCW_SHEET_PHOTO_NAME],
  startedAt: "2027-01-05T12:00:00.000Z",
};

const RECORDING_OCW: LoadTest = {
  ...PLANNED_OCW,
  id: "recording-ocw",
  powder: "Powder B",
  status: "recording",
  currentChargeIndex: 2,
  startedAt: "2027-01-08T12:00:00.000Z",
};

const createShot = ([velocityMps, x, y]: ShotValues): Shot => ({
  velocity: { text: String(velocityMps), unit: "m/s" },
  impact: { x, y },
  isFlyer: false,
});

/** Saved charges, from the first, for as many as `shotValues` fills. */
const createCharges = (test: LoadTest, shotValues: ShotValues[]): ChargeResult[] => {
  const { shotsPerCharge } = test;
  return listCharges(test, new Map())
    .slice(0, shotValues.length / shotsPerCharge)
    .map((charge, index) => ({
      ...charge,
      shots: shotValues.slice(index * shotsPerCharge, (index + 1) * shotsPerCharge).map(createShot),
      recordedAt: test.startedAt,
    }));
};

const addArchivedTests = (database: Database): void => {
  const tests = range(LARGE_TEST_COUNT).map((index): LoadTest => {
    const startedAt = subDays(PLANNED_OCW.createdAt, 3 * (index + 1)).toISOString();
    return {
      ...(index % 2 === 0 ? RECORDED_LADDER : RECORDED_OCW),
      id: `archived-${index}`,
      sourceLadderId: undefined,
      powder: `Lot ${index + 1}`,
      photoNames: [],
      createdAt: startedAt,
      startedAt,
    };
  });
  saveRecords(database, "loadTests", tests);
  saveRecords(
    database,
    "chargeResults",
    tests.flatMap((test) => createCharges(test, test.type === "ladder" ? LADDER_SHOTS : OCW_SHOTS)),
  );
};

export const addSampleLoadTests = (database: Database, dataSet: DataSet): void => {
  const ladderCharges = createCharges(RECORDED_LADDER, LADDER_SHOTS);
  ladderCharges[8].hasPressureSigns = true;

  const ocwCharges = createCharges(RECORDED_OCW, OCW_SHOTS).map((charge) => ({
    ...charge,
    photoAlignment: createOcwSheetAlignment(charge.index),
  }));
  ocwCharges[1].shots[1].isFlyer = true;
  ocwCharges[2].photoNames = [PHOTO_NAME];

  const recordingCharges = createCharges(RECORDING_OCW, OCW_SHOTS.slice(0, 9));
  recordingCharges[2].recordedAt = undefined;

  const { fileSystem } = database.services;
  fileSystem.writeBase64(getPhotoUri(database, PHOTO_NAME), TARGET_PHOTO_BASE64);
  fileSystem.writeBase64(getPhotoUri(database, OCW_SHEET_PHOTO_NAME), OCW_SHEET_PHOTO_BASE64);
  saveRecords(database, "loadTests", [RECORDED_LADDER]);
  saveRecords(database, "loadTests", [
    RECORDED_OCW,
    RECORDING_OCW,
    { ...PLANNED_OCW, loadId: "stalking-load", powder: "Powder C" },
  ]);
  saveRecords(database, "chargeResults", [...ladderCharges, ...ocwCharges, ...recordingCharges]);
  addSampleComparisons(database);
  if (dataSet === "large") addArchivedTests(database);
};
