import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { findBallisticCoefficient } from "../../src/ballistics";
import { readReferenceJson } from "./referenceFiles";

/** The tables on boxes end at about this distance. */
const MAXIMUM_DISTANCE_M = 600;

const { cases, tolerance: fileTolerance } = readReferenceJson("trajectories-published.json");

// As on a box: one BC, a level shot, and no wind along the range.
const boxCases = cases.filter(
  ({ input }) =>
    !input.ballisticCoefficientBands &&
    input.shotAngleDeg === 0 &&
    (input.windSpeedMps === 0 || input.windDirectionDeg % 180 === 90),
);

describe("the BC from two velocities of trajectories-published.json", () => {
  for (const { id, input, rows, tolerance } of boxCases) {
    it(id, () => {
      const { dragModel, muzzleVelocityMps, ballisticCoefficient: expectedBc } = input;
      const { velocityPercent } = { ...fileTolerance, ...tolerance };
      const { temperatureC, stationPressureHpa, humidityPercent } = input.atmosphere;
      const isStandardAir =
        temperatureC === 15 && Math.round(stationPressureHpa) === 1013 && humidityPercent === 0;
      const atmosphere = isStandardAir ? undefined : input.atmosphere;

      for (const { distanceM, velocityMps } of rows.filter(
        (row) => row.distanceM <= MAXIMUM_DISTANCE_M,
      )) {
        const solveWithError = (errorPercent) =>
          findBallisticCoefficient({
            dragModel,
            muzzleVelocityMps,
            velocityMps: velocityMps * (1 + errorPercent / 100),
            distanceM,
            atmosphere,
          });

        const { status } = solveWithError(0);
        assert.equal(
          status === "solved",
          muzzleVelocityMps - velocityMps >= 20,
          `${status} at ${distanceM} m`,
        );
        if (status !== "solved") continue;

        // The two ends of the file's velocity tolerance must bracket the published BC.
        const lowBc = solveWithError(-velocityPercent).ballisticCoefficient;
        const highBc = solveWithError(velocityPercent).ballisticCoefficient;
        assert.ok(
          lowBc <= expectedBc && expectedBc <= highBc,
          `BC at ${distanceM} m: expected ${expectedBc}, got ${lowBc} to ${highBc}`,
        );
      }
    });
  }
});
