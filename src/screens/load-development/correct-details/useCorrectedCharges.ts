import { type Control, useWatch } from "react-hook-form";

import { findChargeLimits, type LimitedCharges, type LoadTestRecords } from "../../../analytics";
import {
  CHARGE_RULE,
  parseQuantityField,
  type TestDetails,
  type TestDetailsForm,
} from "../../../validation";
import { useLoadTestHistory } from "../shared/useLoadTestHistory";

export type DetailsControl = Control<TestDetailsForm, unknown, TestDetails>;

/** The charges and limits that the typed details give. An invalid weight keeps its stored value. */
export const useCorrectedCharges = (
  control: DetailsControl,
  records: LoadTestRecords,
): LimitedCharges => {
  const history = useLoadTestHistory();
  const [powder, typedMaximum, typedWeights] = useWatch({
    control,
    name: ["powder", "maximumCharge", "weights"],
  });
  const maximumCharge = parseQuantityField(typedMaximum, CHARGE_RULE).value;
  const charges = records.charges.map((charge) => ({
    ...charge,
    weight: parseQuantityField(typedWeights[charge.index], CHARGE_RULE).value ?? charge.weight,
  }));
  const test = { ...records.test, powder, maximumCharge };
  return { charges, limits: findChargeLimits(test, charges, history) };
};
