import { findOctant } from "./targetPoint";

it.each([
  [100, 10, "right"],
  [-100, 100, "highLeft"],
  [-100, 1, "left"],
  [-100, -1, "left"],
  [10, -100, "low"],
  [100, -100, "lowRight"],
])("finds the octant of (%d, %d): %s", (xMm, yMm, expectedOctant) => {
  expect(findOctant({ xMm, yMm })).toBe(expectedOctant);
});
