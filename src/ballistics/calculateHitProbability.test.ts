import { createTestTrajectoryInput } from "../../test/factories/trajectoryInput";
import { calculateHitProbability } from ".";

/** The share of a normal distribution within one standard deviation. */
const ONE_SIGMA_PROBABILITY = 0.6827;

const createCircle = (diameterMm) => ({ shape: "circle", diameterMm });
const createRectangle = (widthMm, heightMm) => ({ shape: "rectangle", widthMm, heightMm });

const calculateProbability = (distanceM, target, deviations, inputChanges) =>
  calculateHitProbability({
    input: createTestTrajectoryInput({ windSpeedMps: 4, windDirectionDeg: 90, ...inputChanges }),
    distanceM,
    target,
    standardDeviations: {
      dispersionMil: 0,
      muzzleVelocityMps: 0,
      crosswindMps: 0,
      distanceM: 0,
      ...deviations,
    },
  });

it.each([2, 10, 30, 60, 3000])(
  "follows the Rayleigh distribution on a %d mm circle",
  (diameterMm) => {
    const expectedProbability = 1 - Math.exp(-((diameterMm / 2 / 10) ** 2) / 2);

    expect(calculateProbability(100, createCircle(diameterMm), { dispersionMil: 0.1 })).toBeCloseTo(
      expectedProbability,
      4,
    );
  },
);

it("multiplies the independent axes of a rectangle", () => {
  expect(calculateProbability(100, createRectangle(40, 20), { dispersionMil: 0.1 })).toBeCloseTo(
    0.9545 * ONE_SIGMA_PROBABILITY,
    3,
  );
});

// py-ballisticcalc gives a drift of 796 mm at 600 m in 4 m/s, which is 199 mm per m/s.
it.each([
  ["a wind from the right", {}],
  ["a wind from the left", { windDirectionDeg: 270 }],
  ["still air", { windSpeedMps: 0, windDirectionDeg: 0 }],
])("converts a crosswind error to drift in %s", (_name, wind) => {
  expect(calculateProbability(600, createCircle(398), { crosswindMps: 1 }, wind)).toBeCloseTo(
    ONE_SIGMA_PROBABILITY,
    2,
  );
});

it("gives a wide and a square target the same probability for a nearly vertical error", () => {
  const deviations = { muzzleVelocityMps: 6 };

  expect(calculateProbability(900, createRectangle(2000, 400), deviations)).toBeCloseTo(
    calculateProbability(900, createRectangle(400, 400), deviations),
    4,
  );
});

it("is not changed by an offset that the solution includes", () => {
  const deviations = { dispersionMil: 0.1, distanceM: 15 };
  const impactOffset = { verticalMil: -3, horizontalMil: 2 };

  expect(calculateProbability(300, createCircle(150), deviations, { impactOffset })).toBeCloseTo(
    calculateProbability(300, createCircle(150), deviations),
    6,
  );
});

it("is 1 without errors", () => {
  expect(calculateProbability(600, createRectangle(10, 10), {})).toBeCloseTo(1, 5);
});

it("is 0 beyond the reach of the projectile", () => {
  const pellet = {
    dragModel: "G1",
    ballisticCoefficient: 0.02,
    muzzleVelocityMps: 240,
    zeroDistanceM: 25,
  };

  expect(calculateProbability(1500, createCircle(400), {}, pellet)).toBe(0);
});

it("rejects a distance that is not positive", () => {
  expect(() => calculateProbability(0, createCircle(400), {})).toThrow(
    "distanceM must be positive, got 0",
  );
});
