import { SUPPRESSOR_OFFSET } from "../../../../dev/sample-data/sampleOffsets";
import { MATCH_LOAD, MATCH_RIFLE } from "../../../../dev/sample-data/sampleRifles";
import { createSolverSetup } from "../../../../test/factories/solverSetup";
import {
  calculateSightInCorrections,
  createIntendedZero,
  createUndialledZero,
  findExpectedImpact,
  listAxesToDial,
  measureOffsetAngles,
} from "./sightIn";

const AIM_POINT = { x: 0, y: 0 };
const ACTIVE_SUPPRESSOR = { ...SUPPRESSOR_OFFSET, isActive: true };

const createSetup = ({ offsets, fields } = {}) =>
  createSolverSetup({ load: { ...MATCH_LOAD, offsets }, fields });

const createPlan = (distanceText, heightText = "0") => ({
  distance: { text: distanceText, unit: "m" },
  zeroDistance: { text: "100", unit: "m" },
  zeroHeight: { text: heightText, unit: "mm" },
});

const calculateAt = (distanceM, group, expectedImpact = AIM_POINT) =>
  calculateSightInCorrections(group, expectedImpact, {
    distanceM,
    clickValue: MATCH_RIFLE.clickValue,
  });

describe("findExpectedImpact", () => {
  // py-ballisticcalc gives a path of −16.5 mm at 25 m.
  it("is 16.5 mm low at 25 m for a 100 m zero", () => {
    expect(findExpectedImpact(createSetup(), createPlan("25")).y).toBeCloseTo(-16.5, 0);
  });

  it("rises by a quarter of the zero height at a quarter of the zero distance", () => {
    expect(findExpectedImpact(createSetup(), createPlan("25", "40")).y).toBeCloseTo(-6.5, 0);
  });

  it("ignores the solver's wind and shot angle", () => {
    const fields = { windSpeed: "10", shotAngle: "45" };

    const { x, y } = findExpectedImpact(createSetup({ fields }), createPlan("100"));

    expect(Math.hypot(x, y)).toBeLessThan(0.05);
  });

  it("includes an active offset", () => {
    const setup = createSetup({ offsets: [ACTIVE_SUPPRESSOR] });

    expect(findExpectedImpact(setup, createPlan("100"))).toEqual({
      x: expect.closeTo(20, 1),
      y: expect.closeTo(-30, 1),
    });
  });
});

describe("calculateSightInCorrections", () => {
  it("dials down and left for a group that is high and right", () => {
    expect(calculateAt(100, { centre: { x: 20, y: 30 } })).toMatchObject({
      elevation: { clickCount: -3 },
      windage: { clickCount: -2 },
    });
  });

  it("dials down for a group on the aim point that should be low, at 2.5 mm a click", () => {
    const { elevation } = calculateAt(25, { centre: AIM_POINT }, { x: 0, y: -17.5 });

    expect(elevation.clickCount).toBe(-7);
  });

  it("judges each axis against the scatter", () => {
    expect(calculateAt(100, { centre: { x: 10, y: -50 }, marginMm: 15 })).toMatchObject({
      elevation: { isWithinScatter: false },
      windage: { isWithinScatter: true },
    });
  });

  it("needs no adjustment if one axis is on zero and the other within the scatter", () => {
    const corrections = calculateAt(100, { centre: { x: 10, y: 2 }, marginMm: 15 });

    expect(listAxesToDial(corrections)).toEqual([]);
  });
});

it("stores a miss at 25 m as four times its size at the 100 m zero", () => {
  const intendedZero = createIntendedZero(createSetup(), createPlan("25", "40"));
  const corrections = calculateAt(25, { centre: { x: -3, y: -1.5 } }, { x: 0, y: -6.5 });

  expect(createUndialledZero(intendedZero, corrections)).toMatchObject({
    height: { text: "60", unit: "mm" },
    lateralOffset: { text: "-12", unit: "mm" },
    intendedHeight: { text: "40", unit: "mm" },
  });
});

describe("measureOffsetAngles", () => {
  it("gives 0.3 MIL low and 0.2 right for a group 30 mm low and 20 mm right at the zero", () => {
    expect(measureOffsetAngles(createSetup(), [], { x: 20, y: -30 }, 100)).toEqual({
      vertical: { text: "-0.3", unit: "MIL" },
      horizontal: { text: "0.2", unit: "MIL" },
    });
  });

  it("leaves out what another active offset explains", () => {
    expect(measureOffsetAngles(createSetup(), [ACTIVE_SUPPRESSOR], { x: 20, y: -20 }, 100)).toEqual(
      { vertical: { text: "0.1", unit: "MIL" }, horizontal: { text: "0", unit: "MIL" } },
    );
  });
});
