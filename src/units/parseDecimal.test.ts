import { parseDecimal } from "./parseDecimal";

it.each([
  ["2.810", 2.81, "2.810"],
  [".170", 0.17, ".170"],
  [",170", 0.17, ".170"],
  ["0,250", 0.25, "0.250"],
  ["2,5", 2.5, "2.5"],
  ["-5", -5, "-5"],
  ["−5", -5, "-5"],
  ["+5", 5, "5"],
  [" 40 ", 40, "40"],
  ["40.", 40, "40"],
  ["1,013.25", 1013.25, "1013.25"],
  ["1.013,25", 1013.25, "1013.25"],
  ["1\u00a0013,25", 1013.25, "1013.25"],
])("reads %j as %d", (input, value, text) => {
  expect(parseDecimal(input)).toEqual({ status: "parsed", value, text });
});

it.each(["1e3", "0x10", "12abc", ".", "-", "1.2.3", "1 2", "Infinity", "--5"])(
  "refuses %j",
  (input) => {
    expect(parseDecimal(input)).toEqual({ status: "malformed" });
  },
);

it("reads 2,810 as thousands where only that is in range", () => {
  expect(parseDecimal("2,810", { minimum: 164, maximum: 4921 })).toMatchObject({ value: 2810 });
});

it("reads 2,810 as a fraction where only that is in range", () => {
  expect(parseDecimal("2,810", { minimum: 0.1, maximum: 3 })).toMatchObject({ text: "2.810" });
});

it("reports 1,000 as ambiguous where both readings are in range", () => {
  expect(parseDecimal("1,000", { minimum: 1, maximum: 2000 })).toEqual({
    status: "ambiguous",
    readings: ["1000", "1.000"],
  });
});
