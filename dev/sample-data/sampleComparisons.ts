import { listCharges } from "../../src/analytics";
import { type Database, saveRecords } from "../../src/services/storage";
import type { ChargeResult, LoadTest } from "../../src/validation";

// The lots and figures are invented. They are not load data.

type GroupValues = { xMm: number[]; yMm: number[]; velocitiesMps: number[] };

const LOT_GROUPS: GroupValues[] = [
  {
    xMm: [-5.2, 4.0, -7.7, -1.1, 0.3, 6.6, -0.2, -8.3, 0.9, -6.6],
    yMm: [8.1, -6.3, -6.4, -2.8, -16.5, -3.1, -3.4, 1.2, -3.9, 2.9],
    velocitiesMps: [238.8, 235.6, 231.9, 235.2, 236.2, 234.1, 233.1, 237.8, 240.3, 236.9],
  },
  {
    xMm: [-2.5, 3.8, 3.0, -0.2, 2.2, 5.4, -2.1, -6.8, 3.0, 6.7],
    yMm: [3.0, 0.1, 5.9, -2.1, 2.5, -4.1, -2.2, 1.9, -1.8, 4.9],
    velocitiesMps: [239.4, 236.2, 238.9, 238.9, 235.6, 238.6, 237.7, 239.2, 237.4, 238.0],
  },
  {
    xMm: [3.6, 4.3, 4.0, 5.8, 2.0, 6.3, -2.2, 3.9, -0.5, -1.2],
    yMm: [-7.1, -4.8, -6.0, -2.6, -2.5, 0.9, -1.8, -4.7, -0.7, -2.7],
    velocitiesMps: [238.2, 237.6, 238.5, 239.2, 239.5, 237.4, 238.0, 238.8, 239.2, 238.6],
  },
  {
    xMm: [-0.3, 2.3, -0.3, 3.4, 1.5, 0.6, 1.7, 7.1, 9.8, 0.7],
    yMm: [6.9, 5.1, 7.2, 5.5, 1.3, 10.1, 0.7, 7.7, 6.1, 0.7],
    velocitiesMps: [236.4, 236.7, 238.5, 236.4, 237.2, 237.1, 237.9, 239.2, 237.6, 238.9],
  },
];

const DEPTH_GROUPS: GroupValues[] = [
  {
    xMm: [-0.6, -10.5, 6.5, 5.2, 9.5],
    yMm: [2.1, -8.2, -3.2, 3.3, 4.9],
    velocitiesMps: [808, 808, 812, 801, 811],
  },
  {
    xMm: [3.5, 1.9, 3.6, 11.2, -0.1],
    yMm: [5.2, -8.9, 5.1, 7.4, -1.1],
    velocitiesMps: [810, 811, 803, 806, 806],
  },
  {
    xMm: [8.0, 5.6, -5.8, -0.8, 1.1],
    yMm: [2.5, 0.0, -2.2, -0.3, 3.0],
    velocitiesMps: [810, 808, 803, 806, 803],
  },
  {
    xMm: [0.9, 2.4, 4.6, -7.5, -6.2],
    yMm: [0.9, -9.1, -4.9, -0.7, 3.0],
    velocitiesMps: [802, 812, 806, 800, 806],
  },
  {
    xMm: [-6.2, -5.9, 7.9, 6.3, 7.4],
    yMm: [9.5, 0.7, -12.2, 4.2, -0.7],
    velocitiesMps: [806, 804, 808, 799, 808],
  },
];

const LOT_COMPARISON: LoadTest = {
  id: "lot-comparison",
  loadId: "air-load",
  type: "comparison",
  variable: "name",
  namedVariants: ["Lot 3902", "Lot 4105", "Lot 4417", "Lot 4420"].map((text) => ({ text })),
  powder: "",
  distance: { text: "50", unit: "m" },
  chargeCount: 4,
  shotsPerCharge: 10,
  status: "recorded",
  currentChargeIndex: 0,
  photoNames: [],
  notes: "Indoors, from the bench. Ten pellets to season the barrel before each lot.",
  createdAt: "2026-12-28T10:00:00.000Z",
  startedAt: "2026-12-28T11:00:00.000Z",
};

const DEPTH_COMPARISON: LoadTest = {
  id: "depth-comparison",
  loadId: "match-load",
  type: "comparison",
  variable: "seatingDepth",
  startDepth: { text: "2.203", unit: "in" },
  depthStep: { text: "-0.003", unit: "in" },
  powder: "Powder A",
  fixedCharge: { text: "41.6", unit: "gr" },
  distance: { text: "100", unit: "m" },
  chargeCount: 5,
  shotsPerCharge: 5,
  status: "recorded",
  currentChargeIndex: 0,
  photoNames: [],
  createdAt: "2027-01-06T18:00:00.000Z",
  startedAt: "2027-01-07T11:00:00.000Z",
};

const createVariants = (test: LoadTest, groups: readonly GroupValues[]): ChargeResult[] =>
  listCharges(test, new Map()).map((charge) => {
    const { xMm, yMm, velocitiesMps } = groups[charge.index];
    return {
      ...charge,
      shots: velocitiesMps.map((velocityMps, index) => ({
        velocity: { text: String(velocityMps), unit: "m/s" },
        impact: { x: xMm[index], y: yMm[index] },
        isFlyer: false,
      })),
      recordedAt: test.startedAt,
    };
  });

export const addSampleComparisons = (database: Database): void => {
  saveRecords(database, "loadTests", [LOT_COMPARISON, DEPTH_COMPARISON]);
  saveRecords(database, "chargeResults", [
    ...createVariants(LOT_COMPARISON, LOT_GROUPS),
    ...createVariants(DEPTH_COMPARISON, DEPTH_GROUPS),
  ]);
};
