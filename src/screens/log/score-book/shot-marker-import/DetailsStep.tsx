import { type ReactElement, useRef, useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Button,
  LogTimeField,
  Notice,
  PrimaryAction,
  Screen,
  SectionHeader,
} from "../../../../components";
import {
  useAppNavigation,
  useDisplayUnits,
  useEditorForm,
  useOverlays,
  useRecord,
} from "../../../../hooks";
import {
  findStringFace,
  importStrings,
  type ShotMarkerString,
} from "../../../../services/shot-marker";
import { AlreadyCountedSwitch } from "../shared/AlreadyCountedSwitch";
import { SessionFields } from "../shared/SessionFields";
import { useDaySessions } from "../shared/useDaySessions";
import { type SessionTarget, useSessionDefaults } from "../shared/useSessionDefaults";
import { createBlankFaceForm, createImportSchema } from "./importForm";
import { ImportSummary } from "./ImportSummary";
import { MissingFaceFields } from "./MissingFaceFields";

/** `undefined` unless all of `sources` have the same date. */
const findSharedDay = (sources: readonly ShotMarkerString[]): string | undefined =>
  sources.every(({ date }) => date === sources[0].date) ? sources[0].date : undefined;

type Props = { sources: readonly ShotMarkerString[]; target: SessionTarget; onBack: () => void };

/** Asks for the session, and for what the file lacks. */
export const DetailsStep = ({ sources, target, onBack }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const units = useDisplayUnits();
  const sessionDefaults = useSessionDefaults(target);
  const facelessSources = sources.filter((source) => !findStringFace(source));
  const daySessions = useDaySessions(findSharedDay(sources));
  const targetSession = useRecord("shootingSessions", target.sessionId);
  const sessions = targetSession ? [...new Set([targetSession, ...daySessions])] : daySessions;
  // A session of another day than the file's is offered, but not suggested.
  const candidates = sources.some(({ date }) => date)
    ? sessions.filter((session) => daySessions.includes(session))
    : sessions;
  const suggestedSession =
    candidates.find(({ rifleId }) => rifleId === sessionDefaults.rifleId) ?? candidates.at(0);
  const savedSessionId = useRef("");
  const [defaultValues] = useState(() => ({
    ...sessionDefaults,
    sessionId: suggestedSession?.id ?? "",
    isAlreadyCounted: true,
    face: createBlankFaceForm(units),
  }));

  const { form, submitForm } = useEditorForm({
    schema: createImportSchema(facelessSources),
    defaultValues,
    saveValues: (database, values) => {
      savedSessionId.current = importStrings(database, sources, values)[0].sessionId;
    },
    onSaved: () => {
      if (savedSessionId.current === target.sessionId) navigation.goBack();
      else navigation.replace("SessionDetail", { sessionId: savedSessionId.current });
      showToast(t("log.shotMarker.details.imported", { count: sources.length }));
    },
  });

  return (
    <Screen
      title={t("log.shotMarker.title")}
      helpArticleId="shotMarkerImport"
      footer={
        <>
          <Button className="min-w-[36%]" label={t("common.previous")} onPress={onBack} />
          <PrimaryAction label={t("log.shotMarker.details.import")} onPress={submitForm} />
        </>
      }
    >
      <ImportSummary sources={sources} />
      <FormProvider {...form}>
        {facelessSources.length > 0 && <MissingFaceFields sources={facelessSources} />}
        <SectionHeader title={t("log.scoreBook.editor.session")} />
        <SessionFields
          sessions={sessions}
          dateField={
            sources.some(({ date }) => !date) && (
              <>
                <Notice message={t("log.shotMarker.details.missingDate")} />
                <LogTimeField name="date" />
              </>
            )
          }
        />
        <AlreadyCountedSwitch />
      </FormProvider>
    </Screen>
  );
};
