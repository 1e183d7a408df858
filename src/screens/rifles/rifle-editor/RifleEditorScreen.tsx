import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TWIST_DIRECTIONS } from "../../../ballistics";
import {
  ClickValueField,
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
  rifleFormSchema,
  SIGHT_HEIGHT_RULE,
  TWIST_RULE,
} from "../../../validation";
import { SightHeightDiagram } from "./SightHeightDiagram";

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

  return (
    <Screen
      title={t(rifle ? "rifles.editRifle" : "rifles.addRifle")}
      helpArticleId="rifleEditor"
      footer={
        <PrimaryAction
          label={t(rifle ? "rifles.rifleEditor.save" : "rifles.rifleEditor.saveAndContinue")}
          onPress={submitForm}
        />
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
      <Controller
        control={control}
        name="clickValue"
        render={({ field, fieldState }) => (
          <ClickValueField {...field} error={fieldState.error?.message} />
        )}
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
    </Screen>
  );
};
