import { getDisplayUnits, type UnitSettings } from "./unitSystem";

/** The phone's settings. `null` is a setting that the phone does not report. */
export type RegionalUnits = {
  measurementSystem: "metric" | "us" | "uk" | null;
  temperatureUnit: "celsius" | "fahrenheit" | null;
};

const REGIONAL_SETTINGS: Record<NonNullable<RegionalUnits["measurementSystem"]>, UnitSettings> = {
  metric: { unitSystem: "metric" },
  us: { unitSystem: "imperial" },
  uk: { unitSystem: "imperial", unitOverrides: { temperature: "°C", pressure: "hPa" } },
};

export const getInitialUnitSettings = ({
  measurementSystem,
  temperatureUnit,
}: RegionalUnits): UnitSettings => {
  const settings = REGIONAL_SETTINGS[measurementSystem ?? "metric"];
  if (!temperatureUnit) return settings;

  const temperature = temperatureUnit === "fahrenheit" ? "°F" : "°C";
  return temperature === getDisplayUnits(settings).temperature
    ? settings
    : { ...settings, unitOverrides: { ...settings.unitOverrides, temperature } };
};
