import { describe, it } from "node:test";

import { solveTrajectory } from "../../src/ballistics";
import {
  calculateDriftFactorMm,
  calculateJumpMil,
  calculateSpinDriftMm,
  calculateStabilityFactor,
} from "../../src/ballistics/spin";
import { calculateCrosswindMps } from "../../src/ballistics/wind";
import { assertWithin } from "./assertWithin";
import { readReferenceJson } from "./referenceFiles";

const CORIOLIS_TOLERANCE_MRAD = 0.02;

const reference = readReferenceJson("corrections.json");

/** Runs `checkCase(referenceCase, assertMatch)` for each case of a section, with its tolerance. */
const describeSection = (sectionName, checkCase) => {
  const { floor, floorMm, floorMrad, percent } = reference.tolerance[sectionName];
  const assertMatch = (actual, expected) => {
    const tolerance = (floor ?? floorMm ?? floorMrad) + (percent / 100) * Math.abs(expected);
    assertWithin(actual, expected, tolerance, sectionName);
  };

  describe(`corrections.json: ${sectionName}`, () => {
    for (const referenceCase of reference[sectionName]) {
      it(referenceCase.id, () => checkCase(referenceCase, assertMatch));
    }
  });
};

const solveRow = (input, distanceM) => solveTrajectory(input, [distanceM]).rows[0];

describeSection("millerStability", ({ input, stabilityFactor }, assertMatch) =>
  assertMatch(calculateStabilityFactor(input, input), stabilityFactor),
);

describeSection("litzSpinDrift", ({ input, rows }, assertMatch) => {
  const driftFactorMm = calculateDriftFactorMm(input, input.stabilityFactor);
  for (const { timeOfFlightS, spinDriftMm } of rows) {
    assertMatch(calculateSpinDriftMm(driftFactorMm, timeOfFlightS), spinDriftMm);
  }
});

describeSection("publishedSpinDrift", ({ input, rows }, assertMatch) => {
  for (const { distanceM, spinDriftMm } of rows) {
    const row = solveRow({ ...input, spin: input, includesSpinDrift: true }, distanceM);
    assertMatch(row.spinDriftMm, spinDriftMm);
  }
});

describeSection("aerodynamicJump", ({ input, jumpMrad }, assertMatch) => {
  const crosswindMps = calculateCrosswindMps(input.windSpeedMps, input.windDirectionDeg);
  assertMatch(calculateJumpMil(input, input.stabilityFactor, crosswindMps), jumpMrad);
});

describeSection("coriolisIntegrated", ({ input, rows }) => {
  for (const { distanceM, horizontalMm, verticalMm } of rows) {
    const row = solveRow({ ...input, coriolis: input }, distanceM);
    const toleranceMm = CORIOLIS_TOLERANCE_MRAD * distanceM;
    assertWithin(row.coriolisHorizontalMm, horizontalMm, toleranceMm, "coriolisHorizontalMm");
    assertWithin(row.coriolisVerticalMm, verticalMm, toleranceMm, "coriolisVerticalMm");
  }
});
