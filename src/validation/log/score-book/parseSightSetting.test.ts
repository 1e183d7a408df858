import { parseSightSetting } from "./parseSightSetting";

const CLICK_VALUE = { text: "0.25", unit: "MOA" };

it.each([
  ["15.25", 61],
  ["15,3", 61],
  ["R 3.5", 14],
  ["l2", -8],
  ["2 L", -8],
  ["-2", -8],
])("reads %s as %d clicks", (text, expectedClickCount) => {
  expect(parseSightSetting(text, CLICK_VALUE)).toEqual({ value: expectedClickCount });
});

it.each(["", "L", "L -2", "201", "3 mil"])("refuses %j", (text) => {
  expect(parseSightSetting(text, CLICK_VALUE).error).toMatch(/a setting/);
});
