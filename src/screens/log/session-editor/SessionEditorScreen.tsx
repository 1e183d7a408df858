import { type ReactElement, useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { countSessionShots, listMarkedSessionGroups } from "../../../analytics";
import {
  DeletedRecordScreen,
  FormNumberField,
  FormTextField,
  LogTimeField,
  PrimaryAction,
  Screen,
  SectionHeader,
  VenueField,
} from "../../../components";
import {
  useAppNavigation,
  useDisplayUnits,
  useRecord,
  useRecordId,
  useRecords,
  useRecoverableEditorForm,
} from "../../../hooks";
import { saveShootingSession } from "../../../services/storage";
import type { ScreenProps } from "../../../types";
import {
  createIntegerField,
  createSessionForm,
  ROUND_COUNT_RULE,
  sessionFormSchema,
  type ShootingSession,
} from "../../../validation";
import { FormPhotoStrip } from "../FormPhotoStrip";
import { RifleFields } from "../RifleFields";
import { useNewSession } from "../useNewSession";
import { ConditionsSection } from "./ConditionsSection";
import { DistanceFields } from "./DistanceFields";
import { GroupsSection } from "./GroupsSection";

/** A `session` without an id holds the values that a new one starts from. */
const SessionEditor = ({ session }: { session: Partial<ShootingSession> }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sessionId = useRecordId(session.id);
  const units = useDisplayUnits();
  const [defaultValues] = useState(() => createSessionForm(session, units));
  const scoredShotCount = countSessionShots(useRecords("scoredStrings").values(), sessionId);
  const roundCountRule = { ...ROUND_COUNT_RULE, minimum: scoredShotCount };

  const { form, submitForm } = useRecoverableEditorForm({
    schema: sessionFormSchema.extend({ roundCount: createIntegerField(roundCountRule) }),
    defaultValues,
    saveValues: (database, values) => saveShootingSession(database, sessionId, values),
    onSaved: navigation.goBack,
  });
  const { control } = form;
  const markedGroups = useWatch({ control, name: "groups", compute: listMarkedSessionGroups });

  return (
    <Screen
      title={t(session.id ? "log.sessions.edit" : "log.sessions.add")}
      helpArticleId="sessionEditor"
      footer={<PrimaryAction label={t("log.sessionEditor.save")} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <FormNumberField
          control={control}
          name="roundCount"
          label={t("log.sessionEditor.roundCount")}
          keyboardType="number-pad"
          rule={roundCountRule}
          hint={
            scoredShotCount > 0
              ? t("log.scoreBook.session.roundCountHint", { count: scoredShotCount })
              : undefined
          }
        />

        <DistanceFields form={form} />
        <RifleFields />
        <SectionHeader title={t("log.sessionEditor.whereAndWhen")} />
        <VenueField />
        <LogTimeField name="date" />
        <GroupsSection form={form} />
        <ConditionsSection form={form} />

        <SectionHeader
          title={t("log.sessionEditor.photosAndNotes")}
          detail={t("common.optional")}
        />
        <FormPhotoStrip markedGroups={markedGroups} />
        <FormTextField control={control} name="notes" label={t("log.fields.notes")} multiline />
      </FormProvider>
    </Screen>
  );
};

export const SessionEditorScreen = ({ route }: ScreenProps<"SessionEditor">): ReactElement => {
  const { t } = useTranslation();
  const { sessionId, rifleId, venueId } = route.params ?? {};
  const session = useRecord("shootingSessions", sessionId);
  const newSession = useNewSession({ rifleId, venueId });

  if (sessionId && !session) {
    return <DeletedRecordScreen title={t("log.sessions.edit")} helpArticleId="sessionEditor" />;
  }
  return <SessionEditor session={session ?? newSession} />;
};
