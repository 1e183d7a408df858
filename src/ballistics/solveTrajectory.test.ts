import * as fc from "fast-check";

import { createTestTrajectoryInput } from "../../test/factories/trajectoryInput";
import { solveTrajectory } from "./solveTrajectory";

const solveRow = (overrides, distanceM) =>
  solveTrajectory(createTestTrajectoryInput(overrides), [distanceM]).rows[0];

describe("Berger Bullets calculator: .308 175 gr at 1000 yd in a 10 mph crosswind", () => {
  const row = solveRow(
    {
      ballisticCoefficient: 0.243,
      muzzleVelocityMps: 792.48,
      sightHeightMm: 44.45,
      zeroDistanceM: 91.44,
      windSpeedMps: 4.4704,
      windDirectionDeg: 90,
    },
    914.4,
  );

  it.each([
    ["pathMm", -10899.4, 47],
    ["windDriftMm", -2859, 48],
    ["velocityMps", 332.5, 1.6],
    ["timeOfFlightS", 1.78, 0.013],
  ])("matches %s", (field, expected, tolerance) => {
    expect(Math.abs(row[field] - expected)).toBeLessThan(tolerance);
  });
});

it("starts below the line of sight by the sight height", () => {
  expect(solveRow({}, 0)).toMatchObject({ pathMm: -40, timeOfFlightS: 0, windDriftMm: 0 });
});

it("gives 175 gr at 850 m/s an energy of 4097 J", () => {
  expect(solveRow({ massGrains: 175 }, 0).energyJ).toBeCloseTo(4097, 0);
});

it("holds the bore angle of the zero in thinner air", () => {
  const atmosphere = { temperatureC: 30, stationPressureHpa: 700, humidityPercent: 0 };

  expect(solveRow({ zeroDistanceM: 500, atmosphere }, 500).pathMm).toBeGreaterThan(100);
});

it("reports a zero that a pellet cannot reach", () => {
  const input = createTestTrajectoryInput({
    ballisticCoefficient: 0.01,
    muzzleVelocityMps: 200,
    zeroDistanceM: 2000,
  });

  expect(solveTrajectory(input, [10])).toEqual({ status: "zero-unreachable" });
});

it("returns the reached distances in the order given", () => {
  const input = createTestTrajectoryInput({ ballisticCoefficient: 0.01, zeroDistanceM: 25 });

  expect(solveTrajectory(input, [50, 2000, 10]).rows.map((row) => row.distanceM)).toEqual([50, 10]);
});

describe("multi-BC", () => {
  const slowBand = { minimumVelocityMps: 700, ballisticCoefficient: 0.2 };
  const fastBand = { minimumVelocityMps: 800, ballisticCoefficient: 0.3 };

  it.each([
    ["the band whose threshold the velocity meets", 1000, 0.3],
    ["the lowest band below every threshold", 600, 0.2],
  ])("uses %s", (_, muzzleVelocityMps, ballisticCoefficient) => {
    expect(
      solveRow({ muzzleVelocityMps, ballisticCoefficientBands: [fastBand, slowBand] }, 200),
    ).toEqual(solveRow({ muzzleVelocityMps, ballisticCoefficient }, 200));
  });

  it("ignores the order of the bands", () => {
    expect(solveRow({ ballisticCoefficientBands: [fastBand, slowBand] }, 800)).toEqual(
      solveRow({ ballisticCoefficientBands: [slowBand, fastBand] }, 800),
    );
  });
});

describe("over the validated range", () => {
  const generateNumber = (minimum, maximum) =>
    fc.oneof(
      fc.constantFrom(minimum, maximum),
      fc
        .integer({ min: 0, max: 10_000 })
        .map((step) => minimum + ((maximum - minimum) * step) / 10_000),
    );
  const atmosphere = fc.record({
    temperatureC: generateNumber(-50, 60),
    stationPressureHpa: generateNumber(400, 1100),
    humidityPercent: generateNumber(0, 100),
  });
  const trajectoryInput = fc.record({
    dragModel: fc.constantFrom("G1", "G7"),
    ballisticCoefficient: generateNumber(0.01, 1.2),
    ballisticCoefficientBands: fc.array(
      fc.record({
        minimumVelocityMps: generateNumber(0, 1500),
        ballisticCoefficient: generateNumber(0.01, 1.2),
      }),
      { maxLength: 2 },
    ),
    muzzleVelocityMps: generateNumber(50, 1500),
    massGrains: generateNumber(1, 2000),
    sightHeightMm: generateNumber(0, 150),
    zeroDistanceM: generateNumber(1, 2000),
    zeroHeightMm: generateNumber(-500, 500),
    zeroAtmosphere: atmosphere,
    atmosphere,
    shotAngleDeg: generateNumber(-90, 90),
    windSpeedMps: generateNumber(0, 40),
    windDirectionDeg: generateNumber(0, 360),
  });

  it("ends with finite values", () => {
    fc.assert(
      fc.property(trajectoryInput, (input) => {
        const { rows = [] } = solveTrajectory(input, [0, 1, 50, 500, 2000]);

        expect(rows.flatMap(Object.values).filter((value) => !Number.isFinite(value))).toEqual([]);
      }),
      { numRuns: 300 },
    );
  });

  it("passes through the zero height at the zero distance", () => {
    fc.assert(
      fc.property(trajectoryInput, (input) => {
        const zeroInput = {
          ...input,
          atmosphere: input.zeroAtmosphere,
          shotAngleDeg: 0,
          windSpeedMps: 0,
        };
        const result = solveTrajectory(zeroInput, [input.zeroDistanceM]);
        fc.pre(result.status === "solved");

        expect(result.rows[0].pathMm).toBeCloseTo(input.zeroHeightMm, 0);
      }),
      { numRuns: 200 },
    );
  });
});
