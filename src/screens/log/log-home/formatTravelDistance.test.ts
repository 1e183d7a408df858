import { getDisplayUnits } from "../../../units/unitSystem";
import { formatTravelDistance } from "./formatTravelDistance";

it.each([
  [9140, "metric", "9.1 km"],
  [16_093, "imperial", "10.0 mi"],
  [343_600, "metric", "344 km"],
])("formats %d m in %s units as %s", (distanceM, unitSystem, expected) => {
  expect(formatTravelDistance(distanceM, getDisplayUnits({ unitSystem }))).toBe(expected);
});
