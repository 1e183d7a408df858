import { calculateAngularSize, calculateClickCount } from "./angularSize";
import { convertValue } from "./unitTable";

it("converts 10 MIL to 34.4 MOA", () => {
  expect(convertValue(10, "MIL", "MOA")).toBeCloseTo(34.4, 1);
});

it("defines one MOA as 1.047 in at 100 yd", () => {
  expect(calculateAngularSize(26.5938, 91.44, "MOA")).toBeCloseTo(1, 12);
});

it("defines MIL as millimetres per metre", () => {
  expect(calculateAngularSize(240, 600, "MIL")).toBe(0.4);
});

it.each([
  [0.25, 3],
  [-0.25, -3],
  [0.35, 4],
  [-0.35, -4],
  [0.34, 3],
  [-0.04, 0],
])("rounds %d MIL to %d clicks of 0.1 MIL", (angleMil, expectedCount) => {
  expect(calculateClickCount(angleMil, { text: "0.1", unit: "MIL" })).toBe(expectedCount);
});
