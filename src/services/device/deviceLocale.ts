import { getLocales } from "expo-localization";

import type { Locale } from "./interfaces";

export const deviceLocale: Locale = {
  getRegionalUnits: () => {
    const [{ measurementSystem, temperatureUnit }] = getLocales();
    return { measurementSystem, temperatureUnit };
  },
  getDecimalSeparator: () => (getLocales()[0].decimalSeparator === "," ? "," : "."),
};
