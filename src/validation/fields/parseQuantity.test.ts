import { range } from "d3-array";

import {
  CLICK_VALUE_RULE,
  PROJECTILE_DIAMETER_RULE,
  PROJECTILE_LENGTH_RULE,
  SIGHT_HEIGHT_RULE,
  TWIST_RULE,
  VELOCITY_RULE,
} from "../rifles";
import {
  ALTITUDE_RULE,
  DISTANCE_RULE,
  MINIMUM_ENERGY_RULE,
  PRESSURE_RULE,
  TEMPERATURE_RULE,
  WIND_SPEED_RULE,
} from "../solver";
import { changeQuantityUnit, parseQuantity } from "./parseQuantity";

describe("parseQuantity", () => {
  it.each([
    ["1,000", "m", "1000", DISTANCE_RULE],
    ["1.000", "yd", "1000", DISTANCE_RULE],
    ["91.44", "m", "91.44", DISTANCE_RULE],
    ["2,500", "m", "2500", ALTITUDE_RULE],
    ["2.500", "m", "2500", ALTITUDE_RULE],
    ["-1.200", "ft", "-1200", ALTITUDE_RULE],
    ["1.500", "J", "1500", MINIMUM_ENERGY_RULE],
    ["2.750", "fps", "2750", VELOCITY_RULE],
    ["823.456", "m/s", "823.456", VELOCITY_RULE],
    ["1.013", "hPa", "1013", PRESSURE_RULE],
    ["29.921", "inHg", "29.921", PRESSURE_RULE],
    ["1.500", "in", "1.500", SIGHT_HEIGHT_RULE],
    ["2.235", "m/s", "2.235", WIND_SPEED_RULE],
    ["1:10", "in", "10", TWIST_RULE],
    ["1 in 7,5", "in", "7.5", TWIST_RULE],
    ["1/8", "in", "8", TWIST_RULE],
    ["1/4", "MOA", "0.25", CLICK_VALUE_RULE],
    ["1/8", "MOA", "0.125", CLICK_VALUE_RULE],
    ["4,5 cm", "mm", "45", SIGHT_HEIGHT_RULE],
    ["\u202a2\u200b750\u00a0fps\u202c", "fps", "2750", VELOCITY_RULE],
  ])("reads %j in a field of %s as %s", (input, unit, text, rule) => {
    expect(parseQuantity({ text: input, unit }, rule)).toMatchObject({ text, unit });
  });

  it.each([
    ["2,750 fps", "m/s", "2750", "fps", VELOCITY_RULE],
    ["850 m/s", "fps", "850", "m/s", VELOCITY_RULE],
    ["600 Yds.", "m", "600", "yd", DISTANCE_RULE],
    ['1:10"', "mm", "10", "in", TWIST_RULE],
    ["1/4 moa", "MIL", "0.25", "MOA", CLICK_VALUE_RULE],
    ["-5C", "°F", "-5", "°C", TEMPERATURE_RULE],
    ["12 ft-lbs", "J", "12", "ft·lbf", MINIMUM_ENERGY_RULE],
  ])("reads %j in a field of %s as %s %s", (input, fieldUnit, text, unit, rule) => {
    expect(parseQuantity({ text: input, unit: fieldUnit }, rule)).toMatchObject({ text, unit });
  });

  it.each(["2,500", "2.500"])("reads a distance of %s m as too long, not as 2.5 m", (text) => {
    expect(parseQuantity({ text, unit: "m" }, DISTANCE_RULE)).toMatchObject({
      status: "out-of-range",
      value: 2500,
    });
  });

  it.each([
    ["1/0", "MOA", CLICK_VALUE_RULE],
    ["2:10", "in", TWIST_RULE],
    ["300/100", "m", DISTANCE_RULE],
  ])("reports %j as malformed", (text, unit, rule) => {
    expect(parseQuantity({ text, unit }, rule).status).toBe("malformed");
  });
});

describe("changeQuantityUnit", () => {
  it.each([
    ["100", "m", "109.4", "yd", DISTANCE_RULE],
    ["1000", "yd", "914.4", "m", DISTANCE_RULE],
    ["1.5", "in", "38.1", "mm", SIGHT_HEIGHT_RULE],
    ["32", "°F", "0", "°C", TEMPERATURE_RULE],
  ])("converts %s %s to %s %s", (input, sourceUnit, text, unit, rule) => {
    expect(changeQuantityUnit({ text: input, unit: sourceUnit }, rule, unit)).toEqual({
      text,
      unit,
    });
  });

  it.each([
    ["m", "yd", DISTANCE_RULE, range(5, 2000, 5)],
    ["yd", "m", DISTANCE_RULE, range(5, 2187, 5)],
    ["m/s", "fps", VELOCITY_RULE, range(51, 1200)],
    ["fps", "m/s", VELOCITY_RULE, range(500, 3280)],
    ["m", "ft", ALTITUDE_RULE, range(-400, 3000)],
    ["°F", "°C", TEMPERATURE_RULE, range(-58, 141)],
    ["hPa", "inHg", PRESSURE_RULE, [747, 950.5, 1013.2, 1013.25]],
  ])("returns the same value from %s to %s and back", (unit, otherUnit, rule, values) => {
    const convertTwice = (text) =>
      changeQuantityUnit(changeQuantityUnit({ text, unit }, rule, otherUnit), rule, unit).text;

    expect(values.map(String).filter((text) => convertTwice(text) !== text)).toEqual([]);
  });

  it("writes no decimal that would be read as thousands", () => {
    expect(changeQuantityUnit({ text: "10", unit: "yd" }, DISTANCE_RULE, "m").text).toBe("9.1440");
  });

  it("keeps a value at its limit valid", () => {
    expect(changeQuantityUnit({ text: "50", unit: "m/s" }, VELOCITY_RULE, "fps").text).toBe(
      "164.1",
    );
  });

  it("keeps an out-of-range text", () => {
    expect(changeQuantityUnit({ text: "2800", unit: "m/s" }, VELOCITY_RULE, "fps")).toEqual({
      text: "2800",
      unit: "fps",
    });
  });
});

it.each([
  ["0.730", "mm", "in", PROJECTILE_LENGTH_RULE],
  ["1,240", "mm", "in", PROJECTILE_LENGTH_RULE],
  ["18.5", "mm", "mm", PROJECTILE_LENGTH_RULE],
  ["3.001", "in", "in", PROJECTILE_LENGTH_RULE],
  [".177", "mm", "in", PROJECTILE_DIAMETER_RULE],
  ["4,5", "in", "mm", PROJECTILE_DIAMETER_RULE],
  ["0.5 mm", "in", "mm", PROJECTILE_DIAMETER_RULE],
  ["1:254", "in", "mm", TWIST_RULE],
  ["11.25", "in", "in", TWIST_RULE],
])("reads %j, typed as %s, in %s", (text, unit, expectedUnit, rule) => {
  expect(parseQuantity({ text, unit }, rule).unit).toBe(expectedUnit);
});

// The field keeps the unit of each keystroke, and 22 mm is a valid diameter.
it("does not switch to millimetres at the first digit of a calibre typed as 22", () => {
  expect(parseQuantity({ text: "2", unit: "in" }, PROJECTILE_DIAMETER_RULE).unit).toBe("in");
});
