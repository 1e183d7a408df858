import { PROJECTILE_LENGTH_RULE, VELOCITY_RULE } from "../rifles";
import { DISTANCE_RULE, TEMPERATURE_RULE } from "../solver";
import { changeQuantityUnit } from "./numberRule";
import { parseQuantityField } from "./parseField";

it.each([
  [VELOCITY_RULE, "m/s", "Enter a velocity from 50 to 1500 m/s."],
  [VELOCITY_RULE, "fps", "Enter a velocity from 164.1 to 4921 fps."],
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

it("asks for a distance of 1,000 without the comma", () => {
  expect(parseQuantityField({ text: "1,000", unit: "m" }, DISTANCE_RULE).error).toBe(
    "Is that 1000 or 1.000? Enter it without the comma.",
  );
});

it("keeps a value at its limit valid when its unit changes", () => {
  expect(changeQuantityUnit({ text: "50", unit: "m/s" }, VELOCITY_RULE, "fps")).toEqual({
    text: "164.1",
    unit: "fps",
  });
});

it("keeps an out-of-range text when its unit changes", () => {
  expect(changeQuantityUnit({ text: "2800", unit: "m/s" }, VELOCITY_RULE, "fps")).toEqual({
    text: "2800",
    unit: "fps",
  });
});
