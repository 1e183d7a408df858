import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import { type ReactElement, useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { filterSessions, listSessionStrings, resolveStringFace } from "../../../../analytics";
import {
  ImportShotMarkerButton,
  PrimaryAction,
  ScoredStringRow,
  Screen,
} from "../../../../components";
import { useAppNavigation, useEditorForm, useRecordId, useRecords } from "../../../../hooks";
import { addScoredStrings } from "../../../../services/storage";
import type { ScreenProps } from "../../../../types";
import { newStringFormSchema, ZERO_SIGHT_SETTING } from "../../../../validation";
import { AlreadyCountedSwitch } from "../shared/AlreadyCountedSwitch";
import { useDaySessions } from "../shared/useDaySessions";
import { useSessionDefaults } from "../shared/useSessionDefaults";
import { CourseFields } from "./CourseFields";
import { SessionSection } from "./SessionSection";
import { StartingSetting } from "./StartingSetting";
import { useCourseDefaults } from "./useCourseDefaults";

export const NewScoredStringScreen = ({ route }: ScreenProps<"NewScoredString">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const id = useRecordId(undefined);
  const target = route.params ?? {};
  const sessionDefaults = useSessionDefaults(target);
  const courseDefaults = useCourseDefaults();
  const daySessions = filterSessions(
    useDaySessions(format(sessionDefaults.date, "yyyy-MM-dd")),
    target,
  );
  const latestEntry = listSessionStrings(useRecords("scoredStrings").values(), daySessions).at(0);
  const suggestedSession =
    latestEntry?.session ?? daySessions.find(({ rifleId }) => rifleId === sessionDefaults.rifleId);
  const [nextSetting, setNextSetting] = useState(ZERO_SIGHT_SETTING);
  const [defaultValues] = useState(() => ({
    ...sessionDefaults,
    ...courseDefaults,
    sessionId: sessionDefaults.sessionId || (suggestedSession?.id ?? ""),
    // A string of an earlier day is copied from paper, after its rounds were logged.
    isAlreadyCounted: !isToday(sessionDefaults.date),
  }));

  const openString = (stringId: string): void => navigation.replace("ScoredString", { stringId });
  const { form, submitForm } = useEditorForm({
    schema: newStringFormSchema,
    defaultValues,
    saveValues: (database, { face, name, sighterCount, countingShotCount, ...session }) => {
      const course = { ...resolveStringFace(face), name, sighterCount, countingShotCount };
      const startedAt = new Date().toISOString();
      addScoredStrings(database, session, [
        { ...course, id, startedAt, shots: [], nextSetting, isFinished: false },
      ]);
    },
    onSaved: () => openString(id),
  });
  const isOpenedFromLog = sessionDefaults.sessionId === "";

  return (
    <Screen
      title={t("log.scoreBook.editor.addTitle")}
      helpArticleId="scoredStringEditor"
      footer={<PrimaryAction label={t("log.scoreBook.editor.start")} onPress={submitForm} />}
    >
      {isOpenedFromLog && latestEntry?.string.isFinished === false && (
        <ScoredStringRow string={latestEntry.string} variant="box" onOpen={openString} />
      )}
      <FormProvider {...form}>
        <CourseFields />
        {isOpenedFromLog && <SessionSection sessions={daySessions} />}
        <AlreadyCountedSwitch />
        <StartingSetting onChange={setNextSetting} />
      </FormProvider>
      {isOpenedFromLog && (
        <ImportShotMarkerButton onPress={() => navigation.replace("ShotMarkerImport", target)} />
      )}
    </Screen>
  );
};
