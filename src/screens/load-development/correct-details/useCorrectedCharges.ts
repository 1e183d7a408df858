import { type Control, useWatch } from "react-hook-form";

import { findChargeLimits, type LimitedCharges, type LoadTestRecords } from "../../../analytics";
import { useLoadTestHistory } from "../../../hooks";
import {
  CHARGE_RULE,
  getVariant,
  parseQuantityField,
  replaceVariant,
  type TestDetails,
  type TestDetailsForm,
} from "../../../validation";

export type DetailsControl = Control<TestDetailsForm, unknown, TestDetails>;

/** The charges and limits that the typed details give. An invalid weight keeps its stored value. */
export const useCorrectedCharges = (
  control: DetailsControl,
  records: LoadTestRecords,
): LimitedCharges => {
  const history = useLoadTestHistory();
  const [powder, typedMaximum, typedFixedCharge, typedVariants] = useWatch({
    control,
    name: ["powder", "maximumCharge", "fixedCharge", "variants"],
  });
  const maximumCharge = parseQuantityField(typedMaximum, CHARGE_RULE).value;
  const fixedCharge = parseQuantityField(typedFixedCharge, CHARGE_RULE).value;
  const charges = records.charges.map((charge) => {
    const typedVariant = typedVariants[charge.index];
    const variant =
      typedVariant.unit === "gr"
        ? parseQuantityField(typedVariant, CHARGE_RULE).value
        : typedVariant;
    return replaceVariant(charge, variant ?? getVariant(charge), fixedCharge);
  });
  const test = { ...records.test, powder, maximumCharge };
  return { charges, limits: findChargeLimits(test, charges, history) };
};
