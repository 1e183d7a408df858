import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  ComponentNameField,
  FieldRow,
  FormNumberField,
  FormQuantityField,
  FormTextField,
  Notice,
  SectionHeader,
} from "../../../components";
import {
  CARTRIDGE_LENGTH_RULE,
  CHARGE_RULE,
  FIRING_COUNT_RULE,
  JUMP_RULE,
  type RecipeForm,
} from "../../../validation";
import type { LoadSectionProps } from "./loadSectionProps";

type Props = LoadSectionProps & { excessMessage: string | undefined };

export const HandloadFields = ({ form, excessMessage }: Props): ReactElement => {
  const { t } = useTranslation();

  const getFieldProps = <Name extends keyof RecipeForm>(
    name: Name,
  ): { control: typeof form.control; name: `recipe.${Name}`; label: string } => ({
    control: form.control,
    name: `recipe.${name}`,
    label: t(`rifles.recipe.fields.${name as keyof RecipeForm}`),
  });

  return (
    <>
      <ComponentNameField control={form.control} name="recipe.powder" component="powder" />
      <FormQuantityField {...getFieldProps("charge")} rule={CHARGE_RULE} />
      {excessMessage !== undefined && <Notice tone="danger" message={excessMessage} />}
      <ComponentNameField control={form.control} name="recipe.primer" component="primer" />
      <ComponentNameField control={form.control} name="recipe.case" component="case" />
      <FormNumberField {...getFieldProps("firingCount")} rule={FIRING_COUNT_RULE} />

      <SectionHeader title={t("rifles.recipe.seating")} tone="muted" />
      <FieldRow>
        <FormQuantityField {...getFieldProps("overallLength")} rule={CARTRIDGE_LENGTH_RULE} />
        <FormQuantityField {...getFieldProps("baseToOgive")} rule={CARTRIDGE_LENGTH_RULE} />
      </FieldRow>
      <FormQuantityField
        {...getFieldProps("jump")}
        hint={t("rifles.recipe.jumpHint")}
        rule={JUMP_RULE}
      />

      <SectionHeader title={t("rifles.recipe.lots")} tone="muted" />
      <FieldRow>
        <FormTextField {...getFieldProps("projectileLot")} autoCorrect={false} />
        <FormTextField {...getFieldProps("powderLot")} autoCorrect={false} />
      </FieldRow>
      <FieldRow>
        <FormTextField {...getFieldProps("primerLot")} autoCorrect={false} />
        <FormTextField {...getFieldProps("caseLot")} autoCorrect={false} />
      </FieldRow>
      <Notice message={t("rifles.recipe.lotsHint")} />
    </>
  );
};
