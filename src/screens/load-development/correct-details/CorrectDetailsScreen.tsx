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
import { useAppNavigation, useEditorForm } from "../../../hooks";
import { correctTestDetails } from "../../../services/storage";
import type { ScreenProps } from "../../../types";
import { DISTANCE_RULE, testDetailsFormSchema } from "../../../validation";
import { MeasureOrImportSection } from "../measure-charges/MeasureOrImportSection";
import { EditablePhotoSection } from "../shared/EditablePhotoSection";
import { LoadTestGate } from "../shared/LoadTestGate";
import { ChargeCorrectionRow } from "./ChargeCorrectionRow";

const DetailsEditor = ({ test, charges }: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, submitForm } = useEditorForm({
    schema: testDetailsFormSchema,
    defaultValues: {
      distance: test.distance,
      powder: test.powder,
      weights: charges.map(({ weight }) => weight),
    },
    saveValues: (database, details) => correctTestDetails(database, test.id, details),
    onSaved: navigation.goBack,
  });
  const { control } = form;

  return (
    <Screen
      title={t("loadDevelopment.correction.title")}
      helpArticleId="correctDetails"
      footer={<PrimaryAction label={t("loadDevelopment.correction.save")} onPress={submitForm} />}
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

      <MeasureOrImportSection test={test} charges={charges} />

      <SectionHeader title={t("loadDevelopment.charges")} />
      <Notice message={t("loadDevelopment.correction.storedAtOnce")} />
      {charges.map((charge) => (
        <ChargeCorrectionRow key={charge.id} control={control} charge={charge} />
      ))}

      <EditablePhotoSection
        testId={test.id}
        photoNames={test.photoNames}
        detail={t("loadDevelopment.wholeTarget")}
      />
    </Screen>
  );
};

export const CorrectDetailsScreen = ({ route }: ScreenProps<"CorrectDetails">): ReactElement => (
  <LoadTestGate testId={route.params.testId}>
    {(records) => <DetailsEditor {...records} />}
  </LoadTestGate>
);
