import { mean, range } from "d3-array";

import { createNormalSamples } from "../../../test/factories/normalSamples";
import { estimateVarianceFromSize } from "./estimateVarianceFromSize";
import { measureGroup } from "./measureGroup";

const GROUP_COUNT = 1500;

it("is exact for two shots, whose size says all that their holes do", () => {
  expect(estimateVarianceFromSize(20, 2)).toEqual({ variance: 100, degreesOfFreedom: 2 });
});

it.each([3, 5, 7, 12])(
  "recovers a variance of 1 from simulated groups of %i shots",
  (shotCount) => {
    const values = createNormalSamples(2 * shotCount * GROUP_COUNT);
    const meanVariance = mean(range(GROUP_COUNT), () => {
      const impacts = range(shotCount).map(() => ({ x: values.pop(), y: values.pop() }));
      return estimateVarianceFromSize(measureGroup(impacts).groupSizeMm, shotCount).variance;
    });

    expect(meanVariance).toBeCloseTo(1, 1);
  },
);
