import { createTestTrajectoryInput } from "../../test/factories/trajectoryInput";
import { findTruingScale, solveElevationMil } from "./findTruingScale";
import { solveTrajectory } from "./solveTrajectory";

const LOW_AND_RIGHT = { impactOffset: { verticalMil: -0.3, horizontalMil: 0.2 } };

const solveRow = (overrides, distanceM) =>
  solveTrajectory(createTestTrajectoryInput(overrides), [distanceM]).rows[0];

it.each([
  [50, 10],
  [100, 20],
  [600, 120],
])("puts a zero 20 mm right at 100 m, at %d m, %d mm right", (distanceM, expectedMm) => {
  expect(solveRow({ zeroLateralMm: 20 }, distanceM).totalDriftMm).toBeCloseTo(expectedMm, 6);
});

it("lands 30 mm low and 20 mm right at a 100 m zero with 0.3 MIL low and 0.2 right", () => {
  const row = solveRow(LOW_AND_RIGHT, 100);

  expect(row.totalPathMm).toBeCloseTo(-30, 1);
  expect(row.totalDriftMm).toBeCloseTo(20, 6);
});

it("needs 0.3 MIL more elevation at 800 m for an impact that is 0.3 MIL low", () => {
  const [plainMil, offsetMil] = [{}, LOW_AND_RIGHT].map((overrides) =>
    solveElevationMil(createTestTrajectoryInput(overrides), 800),
  );

  expect(offsetMil - plainMil).toBeCloseTo(0.3, 6);
});

it("cancels a zero to the left with an equal offset to the right", () => {
  expect(solveRow({ ...LOW_AND_RIGHT, zeroLateralMm: -20 }, 500).totalDriftMm).toBeCloseTo(0, 6);
});

it("does not true an offset into the muzzle velocity", () => {
  const elevationMil = solveElevationMil(createTestTrajectoryInput(), 800) + 0.3;

  const { scale } = findTruingScale(createTestTrajectoryInput(LOW_AND_RIGHT), "velocity", {
    distanceM: 800,
    elevationMil,
  });

  expect(scale).toBeCloseTo(1, 3);
});
