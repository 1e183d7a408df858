import { mean, range } from "d3-array";

import { createNormalSamples } from "../../../test/factories/normalSamples";
import { calculateCentreMargin, estimateCentreMargin } from "./meanMargin";
import { measureGroup } from "./measureGroup";

// The squares sum to 200 + 600 on 4 degrees of freedom, so sigma is √200. The t table gives 2.776.
it("gives the 95% margin of the centre of three shots", () => {
  const impacts = [
    { x: -10, y: -10 },
    { x: 0, y: 20 },
    { x: 10, y: -10 },
  ];

  expect(calculateCentreMargin(impacts)).toBeCloseTo((2.776 * Math.sqrt(200)) / Math.sqrt(3), 1);
});

it("has no margin for one shot", () => {
  expect(calculateCentreMargin([{ x: 5, y: 5 }])).toBeUndefined();
});

it.each([2, 3, 10])(
  "covers the true centre 19 times in 20 from the size of %i shots",
  (shotCount) => {
    const groupCount = 3000;
    const values = createNormalSamples(2 * shotCount * groupCount);

    const coverage = mean(range(groupCount), () => {
      const impacts = range(shotCount).map(() => ({ x: values.pop(), y: values.pop() }));
      const { groupSizeMm, centreXMm } = measureGroup(impacts);
      return Number(Math.abs(centreXMm) <= estimateCentreMargin(groupSizeMm, shotCount));
    });

    // Three standard errors of a proportion of 0.95.
    expect(Math.abs(coverage - 0.95)).toBeLessThan(0.012);
  },
);
