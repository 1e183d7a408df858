import { range } from "d3-array";

import { compareVariances } from "./compareVariances";

const compareTenShots = (varianceRatio, axisCount, pairCount) => {
  const createSample = (scale) =>
    range(axisCount).map(() => range(10).map((value) => scale * value));
  return compareVariances(createSample(1), createSample(Math.sqrt(varianceRatio)), pairCount);
};

// From scipy.stats.f.isf(0.025 / pairCount / 2, 9 * axisCount, 9 * axisCount).
it.each([
  [2.9945, 2, 1],
  [4.1488, 2, 6],
  [5.0043, 1, 1],
])("proves a ratio above %s on %s axes among %s pairs", (criticalRatio, axisCount, pairCount) => {
  const verdicts = [-0.001, 0.001].map(
    (offset) => compareTenShots(criticalRatio + offset, axisCount, pairCount).isProven,
  );

  expect(verdicts).toEqual([false, true]);
});

// The smallest counts with a power of 80%, from SciPy's exact F distribution.
it.each([
  [22, 4, 1, 1],
  [42, 2, 2, 1],
  [59, 2, 2, 6],
  [17, 4, 2, 6],
  [227, 1.5, 2, 45],
])(
  "needs %s shots, within one, for a ratio of %s on %s axes among %s pairs",
  (expected, ...options) => {
    expect(Math.abs(compareTenShots(...options).requiredShotCount - expected)).toBeLessThanOrEqual(
      1,
    );
  },
);

it("never settles equal variances", () => {
  expect(compareTenShots(1, 2, 1)).toEqual({ isProven: false, requiredShotCount: Infinity });
});

it("proves nothing from identical readings", () => {
  expect(compareVariances([[800.1, 800.1, 800.1]], [[800, 805, 810]], 1)).toEqual({
    isProven: false,
  });
});
