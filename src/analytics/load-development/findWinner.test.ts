import { range } from "d3-array";

import {
  createCircularGroup,
  createComparison,
  createLoadTest,
  createWeight,
} from "../../../test/factories/loadTest";
import { createNormalSamples } from "../../../test/factories/normalSamples";
import { findNode } from "./findNode";
import { findWinner } from "./findWinner";

const [TIGHT_GROUP, WIDE_GROUP] = [3, 9].map(createCircularGroup);
const NORMAL_SAMPLES = createNormalSamples(72_000);
const HANDLOAD = { powder: "Powder A", fixedCharge: createWeight("41.5") };

it("names the variant that is proven tighter", () => {
  expect(findWinner(createComparison({ A: WIDE_GROUP, B: TIGHT_GROUP })).variant).toEqual({
    text: "B",
  });
});

it("leaves a called flyer out", () => {
  const shots = [{ impact: [90, 0], isFlyer: true }, ...TIGHT_GROUP.shots.slice(1)];

  expect(findWinner(createComparison({ A: { shots }, B: WIDE_GROUP })).index).toBe(0);
});

it.each([
  ["it showed pressure signs", { hasPressureSigns: true }, {}, {}],
  ["another variant showed pressure signs at its charge", {}, { hasPressureSigns: true }, HANDLOAD],
  ["its charge is above the maximum", {}, {}, { ...HANDLOAD, maximumCharge: createWeight("41") }],
  ["a variant is unreadable", {}, { isUnreadable: true }, {}],
])("does not name the tightest variant if %s", (_, tightChanges, wideChanges, testChanges) => {
  const records = createComparison(
    { A: { ...TIGHT_GROUP, ...tightChanges }, B: { ...WIDE_GROUP, ...wideChanges } },
    testChanges,
  );

  expect(findWinner(records)).toBeUndefined();
});

it("finds no winner in an OCW", () => {
  expect(
    findWinner(createLoadTest({ charges: [1, 90, 90].map(createCircularGroup) })),
  ).toBeUndefined();
});

it("finds no node in a comparison", () => {
  expect(
    findNode(createComparison({ A: TIGHT_GROUP, B: TIGHT_GROUP, C: TIGHT_GROUP }, HANDLOAD)),
  ).toBeUndefined();
});

it.each([
  [2, 2, 2000],
  [2, 30, 400],
  [4, 10, 500],
  [10, 3, 500],
])(
  "names a winner of %s equal variants × %s shots in at most 5%% of %s tests",
  (variantCount, shotCount, testCount) => {
    const samples = NORMAL_SAMPLES.slice(0, 3 * variantCount * shotCount * testCount);
    const createShot = () => ({
      impact: { x: samples.pop(), y: samples.pop() },
      velocity: { text: (800 + 4 * samples.pop()).toFixed(1), unit: "m/s" },
    });

    const testsWithWinner = range(testCount).filter(() => {
      const charges = range(variantCount).map(() => ({
        variant: { text: "Lot" },
        shots: range(shotCount).map(createShot),
      }));
      return ["meanRadius", "velocityDeviation"].some((measure) =>
        findWinner({ charges, limits: {} }, measure),
      );
    });

    expect(testsWithWinner.length / testCount).toBeLessThanOrEqual(0.05);
  },
);
