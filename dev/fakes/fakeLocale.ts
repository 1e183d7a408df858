import type { Locale } from "../../src/services/device";

/** `region` is "us" or "uk". Any other is metric. */
export const createFakeLocale = (region?: string): Locale => ({
  getRegionalUnits: () => ({
    measurementSystem: region === "us" || region === "uk" ? region : "metric",
    temperatureUnit: region === "us" ? "fahrenheit" : "celsius",
  }),
  getDecimalSeparator: () => ".",
});
