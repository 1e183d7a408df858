import { assert, constantFrom, integer, property } from "fast-check";

import { CONVERTER_IDS, getConverterRule } from "../../../validation/tools/converterRules";
import { formatConversion } from "./formatConversion";

// Factors: NIST SP 811, appendix B.8. Angles: 1 MOA is 1.047 in at 100 yd, and 1 MIL is 1 mm/m.
it.each([
  ["1000", "yd", "914.4", "m"],
  ["1", "in", "25.4", "mm"],
  ["1", "gr", "0.06479891", "g"],
  ["1000", "fps", "304.8", "m/s"],
  ["1", "mph", "1.609344", "km/h"],
  ["1", "ft·lbf", "1.355818", "J"],
  ["1", "MOA", "1.047", "in@100yd"],
  ["1", "MIL", "10", "cm@100m"],
  ["1", "inHg", "33.86389", "hPa"],
  ["100", "°C", "212", "°F"],
  ["-40", "°C", "-40", "°F"],
  ["32", "°F", "0", "°C"],
])("converts %s %s to %s %s", (text, unit, expectedText, targetUnit) => {
  expect(formatConversion({ text, unit }, targetUnit)).toBe(expectedText);
});

it("shows no floating-point noise", () => {
  expect(formatConversion({ text: "0.3", unit: "in" }, "mm")).toBe("7.62");
});

it("shows a small value without an exponent", () => {
  expect(formatConversion({ text: "0.000001", unit: "mm" }, "cm")).toBe("0.0000001");
});

it("keeps the zeros of a large integer", () => {
  expect(formatConversion({ text: "100000", unit: "MIL" }, "cm@100m")).toBe("1000000");
});

it.each(CONVERTER_IDS)("returns a %s of two decimal places from its displayed conversion", (id) => {
  const { units, minimum } = getConverterRule(id);
  const anyUnit = constantFrom(...units);
  const anyValue = integer({ min: Math.ceil(minimum) * 100, max: 100_000 }).map(
    (hundredths) => hundredths / 100,
  );

  assert(
    property(anyValue, anyUnit, anyUnit, (value, sourceUnit, targetUnit) => {
      const text = formatConversion({ text: String(value), unit: sourceUnit }, targetUnit);

      expect(Number(formatConversion({ text, unit: targetUnit }, sourceUnit))).toBeCloseTo(
        value,
        2,
      );
    }),
  );
});
