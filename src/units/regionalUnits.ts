import type { Quantity } from "./quantity";
import { getDisplayUnits, type UnitSettings } from "./unitSystem";

/** The phone's settings. `null` is a setting that the phone does not report. */
export type RegionalUnits = {
  measurementSystem: "metric" | "us" | "uk" | null;
  temperatureUnit: "celsius" | "fahrenheit" | null;
};

export type InitialUnitSettings = UnitSettings & { defaultClickValue?: Quantity<"MOA"> };

/** The click of most hunting and air rifle scopes sold where distances are in yards. */
const QUARTER_MOA = { text: "0.25", unit: "MOA" } as const;

const REGIONAL_SETTINGS: Record<
  NonNullable<RegionalUnits["measurementSystem"]>,
  InitialUnitSettings
> = {
  metric: { unitSystem: "metric" },
  us: { unitSystem: "imperial", defaultClickValue: QUARTER_MOA },
  uk: {
    unitSystem: "imperial",
    unitOverrides: { temperature: "°C", pressure: "hPa" },
    defaultClickValue: QUARTER_MOA,
  },
};

export const getInitialUnitSettings = ({
  measurementSystem,
  temperatureUnit,
}: RegionalUnits): InitialUnitSettings => {
  const settings = REGIONAL_SETTINGS[measurementSystem ?? "metric"];
  if (!temperatureUnit) return settings;

  const temperature = temperatureUnit === "fahrenheit" ? "°F" : "°C";
  return temperature === getDisplayUnits(settings).temperature
    ? settings
    : { ...settings, unitOverrides: { ...settings.unitOverrides, temperature } };
};
