import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormQuantityField } from "../../../components";
import { type FieldQuestion, SIGHT_HEIGHT_RULE } from "../../../validation";
import { InlineQuestion } from "../FormQuestions";
import { QuantityPresets } from "./QuantityPresets";
import type { RifleSectionProps } from "./rifleSectionProps";
import { SightHeightDiagram } from "./SightHeightDiagram";

const PRESETS = [
  { id: "low", mm: "38", in: "1.5" },
  { id: "medium", mm: "45", in: "1.75" },
  { id: "high", mm: "50", in: "2.0" },
  { id: "flatTop", mm: "66", in: "2.6" },
] as const;

type Props = RifleSectionProps & { questions: FieldQuestion[] };

export const SightHeightFields = ({
  form: { control, setValue },
  questions,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const sightHeight = useWatch({ control, name: "sightHeight" });
  const { dirtyFields, touchedFields } = useFormState({ control });
  const { unit } = sightHeight;
  // The first digit of a plausible sight height is an implausible one.
  const isTyping = dirtyFields.sightHeight && !touchedFields.sightHeight;

  return (
    <>
      <SightHeightDiagram />
      <FormQuantityField
        control={control}
        name="sightHeight"
        label={t("rifles.fields.sightHeight")}
        hint={t("rifles.rifleEditor.sightHeightHint")}
        rule={SIGHT_HEIGHT_RULE}
      />
      {!isTyping && <InlineQuestion questions={questions} />}
      <QuantityPresets
        presets={PRESETS.map((preset) => ({
          name: t(`rifles.rifleEditor.sightHeightPresets.${preset.id}`),
          quantity: { text: preset[unit], unit },
        }))}
        value={sightHeight}
        onChange={(height) => setValue("sightHeight", height, { shouldDirty: true })}
      />
    </>
  );
};
