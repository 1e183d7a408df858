import { formatImpactPosition } from "./formatImpactPosition";

it.each([
  ["mm", "R3 D1"],
  ["in", "R0.12 D0.04"],
])("formats a position in %s as %s", (unit, expected) => {
  expect(formatImpactPosition({ x: 3, y: -1 }, unit)).toBe(expected);
});
