import { type AngularUnit, convertValue, formatDecimal, NO_VALUE } from "../../../units";

export const formatElevation = (elevationMil: number | undefined, unit: AngularUnit): string =>
  elevationMil === undefined ? NO_VALUE : formatDecimal(convertValue(elevationMil, "MIL", unit), 2);
