import { convertValue, formatDecimal, formatQuantity, type UnitSystem } from "../../../units";

/** "9.1 km" or "5.7 mi", in whole units from 100. */
export const formatTravelDistance = (distanceM: number, unitSystem: UnitSystem): string => {
  const unit = unitSystem === "metric" ? "km" : "mi";
  const distance = convertValue(distanceM, "m", unit);
  return formatQuantity({ text: formatDecimal(distance, distance < 100 ? 1 : 0), unit });
};
