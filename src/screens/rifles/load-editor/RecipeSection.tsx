import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CollapsibleSection, FormTextField } from "../../../components";
import { describeCharge } from "../../../services/reports/rifles";
import { isHandload, recipeField } from "../../../validation";
import { HandloadFields } from "./HandloadFields";
import type { LoadSectionProps } from "./loadSectionProps";

type Props = LoadSectionProps & { excessMessage: string | undefined };

/** Starts expanded only for a handload. A pellet has no more than a lot. */
export const RecipeSection = ({ form, excessMessage }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control } = form;
  const { errors } = useFormState({ control });
  const [projectile, recipeForm] = useWatch({ control, name: ["projectile", "recipe"] });
  const recipe = recipeField.safeParse(recipeForm).data;
  const isBullet = projectile === "bullet";
  const summary = (isBullet && describeCharge(recipe)) || recipe?.projectileLot;

  return (
    <CollapsibleSection
      title={t(`rifles.recipe.titles.${projectile}`)}
      summary={summary ?? t(`rifles.recipe.emptySummaries.${projectile}`)}
      hasError={errors.recipe !== undefined || excessMessage !== undefined}
      isInitiallyExpanded={isHandload(recipe)}
    >
      {isBullet ? (
        <HandloadFields form={form} excessMessage={excessMessage} />
      ) : (
        <FormTextField
          control={control}
          name="recipe.projectileLot"
          label={t("rifles.recipe.lotNumber")}
          autoCorrect={false}
        />
      )}
    </CollapsibleSection>
  );
};
