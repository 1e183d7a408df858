import { createWindBracket, decomposeWindBracket } from "./windBracket";

it.each([
  ["4", "m/s", undefined, ["3", "5"]],
  ["8.948", "mph", undefined, ["6.9", "10.9"]],
  ["18", "km/h", 2.5, ["9", "27"]],
  ["1", "m/s", 2, ["0", "3"]],
  ["40", "m/s", 2, ["38", "40"]],
])("brackets %s %s with a margin of %s m/s as %j", (text, unit, marginMps, expectedTexts) => {
  expect(createWindBracket({ text, unit }, marginMps)).toEqual(
    expectedTexts.map((expectedText) => ({ text: expectedText, unit })),
  );
});

it("decomposes bounds in either order and in different units", () => {
  const bracket = [
    { text: "18", unit: "km/h" },
    { text: "2", unit: "m/s" },
  ];

  expect(decomposeWindBracket(bracket, "m/s")).toEqual({
    windSpeed: { text: "3.5", unit: "m/s" },
    windMarginMps: 1.5,
  });
});
