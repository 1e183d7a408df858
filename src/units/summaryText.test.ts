import { bindUnits, joinSummary } from "./summaryText";

it("binds a number to its unit, and not to another word", () => {
  expect(bindUnits("3 shots at 42.2 gr.")).toBe("3 shots at 42.2\u00a0gr.");
});

it("encloses a right-to-left part of a summary in left-to-right marks", () => {
  expect(joinSummary(["אבקה", "42.8 gr"])).toBe("\u200eאבקה\u200e · 42.8 gr");
});
