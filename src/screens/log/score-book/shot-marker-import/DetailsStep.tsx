import { type ReactElement, useRef, useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getLocalDateTime } from "../../../../analytics";
import {
  LogTimeField,
  Button,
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
  useSessions,
} from "../../../../hooks";
import {
  findStringFace,
  importStrings,
  type ShotMarkerString,
} from "../../../../services/shot-marker";
import type { ShootingSession } from "../../../../validation";
import { SessionFields } from "../shared/SessionFields";
import { type SessionTarget, useSessionDefaults } from "../shared/useSessionDefaults";
import { createBlankFaceForm, createImportSchema } from "./importForm";
import { ImportSummary } from "./ImportSummary";
import { MissingFaceFields } from "./MissingFaceFields";
import { SessionSelect } from "./SessionSelect";

/** The stored sessions of the day on which all of `sources` were shot. */
const useSameDaySessions = (sources: readonly ShotMarkerString[]): ShootingSession[] => {
  const sessions = useSessions();
  const { date } = sources[0];
  if (!date || sources.some((source) => source.date !== date)) return [];
  return sessions.filter((session) => getLocalDateTime(session).startsWith(date));
};

type Props = { sources: readonly ShotMarkerString[]; target: SessionTarget; onBack: () => void };

/** Asks for the session, and for what the file lacks. */
export const DetailsStep = ({ sources, target, onBack }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const units = useDisplayUnits();
  const sessionDefaults = useSessionDefaults(target);
  const sameDaySessions = useSameDaySessions(sources);
  const facelessSources = sources.filter((source) => !findStringFace(source));
  const hasTargetSession = sessionDefaults.sessionId !== "";
  const suggestedSession =
    sameDaySessions.find(({ rifleId }) => rifleId === sessionDefaults.rifleId) ??
    sameDaySessions.at(0);
  const savedSessionId = useRef("");
  const [defaultValues] = useState(() => ({
    ...sessionDefaults,
    sessionId: sessionDefaults.sessionId || (suggestedSession?.id ?? ""),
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
      if (hasTargetSession) navigation.goBack();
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
        {!hasTargetSession && (
          <>
            <SectionHeader title={t("log.scoreBook.editor.session")} />
            {sameDaySessions.length > 0 && <SessionSelect sessions={sameDaySessions} />}
            {sources.some(({ date }) => !date) && (
              <>
                <Notice message={t("log.shotMarker.details.missingDate")} />
                <LogTimeField name="date" />
              </>
            )}
          </>
        )}
        <SessionFields />
      </FormProvider>
    </Screen>
  );
};
