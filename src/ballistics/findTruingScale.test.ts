import * as fc from "fast-check";

import { createTestTrajectoryInput } from "../../test/factories/trajectoryInput";
import { findTruingScale, solveElevationMil } from "./findTruingScale";

const generateFraction = (minimum, maximum) =>
  fc.integer({ min: minimum * 1000, max: maximum * 1000 }).map((value) => value / 1000);

const shot = fc.record({
  distanceM: fc.integer({ min: 600, max: 1200 }),
  dragModel: fc.constantFrom("G1", "G7"),
  ballisticCoefficient: generateFraction(0.2, 0.4),
  muzzleVelocityMps: fc.integer({ min: 700, max: 950 }),
  zeroDistanceM: fc.constantFrom(100, 200),
  shotAngleDeg: fc.integer({ min: -20, max: 20 }),
  windSpeedMps: fc.integer({ min: 0, max: 10 }),
  windDirectionDeg: fc.integer({ min: 0, max: 360 }),
  powder: fc.constantFrom(undefined, { referenceTemperatureC: 25, sensitivityMpsPerC: 0.7 }),
  coriolis: fc.constantFrom(undefined, { latitudeDeg: 50, azimuthDeg: 90 }),
});

/** The value of `field` that truing finds from a shot fired with that field times `trueScale`. */
const recoverValue = ({ distanceM, ...overrides }, parameter, field, trueScale) => {
  const input = createTestTrajectoryInput(overrides);
  const elevationMil = solveElevationMil(
    { ...input, [field]: input[field] * trueScale },
    distanceM,
  );
  return input[field] * findTruingScale(input, parameter, { distanceM, elevationMil }).scale;
};

it("recovers a known muzzle velocity to 0.5 m/s", () => {
  fc.assert(
    fc.property(shot, generateFraction(0.951, 1.049), (values, scale) => {
      const velocityMps = recoverValue(values, "velocity", "muzzleVelocityMps", scale);

      expect(Math.abs(velocityMps - values.muzzleVelocityMps * scale)).toBeLessThan(0.5);
    }),
  );
});

it("recovers a known BC to 0.5%", () => {
  fc.assert(
    fc.property(shot, generateFraction(0.801, 1.199), (values, scale) => {
      const bc = recoverValue(values, "bc", "ballisticCoefficient", scale);

      expect(Math.abs(bc / (values.ballisticCoefficient * scale) - 1)).toBeLessThan(0.005);
    }),
  );
});

it.each([
  ["velocity", { muzzleVelocityMps: 850 * 1.051 }],
  ["velocity", { muzzleVelocityMps: 850 * 0.949 }],
  ["bc", { ballisticCoefficient: 0.25 * 1.201 }],
  ["bc", { ballisticCoefficient: 0.25 * 0.799 }],
])("refuses a %s just past its limit: %j", (parameter, trueValues) => {
  const elevationMil = solveElevationMil(createTestTrajectoryInput(trueValues), 800);

  expect(
    findTruingScale(createTestTrajectoryInput(), parameter, { distanceM: 800, elevationMil }),
  ).toEqual({ status: "implausible" });
});

it("refuses an observation at the zero distance", () => {
  expect(
    findTruingScale(createTestTrajectoryInput(), "velocity", { distanceM: 100, elevationMil: 0 }),
  ).toEqual({ status: "insensitive" });
});

it("refuses a distance that the projectile does not reach", () => {
  const input = createTestTrajectoryInput({ ballisticCoefficient: 0.01, zeroDistanceM: 25 });

  expect(findTruingScale(input, "bc", { distanceM: 2000, elevationMil: 50 })).toEqual({
    status: "unreachable",
  });
});
