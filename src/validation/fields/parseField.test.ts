import { ROUND_COUNT_RULE, SESSION_GROUP_SIZE_RULE } from "../log";
import { BC_RULE, PROJECTILE_LENGTH_RULE, VELOCITY_RULE } from "../rifles";
import { DISTANCE_RULE, TEMPERATURE_RULE } from "../solver";
import { parseDecimalField, parseIntegerField, parseQuantityField } from "./parseField";

it.each([
  [VELOCITY_RULE, "m/s", "Enter a velocity from 50 to 1500 m/s."],
  [VELOCITY_RULE, "fps", "Enter a velocity from 164.1 to 4921 fps."],
  [DISTANCE_RULE, "yd", "Enter a distance from 1.1 to 2187 yd."],
  [TEMPERATURE_RULE, "°F", "Enter a temperature from -58 to 140 °F."],
  [PROJECTILE_LENGTH_RULE, "in", "Enter a length from 0.100 to 3.000 in."],
])("states range %# in the unit of the field", (rule, unit, error) => {
  expect(parseQuantityField({ text: "99999", unit }, rule)).toEqual({ error });
});

it("accepts a limit typed in another unit", () => {
  expect(
    parseQuantityField({ text: "76.2", unit: "mm" }, PROJECTILE_LENGTH_RULE).error,
  ).toBeUndefined();
});

it("asks about 1,250 where thousands and three decimal places both make sense", () => {
  expect(parseQuantityField({ text: "1,250", unit: "mm" }, SESSION_GROUP_SIZE_RULE).error).toBe(
    "Is that 1250 or 1.250? Enter it without the comma.",
  );
});

it.each(["fast", "8.5.0", "850 kg", "m/s"])("does not call %j out of range", (text) => {
  expect(parseQuantityField({ text, unit: "m/s" }, VELOCITY_RULE).error).toBe(
    "That can't be read as a velocity. Enter just the number.",
  );
});

it("ignores invisible characters in a number without a unit", () => {
  expect(parseDecimalField("\u200e0.243\u200b", BC_RULE)).toEqual({ value: "0.243" });
});

it.each(["1,000", "1.000"])("reads a count of %s as a thousand", (text) => {
  expect(parseIntegerField(text, ROUND_COUNT_RULE)).toEqual({ value: 1000 });
});
