import { createTestTrajectoryInput } from "../../test/factories/trajectoryInput";
import { findFlightLimits } from "./findFlightLimits";

// py-ballisticcalc gives 414.3 m/s at 825 m and 382.3 m/s at 900 m. Mach 1.2 is 408.4 m/s.
it("finds where the bullet becomes transonic", () => {
  expect(findFlightLimits(createTestTrajectoryInput(), 0).transonicDistanceM).toBeCloseTo(839, -1);
});

it("reports a subsonic muzzle velocity as distance 0", () => {
  expect(
    findFlightLimits(createTestTrajectoryInput({ muzzleVelocityMps: 240 }), 0).subsonicDistanceM,
  ).toBe(0);
});

// Without drag, 50 m/s straight up slows to 15 m/s after (50² − 15²) / 2g = 116 m.
it("ends a vertical shot near its apex", () => {
  const input = createTestTrajectoryInput({
    muzzleVelocityMps: 50,
    ballisticCoefficient: 1000,
    shotAngleDeg: 90,
  });

  expect(findFlightLimits(input, 0).reachM).toBe(115);
});
