import { type ReactElement, useState } from "react";
import { Controller, FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { convertToLocalDateTime } from "../../../analytics";
import {
  DeleteRecordButton,
  FormQuantityField,
  FormSelectField,
  FormTextField,
  LocationSection,
  PrimaryAction,
  Screen,
  SectionHeader,
  SegmentedControl,
} from "../../../components";
import { useDisplayUnits, useNameOptions } from "../../../hooks";
import { formatDayAndTime } from "../../../units";
import {
  createFieldEntryForm,
  DISTANCE_RULE,
  FIELD_OUTCOMES,
  type FieldEntry,
  fieldEntryFormSchema,
} from "../../../validation";
import { LogTimeField } from "../LogTimeField";
import { useLocatedRecordEditor } from "../useLocatedRecordEditor";
import { LocationSwitch } from "./LocationSwitch";

/** An `entry` without an id holds the values that a new one starts from. */
type Props = { entry: Partial<FieldEntry> };

export const FieldEntryEditor = ({ entry }: Props): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
  const rifleOptions = useNameOptions("rifles", t("log.noRifle"));
  const [defaultValues] = useState(() => createFieldEntryForm(entry, units));
  const { id } = entry;
  const isNew = id === undefined;

  const { form, submitForm, releaseGuard, locationRequest } = useLocatedRecordEditor({
    collection: "fieldEntries",
    storedId: id,
    schema: fieldEntryFormSchema,
    defaultValues,
  });
  const { control } = form;

  return (
    <Screen
      title={t(isNew ? "log.fieldEntryEditor.add" : "log.fieldEntryEditor.edit")}
      helpArticleId="fieldEntryEditor"
      footer={<PrimaryAction label={t("log.fieldEntryEditor.save")} onPress={submitForm} />}
    >
      <Controller
        control={control}
        name="outcome"
        render={({ field }) => (
          <SegmentedControl
            accessibilityLabel={t("log.fields.outcome")}
            options={FIELD_OUTCOMES.map((value) => ({
              value,
              label: t(`log.fieldEntryEditor.outcomes.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormQuantityField
        control={control}
        name="distance"
        label={t("log.fields.distance")}
        rule={DISTANCE_RULE}
      />
      <FormSelectField
        control={control}
        name="rifleId"
        label={t("log.fields.rifle")}
        options={rifleOptions}
      />
      <FormTextField control={control} name="note" label={t("log.fields.note")} multiline />
      <SectionHeader title={t("log.fieldEntryEditor.when")} />
      <FormProvider {...form}>
        <LogTimeField name="time" />
        {isNew ? (
          <LocationSwitch locationRequest={locationRequest} />
        ) : (
          <LocationSection
            locationRequest={locationRequest}
            storedCoordinates={entry.coordinates}
          />
        )}
      </FormProvider>
      {!isNew && (
        <DeleteRecordButton
          collection="fieldEntries"
          id={id}
          label={t("log.fieldEntryEditor.delete")}
          question={t("log.fieldEntryEditor.deleteQuestion")}
          describeScope={() =>
            t("log.fieldEntryEditor.deleteMessage", {
              time: formatDayAndTime(
                convertToLocalDateTime(defaultValues.time, defaultValues.utcOffsetMinutes),
              ),
            })
          }
          onDeleted={releaseGuard}
        />
      )}
    </Screen>
  );
};
