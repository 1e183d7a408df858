import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { countScoringShots, resolveStringFace } from "../../../../analytics";
import { DeletedRecordScreen, PrimaryAction, Screen } from "../../../../components";
import { useAppNavigation, useEditorForm, useRecord } from "../../../../hooks";
import { saveScoredString } from "../../../../services/storage";
import type { ScreenProps } from "../../../../types";
import {
  COUNTING_SHOT_COUNT_RULE,
  courseFormSchema,
  createIntegerField,
  type ScoredString,
} from "../../../../validation";
import { createFaceField } from "../shared/createFaceField";
import { CourseFields } from "./CourseFields";
import { createCourseForm } from "./createCourseForm";

const ScoredStringEditor = ({ string }: { string: ScoredString }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const minimum = Math.max(COUNTING_SHOT_COUNT_RULE.minimum, countScoringShots(string));

  const { form, submitForm } = useEditorForm({
    schema: courseFormSchema.extend({
      face: createFaceField(string.shots),
      countingShotCount: createIntegerField({ ...COUNTING_SHOT_COUNT_RULE, minimum }),
    }),
    defaultValues: createCourseForm(string),
    saveValues: (database, { face, ...course }) =>
      saveScoredString(database, { ...string, ...course, ...resolveStringFace(face) }),
    onSaved: navigation.goBack,
  });

  return (
    <Screen
      title={t("log.scoreBook.editor.editTitle")}
      helpArticleId="scoredStringEditor"
      footer={<PrimaryAction label={t("log.scoreBook.editor.save")} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <CourseFields />
      </FormProvider>
    </Screen>
  );
};

export const ScoredStringEditorScreen = ({
  route,
}: ScreenProps<"ScoredStringEditor">): ReactElement => {
  const { t } = useTranslation();
  const string = useRecord("scoredStrings", route.params.stringId);

  return string ? (
    <ScoredStringEditor string={string} />
  ) : (
    <DeletedRecordScreen
      title={t("log.scoreBook.editor.editTitle")}
      helpArticleId="scoredStringEditor"
    />
  );
};
