import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  AirFields,
  CollapsibleSection,
  FieldRow,
  FormQuantityField,
  Text,
} from "../../../components";
import { useSolverDraft } from "../../../hooks";
import { describeAir } from "../../../services/reports";
import { DISTANCE_RULE, ZERO_HEIGHT_RULE } from "../../../validation";
import type { SightInFormProps } from "./sightInProps";

export const PlanFields = ({ form: { control } }: SightInFormProps): ReactElement => {
  const { t } = useTranslation();
  const { input } = useSolverDraft();

  return (
    <>
      <FormQuantityField
        control={control}
        name="plan.distance"
        label={t("solver.sightIn.plan.distance")}
        hint={t("solver.sightIn.plan.distanceHint")}
        rule={DISTANCE_RULE}
      />
      <FieldRow>
        <FormQuantityField
          control={control}
          name="plan.zeroDistance"
          label={t("rifles.fields.zeroDistance")}
          rule={DISTANCE_RULE}
        />
        <FormQuantityField
          control={control}
          name="plan.zeroHeight"
          label={t("rifles.fields.zeroHeight")}
          rule={ZERO_HEIGHT_RULE}
        />
      </FieldRow>
      <Text variant="caption" tone="muted">
        {t("solver.sightIn.plan.zeroHint")}
      </Text>
      <CollapsibleSection
        title={t("solver.sightIn.plan.air")}
        summary={input ? describeAir(input) : ""}
        hasError={!input}
      >
        <AirFields />
      </CollapsibleSection>
    </>
  );
};
