import {
  createTestTrajectoryInput,
  STANDARD_ATMOSPHERE,
} from "../../test/factories/trajectoryInput";
import { solveTrajectory } from "./solveTrajectory";
import { calculateJumpMil, calculateStabilityFactor } from "./spin";

// Unless a test names another source, expected values are from py-ballisticcalc for this load.
const SPIN = {
  twistMmPerTurn: 285.75,
  twistDirection: "right",
  diameterMm: 7.8232,
  lengthMm: 31.496,
};
const INPUT = createTestTrajectoryInput({
  ballisticCoefficient: 0.243,
  muzzleVelocityMps: 792,
  massGrains: 175,
  sightHeightMm: 45,
  spin: SPIN,
});
const WIND_FROM_RIGHT = { windSpeedMps: 4.4704, windDirectionDeg: 90 };
const ALL_CORRECTIONS = {
  includesSpinDrift: true,
  includesCrosswindJump: true,
  coriolis: { latitudeDeg: 45, azimuthDeg: 90 },
};

const solveRow = (overrides, distanceM = 1000) =>
  solveTrajectory({ ...INPUT, ...overrides }, [distanceM]).rows[0];

describe("stability factor", () => {
  it("is 1.896 for a .308 175 gr bullet from a 1:11.25 barrel", () => {
    expect(calculateStabilityFactor(SPIN, INPUT)).toBeCloseTo(1.896, 3);
  });

  it("is 1.447 for a 6.5 mm 140 gr bullet in cold, dense air", () => {
    const spin = { ...SPIN, twistMmPerTurn: 203.2, diameterMm: 6.7056, lengthMm: 34.8996 };
    const atmosphere = { temperatureC: -20, stationPressureHpa: 1035, humidityPercent: 50 };

    expect(
      calculateStabilityFactor(spin, { massGrains: 140, muzzleVelocityMps: 826, atmosphere }),
    ).toBeCloseTo(1.447, 3);
  });
});

// 1.25 × (1.896 + 1.2) × 2.0584^1.83 = 14.50 in.
it.each([
  ["right", 368.4],
  ["left", -368.4],
])("drifts a %s-hand twist by %d mm", (twistDirection, expectedMm) => {
  const row = solveRow({ includesSpinDrift: true, spin: { ...SPIN, twistDirection } });

  expect(row.spinDriftMm).toBeCloseTo(expectedMm, 0);
});

describe("spin drift that the zero absorbed", () => {
  it.each([100, 300, 900])("leaves no windage at a zero distance of %d m", (zeroDistanceM) => {
    const row = solveRow({ includesSpinDrift: true, zeroDistanceM }, zeroDistanceM);

    expect(row.totalDriftMm).toBeCloseTo(0, 6);
  });

  // At 100 m, 1.25 × (1.896 + 1.2) × 0.1316^1.83 = 0.0946 in, which is 24.0 mm at 1000 m.
  it("is subtracted as an angle from the 368.4 mm at 1000 m", () => {
    expect(solveRow({ includesSpinDrift: true }).totalDriftMm).toBeCloseTo(344.4, 0);
  });
});

describe("crosswind jump", () => {
  it("matches Litz's example of 0.34 MOA in a 10 mph wind", () => {
    const spin = { ...SPIN, diameterMm: 7.2136, lengthMm: 38.5318 };

    expect(calculateJumpMil(spin, 1.49, 4.4704)).toBeCloseTo(0.0989, 3);
  });

  // (0.01 × 1.896 − 0.0024 × 4.026 + 0.032) × 10 mph = 0.413 MOA.
  it.each([
    ["right", 90, 120.1],
    ["right", 270, -120.1],
    ["left", 90, -120.1],
  ])(
    "of a %s-hand twist in a wind from %d° is %d mm",
    (twistDirection, windDirectionDeg, expectedMm) => {
      const spin = { ...SPIN, twistDirection };
      const row = solveRow({
        ...WIND_FROM_RIGHT,
        windDirectionDeg,
        spin,
        includesCrosswindJump: true,
      });

      expect(row.totalPathMm - row.pathMm).toBeCloseTo(expectedMm, 0);
    },
  );
});

it.each([
  [45, 0, 90.03, 0.01],
  [45, 90, 89.21, 89.25],
  [-35, 250, -72.69, -97.16],
])(
  "matches the Coriolis deflection at latitude %d°, azimuth %d°",
  (latitudeDeg, azimuthDeg, rightMm, upMm) => {
    const row = solveRow({ coriolis: { latitudeDeg, azimuthDeg } });

    expect(Math.abs(row.totalDriftMm - rightMm)).toBeLessThan(2);
    expect(Math.abs(row.totalPathMm - row.pathMm - upMm)).toBeLessThan(2);
  },
);

it("includes no correction by default", () => {
  const row = solveRow(WIND_FROM_RIGHT);

  expect(row).toMatchObject({ totalPathMm: row.pathMm, totalDriftMm: row.windDriftMm });
});

it("leaves pathMm and windDriftMm unchanged with every correction included", () => {
  const { pathMm, windDriftMm } = solveRow(WIND_FROM_RIGHT);

  expect(solveRow({ ...WIND_FROM_RIGHT, ...ALL_CORRECTIONS })).toMatchObject({
    pathMm,
    windDriftMm,
  });
});

describe("powder temperature", () => {
  const powder = { referenceTemperatureC: 15, sensitivityMpsPerC: 0.6 };
  const coldAir = { ...STANDARD_ATMOSPHERE, temperatureC: -5 };

  it("lowers the muzzle velocity by 12 m/s in air that is 20 °C colder", () => {
    expect(solveRow({ powder, atmosphere: coldAir }, 0).velocityMps).toBeCloseTo(780, 6);
  });

  it("solves the zero with the velocity at the zero's temperature", () => {
    const coldZero = { atmosphere: coldAir, zeroAtmosphere: coldAir, ...WIND_FROM_RIGHT };

    expect(solveRow({ ...coldZero, powder })).toEqual(
      solveRow({ ...coldZero, muzzleVelocityMps: 780 }),
    );
  });

  // The drop of 83 mm at 100 m grows by (792 / 780)² − 1 = 3.1%.
  it("holds the bore angle of a warm zero in cold air", () => {
    const shiftMm =
      solveRow({ powder, atmosphere: coldAir }, 100).pathMm -
      solveRow({ atmosphere: coldAir }, 100).pathMm;

    expect(shiftMm).toBeCloseTo(-2.6, 0);
  });
});
