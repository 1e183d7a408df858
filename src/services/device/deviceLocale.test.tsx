import { deviceLocale } from "./deviceLocale";

// Android derives the units of each preferred language from that language's region.
jest.mock("expo-localization", () => ({
  getLocales: () => [
    {
      languageTag: "en-GB",
      measurementSystem: "uk",
      temperatureUnit: "celsius",
      decimalSeparator: ",",
    },
    { languageTag: "en-US", measurementSystem: "us", temperatureUnit: "fahrenheit" },
  ],
}));

it("returns the units of the first preferred locale", () => {
  expect(deviceLocale.getRegionalUnits()).toEqual({
    measurementSystem: "uk",
    temperatureUnit: "celsius",
  });
});

it("returns the decimal separator, which iOS sets apart from the language", () => {
  expect(deviceLocale.getDecimalSeparator()).toBe(",");
});
