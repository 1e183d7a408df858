import { getDriftDirection } from "./getDriftDirection";

it.each([
  [0, "none"],
  [90, "left"],
  [180, "none"],
  [270, "right"],
  [360, "none"],
])("gives a wind from %i° the drift %s", (directionDeg, expected) => {
  expect(getDriftDirection(directionDeg)).toBe(expected);
});
