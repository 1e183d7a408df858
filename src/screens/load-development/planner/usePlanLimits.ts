import { useWatch } from "react-hook-form";

import { findChargeLimits } from "../../../analytics";
import { useLoadTestHistory } from "../../../hooks";
import { CHARGE_RULE, type ChargeLimits, parseQuantityField } from "../../../validation";
import type { PlanControlProps } from "./planControlProps";

export type PlanLimitsProps = PlanControlProps & { testId: string };

/** The limits for the load, the powder and the maximum as they are typed. */
export const usePlanLimits = ({ control, testId }: PlanLimitsProps): ChargeLimits => {
  const history = useLoadTestHistory();
  const [loadId, powder, typedMaximum] = useWatch({
    control,
    name: ["loadId", "powder", "maximumCharge"],
  });
  const maximumCharge = parseQuantityField(typedMaximum, CHARGE_RULE).value;
  return findChargeLimits({ id: testId, loadId, powder, maximumCharge }, [], history);
};
