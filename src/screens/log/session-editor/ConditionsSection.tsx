import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, CollapsibleSection, FieldRow, FormQuantityField } from "../../../components";
import { useOverlays, useSolverDraft } from "../../../hooks";
import { joinSummary } from "../../../units";
import { isBlank, SESSION_CONDITION_FIELDS, sessionFormSchema } from "../../../validation";
import { listConditionTexts } from "../listConditionTexts";
import type { SessionSectionProps } from "./sessionSectionProps";
import { WindDirectionField } from "./WindDirectionField";

/** The label of the pressure is too long to share a row. */
const QUANTITY_ROWS = [
  SESSION_CONDITION_FIELDS.filter(({ name }) => name !== "windDirection" && name !== "pressure"),
  SESSION_CONDITION_FIELDS.filter(({ name }) => name === "pressure"),
];

export const ConditionsSection = ({ form }: SessionSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const { draft } = useSolverDraft();
  const { showDialog } = useOverlays();
  const conditions = useWatch({ control, name: "conditions" });
  const { errors } = useFormState({ control });
  const validConditions = sessionFormSchema.shape.conditions.safeParse(conditions).data ?? {};
  const summary = joinSummary(listConditionTexts(validConditions).map(({ text }) => text));

  /** Copies what was typed, so an estimated pressure is not logged as a measured one. */
  const copySolverConditions = async (): Promise<void> => {
    const replacesText = SESSION_CONDITION_FIELDS.some(({ name }) => {
      const { text, unit } = conditions[name];
      return !isBlank(text) && (text !== draft[name].text || unit !== draft[name].unit);
    });
    const isConfirmed =
      !replacesText ||
      (await showDialog({
        icon: Copy,
        title: t("log.sessionEditor.replaceConditions.title"),
        message: t("log.sessionEditor.replaceConditions.message"),
        confirmLabel: t("log.sessionEditor.replaceConditions.confirm"),
        cancelLabel: t("log.sessionEditor.replaceConditions.cancel"),
      }));
    if (!isConfirmed) return;

    for (const { name } of SESSION_CONDITION_FIELDS) {
      setValue(`conditions.${name}`, draft[name], { shouldDirty: true });
    }
  };

  return (
    <CollapsibleSection
      title={t("log.fields.conditions")}
      summary={summary || t("log.sessionEditor.blankConditions")}
      hasError={errors.conditions !== undefined}
    >
      <Button
        variant="subtle"
        icon={Copy}
        label={t("log.sessionEditor.copyConditions")}
        onPress={copySolverConditions}
      />
      <WindDirectionField form={form} />
      {QUANTITY_ROWS.map((fields, index) => (
        <FieldRow key={index}>
          {fields.map(({ name, labelKey, rule }) => (
            <FormQuantityField
              key={name}
              control={control}
              name={`conditions.${name}`}
              label={t(labelKey)}
              rule={rule}
            />
          ))}
        </FieldRow>
      ))}
    </CollapsibleSection>
  );
};
