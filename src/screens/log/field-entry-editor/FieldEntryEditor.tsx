import { type ReactElement, useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { convertToLocalDateTime } from "../../../analytics";
import {
  VenueField,
  LogTimeField,
  DeleteRecordButton,
  FormQuantityField,
  FormSelectField,
  FormTextField,
  LocationSection,
  PrimaryAction,
  Screen,
  SectionHeader,
} from "../../../components";
import {
  useAppNavigation,
  useDisplayUnits,
  useLocationRequest,
  useNameOptions,
  useRecordId,
  useRecoverableEditorForm,
} from "../../../hooks";
import { saveFieldEntry } from "../../../services/storage";
import { formatDayAndTime } from "../../../units";
import {
  createFieldEntryForm,
  DISTANCE_RULE,
  type FieldEntry,
  fieldEntryFormSchema,
} from "../../../validation";
import { AnimalSection } from "./AnimalSection";
import { EntryPhotos } from "./EntryPhotos";
import { LocationSwitch } from "./LocationSwitch";
import { OutcomeField } from "./OutcomeField";
import { SpeciesField } from "./SpeciesField";

/** An `entry` without an id holds the values that a new one starts from. */
type Props = { entry: Partial<FieldEntry> };

export const FieldEntryEditor = ({ entry }: Props): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
  const rifleOptions = useNameOptions("rifles", t("log.noRifle"));
  const [defaultValues] = useState(() => createFieldEntryForm(entry, units));
  const navigation = useAppNavigation();
  const locationRequest = useLocationRequest();
  const id = useRecordId(entry.id);
  const isNew = entry.id === undefined;

  const { form, submitForm, releaseGuard } = useRecoverableEditorForm({
    schema: fieldEntryFormSchema,
    defaultValues,
    saveValues: (database, values) => saveFieldEntry(database, id, values),
    onSaved: () => {
      void locationRequest.attachPendingFix("fieldEntries", id);
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <Screen
      title={t(isNew ? "log.fieldEntryEditor.add" : "log.fieldEntryEditor.edit")}
      helpArticleId="fieldEntryEditor"
      footer={<PrimaryAction label={t("log.fieldEntryEditor.save")} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <OutcomeField isNew={isNew} />
        <FormQuantityField
          control={control}
          name="distance"
          label={t("log.fields.distance")}
          rule={DISTANCE_RULE}
        />
        <SpeciesField />
        <AnimalSection />
        <VenueField />
        <FormSelectField
          control={control}
          name="rifleId"
          label={t("log.fields.rifle")}
          options={rifleOptions}
        />
        <FormTextField control={control} name="note" label={t("log.fields.note")} multiline />
        <EntryPhotos />
        <SectionHeader title={t("log.fieldEntryEditor.when")} />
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
