import { formatClockDirection } from "./clockDirection";
import { formatDecimal, formatEnergy } from "./format";

it("drops the sign of a negative value that rounds to zero", () => {
  expect(formatDecimal(-0.04, 1)).toBe("0.0");
});

it("shows the energy of an air rifle to one decimal place", () => {
  expect(formatEnergy(16.1, "ft·lbf")).toBe("11.9");
});

it.each([
  [0, "12\u00a0o'clock"],
  [360, "12\u00a0o'clock"],
  [90, "3\u00a0o'clock"],
  [45, "1:30"],
  [100, "100°"],
])("formats a direction of %d° as %s", (directionDeg, expected) => {
  expect(formatClockDirection(directionDeg)).toBe(expected);
});
