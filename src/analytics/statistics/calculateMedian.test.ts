import { calculateMedian } from "./calculateMedian";

it.each([
  ["the middle of an odd count", [1010, 990, 800], 990],
  ["the mean of the middle two of an even count", [4, 1, 3, 2], 2.5],
  ["0 for no values", [], 0],
])("returns %s", (_name, values, expectedMedian) => {
  expect(calculateMedian(values)).toBe(expectedMedian);
});
