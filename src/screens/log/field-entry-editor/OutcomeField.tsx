import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../../../components";
import { FIELD_OUTCOMES, type FieldEntry, type FieldEntryForm } from "../../../validation";
import { useShotDefaults } from "./useShotDefaults";

type Props = { isNew: boolean };

/** In a new entry, the rifle and the distance follow the outcome until either is changed. */
export const OutcomeField = ({ isNew }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<FieldEntryForm>();
  const { value: outcome, onChange: setOutcome } = useController({
    control,
    name: "outcome",
  }).field;
  const shotDefaults = useShotDefaults();

  const changeOutcome = (newOutcome: FieldEntry["outcome"]): void => {
    const { rifleId, distance } = getValues();
    const hasDefaults =
      rifleId === (shotDefaults[outcome].rifleId ?? "") &&
      distance.text === (shotDefaults[outcome].distance?.text ?? "");
    if (isNew && hasDefaults) {
      setValue("rifleId", shotDefaults[newOutcome].rifleId ?? "");
      setValue("distance", shotDefaults[newOutcome].distance ?? { ...distance, text: "" });
    }
    setOutcome(newOutcome);
  };

  return (
    <SegmentedControl
      accessibilityLabel={t("log.fields.outcome")}
      options={FIELD_OUTCOMES.map((value) => ({
        value,
        label: t(`log.fieldEntryEditor.outcomes.${value}`),
      }))}
      value={outcome}
      onChange={changeOutcome}
    />
  );
};
