import { describeImpactPosition, formatImpactPosition } from "./formatImpactPosition";

it.each([
  ["mm", "1 low, 3 right"],
  ["in", "0.04 low, 0.12 right"],
])("formats a position in %s as %s", (unit, expected) => {
  expect(formatImpactPosition({ x: 3, y: -1 }, unit)).toBe(expected);
});

it.each([
  [{ x: -3, y: 5 }, "5 mm high, 3 left"],
  [{ x: 3, y: -0.4 }, "3 mm right"],
  [{ x: 0.2, y: -0.4 }, "on aim"],
])("describes %j as %j", (impact, expected) => {
  expect(describeImpactPosition(impact, "mm")).toBe(expected);
});
