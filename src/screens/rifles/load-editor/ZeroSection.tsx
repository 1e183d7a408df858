import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TestedCharge } from "../../../analytics";
import { Button, FieldRow, FormQuantityField, SectionHeader, Text } from "../../../components";
import { useSolverDraft } from "../../../hooks";
import {
  type AirConditions,
  DISTANCE_RULE,
  HUMIDITY_RULE,
  PRESSURE_RULE,
  TEMPERATURE_RULE,
  ZERO_HEIGHT_RULE,
} from "../../../validation";
import type { LoadSectionProps } from "./loadSectionProps";
import { TestImpactRow } from "./TestImpactRow";

type Props = LoadSectionProps & { testedCharge?: TestedCharge };

export const ZeroSection = ({ form, testedCharge }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const solverAir = useSolverDraft().input;

  const copyAir = (air: AirConditions): void => {
    for (const field of ["temperature", "pressure", "humidity"] as const) {
      setValue(`zero.${field}`, air[field], { shouldDirty: true, shouldValidate: true });
    }
  };

  return (
    <>
      <SectionHeader title={t("rifles.zero")} />
      <FieldRow>
        <FormQuantityField
          control={control}
          name="zero.distance"
          label={t("rifles.fields.zeroDistance")}
          rule={DISTANCE_RULE}
        />
        <FormQuantityField
          control={control}
          name="zero.height"
          label={t("rifles.fields.zeroHeight")}
          rule={ZERO_HEIGHT_RULE}
        />
      </FieldRow>
      <Text variant="caption" tone="muted">
        {t("rifles.loadEditor.zeroHeightHint")}
      </Text>
      {testedCharge && <TestImpactRow form={form} testedCharge={testedCharge} />}

      <SectionHeader title={t("rifles.fields.zeroAir")} />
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
      {solverAir && (
        <Button
          variant="subtle"
          label={t("rifles.loadEditor.copyAir")}
          onPress={() => copyAir(solverAir)}
        />
      )}
    </>
  );
};
