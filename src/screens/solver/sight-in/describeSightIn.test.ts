import { calculateSightInCorrections } from "../../../analytics";
import { describeClicksToDial, describeMargin, describeVerdict } from "./describeSightIn";

/** Three shots at 100 m, where a click is 10 mm. */
const createResult = (x, y) => {
  const group = { centre: { x, y }, shotCount: 3, marginMm: 23 };
  const scope = { distanceM: 100, clickValue: { text: "0.1", unit: "MIL" } };
  return { group, corrections: calculateSightInCorrections(group, { x: 0, y: 0 }, scope) };
};

it.each([
  [70, 50, /^Turn the scope's turrets/],
  [70, 10, /^The height is within the scatter/],
  [10, 10, /^The offset is within the scatter/],
  [2, -2, /^The group is on zero/],
])("advises on a group %i mm right and %i mm high: %s", (x, y, expected) => {
  expect(describeVerdict(createResult(x, y).corrections)).toMatch(expected);
});

it.each([
  [70, 50, "down 5 clicks and left 7 clicks"],
  [-70, 10, "right 7 clicks"],
  [10, 10, ""],
])("asks only about the advised clicks of a group %i mm right and %i mm high", (x, y, expected) => {
  expect(describeClicksToDial(createResult(x, y).corrections)).toBe(expected);
});

it("gives the margin in clicks", () => {
  expect(describeMargin(createResult(10, 0))).toBe("3 shots place the centre to about 2 clicks.");
});
