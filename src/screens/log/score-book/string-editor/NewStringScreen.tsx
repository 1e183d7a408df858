import { isToday } from "date-fns/isToday";
import { type ReactElement, useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { resolveStringFace } from "../../../../analytics";
import {
  LogTimeField,
  ImportShotMarkerButton,
  PrimaryAction,
  Screen,
  SectionHeader,
} from "../../../../components";
import { useAppNavigation, useEditorForm, useRecordId } from "../../../../hooks";
import { addScoredStrings } from "../../../../services/storage";
import type { ScreenProps } from "../../../../types";
import { newStringFormSchema, ZERO_SIGHT_SETTING } from "../../../../validation";
import { SessionFields } from "../shared/SessionFields";
import { useSessionDefaults } from "../shared/useSessionDefaults";
import { CourseFields } from "./CourseFields";
import { StartingSetting } from "./StartingSetting";
import { useCourseDefaults } from "./useCourseDefaults";

export const NewStringScreen = ({ route }: ScreenProps<"NewScoredString">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const id = useRecordId(undefined);
  const sessionDefaults = useSessionDefaults(route.params ?? {});
  const courseDefaults = useCourseDefaults();
  const [nextSetting, setNextSetting] = useState(ZERO_SIGHT_SETTING);
  const [defaultValues] = useState(() => ({
    ...sessionDefaults,
    ...courseDefaults,
    // A string of an earlier day is copied from paper, after its rounds were logged.
    isAlreadyCounted: !isToday(sessionDefaults.date),
  }));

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
    onSaved: () => navigation.replace("ScoredString", { stringId: id }),
  });
  const isNewSession = defaultValues.sessionId === "";

  return (
    <Screen
      title={t("log.scoreBook.editor.addTitle")}
      helpArticleId="scoredStringEditor"
      footer={<PrimaryAction label={t("log.scoreBook.editor.start")} onPress={submitForm} />}
    >
      {isNewSession && (
        <ImportShotMarkerButton
          onPress={() => navigation.replace("ShotMarkerImport", route.params)}
        />
      )}
      <FormProvider {...form}>
        <CourseFields />
        {isNewSession && (
          <>
            <SectionHeader title={t("log.scoreBook.editor.session")} />
            <LogTimeField name="date" />
          </>
        )}
        <SessionFields />
        <StartingSetting onSolved={setNextSetting} />
      </FormProvider>
    </Screen>
  );
};
