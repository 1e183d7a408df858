import { createTestTrajectoryInput } from "../../test/factories/trajectoryInput";
import { findApex } from "./dialledPath";
import { findBoreAngleRad } from "./findBoreAngleRad";
import { findOptimalZero, findPointBlankRange } from "./pointBlankRange";
import { sampleFlight } from "./sampleFlight";

// Without drag, the path is the parabola −h + a x − k x², with k = g / 2v² = 0.01 mm/m².
const VACUUM = { ballisticCoefficient: 1e9, muzzleVelocityMps: 700.2375 };

const samplePath = (overrides) => {
  const input = createTestTrajectoryInput(overrides);
  return sampleFlight(input, findBoreAngleRad(input));
};

describe("point-blank range", () => {
  // A 100 m zero has a = 1.4, and −40 + 1.4 x − 0.01 x² = −72 at x = 160.
  it("starts at the muzzle when the sight height is inside the zone", () => {
    expect(findPointBlankRange(samplePath(VACUUM), 72)).toEqual({
      nearM: 0,
      farM: expect.closeTo(160, 1),
      endsAboveZone: false,
    });
  });

  it("starts where the path rises into a zone smaller than the sight height", () => {
    expect(findPointBlankRange(samplePath(VACUUM), 16)).toMatchObject({
      nearM: expect.closeTo(20, 1),
      farM: expect.closeTo(120, 1),
    });
  });

  // A 200 m zero has a = 2.2, and −40 + 2.2 x − 0.01 x² = 45 at x = 50.
  it("ends where the path rises above the zone", () => {
    expect(findPointBlankRange(samplePath({ ...VACUUM, zeroDistanceM: 200 }), 45)).toMatchObject({
      farM: expect.closeTo(50, 1),
      endsAboveZone: true,
    });
  });

  it("is undefined when the path stays below the zone", () => {
    expect(findPointBlankRange(samplePath({ ...VACUUM, zeroHeightMm: -200 }), 10)).toBeUndefined();
  });
});

describe("optimal zero", () => {
  // The apex of 54 mm is at √(94 / k) = 97 m; the path is 0 and −60 mm √5400 and √11400 m later.
  it("puts the apex at 90% of the radius", () => {
    const { zeroDistanceM, range } = findOptimalZero(samplePath(VACUUM), [], 60);

    expect([zeroDistanceM, range.farM]).toEqual([
      expect.closeTo(170.4, 0),
      expect.closeTo(203.7, 0),
    ]);
  });

  it.each([100, 600])(
    "gives its range once a rifle zeroed at %d m is zeroed again",
    (zeroDistanceM) => {
      const optimalZero = findOptimalZero(samplePath({ zeroDistanceM }), [], 75);

      expect(
        findPointBlankRange(samplePath({ zeroDistanceM: optimalZero.zeroDistanceM }), 75).farM,
      ).toBeCloseTo(optimalZero.range.farM, 0);
    },
  );
});

// Dialled for 400 m, a = 4.1: the apex is at a / 2k = 205 m, and −40 + a² / 4k = 380 mm high.
it("finds the apex of the dialled path", () => {
  const input = createTestTrajectoryInput(VACUUM);

  expect(findApex(input, findBoreAngleRad(input), 400)).toEqual({
    distanceM: expect.closeTo(205, 0),
    totalPathMm: expect.closeTo(380.25, 1),
  });
});
