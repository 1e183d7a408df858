import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findPressureLimit, type LoadTestRecords } from "../../../analytics";
import {
  FieldRow,
  FormQuantityField,
  FormTextField,
  Notice,
  PrimaryAction,
  Screen,
  SectionHeader,
} from "../../../components";
import { useAppNavigation, useEditorForm, useRecordId } from "../../../hooks";
import { saveTestPlan } from "../../../services/storage";
import { formatQuantity } from "../../../units";
import { DISTANCE_RULE, type PlanForm, planFormSchema } from "../../../validation";
import { ChargeFields } from "./ChargeFields";
import { ChargePreview } from "./ChargePreview";
import { LoadField } from "./LoadField";
import { TestTypeField } from "./TestTypeField";

type Props = {
  existingTestId: string | undefined;
  sourceLadder: LoadTestRecords | undefined;
  defaultValues: PlanForm;
};

export const PlanEditor = ({
  existingTestId,
  sourceLadder,
  defaultValues,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const testId = useRecordId(existingTestId);
  const pressureLimit = sourceLadder && findPressureLimit(sourceLadder.charges);

  const { form, submitForm } = useEditorForm({
    schema: planFormSchema,
    defaultValues,
    saveValues: (database, values) =>
      saveTestPlan(database, { id: testId, sourceLadderId: sourceLadder?.test.id }, values),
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
      {pressureLimit && (
        <Notice
          tone="wind"
          message={t("loadDevelopment.planner.ladderPressure", {
            charge: formatQuantity(pressureLimit.weight),
          })}
        />
      )}
      <ChargeFields control={control} />

      <ChargePreview control={control} />
    </Screen>
  );
};
