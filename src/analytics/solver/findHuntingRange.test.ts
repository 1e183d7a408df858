import * as fc from "fast-check";

import { createTestTrajectoryInput } from "../../../test/factories/trajectoryInput";
import { findBoreAngleRad } from "../../ballistics";
import { findHuntingLimit, findHuntingRange, sampleHuntingFlights } from "./findHuntingRange";

const findRange = (input, vitalRadiusMm) =>
  findHuntingRange(sampleHuntingFlights(input, findBoreAngleRad(input)), { vitalRadiusMm });

it.each([
  ["a .308", {}, 75],
  ["a sensitive powder", { powder: { referenceTemperatureC: 15, sensitivityMpsPerC: 1.5 } }, 75],
  [
    "a pellet",
    { dragModel: "G1", ballisticCoefficient: 0.021, muzzleVelocityMps: 240, zeroDistanceM: 25 },
    12.5,
  ],
])("advises a zero for %s whose range holds across a season", (_, overrides, radiusMm) => {
  const input = createTestTrajectoryInput(overrides);
  const { zeroDistanceM, range } = findRange(input, radiusMm).optimalZero;
  const seasonalAtmosphere = fc.record({
    temperatureC: fc.integer({ min: -4, max: 34 }),
    stationPressureHpa: fc.integer({ min: 960, max: 1050 }),
    humidityPercent: fc.integer({ min: 0, max: 100 }),
  });

  fc.assert(
    fc.property(seasonalAtmosphere, (atmosphere) => {
      const { pointBlankRange } = findRange({ ...input, zeroDistanceM, atmosphere }, radiusMm);

      expect(pointBlankRange.farM).toBeGreaterThanOrEqual(range.farM);
    }),
    { numRuns: 15 },
  );
});

it.each([
  [undefined, false, { distanceM: 180, cause: "drop" }],
  [200, false, { distanceM: 180, cause: "drop" }],
  [200, true, { distanceM: 180, cause: "rise" }],
  [150, false, { distanceM: 150, cause: "energy" }],
  [5, false, undefined],
])(
  "limits 10–180 m with energy to %s m and endsAboveZone %s",
  (energyLimitM, endsAboveZone, expected) => {
    const pointBlankRange = { nearM: 10, farM: 180, endsAboveZone };

    expect(findHuntingLimit({ pointBlankRange, energyLimitM })).toEqual(expected);
  },
);

it("ends the range at 100 m for a zero that is one radius to the side there", () => {
  const range = findRange(createTestTrajectoryInput({ zeroLateralMm: -75 }), 75);

  expect(findHuntingLimit(range)).toEqual({ distanceM: expect.closeTo(100, -1), cause: "side" });
});
