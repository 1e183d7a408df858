import { convertQuantity, type Quantity } from "../../../units";

export const calculateMuzzleEnergyJ = (weight: Quantity, velocityMps: number): number =>
  (convertQuantity(weight, "kg") * velocityMps ** 2) / 2;
