import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CollapsibleSection, FormQuantityField } from "../../../components";
import { describePosition } from "../../../services/reports";
import { parseQuantityField, ZERO_LATERAL_RULE } from "../../../validation";
import type { LoadSectionProps } from "./loadSectionProps";

export const LateralZeroSection = ({ form: { control } }: LoadSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const lateralOffset = useWatch({ control, name: "zero.lateralOffset" });
  const horizontal = parseQuantityField(lateralOffset, ZERO_LATERAL_RULE).value;

  return (
    <CollapsibleSection
      title={t("rifles.loadEditor.offCentreZero")}
      summary={describePosition({ horizontal }) ?? t("common.optional")}
      hasError={errors.zero?.lateralOffset !== undefined}
    >
      <FormQuantityField
        control={control}
        name="zero.lateralOffset"
        label={t("solver.offsets.zeroLateral")}
        placeholder="0"
        hint={t("solver.offsets.zeroLateralHint")}
        rule={ZERO_LATERAL_RULE}
      />
    </CollapsibleSection>
  );
};
