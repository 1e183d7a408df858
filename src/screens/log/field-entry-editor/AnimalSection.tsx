import type { ReactElement } from "react";
import { useController, useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  ChoiceChips,
  CollapsibleSection,
  FieldRow,
  FormQuantityField,
  FormTextField,
} from "../../../components";
import { formatQuantity, joinSummary } from "../../../units";
import {
  AGE_CLASSES,
  ANIMAL_SEXES,
  CARCASS_WEIGHT_RULE,
  type FieldEntryForm,
  isBlank,
} from "../../../validation";

export const AnimalSection = (): ReactElement => {
  const { t } = useTranslation();
  const { control } = useFormContext<FieldEntryForm>();
  const { value: sex, onChange: setSex } = useController({ control, name: "sex" }).field;
  const { value: ageClass, onChange: setAgeClass } = useController({
    control,
    name: "ageClass",
  }).field;
  const [carcassWeight, tag] = useWatch({ control, name: ["carcassWeight", "tag"] });
  const { errors } = useFormState({ control, name: ["carcassWeight", "tag"] });

  const summary = joinSummary([
    sex && t(`log.animal.sexes.${sex}`),
    ageClass && t(`log.animal.ageClasses.${ageClass}`),
    !isBlank(carcassWeight.text) && formatQuantity(carcassWeight),
    !isBlank(tag) && t("log.animal.tagSummary", { tag }),
  ]);

  return (
    <CollapsibleSection
      title={t("log.animal.title")}
      summary={summary || t("log.animal.blankSummary")}
      hasError={Boolean(errors.carcassWeight ?? errors.tag)}
    >
      <ChoiceChips
        label={t("log.animal.sex")}
        options={ANIMAL_SEXES.map((value) => ({ value, label: t(`log.animal.sexes.${value}`) }))}
        value={sex}
        onChange={setSex}
      />
      <ChoiceChips
        label={t("log.animal.ageClass")}
        options={AGE_CLASSES.map((value) => ({
          value,
          label: t(`log.animal.ageClasses.${value}`),
        }))}
        value={ageClass}
        onChange={setAgeClass}
      />
      <FieldRow>
        <FormQuantityField
          control={control}
          name="carcassWeight"
          label={t("log.animal.carcassWeight")}
          rule={CARCASS_WEIGHT_RULE}
        />
        <FormTextField
          control={control}
          name="tag"
          label={t("log.animal.tag")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
    </CollapsibleSection>
  );
};
