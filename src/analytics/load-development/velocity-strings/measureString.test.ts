import { createVelocityString } from "../../../../test/factories/velocityString";
import { measureString } from "./measureString";

const VELOCITIES_MPS = [798, 799, 800, 801, 802];

it("gives the mean with its 90% interval", () => {
  // t(0.95, 4) = 2.132, and the standard error is sqrt(2.5 / 5).
  expect(measureString(createVelocityString(VELOCITIES_MPS))).toMatchObject({
    meanMps: 800,
    meanMarginMps: expect.closeTo(1.5075, 3),
  });
});

it("gives the SD with its 90% interval", () => {
  // The chi-square quantiles for 4 degrees of freedom are 9.488 and 0.7107.
  expect(measureString(createVelocityString(VELOCITIES_MPS)).standardDeviationMps).toEqual({
    value: expect.closeTo(1.5811, 3),
    lower: expect.closeTo(1.0266, 3),
    upper: expect.closeTo(3.7511, 3),
  });
});

it("ignores an excluded reading", () => {
  const velocityString = createVelocityString([700, ...VELOCITIES_MPS]);
  velocityString.readings[0].isExcluded = true;

  expect(measureString(velocityString)).toMatchObject({ readingCount: 5, extremeSpreadMps: 4 });
});
