import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CollapsibleSection, FieldRow, FormQuantityField } from "../../../components";
import { formatQuantity, joinSummary } from "../../../units";
import {
  BC_FIELD_NAMES,
  isBlank,
  PROJECTILE_DIAMETER_RULE,
  PROJECTILE_LENGTH_RULE,
  type Rifle,
} from "../../../validation";
import { BcBandFields } from "./BcBandFields";
import { BcField } from "./BcField";
import type { LoadSectionProps } from "./loadSectionProps";
import { PowderSection } from "./PowderSection";
import { StabilitySection } from "./StabilitySection";

const FIELD_NAMES = [
  "diameter",
  "bulletLength",
  "bcBands",
  "powderSensitivity",
  "powderTemperature",
] as const;

type Props = LoadSectionProps & { rifle: Rifle; isRequested: boolean };

/** Starts expanded if `isRequested`, or if it holds a value that is kept with the last zero. */
export const DetailsSection = ({ form, rifle, isRequested }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control } = form;
  const { errors } = useFormState({ control });
  const [projectile, diameter, bulletLength, bcBands, powderSensitivity, bc, pelletBc] = useWatch({
    control,
    name: [
      "projectile",
      "diameter",
      "bulletLength",
      "bcBands",
      "powderSensitivity",
      "bc",
      "pelletBc",
    ],
  });
  const isBullet = projectile === "bullet";
  const otherType = isBullet ? "pellet" : "bullet";
  const hasZeroValue =
    !isBlank(bulletLength.text) || bcBands.length > 0 || !isBlank(isBullet ? pelletBc : bc);

  const summary = joinSummary([
    !isBlank(diameter.text) && formatQuantity(diameter),
    bcBands.length > 0 && t("rifles.loadEditor.bandCount", { count: bcBands.length }),
    isBullet && !isBlank(powderSensitivity.text) && formatQuantity(powderSensitivity),
  ]);

  return (
    <CollapsibleSection
      title={t(`rifles.loadEditor.details.${projectile}`)}
      summary={summary || t("common.optional")}
      hasError={[...FIELD_NAMES, BC_FIELD_NAMES[otherType]].some((name) => errors[name])}
      isInitiallyExpanded={isRequested || hasZeroValue}
    >
      <FieldRow>
        <FormQuantityField
          control={control}
          name="diameter"
          label={t("rifles.fields.diameter")}
          rule={PROJECTILE_DIAMETER_RULE}
        />
        <FormQuantityField
          control={control}
          name="bulletLength"
          label={t("rifles.fields.length")}
          rule={PROJECTILE_LENGTH_RULE}
        />
      </FieldRow>
      <StabilitySection form={form} rifle={rifle} />
      <BcBandFields form={form} />
      <BcField
        form={form}
        projectile={otherType}
        hint={t(`rifles.loadEditor.unusedBcHints.${otherType}`)}
      />
      {isBullet && <PowderSection form={form} />}
    </CollapsibleSection>
  );
};
