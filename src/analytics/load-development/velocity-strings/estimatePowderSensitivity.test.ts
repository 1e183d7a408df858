import { createVelocityString } from "../../../../test/factories/velocityString";
import { estimatePowderSensitivity } from "./estimatePowderSensitivity";

/** Five readings with a variance of 2.5. */
const createString = (temperatureC, meanMps, overrides) =>
  createVelocityString(
    [-2, -1, 0, 1, 2].map((offsetMps) => meanMps + offsetMps),
    { temperatureC, ...overrides },
  );

const estimateFromMeans = (...pairs) =>
  estimatePowderSensitivity(
    pairs.map(([temperatureC, meanMps]) => createString(temperatureC, meanMps)),
  );

it("fits the line through two strings", () => {
  expect(estimateFromMeans([5, 800], [25, 810])).toMatchObject({
    sensitivityMpsPerC: 0.5,
    interceptMps: 797.5,
    verdict: "supported",
  });
});

it("weights a string by its number of readings", () => {
  const shortString = createVelocityString([816, 818], { temperatureC: 20 });

  const estimate = estimatePowderSensitivity([
    createString(0, 800),
    createString(20, 810),
    shortString,
  ]);

  // The seven readings at 20 °C average 812 m/s.
  expect(estimate.sensitivityMpsPerC).toBeCloseTo(0.6);
});

it("needs temperatures 10 °C apart", () => {
  expect(estimateFromMeans([5, 800], [14.9, 810], [undefined, 820])).toBeUndefined();
});

it("accepts temperatures 18 °F apart", () => {
  const strings = ["43", "61"].map((text) =>
    createString(0, 800, { temperature: { text, unit: "°F" } }),
  );

  expect(estimatePowderSensitivity(strings).samples).toHaveLength(2);
});

// The standard error of the difference is 1 m/s, and t(0.975, 8) = 2.306.
it.each([
  [802.3, "insignificant"],
  [802.32, "supported"],
  [797.68, "supported"],
  [861, "implausible"],
])("finds 800 against %d m/s %s", (meanMps, verdict) => {
  expect(estimateFromMeans([0, 800], [20, meanMps]).verdict).toBe(verdict);
});

it("does not support a slope through strings that lie far from the line", () => {
  expect(estimateFromMeans([0, 800], [10, 825], [20, 810]).verdict).toBe("insignificant");
});
