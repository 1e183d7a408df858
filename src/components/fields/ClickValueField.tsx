import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ANGULAR_UNITS, type AngularUnit, splitUnitSuffix } from "../../units";
import { CLICK_VALUE_RULE, parseQuantity } from "../../validation";
import { FieldRow } from "./FieldRow";
import { NumberField } from "./NumberField";
import type { QuantityFieldProps } from "./QuantityField";
import { SelectField } from "./SelectField";

export const STANDARD_CLICK_TEXTS: Record<AngularUnit, string> = { MIL: "0.1", MOA: "0.25" };
const UNIT_OPTIONS = ANGULAR_UNITS.map((unit) => ({ value: unit, label: unit }));

type Props = Omit<QuantityFieldProps<AngularUnit>, "rule" | "label">;

/** A change of unit describes another scope, so it swaps the standard click instead of converting. */
export const ClickValueField = ({ value, onChange, ...fieldProps }: Props): ReactElement => {
  const { t } = useTranslation();
  const { numberText } = splitUnitSuffix(value.text, value.unit);
  const isStandardClick = numberText === STANDARD_CLICK_TEXTS[value.unit];

  return (
    <FieldRow>
      <SelectField
        label={t("rifles.fields.clickUnit")}
        options={UNIT_OPTIONS}
        value={value.unit}
        onChange={(unit) =>
          onChange({ text: isStandardClick ? STANDARD_CLICK_TEXTS[unit] : numberText, unit })
        }
      />
      <NumberField
        {...fieldProps}
        label={t("rifles.fields.clickValue")}
        rule={CLICK_VALUE_RULE}
        unit={value.unit}
        value={value.text}
        onChange={(text) =>
          onChange({ text, unit: parseQuantity({ ...value, text }, CLICK_VALUE_RULE).unit })
        }
      />
    </FieldRow>
  );
};
