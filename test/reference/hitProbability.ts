import { describe, it } from "node:test";

import { calculateHitProbability } from "../../src/ballistics";
import { assertWithin } from "./assertWithin";
import { readReferenceJson } from "./referenceFiles";

const { cases, tolerance } = readReferenceJson("hit-probability.json");

describe("hit-probability.json", () => {
  for (const { id, probability: expectedProbability, ...options } of cases) {
    it(id, () => {
      assertWithin(calculateHitProbability(options), expectedProbability, tolerance, "probability");
    });
  }
});
