import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findChargeLimits } from "../../../analytics";
import {
  FieldRow,
  FormQuantityField,
  FormTextField,
  PrimaryAction,
  Screen,
  SectionHeader,
} from "../../../components";
import { useAppNavigation, useEditorForm, useRecordId } from "../../../hooks";
import { saveTestPlan } from "../../../services/storage";
import { createPlanFormSchema, DISTANCE_RULE, type PlanForm } from "../../../validation";
import { useLoadTestHistory } from "../shared/useLoadTestHistory";
import { ChargeFields } from "./ChargeFields";
import { ChargePreview } from "./ChargePreview";
import { InheritedLimits } from "./InheritedLimits";
import { LoadField } from "./LoadField";
import { TestTypeField } from "./TestTypeField";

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
  const { control } = form;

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
      <FieldRow>
        <FormTextField
          control={control}
          name="powder"
          label={t("loadDevelopment.fields.powder")}
          autoCorrect={false}
        />
        <FormQuantityField
          control={control}
          name="distance"
          label={t("loadDevelopment.fields.distance")}
          rule={DISTANCE_RULE}
        />
      </FieldRow>

      <SectionHeader title={t("loadDevelopment.charges")} />
      <InheritedLimits control={control} testId={testId} />
      <ChargeFields control={control} />

      <ChargePreview control={control} testId={testId} />
    </Screen>
  );
};
