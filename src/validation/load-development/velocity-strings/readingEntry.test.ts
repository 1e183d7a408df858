import { commitPendingText } from "./readingEntry";

const commitText = (pendingText, overrides) =>
  commitPendingText({ unit: "fps", readings: [], pendingText, ...overrides });

const createReadings = (...texts) => texts.map((text) => ({ text, isExcluded: false }));

it.each([
  ["2701", ["2701"]],
  ["2,701", ["2701"]],
  ["2 701,5", ["2701.5"]],
  ["856,5 857,5", ["856.5", "857.5"]],
  ["856,857", ["856", "857"]],
  ["2701, 2705; 2710,", ["2701", "2705", "2710"]],
  ["2701.5,2705.5", ["2701.5", "2705.5"]],
  ["2,701 fps\n2,705 fps\n", ["2701", "2705"]],
  ["914.4 m/s", ["3000"]],
])("reads %j", (text, expected) => {
  expect(commitText(text).value.readings).toEqual(createReadings(...expected));
});

it("names the part of a list that is not a velocity", () => {
  expect(commitText("2701 27 2705").error).toMatch(/^“27”: Enter a velocity from/);
});

it("replaces the selected reading, which stays left out", () => {
  const readings = [{ text: "2107", isExcluded: true }, ...createReadings("2705")];

  expect(commitText("2701", { readings, selectedIndex: 0 }).value.readings).toEqual([
    { text: "2701", isExcluded: true },
    ...createReadings("2705"),
  ]);
});

it("keeps the selected reading if its text is blank", () => {
  const readings = createReadings("2701", "2705");

  expect(commitText(" ", { readings, selectedIndex: 0 }).value.readings).toEqual(readings);
});

it("accepts 500 readings and refuses 501", () => {
  expect(commitText("2701 ".repeat(500)).value.readings).toHaveLength(500);
  expect(commitText("2701 ".repeat(501)).error).toBe("A string holds at most 500 readings.");
});
