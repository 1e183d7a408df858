import { createTestTrajectoryInput } from "../../../../test/factories/trajectoryInput";
import { findBoreAngleRad } from "../../../ballistics";
import {
  assessShot,
  calculateHitCurve,
  findReliableDistanceM,
  listScatterPoints,
  selectShotDeviations,
} from ".";

const createModel = (diameterMm, deviations) => {
  const trajectoryInput = createTestTrajectoryInput();
  return {
    trajectoryInput,
    boreAngleRad: findBoreAngleRad(trajectoryInput),
    target: { shape: "circle", diameterMm },
    deviations: {
      dispersionMil: 0,
      muzzleVelocityMps: 0,
      crosswindMps: 0,
      distanceM: 0,
      ...deviations,
    },
  };
};

it("ends the curve at its first point below 10%", () => {
  const curve = calculateHitCurve(createModel(40, { dispersionMil: 0.4 }));

  expect(curve.filter(({ probability }) => probability < 0.1)).toEqual([curve.at(-1)]);
});

describe("findReliableDistanceM", () => {
  // 90% of a circular normal distribution is within 2.146 standard deviations.
  it.each([
    [40, 0.4, 23.3],
    [200, 0.1, 466],
  ])("finds the limit for a %d mm circle at %d MIL", (diameterMm, dispersionMil, expectedM) => {
    const curve = calculateHitCurve(createModel(diameterMm, { dispersionMil }));

    expect(findReliableDistanceM(curve)).toBeCloseTo(expectedM, 0);
  });

  it("looks past a low probability near the muzzle", () => {
    const curve = [0.8, 1, 0.8].map((probability, index) => ({
      distanceM: 10 * index,
      probability,
    }));

    expect(findReliableDistanceM(curve)).toBeCloseTo(15);
  });

  it("is undefined if no distance has 90%", () => {
    expect(findReliableDistanceM([{ distanceM: 1, probability: 0.5 }])).toBeUndefined();
  });
});

// py-ballisticcalc gives a drift of 199 mm per m/s at 600 m.
it("attributes every miss to the only error, and lists it first", () => {
  const { errorCosts } = assessShot(createModel(398, { crosswindMps: 1 }), 600);

  expect(errorCosts[0]).toEqual({
    source: "crosswind",
    probabilityGain: expect.closeTo(0.3173, 2),
  });
  expect(errorCosts[1].probabilityGain).toBeCloseTo(0, 6);
});

it("draws as many hits as a correlated scatter has", () => {
  const target = { shape: "rectangle", widthMm: 1000, heightMm: 40 };

  const points = listScatterPoints({ xx: 100, yy: 400, xy: 150 }, target);

  expect(points.filter(({ isHit }) => isHit).length / points.length).toBeCloseTo(0.6827, 1);
});

describe("selectShotDeviations", () => {
  const typedSpread = {
    groupSize: { text: "0.31", unit: "MIL" },
    velocityDeviation: { text: "10", unit: "fps" },
  };
  const margins = { windMarginMps: 1.96, distanceMarginM: 19.6 };

  // A five-shot group averages 3.07 standard deviations.
  it("converts typed values to standard deviations", () => {
    expect(selectShotDeviations({}, typedSpread, margins)).toEqual({
      dispersionMil: expect.closeTo(0.1, 2),
      muzzleVelocityMps: expect.closeTo(3.048),
      crosswindMps: 1,
      distanceM: expect.closeTo(10),
    });
  });

  it("prefers measured values", () => {
    const measurement = {
      precision: { dispersionMil: 0.07 },
      velocity: { standardDeviationMps: 2 },
    };

    expect(selectShotDeviations(measurement, typedSpread, margins)).toMatchObject({
      dispersionMil: 0.07,
      muzzleVelocityMps: 2,
    });
  });

  it("assumes nothing for a blank field", () => {
    const velocityDeviation = { text: "", unit: "fps" };

    expect(
      selectShotDeviations({}, { ...typedSpread, velocityDeviation }, margins),
    ).toBeUndefined();
  });
});
