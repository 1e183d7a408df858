import { convertValue, formatDecimal, formatQuantity } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";

/** "9.1 km" or "5.7 mi", in whole units from 100. */
export const formatTravelDistance = (distanceM: number, units: DisplayUnits): string => {
  const unit = units.distance === "m" ? "km" : "mi";
  const distance = convertValue(distanceM, "m", unit);
  return formatQuantity({ text: formatDecimal(distance, distance < 100 ? 1 : 0), unit });
};
