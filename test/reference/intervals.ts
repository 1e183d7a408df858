import { describe, it } from "node:test";

import { estimateMeanRadius, estimateStandardDeviation } from "../../src/analytics/statistics";
import { assertWithin } from "./assertWithin";
import { readReferenceJson } from "./referenceFiles";

const RELATIVE_TOLERANCE = 0.001;

const assertEstimate = (estimate, value, [lower, upper]) => {
  for (const [field, expected] of Object.entries({ value, lower, upper })) {
    assertWithin(estimate[field], expected, expected * RELATIVE_TOLERANCE, field);
  }
};

describe("groups.json intervals", () => {
  for (const { id, impactsMm, velocitiesFps, expected } of readReferenceJson("groups.json").cases) {
    it(`${id}: Rayleigh mean radius`, () => {
      assertEstimate(
        estimateMeanRadius(impactsMm.map(([x, y]) => ({ x, y }))),
        expected.rayleighMeanRadiusMm,
        expected.rayleighMeanRadiusInterval90Mm,
      );
    });

    if (!velocitiesFps) continue;
    it(`${id}: velocity SD`, () => {
      assertEstimate(
        estimateStandardDeviation(velocitiesFps),
        expected.velocityStandardDeviationFps,
        expected.velocityStandardDeviationInterval90Fps,
      );
    });
  }
});
