import type { ReactElement } from "react";
import { Controller, FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  FormQuantityField,
  FormTextField,
  PrimaryAction,
  Screen,
  SectionHeader,
  SegmentedControl,
} from "../../../components";
import {
  useAppNavigation,
  useDisplayUnits,
  useEditorForm,
  useLocationRequest,
  useRecord,
  useRecordId,
} from "../../../hooks";
import { saveRecord } from "../../../services/storage";
import type { ScreenProps } from "../../../types";
import { createVenueForm, DISTANCE_RULE, VENUE_TYPES, venueFormSchema } from "../../../validation";
import { LocationFields } from "../location/LocationFields";
import { useLateFix } from "../location/useLateFix";

export const VenueEditorScreen = ({ route }: ScreenProps<"VenueEditor">): ReactElement => {
  const { t } = useTranslation();
  const venue = useRecord("venues", route.params?.venueId);
  const navigation = useAppNavigation();
  const id = useRecordId(venue?.id);
  const locationRequest = useLocationRequest();
  const { form, submitForm } = useEditorForm({
    schema: venueFormSchema,
    defaultValues: createVenueForm(venue, useDisplayUnits()),
    saveValues: (database, values) => saveRecord(database, "venues", { ...values, id }),
    onSaved: () => {
      void locationRequest.attachPendingFix("venues", id);
      navigation.goBack();
    },
  });
  useLateFix(form, venue?.coordinates);
  const { control } = form;

  return (
    <Screen
      title={t(venue ? "log.venues.edit" : "log.venues.add")}
      helpArticleId="venueEditor"
      footer={<PrimaryAction label={t("log.venueEditor.save")} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("common.name")}
        placeholder={t("log.venueEditor.namePlaceholder")}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <SegmentedControl
            accessibilityLabel={t("log.fields.venueType")}
            options={VENUE_TYPES.map((value) => ({ value, label: t(`log.venueTypes.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormQuantityField
        control={control}
        name="maximumDistance"
        label={t("log.fields.maximumDistance")}
        hint={t("log.venueEditor.maximumDistanceHint")}
        rule={DISTANCE_RULE}
      />
      <FormProvider {...form}>
        <SectionHeader title={t("log.location.title")} detail={t("common.optional")} />
        <LocationFields locationRequest={locationRequest} />
      </FormProvider>
      <FormTextField control={control} name="notes" label={t("log.fields.notes")} multiline />
    </Screen>
  );
};
