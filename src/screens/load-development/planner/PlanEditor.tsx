import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { findChargeLimits } from "../../../analytics";
import {
  FieldRow,
  FormNumberField,
  FormQuantityField,
  FormSelectField,
  FormTextField,
  PrimaryAction,
  Screen,
} from "../../../components";
import {
  useAppNavigation,
  useLoadOptions,
  useLoadTestHistory,
  useRecordId,
  useRecoverableEditorForm,
} from "../../../hooks";
import { saveTestPlan } from "../../../services/storage";
import {
  createPlanFormSchema,
  DISTANCE_RULE,
  type PlanForm,
  SHOTS_PER_CHARGE_RULE,
  SHOTS_PER_VARIANT_RULE,
} from "../../../validation";
import { ChargePlanSections } from "./ChargePlanSections";
import { ComparisonPlanSections } from "./ComparisonPlanSections";
import { TestTypeField } from "./TestTypeField";
import { useRecipeFields } from "./useRecipeFields";

const PLAN_VIEWS = {
  charge: { PlanSections: ChargePlanSections, shotCountRule: SHOTS_PER_CHARGE_RULE },
  variant: { PlanSections: ComparisonPlanSections, shotCountRule: SHOTS_PER_VARIANT_RULE },
};

type Props = {
  existingTestId: string | undefined;
  sourceLadderId: string | undefined;
  defaultValues: PlanForm;
};

export const PlanEditor = ({
  existingTestId,
  sourceLadderId,
  defaultValues,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const testId = useRecordId(existingTestId);
  const loadOptions = useLoadOptions();
  const history = useLoadTestHistory();

  const { form, submitForm } = useRecoverableEditorForm({
    schema: createPlanFormSchema((values) =>
      findChargeLimits({ ...values, id: testId }, [], history),
    ),
    defaultValues,
    saveValues: (database, values) =>
      saveTestPlan(database, { id: testId, sourceLadderId }, values),
    onSaved: () =>
      existingTestId ? navigation.goBack() : navigation.replace("LoadTestDetail", { testId }),
  });
  useRecipeFields(form, !existingTestId && !sourceLadderId);
  const { control } = form;
  const noun = useWatch({ control, name: "type" }) === "comparison" ? "variant" : "charge";
  const { PlanSections, shotCountRule } = PLAN_VIEWS[noun];

  return (
    <Screen
      title={t(
        existingTestId ? "loadDevelopment.planner.editTitle" : "loadDevelopment.list.newTest",
      )}
      helpArticleId="loadTestPlanner"
      footer={<PrimaryAction label={t("loadDevelopment.planner.save")} onPress={submitForm} />}
    >
      <TestTypeField form={form} />
      <FormSelectField
        control={control}
        name="loadId"
        label={t("loadDevelopment.fields.load")}
        options={loadOptions}
      />
      <FieldRow>
        <FormQuantityField
          control={control}
          name="distance"
          label={t("loadDevelopment.fields.distance")}
          rule={DISTANCE_RULE}
        />
        <FormNumberField
          control={control}
          name="shotsPerCharge"
          label={t("loadDevelopment.fields.shotsPerCharge", { context: noun })}
          rule={shotCountRule}
        />
      </FieldRow>
      <PlanSections control={control} testId={testId} />
      <FormTextField control={control} name="notes" label={t("log.fields.notes")} multiline />
    </Screen>
  );
};
