import { getInitialUnitSettings } from "./regionalUnits";
import { findUnitSystem, getDisplayUnits, summariseUnits } from "./unitSystem";

it.each([
  ["metric", "celsius", "m · mm · m/s · J · °C · hPa"],
  ["us", "fahrenheit", "yd · in · fps · mph · ft·lbf · °F · inHg · ft"],
  ["us", "celsius", "yd · in · fps · mph · ft·lbf · °C · inHg · ft"],
  ["uk", "celsius", "yd · in · fps · mph · ft·lbf · °C · hPa · ft"],
  ["uk", null, "yd · in · fps · mph · ft·lbf · °C · hPa · ft"],
  [null, null, "m · mm · m/s · J · °C · hPa"],
])("starts a phone set to %s and %s with %s", (measurementSystem, temperatureUnit, expected) => {
  const settings = getInitialUnitSettings({ measurementSystem, temperatureUnit });

  expect(summariseUnits(getDisplayUnits(settings))).toBe(expected);
});

it("derives the units of a drop and of powder sensitivity from the overrides", () => {
  expect(
    getDisplayUnits({ unitSystem: "metric", unitOverrides: { length: "in", velocity: "fps" } }),
  ).toMatchObject({ offset: "in", powderSensitivity: "fps/°C" });
});

it.each([
  [{ wind: "mph" }, "imperial"],
  [{ wind: "km/h" }, undefined],
])("matches imperial with the overrides %j to the preset %s", (unitOverrides, expected) => {
  expect(findUnitSystem(getDisplayUnits({ unitSystem: "imperial", unitOverrides }))).toBe(expected);
});
