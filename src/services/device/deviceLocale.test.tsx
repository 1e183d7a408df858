import { deviceLocale } from "./deviceLocale";

// Android derives the units of each preferred language from that language's region.
jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "en-GB", measurementSystem: "uk", temperatureUnit: "celsius" },
    { languageTag: "en-US", measurementSystem: "us", temperatureUnit: "fahrenheit" },
  ],
}));

it("returns the units of the first preferred locale", () => {
  expect(deviceLocale.getRegionalUnits()).toEqual({
    measurementSystem: "uk",
    temperatureUnit: "celsius",
  });
});
