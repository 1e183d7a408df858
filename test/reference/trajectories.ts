import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { solveTrajectory } from "../../src/ballistics";
import { assertWithin } from "./assertWithin";
import { readReferenceJson } from "./referenceFiles";

const calculateRowTolerances = (row, tolerance) => ({
  pathMm: tolerance.pathFloorMm + tolerance.pathMrad * row.distanceM,
  windDriftMm:
    tolerance.windDriftFloorMm +
    tolerance.windDriftMrad * row.distanceM +
    (tolerance.windDriftPercent / 100) * Math.abs(row.windDriftMm),
  velocityMps: (tolerance.velocityPercent / 100) * row.velocityMps,
  timeOfFlightS: tolerance.timeFloorS + (tolerance.timePercent / 100) * row.timeOfFlightS,
});

for (const fileName of ["trajectories-published.json", "trajectories-peer.json"]) {
  const { cases, tolerance: fileTolerance } = readReferenceJson(fileName);

  describe(fileName, () => {
    for (const { id, input, rows: expectedRows, tolerance } of cases) {
      it(id, () => {
        const { rows } = solveTrajectory(
          input,
          expectedRows.map((row) => row.distanceM),
        );

        assert.equal(rows.length, expectedRows.length);
        expectedRows.forEach((expected, index) => {
          const tolerances = calculateRowTolerances(expected, { ...fileTolerance, ...tolerance });
          for (const [field, fieldTolerance] of Object.entries(tolerances)) {
            if (expected[field] === null) continue;
            const label = `${field} at ${expected.distanceM} m`;
            assertWithin(rows[index][field], expected[field], fieldTolerance, label);
          }
        });
      });
    }
  });
}
