import type { ReactElement } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  CollapsibleSection,
  FieldRow,
  FormNumberField,
  FormTextField,
} from "../../../../components";
import { formatQuantity, joinSummary } from "../../../../units";
import {
  COUNTING_SHOT_COUNT_RULE,
  type CourseForm,
  isBlank,
  SIGHTER_COUNT_RULE,
} from "../../../../validation";
import { FaceFields } from "../shared/FaceFields";
import { OtherDistanceField } from "../shared/OtherDistanceField";

/** The course of fire in the enclosing `FormProvider`. */
export const CourseFields = (): ReactElement => {
  const { t } = useTranslation();
  const { control } = useFormContext<CourseForm>();
  const { errors } = useFormState({ control });
  const [name, distance] = useWatch({ control, name: ["name", "face.distance"] });
  const summary = joinSummary([name.trim(), !isBlank(distance.text) && formatQuantity(distance)]);

  return (
    <>
      <FaceFields />
      <FieldRow>
        <FormNumberField
          control={control}
          name="sighterCount"
          label={t("log.scoreBook.editor.sighters")}
          keyboardType="number-pad"
          rule={SIGHTER_COUNT_RULE}
        />
        <FormNumberField
          control={control}
          name="countingShotCount"
          label={t("log.scoreBook.editor.countingShots")}
          keyboardType="number-pad"
          rule={COUNTING_SHOT_COUNT_RULE}
        />
      </FieldRow>
      <CollapsibleSection
        title={t("log.scoreBook.editor.details")}
        summary={summary || t("common.optional")}
        hasError={Boolean(errors.name ?? errors.face?.distance)}
      >
        <FormTextField
          control={control}
          name="name"
          label={t("common.name")}
          placeholder={t("log.scoreBook.editor.namePlaceholder")}
        />
        <OtherDistanceField />
      </CollapsibleSection>
    </>
  );
};
