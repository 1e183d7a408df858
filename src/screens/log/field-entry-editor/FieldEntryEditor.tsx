import { type ReactElement, useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getLocalDateTime } from "../../../analytics";
import {
  DeleteRecordButton,
  FormQuantityField,
  FormTextField,
  PrimaryAction,
  Screen,
  VenueField,
} from "../../../components";
import {
  useAppNavigation,
  useDisplayUnits,
  useLocationRequest,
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
import { FormPhotoStrip } from "../FormPhotoStrip";
import { LocationFields } from "../location/LocationFields";
import { useLateFix } from "../location/useLateFix";
import { AnimalSection } from "./AnimalSection";
import { CollapsibleLocation } from "./CollapsibleLocation";
import { LocationSwitch } from "./LocationSwitch";
import { OutcomeField } from "./OutcomeField";
import { SpeciesField } from "./SpeciesField";
import { TimeAndRifleSection } from "./TimeAndRifleSection";

/** An `entry` without an id holds the values that a new one starts from. */
type Props = { entry: Partial<FieldEntry> };

export const FieldEntryEditor = ({ entry }: Props): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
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
  useLateFix(form, entry.coordinates);
  const { control } = form;
  const hasSolverDistance = useWatch({
    control,
    name: "distance",
    compute: ({ text }) => isNew && text === entry.distance?.text,
  });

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
          hint={hasSolverDistance ? t("log.fieldEntryEditor.solverDistance") : undefined}
          rule={DISTANCE_RULE}
        />
        <SpeciesField />
        <VenueField />
        <View>
          <AnimalSection />
          <TimeAndRifleSection />
          {isNew ? (
            <LocationSwitch locationRequest={locationRequest} />
          ) : (
            <CollapsibleLocation status={locationRequest.status}>
              <LocationFields locationRequest={locationRequest} />
            </CollapsibleLocation>
          )}
        </View>
        <FormTextField control={control} name="note" label={t("log.fields.note")} multiline />
        <FormPhotoStrip />
      </FormProvider>
      {!isNew && (
        <DeleteRecordButton
          collection="fieldEntries"
          id={id}
          label={t("log.fieldEntryEditor.delete")}
          question={t("log.fieldEntryEditor.deleteQuestion")}
          describeScope={() =>
            t("log.fieldEntryEditor.deleteMessage", {
              time: formatDayAndTime(getLocalDateTime(defaultValues)),
            })
          }
          onDeleted={releaseGuard}
        />
      )}
    </Screen>
  );
};
