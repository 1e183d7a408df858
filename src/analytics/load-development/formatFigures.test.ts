import { createLoadTest } from "../../../test/factories/loadTest";
import { formatChargeList, formatImpactPosition } from "./formatFigures";

it.each([
  ["mm", "R3 D1"],
  ["in", "R0.12 D0.04"],
])("formats a position in %s as %s", (unit, expected) => {
  expect(formatImpactPosition({ x: 3, y: -1 }, unit)).toBe(expected);
});

it.each([
  [[0, 1, 2], "41.0, 41.3, 41.6 gr"],
  [[0, 2, 3, 4, 5], "41.0, 41.6–42.5 gr"],
  [[0, 1, 3, 4], "41.0, 41.3, 41.9, 42.2 gr"],
])("lists the charges at indexes %j as %s", (indexes, expected) => {
  const { charges } = createLoadTest({ charges: Array(6).fill({}) });

  expect(formatChargeList(indexes.map((index) => charges[index]))).toBe(expected);
});
