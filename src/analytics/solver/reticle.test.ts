import { range } from "d3-array";

import { calculateReticleScale, findHoldoverDistanceM } from "./reticle";

it.each([5, 25])("keeps first focal plane marks true at %d×", (magnification) => {
  expect(
    calculateReticleScale({ unit: "MIL", focalPlane: "first" }, magnification).milPerUnit,
  ).toBe(1);
});

it("doubles second focal plane marks at half the calibrated magnification", () => {
  const reticle = { unit: "MOA", focalPlane: "second", calibratedMagnification: "20" };

  expect(calculateReticleScale(reticle, 10)).toMatchObject({
    subtensionRatio: 2,
    milPerUnit: expect.closeTo(0.5817, 4),
  });
});

describe("holdover distance", () => {
  const path = range(500).map((x) => ({
    distanceM: x,
    totalPathMm: -40 + 1.4 * x - 0.01 * x ** 2,
  }));

  it("is the farther of the two distances with that holdover, 20 m and 200 m", () => {
    expect(findHoldoverDistanceM(path, 0.8)).toBeCloseTo(200, 3);
  });

  it.each([-1, 30])("is undefined for %d MIL, which the path never crosses", (holdoverMil) => {
    expect(findHoldoverDistanceM(path, holdoverMil)).toBeUndefined();
  });
});
