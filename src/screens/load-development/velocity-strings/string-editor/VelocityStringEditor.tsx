import { type ReactElement, useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  FormQuantityField,
  FormSelectField,
  FormTextField,
  LogTimeField,
  Notice,
  PrimaryAction,
  Screen,
  type ScreenHeaderProps,
  SectionHeader,
} from "../../../../components";
import {
  useAppNavigation,
  useDisplayUnits,
  useLoadOptions,
  useRecordId,
  useRecoverableEditorForm,
} from "../../../../hooks";
import { saveVelocityString } from "../../../../services/storage";
import type { ImportedReadings } from "../../../../types/routes/velocityStrings";
import {
  createVelocityStringForm,
  TEMPERATURE_RULE,
  type VelocityString,
  velocityStringFormSchema,
} from "../../../../validation";
import { ReadingsField } from "./ReadingsField";
import { useImportedReadings } from "./useImportedReadings";

type Props = {
  header: ScreenHeaderProps;
  /** Absent for a new string. */
  velocityString?: VelocityString;
  loadId: string;
  imported?: ImportedReadings;
};

export const VelocityStringEditor = ({
  header,
  velocityString,
  loadId,
  imported,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const units = useDisplayUnits();
  const loadOptions = useLoadOptions();
  const id = useRecordId(velocityString?.id);
  const [defaultValues] = useState(() =>
    createVelocityStringForm(velocityString ?? { loadId }, units),
  );
  const { form, submitForm } = useRecoverableEditorForm({
    schema: velocityStringFormSchema,
    defaultValues,
    saveValues: (database, values) => saveVelocityString(database, { ...values, id }),
    onSaved: () =>
      velocityString ? navigation.goBack() : navigation.replace("VelocityString", { stringId: id }),
  });
  const { control } = form;
  useImportedReadings(form, imported);

  return (
    <Screen
      {...header}
      footer={<PrimaryAction label={t("velocityStrings.editor.save")} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <FormSelectField
          control={control}
          name="loadId"
          label={t("loadDevelopment.fields.load")}
          options={loadOptions}
        />
        <ReadingsField />
        {imported && imported.skippedCount > 0 && (
          <Notice
            message={t("velocityStrings.import.skippedCount", { count: imported.skippedCount })}
          />
        )}
        <SectionHeader title={t("velocityStrings.editor.conditions")} />
        <LogTimeField name="date" />
        <FormQuantityField
          control={control}
          name="temperature"
          label={t("velocityStrings.temperature.title")}
          placeholder={t("common.optional")}
          hint={t("velocityStrings.editor.temperatureHint")}
          rule={TEMPERATURE_RULE}
        />
        <FormTextField
          control={control}
          name="note"
          label={t("velocityStrings.editor.note")}
          placeholder={t("common.optional")}
          multiline
        />
      </FormProvider>
    </Screen>
  );
};
