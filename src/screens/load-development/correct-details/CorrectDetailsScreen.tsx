import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LoadTestRecords } from "../../../analytics";
import {
  FormQuantityField,
  FormTextField,
  Notice,
  PrimaryAction,
  Screen,
  SectionHeader,
} from "../../../components";
import { useAppNavigation, useEditorForm, useOverlays } from "../../../hooks";
import { correctTestDetails } from "../../../services/storage";
import type { ScreenProps } from "../../../types";
import {
  CHARGE_RULE,
  createTestDetailsForm,
  DISTANCE_RULE,
  getChargeNoun,
  getTestVariable,
  TEST_DETAILS_FORM_SCHEMAS,
} from "../../../validation";
import { MeasureOrImportSection } from "../measure-charges/MeasureOrImportSection";
import { EditablePhotoSection } from "../shared/EditablePhotoSection";
import { LoadTestGate } from "../shared/LoadTestGate";
import { ChargeCorrectionRow } from "./ChargeCorrectionRow";
import { listNewExcessNotes } from "./listNewExcessNotes";
import { useCorrectedCharges } from "./useCorrectedCharges";

const DetailsEditor = (records: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showDialog } = useOverlays();
  const { test, charges } = records;
  const variable = getTestVariable(test);
  const context = getChargeNoun(charges[0]);
  const { form, submitForm } = useEditorForm({
    schema: TEST_DETAILS_FORM_SCHEMAS[variable],
    defaultValues: createTestDetailsForm(test, charges),
    saveValues: (database, details) => correctTestDetails(database, test.id, details),
    onSaved: navigation.goBack,
    discardMessage: t("loadDevelopment.correction.discardMessage", { context }),
  });
  const { control } = form;
  const corrected = useCorrectedCharges(control, records);

  const confirmAndSubmit = async (): Promise<void> => {
    const notes = listNewExcessNotes(records, corrected);
    const isConfirmed =
      notes.length === 0 ||
      (await showDialog({
        icon: TriangleAlert,
        title: t("loadDevelopment.correction.excessQuestion"),
        message: [...notes, t("loadDevelopment.correction.excessMessage")].join("\n"),
        confirmLabel: t("loadDevelopment.recording.saveAnyway"),
        isDestructive: true,
      }));
    if (isConfirmed) await submitForm();
  };

  return (
    <Screen
      title={t("loadDevelopment.correction.title")}
      helpArticleId="correctDetails"
      footer={
        <PrimaryAction
          label={t("loadDevelopment.correction.save")}
          onPress={form.handleSubmit(confirmAndSubmit)}
        />
      }
    >
      <FormQuantityField
        control={control}
        name="distance"
        label={t("loadDevelopment.fields.distance")}
        hint={t("loadDevelopment.correction.distanceHint")}
        rule={DISTANCE_RULE}
      />
      <FormTextField
        control={control}
        name="powder"
        label={t("loadDevelopment.fields.powder")}
        autoCorrect={false}
      />
      {variable !== "charge" && (
        <FormQuantityField
          control={control}
          name="fixedCharge"
          label={t("loadDevelopment.figures.weight")}
          rule={CHARGE_RULE}
        />
      )}
      <FormQuantityField
        control={control}
        name="maximumCharge"
        label={t("loadDevelopment.fields.maximumCharge")}
        rule={CHARGE_RULE}
      />

      <MeasureOrImportSection test={test} charges={charges} />

      <SectionHeader title={t("loadDevelopment.charges", { context })} />
      <Notice message={t("loadDevelopment.correction.storedAtOnce")} />
      {corrected.charges.map((charge) => (
        <ChargeCorrectionRow
          key={charge.id}
          control={control}
          charge={charge}
          limits={corrected.limits}
        />
      ))}

      <EditablePhotoSection test={test} charges={charges} />
      <FormTextField control={control} name="notes" label={t("log.fields.notes")} multiline />
    </Screen>
  );
};

export const CorrectDetailsScreen = ({ route }: ScreenProps<"CorrectDetails">): ReactElement => (
  <LoadTestGate testId={route.params.testId}>
    {(records) => <DetailsEditor {...records} />}
  </LoadTestGate>
);
