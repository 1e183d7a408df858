import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionHeader } from "../../../components";
import { isHandload, type Load } from "../../../validation";
import { RecipeRows } from "../RecipeRows";

type Props = { load: Load };

export const LoadRecipe = ({ load }: Props): ReactElement | null => {
  const { t } = useTranslation();
  if (!load.recipe) return null;

  return (
    <View>
      {isHandload(load.recipe) ? (
        <SectionHeader
          title={t("rifles.recipe.titles.bullet")}
          detail={t("rifles.recipe.handload")}
        />
      ) : (
        <SectionHeader title={t("rifles.recipe.ammunition")} />
      )}
      <RecipeRows load={load} />
    </View>
  );
};
