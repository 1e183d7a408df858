import { i18n } from "../../../i18n";
import { formatQuantity, isolateDirection, joinSummary, type Quantity } from "../../../units";
import { type ExceededLimit, isHandload, type Recipe } from "../../../validation";
import { describeLimit } from "../load-development/describeLimits";

export type RecipeRow = { label: string; value: string; valueDetail?: string; isStrong?: boolean };

const describeLot = (lot: string | undefined): string | undefined =>
  lot && i18n.t("rifles.recipe.details.lot", { lot });

const describeFirings = (count: number | undefined): string | undefined => {
  if (count === undefined) return undefined;
  return count === 0
    ? i18n.t("rifles.recipe.details.unfired")
    : i18n.t("rifles.recipe.details.fired", { count });
};

const formatOptional = (quantity: Quantity | undefined): string | undefined =>
  quantity && formatQuantity(quantity);

/** No row without a text. A `valueDetail` without a `value` takes its position. */
const createRows = (label: string, value?: string, valueDetail?: string): RecipeRow[] => {
  if (value) return [{ label, value, valueDetail: valueDetail || undefined }];
  return valueDetail ? [{ label, value: valueDetail }] : [];
};

const listLengthRows = ({ overallLength, baseToOgive, jump }: Recipe): RecipeRow[] => [
  ...createRows(i18n.t("rifles.recipe.coal"), formatOptional(overallLength)),
  ...(baseToOgive
    ? createRows(
        i18n.t("rifles.recipe.fields.baseToOgive"),
        formatQuantity(baseToOgive),
        jump && i18n.t("rifles.recipe.details.jump", { jump: formatQuantity(jump) }),
      )
    : createRows(i18n.t("rifles.recipe.fields.jump"), formatOptional(jump))),
];

/** The entered parts of `recipe`, for the load's page, its label and its file's preview. */
export const listRecipeRows = (recipe: Recipe = {}): RecipeRow[] => [
  ...createRows(
    i18n.t("rifles.recipe.fields.powder"),
    recipe.powder,
    describeLot(recipe.powderLot),
  ),
  ...createRows(i18n.t("rifles.recipe.fields.charge"), formatOptional(recipe.charge)).map(
    (row) => ({ ...row, isStrong: true }),
  ),
  ...createRows(
    i18n.t("rifles.recipe.fields.primer"),
    recipe.primer,
    describeLot(recipe.primerLot),
  ),
  ...createRows(
    i18n.t("rifles.recipe.fields.case"),
    recipe.case,
    joinSummary([describeFirings(recipe.firingCount), describeLot(recipe.caseLot)]),
  ),
  ...createRows(
    i18n.t(isHandload(recipe) ? "rifles.recipe.fields.projectileLot" : "rifles.recipe.lotNumber"),
    recipe.projectileLot,
  ),
  ...listLengthRows(recipe),
];

/** "41.5 gr Powder A", or whichever of the two `recipe` has. */
export const describeCharge = ({ charge, powder }: Recipe = {}): string =>
  [formatOptional(charge), powder && isolateDirection(powder)].filter(Boolean).join(" ");

export const describeRecipeExcess = (recipe: Recipe | undefined, limit: ExceededLimit): string =>
  i18n.t("rifles.recipe.limit.message", {
    charge: describeCharge(recipe),
    excess: describeLimit(limit, "excess"),
  });
