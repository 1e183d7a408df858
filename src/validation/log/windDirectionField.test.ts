import { windDirectionField } from "./windDirectionField";

const parseText = (text) => windDirectionField.safeParse({ text, unit: "°" });

it.each([
  ["3 o'clock", "90"],
  ["9 O’Clock", "270"],
  ["1:30", "45"],
  ["12:00", "0"],
  ["3", "3"],
])("reads %j as %s degrees", (text, expected) => {
  expect(parseText(text).data).toEqual({ text: expected, unit: "°" });
});

it.each(["13:00", "3:75", "361"])("refuses %j", (text) => {
  expect(parseText(text).success).toBe(false);
});
