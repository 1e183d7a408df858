import { createScoredString } from "../../../../test/factories/scoredString";
import { formatSightSetting, formatStringTotal } from "./describeString";

it.each([
  ["targetRifle", "V V V V V 5 5 5 4 4", "48.5"],
  ["ukTargetRifle", "V V V V V V V V V V", "50.10"],
  ["sixPointFClass", "X X X 6 6 6 6 6 5 5", "58.3"],
  ["usFClass", "X X X 10 10 10 10 10 10 10 10 10 10 10 10 10 9 9 9 7", "194-3X"],
  ["issfRifle", "X 10 9 0", "29-1x"],
])("totals the %s scores %s as %s", (discipline, scores, expectedTotal) => {
  const shots = scores.split(" ").map((markedScore) => ({ role: "counting", markedScore }));

  expect(formatStringTotal(createScoredString({ discipline, shots }))).toBe(expectedTotal);
});

it.each([
  [14, "windage", "R 3.5"],
  [-1, "windage", "L 0.25"],
  [0, "windage", "0"],
  [61, "elevation", "15.25"],
])("formats %d clicks of %s as %s", (clickCount, axis, expectedText) => {
  expect(formatSightSetting(clickCount, { text: "0.25", unit: "MOA" }, axis)).toBe(expectedText);
});
