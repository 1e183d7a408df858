import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { findChargeLimits } from "../../../analytics";
import { FormTextField, PrimaryAction, Screen } from "../../../components";
import { useAppNavigation, useEditorForm, useRecordId } from "../../../hooks";
import { saveTestPlan } from "../../../services/storage";
import { createPlanFormSchema, type PlanForm } from "../../../validation";
import { useLoadTestHistory } from "../shared/useLoadTestHistory";
import { ChargePlanSections } from "./ChargePlanSections";
import { ComparisonPlanSections } from "./ComparisonPlanSections";
import { LoadField } from "./LoadField";
import { TestTypeField } from "./TestTypeField";
import { useRecipeFields } from "./useRecipeFields";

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
  const history = useLoadTestHistory();

  const { form, submitForm } = useEditorForm({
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
  const type = useWatch({ control, name: "type" });
  const PlanSections = type === "comparison" ? ComparisonPlanSections : ChargePlanSections;

  return (
    <Screen
      title={t(
        existingTestId ? "loadDevelopment.planner.editTitle" : "loadDevelopment.list.newTest",
      )}
      helpArticleId="loadTestPlanner"
      footer={<PrimaryAction label={t("loadDevelopment.planner.save")} onPress={submitForm} />}
    >
      <TestTypeField form={form} />
      <LoadField control={control} />
      <PlanSections control={control} testId={testId} />
      <FormTextField control={control} name="notes" label={t("log.fields.notes")} multiline />
    </Screen>
  );
};
