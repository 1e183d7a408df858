import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, FieldRow, FormQuantityField, SectionHeader } from "../../../components";
import { useSolverDraft } from "../../../hooks";
import { isBlank } from "../../../validation";
import { CONDITION_FIELDS } from "../conditionFields";
import type { SessionSectionProps } from "./sessionSectionProps";

export const ConditionsSection = ({ form }: SessionSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const { draft } = useSolverDraft();
  const [isExpanded, setIsExpanded] = useState(() =>
    Object.values(getValues("conditions")).some(({ text }) => !isBlank(text)),
  );

  /** Copies what was typed, so an estimated pressure is not logged as a measured one. */
  const copySolverConditions = (): void => {
    for (const { name } of CONDITION_FIELDS) {
      setValue(`conditions.${name}`, draft[name], { shouldDirty: true });
    }
    setIsExpanded(true);
  };

  return (
    <>
      <SectionHeader title={t("log.fields.conditions")} detail={t("common.optional")} />
      <Button
        variant="subtle"
        icon={Copy}
        label={t("log.sessionEditor.copyConditions")}
        onPress={copySolverConditions}
      />
      {isExpanded ? (
        <FieldRow>
          {CONDITION_FIELDS.map(({ name, labelKey, rule }) => (
            <FormQuantityField
              key={name}
              control={control}
              name={`conditions.${name}`}
              label={t(labelKey)}
              rule={rule}
            />
          ))}
        </FieldRow>
      ) : (
        <Button
          variant="subtle"
          icon={Pencil}
          label={t("log.sessionEditor.enterConditions")}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};
