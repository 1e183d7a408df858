import { useState } from "react";

import type { CorrectionUnit } from "../units";
import type { Rifle } from "../validation";
import { useDisplayUnits } from "./useDatabase";

/** Starts as the unit of the rifle's scope. A linear unit follows the unit setting. */
export const useCorrectionUnit = (
  rifle: Rifle,
): [CorrectionUnit, (unit: CorrectionUnit) => void] => {
  const offsetUnit = useDisplayUnits().offset;
  const [selectedUnit, setUnit] = useState<CorrectionUnit>();
  const unit = selectedUnit ?? rifle.clickValue.unit;
  return [unit === "cm" || unit === "in" ? offsetUnit : unit, setUnit];
};
