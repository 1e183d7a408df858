import { formatClockDirection } from "./clockDirection";
import { bindUnits, formatDecimal, formatEnergy, joinSummary } from "./format";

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

it("binds a number to its unit, and not to another word", () => {
  expect(bindUnits("3 shots at 42.2 gr.")).toBe("3 shots at 42.2\u00a0gr.");
});

it("encloses a right-to-left part of a summary in left-to-right marks", () => {
  expect(joinSummary(["אבקה", "42.8 gr"])).toBe("\u200eאבקה\u200e · 42.8 gr");
});
