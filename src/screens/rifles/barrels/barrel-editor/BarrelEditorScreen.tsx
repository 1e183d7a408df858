import { type ReactElement, useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  DeleteRecordButton,
  FormNumberField,
  FormTextField,
  LogTimeField,
  Notice,
  PrimaryAction,
  Screen,
} from "../../../../components";
import { useAppNavigation, useEditorForm, useRecord, useRecordId } from "../../../../hooks";
import { saveRecord } from "../../../../services/storage";
import type { ScreenProps } from "../../../../types";
import {
  type Barrel,
  barrelFormSchema,
  createBarrelForm,
  createFirstBarrel,
  getDeviceUtcOffsetMinutes,
  STARTING_ROUND_COUNT_RULE,
} from "../../../../validation";

const createBarrel = (id: string, rifleId: string): Barrel => {
  const firstBarrel = createFirstBarrel(rifleId);
  if (id === firstBarrel.id) return firstBarrel;

  const date = new Date().toISOString();
  return { ...firstBarrel, id, date, utcOffsetMinutes: getDeviceUtcOffsetMinutes(date) };
};

export const BarrelEditorScreen = ({ route }: ScreenProps<"BarrelEditor">): ReactElement => {
  const { t } = useTranslation();
  const { rifleId, barrelId } = route.params;
  const navigation = useAppNavigation();
  const id = useRecordId(barrelId);
  const storedBarrel = useRecord("barrels", barrelId);
  const [barrel] = useState(() => storedBarrel ?? createBarrel(id, rifleId));
  const { form, submitForm, releaseGuard } = useEditorForm({
    schema: barrelFormSchema,
    defaultValues: createBarrelForm(barrel),
    saveValues: (database, values) => saveRecord(database, "barrels", values),
    onSaved: () => navigation.goBack(),
  });

  return (
    <Screen
      title={t(barrelId ? "barrels.edit" : "barrels.add")}
      helpArticleId="barrel"
      footer={<PrimaryAction label={t("barrels.editor.save")} onPress={submitForm} />}
    >
      {barrel.date !== undefined && (
        <FormProvider {...form}>
          <LogTimeField name="date" />
          <Notice message={t("barrels.editor.dateNote")} />
        </FormProvider>
      )}
      <FormNumberField
        control={form.control}
        name="startingRoundCount"
        label={t("barrels.parts.startingCount")}
        hint={t("barrels.editor.startingCountHint")}
        placeholder="0"
        keyboardType="number-pad"
        rule={STARTING_ROUND_COUNT_RULE}
      />
      <FormTextField
        control={form.control}
        name="notes"
        label={t("log.fields.notes")}
        placeholder={t("barrels.editor.notesPlaceholder")}
        multiline
      />
      {storedBarrel?.date !== undefined && (
        <DeleteRecordButton
          collection="barrels"
          id={id}
          label={t("barrels.editor.delete")}
          question={t("barrels.editor.deleteQuestion")}
          describeScope={() => t("barrels.editor.deleteMessage")}
          onDeleted={releaseGuard}
        />
      )}
    </Screen>
  );
};
