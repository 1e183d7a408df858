import { rateStability } from "./rateStability";

it.each([
  [0.99, "0.99", "unstable"],
  [1, "1.00", "marginal"],
  [1.39, "1.39", "marginal"],
  [1.399, "1.40", "stable"],
])("rates %d as %s, %s", (stabilityFactor, factorText, rating) => {
  expect(rateStability(stabilityFactor)).toEqual({ factorText, rating });
});
