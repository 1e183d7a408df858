import type { Quantity } from "./quantity";
import type { DisplayUnits } from "./unitSystem";
import { convertValue } from "./unitTable";

export const NO_VALUE = "—";

export const roundDecimal = (value: number, fractionDigits: number): number =>
  Number(value.toFixed(fractionDigits));

/** Fixed-point text. A negative value that rounds to zero loses its sign. */
export const formatDecimal = (value: number, fractionDigits: number): string => {
  const text = value.toFixed(fractionDigits);
  return Number(text) === 0 ? (0).toFixed(fractionDigits) : text;
};

/** Like `formatDecimal`, without trailing zeros. */
export const formatTrimmedDecimal = (value: number, maximumFractionDigits: number): string =>
  String(roundDecimal(value, maximumFractionDigits));

/** One decimal place below 100, none from 100. */
const formatAdaptiveDecimal = (value: number): string =>
  formatDecimal(value, Math.abs(value) < 99.95 ? 1 : 0);

export const formatQuantity = ({ text, unit }: Quantity): string =>
  unit === "°" || unit === "%" ? `${text}${unit}` : `${text} ${unit}`;

/** A calculated distance in whole units, with the unit: "1007 m". */
export const formatDistance = (
  distanceM: number,
  unit: DisplayUnits["distance" | "altitude"],
): string => formatQuantity({ text: formatDecimal(convertValue(distanceM, "m", unit), 0), unit });

export const formatEnergy = (energyJ: number, unit: DisplayUnits["energy"]): string =>
  formatAdaptiveDecimal(convertValue(energyJ, "J", unit));

export const formatOffset = (offsetMm: number, unit: DisplayUnits["offset"]): string =>
  formatAdaptiveDecimal(convertValue(offsetMm, "mm", unit));
