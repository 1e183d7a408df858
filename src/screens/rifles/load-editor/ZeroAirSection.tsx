import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  BarometerButton,
  Button,
  CollapsibleSection,
  FieldRow,
  FormQuantityField,
} from "../../../components";
import { useSolverDraft } from "../../../hooks";
import { formatQuantity, joinSummary } from "../../../units";
import {
  type AirConditions,
  HUMIDITY_RULE,
  PRESSURE_RULE,
  TEMPERATURE_RULE,
} from "../../../validation";
import type { LoadSectionProps } from "./loadSectionProps";

const FIELD_NAMES = ["temperature", "pressure", "humidity"] as const;

export const ZeroAirSection = ({ form: { control, setValue } }: LoadSectionProps): ReactElement => {
  const { t } = useTranslation();
  const solverAir = useSolverDraft().input;
  const { errors } = useFormState({ control });
  const [temperature, pressure] = useWatch({
    control,
    name: ["zero.temperature", "zero.pressure"],
  });

  const copyAir = (air: AirConditions): void => {
    for (const name of FIELD_NAMES) {
      setValue(`zero.${name}`, air[name], { shouldDirty: true, shouldValidate: true });
    }
  };

  return (
    <CollapsibleSection
      title={t("rifles.fields.zeroAir")}
      summary={joinSummary([temperature, pressure].map(formatQuantity))}
      hasError={FIELD_NAMES.some((name) => errors.zero?.[name])}
    >
      <FieldRow>
        <FormQuantityField
          control={control}
          name="zero.temperature"
          label={t("solver.air.temperature")}
          rule={TEMPERATURE_RULE}
        />
        <FormQuantityField
          control={control}
          name="zero.humidity"
          label={t("solver.air.humidity")}
          rule={HUMIDITY_RULE}
        />
      </FieldRow>
      <FormQuantityField
        control={control}
        name="zero.pressure"
        label={t("solver.air.pressure")}
        rule={PRESSURE_RULE}
      />
      <BarometerButton
        unit={pressure.unit}
        onRead={(reading) => setValue("zero.pressure", reading, { shouldDirty: true })}
      />
      {solverAir && (
        <Button
          variant="subtle"
          label={t("rifles.loadEditor.copyAir")}
          onPress={() => copyAir(solverAir)}
        />
      )}
    </CollapsibleSection>
  );
};
