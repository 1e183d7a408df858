import type { ReactElement } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getMagnitudeRule, type QuantityRule, type SidedQuantity } from "../../validation";
import { SegmentedControl } from "../segmented-control/SegmentedControl";
import { FieldPair } from "../solver/FieldPair";
import { Text } from "../text/Text";
import { QuantityField } from "./QuantityField";

const AXIS_SIDES = {
  vertical: { sides: ["high", "low"], positiveSide: "high", negativeSide: "low" },
  horizontal: { sides: ["left", "right"], positiveSide: "right", negativeSide: "left" },
} as const;

type Props<Form extends FieldValues, Values> = {
  control: Control<Form, unknown, Values>;
  name: FieldPathByValue<Form, SidedQuantity>;
  axis: keyof typeof AXIS_SIDES;
  rule: QuantityRule;
};

/** One axis of where shots land, as a size and a side, so that nobody has to guess a sign. */
export const FormSidedField = <Form extends FieldValues, Values>({
  control,
  name,
  axis,
  rule,
}: Props<Form, Values>): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { size, isNegative }: SidedQuantity = field.value;
  const { sides, positiveSide, negativeSide } = AXIS_SIDES[axis];
  const label = t(`solver.offsets.axes.${axis}`);

  return (
    <View className="gap-1">
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
      <FieldPair>
        <QuantityField
          {...field}
          isLabelHidden
          label={label}
          placeholder="0"
          rule={getMagnitudeRule(rule)}
          value={size}
          error={fieldState.error?.message}
          onChange={(newSize) => field.onChange({ size: newSize, isNegative })}
        />
        <SegmentedControl
          variant="tinted"
          accessibilityLabel={t("solver.offsets.sideOf", { axis: label })}
          options={sides.map((value) => ({ value, label: t(`solver.offsets.sides.${value}`) }))}
          value={isNegative ? negativeSide : positiveSide}
          onChange={(side) => field.onChange({ size, isNegative: side === negativeSide })}
        />
      </FieldPair>
    </View>
  );
};
