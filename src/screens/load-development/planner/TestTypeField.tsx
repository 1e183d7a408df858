import type { ReactElement } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SegmentedControl, Text } from "../../../components";
import {
  LOAD_TEST_TYPES,
  type LoadTestType,
  type PlanForm,
  type PlanValues,
  TEST_PROCEDURES,
} from "../../../validation";

type Props = { form: UseFormReturn<PlanForm, unknown, PlanValues> };

/** A change of type also swaps the default number of shots, unless the user has changed it. */
export const TestTypeField = ({ form }: Props): ReactElement => {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: "type" }).field;

  const selectType = (type: LoadTestType): void => {
    if (form.getValues("shotsPerCharge") === TEST_PROCEDURES[value].defaultShotCount) {
      form.setValue("shotsPerCharge", TEST_PROCEDURES[type].defaultShotCount);
    }
    onChange(type);
  };

  return (
    <View className="gap-1">
      <SegmentedControl
        accessibilityLabel={t("loadDevelopment.fields.type")}
        options={LOAD_TEST_TYPES.map((type) => ({
          value: type,
          label: t(`loadDevelopment.types.${type}`),
        }))}
        value={value}
        onChange={selectType}
      />
      <Text variant="caption" tone="muted">
        {t(`loadDevelopment.planner.typeHints.${value}`)}
      </Text>
    </View>
  );
};
