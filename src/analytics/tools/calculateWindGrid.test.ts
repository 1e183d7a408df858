import { MATCH_RIFLE } from "../../../dev/sample-data/sampleRifles";
import { createTestTrajectoryInput } from "../../../test/factories/trajectoryInput";
import { findBoreAngleRad } from "../../ballistics";
import { calculateWindGrid } from "./calculateWindGrid";

const calculateGrid = (windDirectionDeg, overrides) => {
  const trajectoryInput = createTestTrajectoryInput(overrides);
  return calculateWindGrid({
    trajectoryInput,
    boreAngleRad: findBoreAngleRad(trajectoryInput),
    rifle: MATCH_RIFLE,
    distances: ["100", "600"].map((text) => ({ text, unit: "m" })),
    windSpeeds: [{ text: "14.4", unit: "km/h" }],
    windDirectionDeg,
  });
};

it("gives py-ballisticcalc's drift of −796 mm at 600 m for 4 m/s from the right", () => {
  expect(calculateGrid(90)[1][0].drift.offsetMm).toBeCloseTo(-796, -1);
});

it("puts the impact low in a headwind", () => {
  expect(calculateGrid(0)[1][0].heightMm).toBeLessThan(0);
});

it("includes the spin drift of a right-hand twist in a headwind", () => {
  const spin = { twistMmPerTurn: 254, twistDirection: "right", diameterMm: 7.82, lengthMm: 31.5 };

  expect(calculateGrid(0, { spin, includesSpinDrift: true })[1][0].drift.offsetMm).toBeGreaterThan(
    0,
  );
});

it("omits a distance that the load does not reach", () => {
  const pellet = { dragModel: "G1", ballisticCoefficient: 0.021, muzzleVelocityMps: 240 };

  expect(calculateGrid(90, pellet)).toMatchObject([[{ distance: { text: "100" } }]]);
});
