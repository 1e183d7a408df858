import { i18n } from "../../../i18n";
import { formatDay, formatQuantity, joinSummary } from "../../../units";
import type { ExceededLimit, Load, Rifle } from "../../../validation";
import { describeLimit } from "../load-development/describeLimits";
import { listRecipeRows, type RecipeRow } from "./describeRecipe";

export type BoxLabel = {
  title: string;
  rifleName: string;
  summary: string;
  rows: RecipeRow[];
  warning?: string;
  /** A field without a `value` is a line to write on. */
  fields: { label: string; value?: string }[];
};

type BoxLabelSource = { load: Load; rifle: Rifle; loadedAt?: Date; exceededLimit?: ExceededLimit };

/** The text of one label, for its preview and its sheet. */
export const createBoxLabel = ({
  load,
  rifle,
  loadedAt,
  exceededLimit,
}: BoxLabelSource): BoxLabel => ({
  title: load.name,
  rifleName: rifle.name,
  summary: joinSummary([load.weight, load.muzzleVelocity].map(formatQuantity)),
  rows: listRecipeRows(load.recipe),
  warning: exceededLimit && describeLimit({ ...exceededLimit, sourceTest: undefined }, "excess"),
  fields: [
    { label: i18n.t("rifles.recipe.label.loaded"), value: loadedAt && formatDay(loadedAt) },
    { label: i18n.t("rifles.recipe.label.rounds") },
  ],
});
