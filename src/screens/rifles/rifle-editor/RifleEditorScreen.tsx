import type { ReactElement } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormTextField, PrimaryAction, Screen, SectionHeader } from "../../../components";
import {
  useAppNavigation,
  useDisplayUnits,
  useEditorForm,
  usePreference,
  useRecord,
  useRecordId,
} from "../../../hooks";
import { saveRifle } from "../../../services/storage";
import type { ScreenProps } from "../../../types";
import {
  createRifleForm,
  listRifleQuestions,
  parseQuantityField,
  rifleFormSchema,
  SIGHT_HEIGHT_RULE,
} from "../../../validation";
import { QuestionFooter } from "../FormQuestions";
import { NotesField } from "../NotesField";
import { ClickFields } from "./ClickFields";
import { RifleDetailsSection } from "./RifleDetailsSection";
import { SightHeightFields } from "./SightHeightFields";

export const RifleEditorScreen = ({ route }: ScreenProps<"RifleEditor">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rifle = useRecord("rifles", route.params?.rifleId);
  const rifleId = useRecordId(rifle?.id);
  const units = useDisplayUnits();
  const defaultClickValue = usePreference("defaultClickValue");

  const { form, submitForm } = useEditorForm({
    schema: rifleFormSchema,
    defaultValues: createRifleForm(rifle, { units, defaultClickValue }),
    saveValues: (database, values) => saveRifle(database, rifleId, values),
    onSaved: () => (rifle ? navigation.goBack() : navigation.replace("LoadEditor", { rifleId })),
  });
  const { control } = form;
  const [sightHeight, confirmations] = useWatch({
    control,
    name: ["sightHeight", "confirmations"],
  });
  const questions = listRifleQuestions({
    sightHeight: parseQuantityField(sightHeight, SIGHT_HEIGHT_RULE).value,
    confirmations,
  });

  return (
    <FormProvider {...form}>
      <Screen
        title={t(rifle ? "rifles.editRifle" : "rifles.addRifle")}
        helpArticleId="rifleEditor"
        footer={
          <QuestionFooter questions={questions}>
            <PrimaryAction
              label={t(rifle ? "rifles.rifleEditor.save" : "rifles.rifleEditor.saveAndContinue")}
              onPress={submitForm}
            />
          </QuestionFooter>
        }
      >
        <FormTextField
          control={control}
          name="name"
          label={t("common.name")}
          placeholder={t("rifles.rifleEditor.namePlaceholder")}
        />

        <SectionHeader title={t("rifles.rifleEditor.scope")} />
        <SightHeightFields form={form} questions={questions} />
        <ClickFields form={form} />
        <View>
          <RifleDetailsSection form={form} isInitiallyExpanded={rifle !== undefined} />
          <NotesField />
        </View>
      </Screen>
    </FormProvider>
  );
};
