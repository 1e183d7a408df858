import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { QuantityField, TextField } from "../../../components";
import { CHARGE_RULE, type QuantityRule, SEATING_DEPTH_RULE } from "../../../validation";
import type { DetailsControl } from "./useCorrectedCharges";

type Props = { control: DetailsControl; index: number; label: string };

/** The field of a charge weight, a seating depth or a name. */
export const VariantField = ({ control, index, label }: Props): ReactElement => {
  const { field, fieldState } = useController({ control, name: `variants.${index}` });
  const { value, onChange } = field;
  const fieldProps = { ...field, label, isLabelHidden: true, error: fieldState.error?.message };
  if (!value.unit) {
    return (
      <TextField
        {...fieldProps}
        value={value.text}
        onChange={(text) => onChange({ text })}
        autoCorrect={false}
      />
    );
  }

  const rule: QuantityRule = value.unit === "gr" ? CHARGE_RULE : SEATING_DEPTH_RULE;
  return <QuantityField {...fieldProps} value={value} rule={rule} />;
};
