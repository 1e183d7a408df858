import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TWIST_DIRECTIONS } from "../../../ballistics";
import {
  CollapsibleSection,
  FormNumberField,
  FormQuantityField,
  FormSelectField,
} from "../../../components";
import { formatQuantity, joinSummary } from "../../../units";
import { isBlank, TRAVEL_PER_TURN_RULE, TWIST_RULE } from "../../../validation";
import type { RifleSectionProps } from "./rifleSectionProps";

type Props = RifleSectionProps & { isInitiallyExpanded: boolean };

export const RifleDetailsSection = ({
  form: { control },
  isInitiallyExpanded,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const [{ unit }, travelPerTurn, twist] = useWatch({
    control,
    name: ["clickValue", "travelPerTurn", "twist"],
  });
  const summary = joinSummary([
    !isBlank(travelPerTurn) &&
      t("rifles.rifleEditor.perTurn", { travel: formatQuantity({ text: travelPerTurn, unit }) }),
    !isBlank(twist.text) && formatQuantity(twist),
  ]);

  return (
    <CollapsibleSection
      title={t("rifles.rifleEditor.details")}
      summary={summary || t("common.optional")}
      hasError={Boolean(errors.travelPerTurn ?? errors.twist)}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <FormNumberField
        control={control}
        name="travelPerTurn"
        label={t("rifles.fields.travelPerTurn")}
        hint={t("rifles.rifleEditor.travelPerTurnHint", { unit })}
        unit={unit}
        rule={TRAVEL_PER_TURN_RULE}
      />
      <FormQuantityField
        control={control}
        name="twist"
        label={t("rifles.fields.twist")}
        hint={t("rifles.rifleEditor.twistHint")}
        rule={TWIST_RULE}
      />
      <FormSelectField
        control={control}
        name="twistDirection"
        label={t("rifles.fields.twistDirection")}
        options={TWIST_DIRECTIONS.map((direction) => ({
          value: direction,
          label: t(`rifles.twistDirections.${direction}`),
        }))}
      />
    </CollapsibleSection>
  );
};
