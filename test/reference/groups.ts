import { describe, it } from "node:test";

import { measureGroup, measureVelocities } from "../../src/analytics";
import { convertValue } from "../../src/units";
import { assertWithin } from "./assertWithin";
import { readReferenceJson } from "./referenceFiles";

const GROUP_FIELDS = ["groupSizeMm", "centreXMm", "centreYMm", "verticalSpreadMm", "meanRadiusMm"];
const TOLERANCE_MM = 0.001;
const TOLERANCE_MPS = 0.0001;

const convertFpsToMps = (velocityFps) => convertValue(velocityFps, "fps", "m/s");

describe("groups.json", () => {
  for (const { id, impactsMm, velocitiesFps, expected } of readReferenceJson("groups.json").cases) {
    it(`${id}: group`, () => {
      const group = measureGroup(impactsMm.map(([x, y]) => ({ x, y })));

      for (const field of GROUP_FIELDS) {
        assertWithin(group[field], expected[field], TOLERANCE_MM, field);
      }
    });

    if (!velocitiesFps) continue;
    it(`${id}: velocities`, () => {
      const actual = measureVelocities(velocitiesFps.map(convertFpsToMps));

      const expectedMeanMps = convertFpsToMps(expected.velocityMeanFps);
      const expectedDeviationMps = convertFpsToMps(expected.velocityStandardDeviationFps);
      assertWithin(actual.meanMps, expectedMeanMps, TOLERANCE_MPS, "meanMps");
      assertWithin(
        actual.standardDeviationMps,
        expectedDeviationMps,
        TOLERANCE_MPS,
        "standardDeviationMps",
      );
    });
  }
});
