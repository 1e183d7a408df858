import type { ReactElement } from "react";
import { Controller, FormProvider, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TWIST_DIRECTIONS } from "../../../ballistics";
import {
  ClickValueField,
  FormNumberField,
  FormQuantityField,
  FormSelectField,
  FormTextField,
  PrimaryAction,
  Screen,
  SectionHeader,
} from "../../../components";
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
  TRAVEL_PER_TURN_RULE,
  TWIST_RULE,
} from "../../../validation";
import { InlineQuestion, QuestionFooter } from "../FormQuestions";
import { NotesField } from "../NotesField";
import { SightHeightDiagram } from "./SightHeightDiagram";
import { SightHeightPresets } from "./SightHeightPresets";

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
  const { control, setValue } = form;
  const { dirtyFields, touchedFields } = useFormState({ control });
  const [sightHeight, clickValue, confirmations] = useWatch({
    control,
    name: ["sightHeight", "clickValue", "confirmations"],
  });
  const questions = listRifleQuestions({
    sightHeight: parseQuantityField(sightHeight, SIGHT_HEIGHT_RULE).value,
    confirmations,
  });
  // The first digit of a plausible sight height is an implausible one.
  const isTypingSightHeight = dirtyFields.sightHeight && !touchedFields.sightHeight;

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
        <SightHeightDiagram />
        <FormQuantityField
          control={control}
          name="sightHeight"
          label={t("rifles.fields.sightHeight")}
          hint={t("rifles.rifleEditor.sightHeightHint")}
          rule={SIGHT_HEIGHT_RULE}
        />
        {!isTypingSightHeight && <InlineQuestion questions={questions} />}
        <SightHeightPresets
          value={sightHeight}
          onChange={(height) => setValue("sightHeight", height, { shouldDirty: true })}
        />
        <Controller
          control={control}
          name="clickValue"
          render={({ field, fieldState }) => (
            <ClickValueField {...field} error={fieldState.error?.message} />
          )}
        />
        <FormNumberField
          control={control}
          name="travelPerTurn"
          label={t("rifles.fields.travelPerTurn")}
          hint={t("rifles.rifleEditor.travelPerTurnHint", { unit: clickValue.unit })}
          unit={clickValue.unit}
          rule={TRAVEL_PER_TURN_RULE}
        />

        <SectionHeader title={t("rifles.rifleEditor.barrel")} detail={t("common.optional")} />
        <FormQuantityField
          control={control}
          name="twist"
          label={t("rifles.fields.twist")}
          hint={t("rifles.rifleEditor.twistHint")}
          rule={TWIST_RULE}
        />
        <FormSelectField
          control={control}
          name="twistDirection"
          label={t("rifles.fields.twistDirection")}
          options={TWIST_DIRECTIONS.map((direction) => ({
            value: direction,
            label: t(`rifles.twistDirections.${direction}`),
          }))}
        />
        <NotesField />
      </Screen>
    </FormProvider>
  );
};
