import { useState } from "react";

import type { CorrectionUnit } from "../units";
import type { Rifle } from "../validation";
import { useDisplayUnits } from "./useDatabase";

/** Defaults to the unit of the rifle's scope. A linear unit follows the unit setting. */
export const useResolvedCorrectionUnit = (
  rifle: Rifle,
  selectedUnit: CorrectionUnit | undefined,
): CorrectionUnit => {
  const offsetUnit = useDisplayUnits().offset;
  const unit = selectedUnit ?? rifle.clickValue.unit;
  return unit === "cm" || unit === "in" ? offsetUnit : unit;
};

/** A correction unit that lasts for one visit to a screen. */
export const useCorrectionUnit = (
  rifle: Rifle,
): [CorrectionUnit, (unit: CorrectionUnit) => void] => {
  const [selectedUnit, setUnit] = useState<CorrectionUnit>();
  return [useResolvedCorrectionUnit(rifle, selectedUnit), setUnit];
};
